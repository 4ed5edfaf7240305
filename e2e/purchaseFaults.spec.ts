import { expect, test } from './purchase.fixtures';
import { startSite } from './support/site';

const RETRY = "Couldn't reach payment, try again";

test('a timeout grants nothing, and the next launch finds the payment', async ({
  player,
  buyer,
  standIn,
  page,
}) => {
  standIn.result = () => {};
  await page.clock.install();
  await player.open();
  await buyer.openPurchase();
  await player.tap('buy');
  await expect.poll(() => standIn.confirms).toHaveLength(1);
  await page.clock.fastForward(15_000);
  await expect(buyer.notice).toContainText(RETRY);
  expect(await player.stored('entitlement')).toBeUndefined();

  standIn.result = 'Authorised';
  await buyer.relaunch();
  await buyer.expectUnlocked(true);
  expect(standIn.confirms).toEqual([standIn.confirms[0], standIn.confirms[0]]);
});

test('no bad reply grants anything, and each retry is of the same order', async ({
  player,
  buyer,
  standIn,
}) => {
  await player.open();
  await buyer.openPurchase();
  const badReplies = [
    'Approved',
    (reply) => reply.type('text/html').send('<h1>Sign in to the Wi-Fi</h1>'),
    (reply) => reply.code(503).send({ resultCode: 'Authorised', purchaseRef: 'p1' }),
  ];
  for (const [earlier, result] of badReplies.entries()) {
    standIn.result = result;
    await player.tap('buy');
    await expect.poll(() => standIn.confirms).toHaveLength(earlier + 1);
    await expect(buyer.notice).toContainText(RETRY);
  }
  expect(await player.stored('entitlement')).toBeUndefined();
  expect(new Set(standIn.confirms.map(({ orderId }) => orderId)).size).toBe(1);
});

test('a double tap makes one purchase', async ({ player, buyer, standIn, page }) => {
  let held;
  standIn.result = (reply) => (held = reply);
  await player.open();
  await buyer.openPurchase();
  await player.id('buy').dblclick();
  await expect.poll(() => standIn.confirms).toHaveLength(1);
  held.send({ resultCode: 'Authorised', purchaseRef: 'p1' });
  await expect(page.getByText('Unlocked', { exact: true })).toBeVisible();
  expect(standIn.confirms).toHaveLength(1);
});

test('Buy waits for the price, which can be asked for again', async ({
  player,
  buyer,
  standIn,
  page,
}) => {
  standIn.price = { amount: 700, currency: 'JPY' };
  await page.route('**/order', (route) => route.abort(), { times: 1 });
  await player.open();
  await buyer.openPurchase();
  await expect(buyer.notice).toContainText(RETRY);
  await expect(player.id('buy')).toBeDisabled();
  await player.tap(player.button('Retry'));
  await expect(player.id('buy')).toHaveText('Buy for ¥700');
});

for (const [name, merchantUrl] of [
  ['no merchant', ''],
  ['a merchant without HTTPS', 'http://merchant.invalid'],
]) {
  test(`with ${name}, Purchase is unavailable`, async ({ player, buyer }) => {
    const site = await startSite({ merchantUrl });
    try {
      await player.open({ url: site.url });
      await buyer.openPurchase();
      await expect(buyer.notice).toContainText('Purchase is unavailable');
      await expect(player.id('buy')).toBeDisabled();
      await player.tap(player.button('Cancel'));
      await expect(player.id('open-skins')).toBeVisible();
    } finally {
      await site.close();
    }
  });
}

test('a player who never opens Purchase sends the merchant nothing', async ({
  player,
  buyer,
  page,
}) => {
  const posts = [];
  page.on('request', (request) => request.method() === 'POST' && posts.push(request.url()));
  await player.open();
  await player.add('d6');
  await player.roll();
  await buyer.relaunch();
  await buyer.expectUnlocked(false);
  expect(posts).toEqual([]);
});
