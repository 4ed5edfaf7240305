import { launch } from '../app/testing/testApp';
import { withBonus, withChoice, withExplosions, withHits } from '../dice/choices';
import { formatNotation } from '../dice/notation/format';
import { readingOf } from '../dice/readings';
import { formulaFrom } from '../dice/testing/formulas';
import { marksOf } from './marks';

function after(notation) {
  const app = launch();
  app.table.rollFormula(formulaFrom(notation));
  app.table.finishRoll();
  return app;
}

const removeFirst = (table) => table.tap(table.dice[0].id);
const rule = (change, option) => (table) => table.setRule(change(table.handful.formula, option));

test.each([
  ['12d6>=5', 'a new count', (table) => table.setCount('d6', undefined, 9), '9d6>=5'],
  ['12d6>=5', 'another d6', (table) => table.add('d6'), '13d6>=5'],
  [
    '5d10>=6',
    'two black d10',
    (table) => table.setCount('d10', 'black', 2),
    '5d10>=6+2d10>=6[black]',
  ],
  ['2d6[fire]', 'more of its colour', (table) => table.setCount('d6', 'orange', 4), '4d6[fire]'],
  ['2d20kh1+7', 'a d4', (table) => table.add('d4'), '2d20kh1+7+1d4'],
  ['2d20kh1+7', 'Clear and a d20', (table) => (table.clear(), table.add('d20')), '1d20'],
  ['2d20kh1+7', 'Clear and Undo', (table) => (table.clear(), table.undo()), '2d20kh1+7'],
  ['2d6dl1+1', 'a removal', removeFirst, '1d6+1'],
  ['2d1000', 'a removal', removeFirst, '1d1000'],
  ['8x 1d20+2', 'a removal', removeFirst, '7x 1d20+2'],
  ['8x 1d20+2', 'another d20', (table) => table.add('d20'), '9x 1d20+2'],
  ['6x 4d6dl1', 'a removal', removeFirst, '23d6'],
  ['1d4+2d20', 'Highest', rule(withChoice, 'highest'), '1d4+2d20kh1'],
  ['1d8+1d6', 'Lowest', rule(withChoice, 'lowest'), '{1d8+1d6}kl1'],
  ['1d6[a]+1d4+2d6[b]', 'Drop lowest', rule(withChoice, 'drop-lowest'), '{1d6[a]+2d6[b]}dl1+1d4'],
  ['{1d8!!, 1d6!!}kh1', 'Sum', rule(withChoice, 'sum'), '1d8!!+1d6!!'],
  ['4d6dl1', 'Hits on 4+', rule(withHits, 4), '4d6>=4'],
  ['1d20+1', 'no bonus', rule(withBonus, 0), '1d20'],
])('%s, after %s, is what it should be', (notation, _, edit, expected) => {
  const app = after(notation);
  edit(app.table);
  expect(formatNotation(app.relaunch().table.handful.formula)).toBe(expected);
});

test('a reading chosen after a roll reads those faces, in History too, and dims what it drops', () => {
  const app = after('2d20');
  const { results } = app.table.lastRoll;
  const faces = results.map(({ value }) => value);
  rule(withChoice, 'highest')(app.table);
  const marks = marksOf(app.table.handful, app.table.last);
  expect(app.table.dice.filter(({ id }) => marks[id].dropped).map(({ value }) => value)).toEqual([
    Math.min(...faces),
  ]);
  const { rolls } = app.relaunch().history;
  expect(rolls.map((roll) => [roll.results, readingOf(roll).values])).toEqual([
    [results, [Math.max(...faces)]],
  ]);
});

test('explosions that are turned on after a roll wait for the next', () => {
  const app = after('30d6');
  const { rolls } = app.history;
  rule(withExplosions, true)(app.table);
  expect([app.table.status, app.history.rolls]).toEqual(['idle', rolls]);
  expect(app.roll().results.length).toBeGreaterThan(30);
});
