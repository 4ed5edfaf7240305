import { HistoryStore } from './history';
import { Saver } from './persisted';
import { memoryStorage } from './testing/memoryStorage';

const roll = (id, createdAt = '2026-01-01T12:00:00.000Z') => ({
  id: String(id),
  createdAt,
  trigger: 'tap',
  results: [{ type: 'd6', value: 4 }],
  total: 4,
  skinId: 'a-skin-from-the-future',
});
const ids = (history) => history.rolls.map(({ id }) => id);
const open = (tab) => new HistoryStore(new Saver(tab, () => {}));

let disk;
beforeEach(() => {
  disk = memoryStorage();
});

test('keeps the newest 50, across a restart', () => {
  const history = open(disk.openTab());
  for (let id = 1; id <= 51; id++) history.record(roll(id));
  expect(ids(open(disk.openTab()))).toEqual(Array.from({ length: 50 }, (_, n) => String(51 - n)));
});

test('is in the order of insertion when the clock goes back', () => {
  const history = open(disk.openTab());
  history.record(roll('first', '2030-01-01T00:00:00.000Z'));
  history.record(roll('second', '2020-01-01T00:00:00.000Z'));
  expect(ids(history)).toEqual(['second', 'first']);
});

test("two tabs see each other's rolls, and a clearing holds in both", () => {
  const [a, b] = [open(disk.openTab()), open(disk.openTab())];
  a.record(roll('a'));
  b.record(roll('b'));
  expect([ids(a), ids(b)]).toEqual([
    ['b', 'a'],
    ['b', 'a'],
  ]);
  b.clear();
  expect([ids(a), ids(b)]).toEqual([[], []]);
});

test('a roll that another tab overwrote in the same instant is put back', () => {
  const a = open(disk.openTab());
  const lagging = disk.openTab();
  let blind = true;
  const b = open({ ...lagging, get: (key) => (blind ? undefined : lagging.get(key)) });
  a.record(roll('a'));
  b.record(roll('b'));
  blind = false;
  expect(ids(open(disk.openTab())).sort()).toEqual(['a', 'b']);
});

test("a roll pushed off the end by another tab's is not put back", () => {
  const [a, b] = [open(disk.openTab()), open(disk.openTab())];
  a.record(roll('a'));
  for (let id = 0; id < 50; id++) b.record(roll(id));
  expect(ids(a)).not.toContain('a');
});
