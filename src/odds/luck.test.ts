import { launch, stored } from '../app/testing/testApp';
import { sumOf } from '../dice/sum';
import { formulaFrom, rollOf } from '../dice/testing/formulas';
import { memoryStorage } from '../storage/testing/memoryStorage';

const quick = () => memoryStorage({ settings: stored({ quickRolls: true }) });
const countsOf = ({ luck }, text) => luck.runOf(formulaFrom(text))?.counts;
const rolled = (app, text) => sumOf(Object.values(countsOf(app, text) ?? {}));

function roll({ table }, text) {
  table.rollFormula(formulaFrom(text));
  return table.lastRoll;
}

test("a roll is counted past History's 50, other rolls and a restart, until a new game", () => {
  let app = launch({ disk: quick() });
  const expected = {};
  for (let turn = 0; turn < 70; turn++) {
    const { total } = roll(app, '2d6');
    expected[total] = (expected[total] ?? 0) + 1;
    if (turn % 30 === 0) roll((app = app.relaunch()), 'd20');
  }
  app.history.clear();
  expect(countsOf(app, 'd6 + d6')).toEqual(expected);
  app.luck.startNewGame();
  app = app.relaunch();
  expect([countsOf(app, '2d6'), countsOf(app, 'd20')]).toEqual([undefined, undefined]);
});

test('readings are counted, and each result of a repeated roll', () => {
  const app = launch({ disk: quick() });
  const { results } = roll(app, '8x 1d2-5');
  const heads = results.filter(({ value }) => value === 2).length;
  expect(countsOf(app, '1d2-5')).toEqual({ '-4': 8 - heads, '-3': heads });
});

test('a roll with held dice or a chosen re-roll has other odds, and is not counted', () => {
  const app = launch({ disk: quick() });
  roll(app, '2d6');
  const { id } = app.table.dice[0];
  app.table.reroll([id]);
  app.table.hold([id]);
  app.roll();
  expect([app.history.rolls.length, rolled(app, '2d6'), rolled(app, '1d6')]).toEqual([3, 1, 0]);
});

test('a roll that is finished after a kill, and rolls in two tabs at once, each count once', () => {
  const killed = launch();
  roll(killed, '2d6');
  const tabs = [killed.relaunch()];
  tabs[0].table.finishRoll();
  tabs[0].settings.change({ quickRolls: true });
  tabs.push(launch({ disk: killed.disk, seed: 9 }));
  killed.disk.atOnce(() => tabs.forEach((tab) => roll(tab, '2d6')));
  expect(tabs.map((tab) => rolled(tab, '2d6'))).toEqual([3, 3]);
});

test('what is stored has limits', () => {
  const app = launch();
  let id = 0;
  const record = (text, faces) =>
    app.luck.record({ ...rollOf(text, faces), id: `${id++}`, createdAt: '2027-01-01T20:00:00Z' });
  for (let bonus = 1; bonus <= 101; bonus++) record(`1d6+${bonus}`, [1]);
  expect([rolled(app, '1d6+1'), rolled(app, '1d6+2')]).toEqual([0, 1]);
  app.luck.startNewGame();
  for (let n = 1000; n < 2100; n++)
    record(
      '1d10000',
      [...`${n}`].map((digit) => Number(digit) || 10),
    );
  expect(rolled(app, '1d10000')).toBe(1001);
});
