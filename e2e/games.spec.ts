import { expect, test } from './support/fixtures';
import { diceInSight, expectDiceInSight } from './support/sight';

const values = ({ results }) => results.map(({ value }) => value);
const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);
const sorted = (numbers) => [...numbers].sort((a, b) => b - a);
const hits = (numbers, least) => numbers.filter((value) => value >= least).length;

const expectReading = (player, reading) => expect(player.id('reading')).toHaveText(String(reading));

/** Chooses a starter bag, and returns the way to roll one of its sets. The throws are watched. */
async function openWith(player, [bag, set]) {
  await player.open();
  await player.tap('open-sets');
  await player.tap(
    player.id('starter').filter({ has: player.page.getByText(bag, { exact: true }) }),
  );
  await player.tap(player.button('Close'));
  await player.trayIsDrawn();
  player.taps = 0;
  return () => player.roll(() => player.tap(player.button(new RegExp(`^Roll ${set} `))));
}

/** A game that is played by one tap on its set. `check` is given the faces. */
function inOneTap(name, starter, check) {
  test(`${name}: 1 tap`, async ({ player }) => {
    const roll = await (await openWith(player, starter))();
    expect([player.taps, roll.total]).toEqual([1, sum(values(roll))]);
    await check(player, values(roll), roll);
  });
}

inOneTap(
  'advantage with a blessing and +7',
  ['d20 fantasy', 'Blessed advantage'],
  async (player, [a, b, d4]) => {
    await expectReading(player, Math.max(a, b) + d4 + 7);
    const dropped = player.id('breakdown').getByText(String(Math.min(a, b)), { exact: true });
    await expect(dropped.first()).toHaveCSS('text-decoration-line', 'line-through');
  },
);

inOneTap(
  'a critical hit with two damage types',
  ['d20 fantasy', 'Critical smite'],
  async (player, faces) => {
    await expectReading(player, sum(faces) + 4);
    await expect(player.id('breakdown')).toHaveText(
      new RegExp(`slashing .* = ${sum(faces.slice(0, 4)) + 4}: .*radiant ${sum(faces.slice(4))}: `),
    );
  },
);

inOneTap(
  "eight monsters' initiative, sorted",
  ['d20 fantasy', 'Monster initiative'],
  (player, faces) => expectReading(player, sorted(faces.map((face) => face + 2)).join(', ')),
);

inOneTap('six ability scores', ['d20 fantasy', 'Ability scores'], (player, faces) => {
  const scores = [0, 4, 8, 12, 16, 20].map((at) =>
    sum(sorted(faces.slice(at, at + 4)).slice(0, 3)),
  );
  return expectReading(player, sorted(scores).join(', '));
});

inOneTap(
  'a percentile check with a bonus die',
  ['Percentile', 'Bonus die'],
  (player, [d100, spare]) =>
    expectReading(player, Math.min(d100, (spare % 10) * 10 + (d100 % 10) || 100)),
);

inOneTap(
  'seven d10, two of a special colour',
  ['Dice pools', 'Seven d10, two special'],
  async (player, faces) => {
    await expectReading(player, hits(faces, 6));
    await expect(player.id('breakdown')).toHaveText(
      new RegExp(`special ${hits(faces.slice(5), 6)} hits?: ${sorted(faces.slice(5)).join(', ')} `),
    );
  },
);

inOneTap('two d12 of different colours', ['Story games', 'Paired d12'], (player, [white, purple]) =>
  expect(player.id('readings')).toHaveText(
    white === purple ? 'Tied' : `${white > purple ? 'white' : 'purple'} is higher`,
  ),
);

inOneTap('four Fate dice', ['Story games', 'Fate dice'], (player, faces) =>
  expectReading(player, hits(faces, 5) + hits(faces, 3) - 4),
);

inOneTap(
  'three attack dice against two, sorted',
  ['Board games', 'Battle 3 v 2'],
  async (player, faces) => {
    const [attack, defence] = [faces.slice(0, 3), faces.slice(3)].map(sorted);
    await expect(player.id('breakdown')).toHaveText(
      new RegExp(`attack \\d+: ${attack.join(', ')} · .*defence \\d+: ${defence.join(', ')}$`),
    );
    const won = defence.filter((value, at) => attack[at] > value).length;
    await expect(player.id('readings')).toHaveText(
      won > 0 ? new RegExp(`^attack wins ${won}`) : /^(defence wins|2 tied)/,
    );
  },
);

test('an exploding trait die against a wild die: 1 tap, however often it explodes', async ({
  player,
}) => {
  const tapChip = await openWith(player, ['Wild die', 'Trait d4']);
  let roll;
  do roll = await tapChip();
  while (roll.results.length === 2);
  const sumOf = (die) => sum(values({ results: roll.results.filter(({ type }) => type === die) }));
  await expectReading(player, Math.max(sumOf('d4'), sumOf('d6')));
  expect(await player.rolls()).toHaveLength(player.taps);
});

test('two chosen dice of ten are re-rolled: 3 taps', async ({ player }) => {
  const first = await (await openWith(player, ['Wargame', 'Ten dice']))();
  player.taps = 0;
  await player.tap(player.id('entry').nth(3));
  await player.tap(player.id('pick').nth(8));
  const second = await player.roll(() => player.tap(player.button('Re-roll')));
  expect([player.taps, second.rerolled]).toEqual([3, [first.results[3], first.results[8]]]);
  const others = (roll) => values(roll).filter((_, at) => at !== 3 && at !== 8);
  expect(others(second)).toEqual(others(first));
  await player.tap('open-history');
  await expect(player.id('history-row')).toContainText(['Re-roll of 2 dice', 'Ten dice · 10d6']);
});

test('30 shots that hit on 3+, re-roll 1s and wound on 4+: 9 taps', async ({ player, page }) => {
  const tapChip = await openWith(player, ['Wargame', '30 shots']);
  const shots = values(await tapChip());
  await expectReading(player, hits(shots, 3));
  const miss = Math.max(...shots.filter((face) => face < 3));
  await player.tap(player.id('entry').filter({ hasText: `${miss}×` }));
  await expect(player.id('or-better')).toHaveText(`${hits(shots, miss)} are ${miss} or better`);
  if (hits(shots, miss) < 30) await player.tap(player.button('And all lower'));
  await player.tap(player.button('Remove'));
  await player.tap('total');
  await player.tap(page.getByRole('radio', { name: 'Hits on 4+' }));
  await player.tap(page.getByRole('switch', { name: 'Re-roll 1s', checked: true }));
  await player.tap(player.button('Done'));
  const wounds = await player.roll();
  expect(wounds.workings.notation).toBe(`${hits(shots, 3)}d6>=4`);
  await expectReading(player, hits(values(wounds), 4));
  expect(player.taps).toBeLessThanOrEqual(9);
});

test('a pool of 12d6 for hits and 1s, then a pool of 9: 1 tap, then 3', async ({ player }) => {
  const expectPool = async (roll, size, taps) => {
    expect([roll.results.length, player.taps]).toEqual([size, taps]);
    await expectReading(player, hits(values(roll), 5));
    const ones = 'No One Two Three Four Five Six Seven Eight Nine'.split(' ')[
      size - hits(values(roll), 2)
    ];
    await expect(player.id('readings')).toContainText(`${ones} 1`);
  };
  const tapChip = await openWith(player, ['Dice pools', 'Pool of 12']);
  await expectPool(await tapChip(), 12, 1);
  await player.tap('open-notation');
  await player.tap(player.button('9 d6'));
  await expectPool(await player.roll(), 9, 1 + 3);
});

test("a five-dice turn, then the next player's: 3 taps, and 1 for each face kept", async ({
  player,
}) => {
  const tapChip = await openWith(player, ['Five dice', 'New turn']);
  const held = async () => (await player.stored('table')).dice.filter((die) => die.held);
  let roll = await tapChip();
  for (const count of [1, 2]) {
    await player.pressAt(
      (await diceInSight(player)).at(-1),
      async () => (await held()).length === count,
    );
    roll = await player.roll();
  }
  expect(player.taps).toBe(3 + 2);
  await expectReading(player, roll.total + sum(values({ results: await held() })));
  expect([values(await tapChip()).length, await held()]).toEqual([5, []]);
});

test('a number from 1 to 37 is typed, and kept by its chip and by Roll again', async ({
  player,
  page,
}) => {
  await player.open();
  await player.tap('open-notation');
  await page.keyboard.type('d37 + MOD\n');
  await expect(player.id('notation')).toHaveAccessibleDescription(/placeholder/);
  await player.id('notation').fill('D37');
  await expect(player.id('notation')).toHaveAccessibleDescription(/1 to 37/);
  for (const start of [
    () => page.keyboard.press('Enter'),
    () => player.tap('chip'),
    async () => {
      for (const target of [
        'clear',
        'open-history',
        player.id('history-row').first(),
        player.button('Roll again'),
      ])
        await player.tap(target);
    },
  ]) {
    const [d4, d10] = values(await player.roll(start));
    await expectReading(player, (d4 % 4) * 10 + (d10 % 10));
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
});

test('30d6 are laid out in 2 taps, and dice can be added in a colour', async ({ player, page }) => {
  await player.open();
  await player.tap('open-notation');
  await player.tap(player.button('30 d6'));
  await expectDiceInSight(player, 30);
  await player.tap('clear');
  await player.add('d6');
  await player.tap('open-notation');
  await player.tap(page.getByRole('radio', { name: 'blue' }));
  await player.tap(player.button('2 blue d6'));
  await expect(player.id('badge-d6')).toHaveText('3');
  // Only red dice are seen.
  await expectDiceInSight(player, 1);
  const faces = values(await player.roll());
  await expect(player.id('breakdown')).toContainText(`● blue ${faces[1] + faces[2]}:`);
});

test('tapping the total reads the same dice another way, and History shows both', async ({
  player,
  page,
}) => {
  await player.open();
  await player.add('d20', 'd20');
  const roll = await player.roll();
  await player.tap('total');
  await player.tap(page.getByRole('radio', { name: 'Lowest' }));
  await player.doubleTap(player.button(/^Raise bonus/));
  await player.tap(player.button('Done'));
  const reading = Math.min(...values(roll)) + 2;
  await expectReading(player, reading);
  const sizeOf = (id) => player.id(id).evaluate((text) => getComputedStyle(text).fontSize);
  expect(await sizeOf('reading')).toBe(await sizeOf('total'));
  await player.tap('open-history');
  await expect(player.id('history-row')).toContainText(`Total${roll.total}Lower +2${reading}`);
});
