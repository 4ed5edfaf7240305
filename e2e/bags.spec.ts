import { expect, test } from './support/fixtures';
import { setsOf, tableWith } from './support/stored';

const QUICK = { quickRolls: true };

const named = (names) => setsOf(Object.fromEntries(names.map((name) => [name, ['d6']])));
const numbered = (count) => named(Array.from({ length: count }, (_, at) => `Set ${at}`));

async function bagInUse(player) {
  const { bags, inUse } = await player.stored('sets');
  const { name, saved } = bags.find(({ id }) => id === inUse);
  return { name, sets: saved.map((set) => [set.name, set.notation ?? set.dice.join()]) };
}

const order = async (player) => (await bagInUse(player)).sets.map(([name]) => name);

async function tapEach(player, ...targets) {
  for (const target of targets) await player.tap(target);
}

test('a newcomer rolls for their game in 3 taps, and later switches bags in 2', async ({
  player,
  page,
}) => {
  await player.open({ stored: { settings: QUICK } });
  const sheet = page.getByRole('dialog');
  await tapEach(player, 'open-sets', player.button(/^d20 fantasy/));
  await expect(sheet).not.toContainText(/bag/i);
  const roll = await player.roll(() => player.tap(player.id('set-tile').last()));
  expect([player.taps, roll.name]).toEqual([3, 'Ability scores']);

  await tapEach(player, 'open-sets', player.button('Games'), player.button(/^Five dice/));
  await expect(player.id('chip')).toHaveText([/^New turn/, /^Six dice/]);
  await tapEach(player, 'open-sets', page.getByRole('radio', { name: 'd20 fantasy' }));
  await player.tap({ x: 200, y: 20 });
  await expect(sheet).toHaveCount(0);
  await page.reload();
  await expect(player.id('chip').first()).toHaveText(/^Attack/);
});

test('a bag is made, filled from a starter, renamed and deleted', async ({ player, page }) => {
  await player.open({ stored: { sets: named(['Old']) } });
  await tapEach(player, 'open-sets', player.button('Games'), player.button('New bag'));
  await page.keyboard.type('<i>Thorin</i>\n');
  await player.back();
  await tapEach(player, 'open-sets', player.button(/^Five dice/), player.button('Bags'));
  await expect(player.id('bag-row')).toHaveText(['My dice1 set', '<i>Thorin</i>2 sets · In use']);
  await player.tap(player.button('Rename My dice'));
  await page.getByLabel('Name', { exact: true }).fill('Elf');
  await tapEach(
    player,
    player.button('Save'),
    player.button(/^Delete <i>/),
    player.button('Delete'),
  );
  await expect(player.id('bag-row')).toHaveText(['Elf1 set · In use']);
});

test('long names are one tap away and told apart, and the tray keeps most of the screen', async ({
  player,
}) => {
  const names = ['advantage', 'disadvantage', 'smite', 'rage', 'hex', 'luck'].map(
    (end) => `Greatsword attack with ${end}`,
  );
  await player.open({ stored: { sets: named(names) } });
  for (const end of [/^advantage$/, /^disadvantage$/])
    await expect(player.text(end)).toBeInViewport({ ratio: 0.99 });
  expect((await player.id('tray').boundingBox()).height).toBeGreaterThan(844 / 2);
  await player.tap('open-sets');
  for (const name of names)
    await expect(player.id('set-tile').getByText(name)).toBeInViewport({ ratio: 0.99 });
});

test.describe('sets are reordered', () => {
  test.use({ hasTouch: true });
  test.beforeEach(async ({ player }) => {
    await player.open({ stored: { sets: numbered(20) } });
    await tapEach(player, 'open-sets', 'edit-sets');
    await expect(player.id('set-row')).toHaveCount(20);
  });

  test('by dragging with a mouse, again and again', async ({ player, page }) => {
    const expected = Array.from({ length: 20 }, (_, at) => `Set ${at}`);
    for (const [from, to] of [
      [0, 3],
      [3, 1],
      [2, 0],
    ]) {
      const start = await player.pointOf(player.id('grip').nth(from));
      const { x, y } = await player.pointOf(player.id('grip').nth(to));
      await page.mouse.move(start.x, start.y);
      await page.mouse.down();
      await page.mouse.move(start.x + 1, start.y);
      // The list measures itself when a drag starts, and only then follows the pointer.
      await expect(async () => {
        await page.mouse.move(x + 1, y, { steps: 4 });
        await page.mouse.move(x, y);
        expect(Math.abs((await player.pointOf(player.id('grip').nth(from))).y - y)).toBeLessThan(5);
      }).toPass();
      await page.mouse.up();
      expected.splice(to, 0, ...expected.splice(from, 1));
      await expect(player.id('set-row')).toHaveText(expected.map((name) => `${name}1d6`));
    }
    expect(await order(player)).toEqual(expected);
  });

  test('by a finger, which scrolls the list at its edge', async ({ player, page, context }) => {
    const session = await context.newCDPSession(page);
    const { x, y } = await player.pointOf(player.id('grip').first());
    const touch = (type, ...touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', { x, y });
    for (let at = y; at < 780; at += 40) await touch('touchMove', { x, y: at });
    await expect(async () => {
      for (const at of [779, 780]) await touch('touchMove', { x, y: at });
      await expect(player.text(/^20 of 50 sets/)).toBeInViewport({ ratio: 0.9, timeout: 1000 });
    }).toPass();
    await touch('touchEnd');
    await expect(player.id('set-row').last()).toHaveText(/^Set 0/);
  });

  test('by keyboard, with each move announced', async ({ player, page }) => {
    await player.button('Reorder Set 0').press('Enter');
    await player.button('Move Set 0 down').press('Enter');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('main').getByRole('status')).toHaveText('Set 0 is now 3 of 20');
    expect((await order(player)).slice(0, 3)).toEqual(['Set 1', 'Set 2', 'Set 0']);
  });
});

test('the editor starts from the table, and builds groups, colours and rules with buttons', async ({
  player,
  page,
}) => {
  const dice = page.getByLabel('Dice', { exact: true });
  const radio = (name) => page.getByRole('radio', { name, exact: true });
  await player.open({ stored: { table: tableWith('d20'), settings: QUICK } });
  await tapEach(player, 'open-sets', player.button('New set'));
  await expect(dice).toHaveValue('1d20');
  await tapEach(player, 'build-d20', player.button(/^2d20/), radio('Highest'), radio('blue'));
  await tapEach(
    player,
    'build-d6',
    player.button(/^1d6/),
    page.getByRole('switch', { name: 'Explode' }),
  );
  await page.getByLabel('Label').pressSequentially('wild die');
  await tapEach(
    player,
    radio('Best'),
    player.button(/^Raise bonus/),
    player.button(/^Raise results/),
  );
  const built = '2x {2d20kh1[blue], 1d6![wild die]}kh1+1';
  await expect(dice).toHaveValue(built);
  await player.tap(player.button('Save'));
  expect((await player.roll(() => player.tap('chip'))).workings.notation).toBe(built);
});

test("the editor's buttons stop at the limits, and overwrite no typing", async ({
  player,
  page,
}) => {
  const dice = page.getByLabel('Dice', { exact: true });
  await player.open();
  await page.goto(`${player.url}/?screen=set&notation=30d6`);
  await player.tap('build-d6');
  await player.expectToast('Too many dice: the table holds 30');
  await dice.fill('2d6 + STR');
  await player.tap('build-d8');
  await player.expectToast('“STR” looks like a placeholder. Put your own number there');
  await expect(dice).toHaveValue('2d6 + STR');
});

test('limits show before the form is filled in', async ({ player, page }) => {
  await player.open({ stored: { sets: numbered(50) } });
  await tapEach(player, 'open-sets', player.button('New set'));
  await expect(page.getByRole('alert')).toHaveText(/room for 50 sets/);
  const name = page.getByLabel('Name', { exact: true });
  await expect(name).toHaveAccessibleDescription('Optional. 0 of 40 characters');
  await name.fill('👨‍👩‍👧‍👦🇵🇹');
  await expect(name).toHaveAccessibleDescription('Optional. 2 of 40 characters');
});

test('a shared bag is the same bag on another device', async ({ player, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const names = ['Spell: "Fire"', '- 2d6', '<img src=x onerror=fail()>', '# 🎲'];
  await player.open({ stored: { sets: named(names) } });
  await tapEach(player, 'open-sets', 'edit-sets', player.button('Share these sets'));
  await player.expectToast('Copied to the clipboard');
  const text = await page.evaluate(() => navigator.clipboard.readText());
  await page.evaluate(() => localStorage.removeItem('sets'));

  await page.goto(player.url);
  await tapEach(player, 'open-sets', player.button('Import'));
  await player.id('pasted').fill(text);
  await player.tap('import');
  await player.tap('open-sets');
  await expect(player.id('set-tile')).toHaveText(names.map((name) => `${name}1d6`));
});

test('import shows what it will do, and replaces a set only when asked', async ({
  player,
  page,
}) => {
  const paste = async (text) => {
    await tapEach(player, 'open-sets', 'edit-sets', 'open-import');
    await player.id('pasted').fill(text);
  };
  await player.open({ stored: { sets: named(['Axe', 'Bow']) } });
  await paste('• Axe: d12\r\n\r\nSmite: d8 + MOD\r\nBow\td6');
  await expect(player.id('unread-line')).toHaveText(/^Line 3: Smite: d8 \+ MOD.*placeholder/);
  await expect(player.id('left-out')).toHaveText(/^Bow.*already/);
  await expect(player.id('to-add')).toHaveText(/^Axe1d12/);
  await tapEach(player, player.button('Back'), player.button('Cancel'), 'import');

  await paste('Bow: d8');
  await tapEach(player, page.getByRole('switch', { name: /^Replace 1 set/ }), 'import');
  expect((await bagInUse(player)).sets.join(' ')).toBe('Axe,d6 Bow,d8 Axe,d12');

  await paste('Thorin\n\nAxe: d4');
  await player.tap('import');
  expect(await bagInUse(player)).toEqual({ name: 'Thorin', sets: [['Axe', 'd4']] });
});
