import type { Sharer } from './services';

export const sharer: Sharer = {
  async share(text) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
};
