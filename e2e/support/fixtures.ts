import { test as base, expect } from '@playwright/test';
import { createSandboxMerchant } from '../../server/sandboxMerchant';
import { Player } from './player';
import { startSite } from './site';

export { expect };

export const test = base.extend({
  /** The production build and a sandbox merchant of its own, as `npm start` serves them. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture names from the pattern
  site: async ({}, provide, testInfo) => {
    const server = await createSandboxMerchant(testInfo.outputPath('merchant.sqlite'));
    const site = await startSite({ server, merchantUrl: '/' });
    await provide(site);
    await site.close();
  },

  /** Every test also shows that the app threw nothing and contacted no host but this machine. */
  player: async ({ page, context, site }, provide) => {
    const faults = [];
    context.on('weberror', (failure) => faults.push(failure.error().stack));
    context.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== '127.0.0.1') faults.push(request.url());
    });
    await provide(new Player(page, site.url));
    expect(faults).toEqual([]);
  },
});
