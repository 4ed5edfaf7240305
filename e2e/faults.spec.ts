import fc from 'fast-check';
import { DIE_TYPES, countBodies } from '../src/dice/dieType';
import { expect, test } from './support/fixtures';
import { expectDiceInSight } from './support/sight';
import { historyOf, tableWith } from './support/stored';

test('the controls work before CanvasKit arrives', async ({ player, page }) => {
  const download = new Promise((resolve) => page.route('**/*.wasm', resolve));
  await player.open();
  await player.add('d20');
  await player.roll();
  await (await download).continue();
  await expectDiceInSight(player, 1);
});

test('without WebGL there is a message, and rolling goes on', async ({ player, page }) => {
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await player.open({ stored: { table: tableWith('d6') } });
  await expect(player.text(/needs WebGL/)).toBeVisible();
  expect((await player.roll()).results).toHaveLength(1);
});

test('with storage blocked, rolling goes on and the user is told', async ({ player, page }) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Access is denied', 'SecurityError');
      },
    }),
  );
  await player.open();
  await player.add('d6');
  await expect(player.text('History is not being saved')).toBeVisible();
  await player.tap('roll');
  await expect(player.id('total')).toHaveText(/^[1-6]$/);
  await player.tap('open-history');
  await expect(player.id('history-row')).toHaveCount(1);
});

test('a screen that throws shows the recovery screen, and nothing is lost', async ({
  player,
  page,
}) => {
  await player.open({ stored: { history: historyOf(3), table: tableWith('d8', 'd8') } });
  await page.evaluate(() => {
    const { toDateString } = Date.prototype;
    window.mend = () => (Date.prototype.toDateString = toDateString);
    Date.prototype.toDateString = null;
  });
  await player.tap('open-history');
  await expect(player.text('Something went wrong')).toBeVisible();
  await player.tap(player.button('Back to the table'));
  await expect(player.id('badge-d8')).toBeVisible();
  await expectDiceInSight(player, 2);
  await page.evaluate(() => window.mend());
  await player.tap('open-history');
  await expect(player.id('history-row')).toHaveCount(3);
});

/** Takes the WebGL context away and, a moment later, gives it back. Runs in the page. */
async function loseContext() {
  const canvas = document.querySelector('canvas');
  const loser = canvas?.getContext('webgl2')?.getExtension('WEBGL_lose_context');
  if (!loser) return;
  const next = (type) =>
    new Promise((resolve) => canvas.addEventListener(type, resolve, { once: true }));
  loser.loseContext();
  await next('webglcontextlost');
  await new Promise((resolve) => setTimeout(resolve, 50));
  loser.restoreContext();
  await next('webglcontextrestored');
}

test('random play with resizes, reloads, lost graphics and no connection keeps the rules', async ({
  player,
  page,
  context,
}) => {
  await player.open({ stored: { table: tableWith('d6', 'd100') } });
  let throws = 0;
  const press = (id) => player.id(id).evaluate((button) => button.click());
  const actions = {
    add: (n) => press(`add-${DIE_TYPES[n % DIE_TYPES.length]}`),
    clear: () => press('clear'),
    async roll() {
      await press('add-d6');
      // Asked and pressed in one task, so the answer cannot go stale in between.
      throws += await player.id('roll').evaluate((button) => {
        const accepts = button.ariaDisabled !== 'true';
        button.click();
        return Number(accepts);
      });
    },
    resize: (n) => page.setViewportSize({ width: 320 + (n % 500), height: 320 + ((n >> 9) % 500) }),
    reload: () => page.reload(),
    loseGraphics: () => page.evaluate(loseContext),
    async background() {
      await player.setHidden(true);
      await player.setHidden(false);
    },
    async shopOffline() {
      await player.tap('open-settings');
      await context.setOffline(true);
      await player.tap(player.button(/^Remove ads/));
      await expect(player.text('Purchase needs a connection')).toBeVisible();
      await context.setOffline(false);
      await player.back();
      await player.back();
      await expect(page).not.toHaveURL(/screen=/);
    },
  };
  const name = fc.constantFrom(...Object.keys(actions), 'add', 'add', 'roll', 'roll', 'roll');
  await player.trayIsDrawn();
  for (const [action, n] of fc.sample(fc.tuple(name, fc.nat()), {
    seed: 3,
    numRuns: 60,
    unbiased: true,
  })) {
    await actions[action](n);
    if (action === 'reload') await player.trayIsDrawn();
  }

  await expect(player.text('Rolling…')).toHaveCount(0);
  const rolls = await player.rolls();
  expect(throws).toBeGreaterThan(3);
  expect(new Set(rolls.map(({ id }) => id)).size).toBe(throws);
  for (const { total, results } of rolls)
    expect(total).toBe(results.reduce((sum, { value }) => sum + value, 0));
  const { dice } = await player.stored('table');
  expect(countBodies(dice.map(({ type }) => type))).toBeLessThanOrEqual(30);

  await press('clear');
  await player.add('d20');
  await player.roll();
  await expectDiceInSight(player, 1);
});
