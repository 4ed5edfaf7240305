import type { LinkOpener } from './services';

export const linkOpener: LinkOpener = {
  async open(url) {
    // The `noopener` feature would hide a blocked pop-up, so the tie is cut by hand.
    const tab = window.open(url, '_blank');
    if (!tab) throw new Error('The browser blocked the new tab');
    tab.opener = null;
  },
};
