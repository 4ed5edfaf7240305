import { memoryStorage, saverOn } from '../storage/testing/memoryStorage';
import { HistoryStore } from './history';

const roll = (id, createdAt = '2026-01-01T12:00:00.000Z') => ({
  id: String(id),
  createdAt,
  trigger: 'tap',
  results: [{ type: 'd6', value: 4 }],
  total: 4,
  skinId: 'a-skin-from-the-future',
});
const ids = (history) => history.rolls.map(({ id }) => id);
const open = (disk) => new HistoryStore(saverOn(disk));

let disk;
beforeEach(() => {
  disk = memoryStorage();
});

test('keeps the newest 50, across a restart', () => {
  const history = open(disk);
  for (let id = 1; id <= 51; id++) history.record(roll(id));
  expect(ids(open(disk))).toEqual(Array.from({ length: 50 }, (_, n) => String(51 - n)));
});

test.each([
  ['no list', { length: 1 }],
  ['no die', []],
  ['31 dice', Array(31).fill({ type: 'd6', value: 4 })],
  ['a gap', [null]],
  ['a bare number', [4]],
  ['an unknown die', [{ type: 'd7', value: 4 }]],
  ['an inherited name for a die', [{ type: 'constructor', value: 4 }]],
  ['no value', [{ type: 'd6' }]],
  ['text for a value', [{ type: 'd6', value: '4' }]],
  ['a fraction', [{ type: 'd6', value: 1.5 }]],
  ['a zero', [{ type: 'd10', value: 0 }]],
  ['a face too many', [{ type: 'd6', value: 7 }]],
  ['tens on a d6', [{ type: 'd6', value: 4, tens: 0 }]],
  ['a d100 without its two dice', [{ type: 'd100', value: 4 }]],
])('a stored roll with %s among its results or held dice is not believed', (_, damaged) => {
  const opened = (fields) => {
    const data = { rolls: [{ ...roll('a'), ...fields }] };
    return ids(open(memoryStorage({ history: JSON.stringify({ version: 1, data }) })));
  };
  expect(opened({ held: [{ type: 'd100', value: 100, tens: 0, units: 0 }] })).toEqual(['a']);
  expect(opened({ held: damaged })).toEqual([]);
  expect(opened({ results: damaged })).toEqual([]);
});

test('is in the order of insertion when the clock goes back', () => {
  const history = open(disk);
  history.record(roll('first', '2030-01-01T00:00:00.000Z'));
  history.record(roll('second', '2020-01-01T00:00:00.000Z'));
  expect(ids(history)).toEqual(['second', 'first']);
});

test("two tabs see each other's rolls, and a clearing holds in both", () => {
  const [a, b] = [open(disk), open(disk)];
  a.record(roll('a'));
  b.record(roll('b'));
  expect([ids(a), ids(b)]).toEqual([
    ['b', 'a'],
    ['b', 'a'],
  ]);
  b.clear();
  expect([ids(a), ids(b)]).toEqual([[], []]);
});

test("a roll pushed off the end by another tab's is not put back", () => {
  const [a, b] = [open(disk), open(disk)];
  a.record(roll('a'));
  for (let id = 0; id < 50; id++) b.record(roll(id));
  expect(ids(a)).not.toContain('a');
});
