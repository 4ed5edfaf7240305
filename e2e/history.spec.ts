import { expect, test } from './support/fixtures';
import { Player } from './support/player';
import { historyOf, tableWith } from './support/stored';

test('a 51st roll is first, and the oldest is gone', async ({ player, page }) => {
  await page.setViewportSize({ width: 390, height: 5200 });
  await page.route('**/*.wasm', (route) => route.abort());
  await player.open({ stored: { history: historyOf(50), table: tableWith('d6') } });
  const { total } = await player.roll();
  await player.tap('open-history');
  const older = Array.from({ length: 49 }, (_, index) => index + 1);
  await expect(player.id('history-total')).toHaveText([total, ...older].map(String));
});

test('rolls and dice are there after a force-close', async ({ player, context, site }) => {
  await player.open();
  await player.add('d6', 'd6', 'd20');
  const rolls = [await player.roll(), await player.roll(), await player.roll()].reverse();
  await player.page.close();

  const reopened = new Player(await context.newPage(), site.url);
  await reopened.open();
  await expect(reopened.id('badge-d6')).toHaveText('2');
  await reopened.tap('open-history');
  await expect(reopened.id('history-total')).toHaveText(rolls.map(({ total }) => String(total)));
  const [a, b, d20] = rolls[0].results.map(({ value }) => value);
  await expect(reopened.id('history-row').first()).toContainText(
    `2d6+1d20d20: ${d20} · d6: ${a}, ${b}`,
  );
});

test("a roll's detail shows a d100's halves and the local time, and rolls again", async ({
  player,
}) => {
  await player.open({ stored: { history: historyOf(7), table: tableWith('d4') } });
  await player.tap('open-history');
  await player.tap(player.id('history-row').last());
  await expect(player.id('die-result')).toHaveText('d100Tens 00 · Units 77');
  await expect(player.text(/Jul 1, 2025, 9:24\sPM · Rolled by tap/)).toBeVisible();
  const roll = await player.roll(() => player.tap(player.button('Roll again')));
  expect(roll.results.map(({ type }) => type)).toEqual(['d100']);
  await expect(player.id('total')).toBeVisible();
});

test('Clear history asks first', async ({ player }) => {
  await player.open({ stored: { history: historyOf(3) } });
  await player.tap('open-history');
  await player.tap(player.button('Clear history'));
  await player.tap(player.button('Cancel'));
  await expect(player.id('history-row')).toHaveCount(3);
  await player.tap(player.button('Clear history'));
  await player.tap(player.page.getByRole('dialog').getByRole('button', { name: 'Clear' }));
  await expect(player.text('No rolls yet')).toBeVisible();
  expect(await player.rolls()).toEqual([]);
});

test('a roll and the history are shared through the clipboard', async ({
  player,
  context,
  page,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await player.open({ stored: { history: historyOf(2) } });
  await player.tap('open-history');
  await player.tap(player.button('Share history'));
  await player.expectToast('Copied to the clipboard');
  expect((await clipboard()).split('\n')).toHaveLength(2);
  await player.tap(player.id('history-row').last());
  await player.tap(player.button('Share roll'));
  await expect
    .poll(clipboard)
    .toMatch(/^Jul 1, 2025, 9:29\sPM · 1d100 · Total 2\. d100: 2 \(00\+2\)$/);
});

test("two tabs lose none of each other's rolls or counts", async ({ player, context, site }) => {
  const other = new Player(await context.newPage(), site.url);
  await player.open({ stored: { table: tableWith('d6'), settings: { quickRolls: true } } });
  await other.open();
  const rollAt = (instant) => {
    while (Date.now() < instant);
    document.querySelector('[data-testid=roll]').click();
  };
  for (let round = 0; round < 10; round++) {
    const instant = Date.now() + 150;
    await Promise.all([player, other].map(({ page }) => page.evaluate(rollAt, instant)));
  }
  for (const tab of [player, other]) {
    await expect.poll(async () => new Set((await tab.rolls()).map(({ id }) => id)).size).toBe(20);
    expect(await tab.rolls()).toHaveLength(20);
    await expect
      .poll(async () => (await tab.stored('tallies')).d6.reduce((a, b) => a + b))
      .toBe(20);
  }
});

test('a roll gains its date when History is open at midnight', async ({ player, page }) => {
  await page.clock.install({ time: '2025-07-01T21:00:00Z' });
  await player.open({ stored: { history: historyOf(1) } });
  await player.tap('open-history');
  await expect(player.id('history-row')).toContainText(/\)9:30\sPM/);
  await page.clock.fastForward('02:00:01');
  await expect(player.id('history-row')).toContainText(/Jul 1, 9:30\sPM/);
});

test("Back from the 50th roll's detail shows the same rows", async ({ player, page }) => {
  await player.open({ stored: { history: historyOf(50) } });
  await player.tap('open-history');
  const last = player.id('history-row').filter({ hasText: 'd100: 50 ' });
  await player.id('history-row').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(last).toBeInViewport({ ratio: 0.99, timeout: 500 });
  }).toPass();
  await player.tap(last);
  await expect(player.id('die-result')).toBeVisible();
  await player.back();
  await expect(player.id('die-result')).toHaveCount(0);
  await expect(last).toBeInViewport({ ratio: 0.99 });
});
