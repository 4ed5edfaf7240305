import { launch } from '../app/testing/testApp';
import { sumOf } from '../dice/sum';
import { formulaFrom } from '../dice/testing/formulas';

test.each([
  [
    'is watched',
    (app) => {
      while (app.table.rolling) app.land();
    },
  ],
  ['is left', (app) => app.table.finishRoll()],
  ['is killed', () => {}],
])(
  'a full table of exploding dice that %s midway is one entry, and loses no explosion',
  (_, finish) => {
    const app = launch();
    app.table.rollFormula(formulaFrom('30d6!'));
    app.land();
    const first = app.table.dice.map(({ value }) => value);
    expect([app.table.rolling, app.history.rolls]).toEqual([true, []]);

    finish(app);
    const { history, tallies } = app.relaunch();
    expect(history.rolls).toHaveLength(1);
    const [{ results, total, workings }] = history.rolls;
    expect(workings.faces.map(([face]) => face)).toEqual(first);
    expect(workings.faces.filter((faces) => !/^6*[1-5]$/.test(faces.join('')))).toEqual([]);
    expect(total).toBe(sumOf(workings.faces.flat()));
    expect(sumOf(tallies.lifetime.d6)).toBe(results.length);
  },
);

test('with Quick rolls, every throw of a roll is made at once', () => {
  const app = launch();
  app.settings.change({ quickRolls: true });
  app.table.rollFormula(formulaFrom('10d6r<4'));
  const { results, workings } = app.history.rolls[0];
  expect(results.filter(({ value }) => value >= 4)).toHaveLength(10);
  expect(sumOf(app.tallies.lifetime.d6)).toBe(workings.faces.flat().length);
});

test('if the random source fails midway, the faces so far are recorded', () => {
  const app = launch();
  app.table.rollFormula(formulaFrom('30d13'));
  app.faults.random = true;
  app.land();
  expect([app.table.status, app.toasts]).toEqual(['idle', ["Couldn't roll, try again"]]);
  expect(app.table.last.evaluation.values).toEqual([app.table.lastRoll.total]);
  expect(app.relaunch().history.rolls[0].results).toHaveLength(30);
});

test('a chosen re-roll is a new, marked entry, in which only those dice are thrown and counted', () => {
  const app = launch();
  app.table.rollFormula(formulaFrom('10d20+3'));
  app.land();
  app.table.reroll([2, 7].map((index) => app.table.dice[index].id));
  app.land();
  const [second, first] = app.history.rolls;
  const others = ({ results }) => results.filter((_, index) => index !== 2 && index !== 7);
  expect([second.rerolled, others(second)]).toEqual([
    [first.results[2], first.results[7]],
    others(first),
  ]);
  expect([second.workings.notation, sumOf(app.tallies.lifetime.d20)]).toEqual(['10d20+3', 12]);
});
