import { PAID_SKIN, expect, test } from './purchase.fixtures';
import { Player } from './support/player';
import { startSite } from './support/site';

async function buyUnlock(player, buyer, url) {
  await player.open({ url });
  await buyer.openPurchase();
  const tab = await buyer.checkOut('Pay $4.99');
  await expect(player.id('recovery-code')).toBeVisible();
  return tab;
}

test('a refund brings back the banner, the padlocks and the classic skin', async ({
  player,
  buyer,
}) => {
  const tab = await buyUnlock(player, buyer);
  await player.tap('open-skins');
  await player.tap(`skin-${PAID_SKIN.id}`);
  await tab.getByRole('link', { name: 'Change the test outcome' }).click();
  await tab.getByRole('button', { name: 'Refund $4.99' }).click();
  await expect(tab.getByText('Payment refunded')).toBeVisible();

  await buyer.relaunch();
  await buyer.expectUnlocked(false);
  await expect(player.id('skin-classic')).toHaveAccessibleName(/in use$/);
});

test('Restore finds the purchase by the install ID', async ({ player, buyer, page }) => {
  await buyUnlock(player, buyer);
  const code = await player.id('recovery-code').textContent();
  await page.evaluate(() => localStorage.removeItem('entitlement'));
  await buyer.relaunch();
  await expect(player.id('ad-slot')).toBeVisible();

  await player.tap('open-settings');
  await buyer.restore();
  await player.expectToast('Purchase restored');
  await expect(player.id('recovery-code')).toHaveText(code);
});

test('a copied recovery code unlocks a new install', async ({ player, buyer, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await buyUnlock(player, buyer);
  await player.tap(player.button('Copy code'));
  await player.expectToast('Copied to the clipboard');
  const code = await page.evaluate(() => navigator.clipboard.readText());
  await page.evaluate(() => {
    for (const key of ['entitlement', 'dice.installId']) localStorage.removeItem(key);
  });
  await buyer.relaunch();

  await buyer.openPurchase();
  await buyer.restore();
  const field = page.getByRole('textbox', { name: 'Recovery code' });
  await field.fill('AAAA-AAAA-AAAA-AAAA-AAAA');
  await field.press('Enter');
  await expect(field).toHaveAccessibleDescription(/No purchase has that code/);
  await expect(field).toBeFocused();
  await field.fill(` ${code.toLowerCase().replaceAll('-', ' ')} `);
  await player.tap(player.button('Use code'));

  await expect(player.id('recovery-code')).toHaveText(code);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await buyer.relaunch();
  await buyer.expectUnlocked(true);
});

test('a payment made after the app was closed at checkout is found', async ({
  player,
  buyer,
  page,
}) => {
  await player.open();
  await buyer.openPurchase();
  const tab = await buyer.openCheckout();
  await expect(buyer.notice).toContainText('Finish paying on the checkout page');
  const purchaseScreen = page.url();
  await page.goto('about:blank');
  await tab.getByRole('button', { name: 'Pay $4.99' }).click();
  await expect(tab.getByText('Thank you')).toBeVisible();

  await page.goto(purchaseScreen);
  await buyer.expectUnlocked(true);
  await page.goto(purchaseScreen);
  await expect(player.id('roll')).toBeVisible();
});

test('the web app can live on another origin than its merchant', async ({
  player,
  buyer,
  site,
}) => {
  const elsewhere = await startSite({ merchantUrl: site.url });
  try {
    await buyUnlock(player, buyer, elsewhere.url);
    expect((await player.stored('entitlement')).unlocked).toBe(true);
  } finally {
    await elsewhere.close();
  }
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('checkout is the merchant’s page and not the cached app', async ({
    player,
    buyer,
    page,
  }) => {
    await player.open();
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
    await buyUnlock(player, buyer);
    expect(await page.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);
  });
});

test('axe finds nothing on the way through a purchase', async ({ player, buyer, page }) => {
  await player.open();
  await buyer.openPurchase();
  await expect(player.id('buy')).toBeEnabled();
  await player.expectNoAxeViolations();

  await buyer.restore();
  await player.tap(player.button('Use code'));
  await expect(page.getByRole('textbox')).toHaveAccessibleDescription(/20 letters and digits/);
  await player.expectNoAxeViolations();
  await page.keyboard.press('Escape');

  await buyer.checkOut('Decline');
  await expect(buyer.notice).toContainText('Payment was declined');
  await expect(player.id('buy')).toBeEnabled();
  await player.expectNoAxeViolations();

  const checkout = new Player(await buyer.openCheckout());
  await expect(checkout.text('No money moves')).toBeVisible();
  await checkout.expectNoAxeViolations();
  await checkout.tap(checkout.button('Pay $4.99'));
  await expect(checkout.text('Thank you')).toBeVisible();
  await checkout.expectNoAxeViolations();

  await player.expectToast('Thank you! Every skin is yours');
  await expect(player.id('recovery-code')).toBeVisible();
  await player.expectNoAxeViolations();
});
