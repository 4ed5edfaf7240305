import { formatBreakdown, formatValue } from '../ui/words/breakdown';
import { DIE_TYPES, sidesOf } from './dieType';
import { labelsOf, resultShowing, resultsOf } from './result';

test('the 100 pairs of a d100 give 1 to 100, once each', () => {
  const values = [];
  for (let tens = 0; tens < 100; tens += 10) {
    for (let units = 0; units < 10; units++)
      values.push(resultsOf(['d100'], [tens, units])[0].value);
  }
  expect(values).toEqual([100, ...Array.from({ length: 99 }, (_, index) => index + 1)]);
});

test.each([
  [0, 0, '100 (00+0)'],
  [0, 7, '7 (00+7)'],
  [60, 0, '60 (60+0)'],
  [40, 7, '47 (40+7)'],
])('a d100 showing %i and %i reads %s', (tens, units, text) => {
  expect(formatValue(resultsOf(['d100'], [tens, units])[0])).toBe(text);
});

test("a d10's 0 reads as 10", () => {
  expect(resultsOf(['d10'], [0])).toEqual([{ type: 'd10', value: 10 }]);
});

test.each(DIE_TYPES)('every value of a %s turns into labels and back', (type) => {
  for (let value = 1; value <= sidesOf(type); value++) {
    expect(resultsOf([type], labelsOf({ type, value }))[0].value).toBe(value);
  }
});

test('a missing label is an error, not a result', () => {
  expect(() => resultsOf(['d100'], [40])).toThrow('fewer labels');
});

test('the breakdown lists larger dice first', () => {
  const results = [resultShowing('d6', 3), resultShowing('d20', 14), resultShowing('d6', 5)];
  expect(formatBreakdown(results)).toBe('d20: 14 · d6: 3, 5');
});
