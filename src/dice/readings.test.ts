import { formatReadings } from '../ui/words/roll';

const dice = (type, ...values) => values.map((value) => ({ type, value }));

test.each([
  [dice('d20', 7, 15), 'High 15 · Low 7'],
  [[...dice('d20', 7, 15), ...dice('d4', 1)], 'High 15 · Low 7'],
  [dice('d20', 20, 1), 'High 20 · Low 1 · Natural 20 · Natural 1'],
  [dice('d20', 20), 'Natural 20'],
  [dice('d6', 2, 6, 2, 5), 'Best three 13'],
  [dice('d20', 2, 3, 4), ''],
  [dice('d6', 1, 2, 3), ''],
  [dice('d100', 20, 1), ''],
  [[...dice('d6', 1, 2, 3, 4), ...dice('d8', 1)], ''],
])('%j reads %j', (results, line) => {
  expect(formatReadings({ results })).toBe(line);
});

test('four d6 beside a held die are no ability score', () => {
  expect(formatReadings({ results: dice('d6', 1, 2, 3, 4), held: dice('d6', 6) })).toBe('');
});
