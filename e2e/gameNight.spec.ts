import { expect, test } from './support/fixtures';
import { diceInSight, expectDiceInSight } from './support/sight';
import { many, setsOf, tableWith } from './support/stored';

const values = (dice) => dice.map(({ value }) => value);
const sum = (dice) => values(dice).reduce((a, b) => a + b, 0);

async function saveSet(player, name, notation) {
  await player.tap(player.button('New set'));
  await player.page.getByLabel('Name', { exact: true }).fill(name);
  await player.page.getByLabel('Dice', { exact: true }).fill(notation);
  await player.tap(player.button('Save'));
}

test('a D&D turn, advantage then damage, is 2 taps once the sets are saved', async ({ player }) => {
  await player.open();
  await player.tap('open-settings');
  await player.tap(player.button(/^Sets/));
  await saveSet(player, 'Advantage', '2 D20');
  await saveSet(player, 'Greatsword', 'd6 + d6');
  await expect(player.id('set-row')).toHaveCount(2);
  await player.back();
  await player.back();
  await player.trayIsDrawn();

  player.taps = 0;
  const attack = values(
    (await player.roll(() => player.tap(player.button(/^Roll Advantage/)))).results,
  );
  await expect(player.id('readings')).toContainText(
    `High ${Math.max(...attack)} · Low ${Math.min(...attack)}`,
  );
  const damage = await player.roll(() => player.tap(player.button(/^Roll Greatsword/)));
  expect(damage.results.map(({ type }) => type)).toEqual(['d6', 'd6']);
  expect(player.taps).toBe(2);

  await player.tap('open-history');
  await expect(player.id('history-row')).toContainText(['Greatsword · 2d6', 'Advantage · 2d20']);
});

test('a Yahtzee turn is three throws and a press for each die kept', async ({ player, page }) => {
  await player.open({ stored: { sets: setsOf({ Yahtzee: many(5, 'd6') }) } });
  await player.trayIsDrawn();
  const held = async () => (await player.stored('table')).dice.filter((die) => die.held);
  const holdDie = async (place) => {
    const count = (await held()).length;
    const die = (await diceInSight(player)).at(place);
    await player.pressAt(die, async () => (await held()).length === count + 1);
  };

  await player.roll(() => player.tap(player.button(/^Roll Yahtzee/)));
  await holdDie(-1);
  await holdDie(0);
  const kept = await held();
  expect((await player.roll()).results).toHaveLength(3);
  await holdDie(-1);
  const last = await player.roll();
  expect(last.results).toHaveLength(2);
  expect(await held()).toEqual(expect.arrayContaining(kept));
  await expect(player.id('reading')).toHaveText(String(last.total + sum(await held())));
  expect(player.taps).toBe(6);

  await page.reload();
  await expectDiceInSight(player, 5);
  const [onShelf] = await diceInSight(player);
  await player.tap(onShelf);
  await expect.poll(held).toHaveLength(2);
  await player.tap(player.button('Return held'));
  expect((await player.roll()).results).toHaveLength(5);
});

test('ten percentile checks are 10 taps', async ({ player }) => {
  const sets = { saved: [], recent: [['d20'], ['d100']] };
  await player.open({ stored: { sets, table: tableWith('d20') } });
  await player.trayIsDrawn();
  const chip = player.button('Roll 1d100');
  const place = await chip.boundingBox();
  for (let check = 0; check < 10; check++) await player.roll(() => player.tap(chip));
  expect(player.taps).toBe(10);
  expect((await player.rolls()).flatMap(({ results }) => results.map(({ type }) => type))).toEqual(
    many(10, 'd100'),
  );
  expect(await chip.boundingBox()).toEqual(place);
});

test('the set editor says what is wrong, and loses no typing without asking', async ({
  player,
  page,
}) => {
  await player.open({ stored: { sets: setsOf({ First: ['d4'], Second: ['d8'] }) } });
  await player.tap('open-sets');
  await player.tap('edit-sets');
  await player.tap(player.button('Reorder Second'));
  await player.tap(player.button('Move Second up'));
  await expect(player.id('set-row')).toContainText(['Second', 'First']);
  await player.tap(player.button(/^Edit First/));

  const dice = page.getByLabel('Dice', { exact: true });
  for (const [typed, error] of [
    ['3d1', 'There is no d1'],
    ['1d20+MOD', 'placeholder'],
    ['40d6', 'the table holds 30'],
  ]) {
    await dice.fill(typed);
    await dice.press('Enter');
    await expect(dice).toHaveAccessibleDescription(new RegExp(error));
  }
  await player.back();
  await player.tap(player.button('Cancel'));
  await expect(dice).toHaveValue('40d6');
  await page.evaluate(() => history.back());
  await player.tap(player.button('Discard'));
  await expect(player.id('set-row')).toContainText(['1d8', '1d4']);

  await player.tap(player.button(/^Edit Second/));
  await player.tap(player.button('Delete set'));
  await player.tap(player.button('Delete'));
  await expect(player.id('set-row')).toContainText(['First']);
  await expect(player.id('set-row')).toHaveCount(1);
});

test('a flick across the tray throws, and records as a tap', async ({ player, page }) => {
  await player.open({ stored: { table: tableWith('d6', 'd8') } });
  await expectDiceInSight(player, 2);
  const { x, y, width, height } = await player.id('tray').boundingBox();
  const roll = await player.roll(async () => {
    await page.mouse.move(x + 50, y + height - 50);
    await page.mouse.down();
    await page.mouse.move(x + width - 50, y + 50, { steps: 4 });
    await page.mouse.up();
  });
  expect([roll.trigger, roll.results.length]).toEqual(['tap', 2]);
});

test('a quick roll gives its total without a frame, and shows the dice', async ({
  player,
  page,
}) => {
  await player.open({ stored: { table: tableWith('d20') } });
  await player.tap('open-settings');
  await player.tap(page.getByRole('switch', { name: 'Quick rolls' }));
  await player.back();
  await expectDiceInSight(player, 1);
  const thaw = await player.freezeFrames();
  await player.roll();
  await thaw();
  await expectDiceInSight(player, 1);
});

test('the fair-dice page counts rolls, runs its own apart from them, and resets', async ({
  player,
}) => {
  await player.open({ stored: { table: tableWith('d6', 'd6') } });
  const roll = await player.roll();
  await player.tap('open-settings');
  await player.tap(player.button(/^Are my dice fair/));
  await expect(player.id('lifetime')).toContainText('Too early to tell2 rolls so far');

  await player.doubleTap(player.button(/^Run 5,000 rolls/));
  await expect(player.id('trial')).toContainText('Looks fairIn 5,000 rolls', { timeout: 120_000 });
  await expect(player.id('lifetime')).toContainText('2 rolls so far');
  expect(await player.rolls()).toEqual([roll]);

  await player.tap(player.button('Reset lifetime counts'));
  await player.tap(player.button('Reset'));
  await expect(player.id('lifetime')).toContainText('Not rolled yet');
});

test('the fair-dice run shows its progress and can be cancelled', async ({ player, page }) => {
  await page.clock.install();
  await player.open();
  await player.tap('open-settings');
  await player.tap(player.button(/^Are my dice fair/));
  await page.clock.pauseAt(Date.now() + 3_600_000);
  await player.tap(player.button(/^Run 5,000 rolls/));
  await expect(page.getByRole('progressbar', { name: 'Rolls done' })).toBeVisible();
  await player.button('Cancel').press('Enter');
  await expect(player.button(/^Run 5,000 rolls/)).toBeVisible();
});
