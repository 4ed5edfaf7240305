import { expect, test } from './support/fixtures';
import { setsOf, tableWith } from './support/stored';

const settings = { quickRolls: true };

test("the table's odds show the mean, the last roll and the chance of a touched bar", async ({
  player,
}) => {
  await player.open({ stored: { table: tableWith('d6', 'd6'), settings } });
  const { total } = await player.roll();
  await player.tap('open-odds');
  await expect(player.id('mean')).toHaveText(/7$/);
  await expect(player.id('last-roll')).toHaveText(new RegExp(`\\D${total}$`));

  await expect(player.id('odds-chart')).toHaveText('23456789101112');
  const { x, y, width } = await player.id('odds-chart').boundingBox();
  for (const [reading, chance] of [
    [2, '100%'],
    [12, '2.8%'],
    [7, '58.3%'],
  ]) {
    await player.tap({ x: x + ((reading - 1.5) / 11) * width, y: y + 50 });
    await expect(player.text(`Chance of ${reading} or more`)).toBeVisible();
    await expect(player.id('chance')).toHaveText(chance);
  }
  await player.button(/^Raise target/).press('Enter');
  await expect(player.id('chance')).toHaveText('41.7%');
});

test('held dice keep their faces in the odds, and a set has odds of its own', async ({
  player,
}) => {
  const held = { id: 'h', type: 'd20', addedAt: 0, value: 17, held: true };
  const table = { dice: [...tableWith('d6').dice, held] };
  await player.open({ stored: { table, sets: setsOf({ Dagger: ['d4'] }) } });
  await player.tap('open-odds');
  await expect(player.id('mean')).toHaveText(/20\.5$/);
  await player.back();
  for (const target of ['open-sets', 'edit-sets', player.button('Odds of Dagger')])
    await player.tap(target);
  await expect(player.id('mean')).toHaveText(/\D2\.5$/);
});

test("tonight's luck counts past History, until a new game", async ({ player }) => {
  const runs = [{ notation: '1d2', since: '2025-07-01T20:00:00Z', counts: { 1: 40, 2: 19 } }];
  await player.open({ stored: { table: tableWith('d2'), luck: { runs }, settings } });
  const { total } = await player.roll();
  await player.tap('open-odds');
  await expect(player.id('luck')).toContainText('60 rolls since Jul 1, 2025');
  await expect(player.id('luck-row')).toHaveText([
    `1${42 - total}× expected 30`,
    `2${18 + total}× expected 30`,
  ]);
  await player.tap(player.button('Start a new game'));
  await player.tap(player.button('Start'));
  await expect(player.id('luck')).toHaveCount(0);
  expect(await player.rolls()).toHaveLength(1);
});

test('a huge roll is charted, or refused with the reason', async ({ player, page }) => {
  await player.open();
  await page.goto(`${player.url}/?screen=odds&notation=d1000000`);
  await expect(player.id('mean')).toHaveText(/500,000\.5$/);
  await page.goto(`${player.url}/?screen=odds&notation=5d1000000`);
  await expect(player.text('Too many outcomes')).toBeVisible();
});
