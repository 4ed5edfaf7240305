import { DIE_TYPES, sidesOf } from './dieType';
import { labelsOf, resultsOf } from './result';

test('the 100 pairs of a d100 give 1 to 100, once each', () => {
  const values = [];
  for (let tens = 0; tens < 100; tens += 10) {
    for (let units = 0; units < 10; units++)
      values.push(resultsOf(['d100'], [tens, units])[0].value);
  }
  expect(values).toEqual([100, ...Array.from({ length: 99 }, (_, index) => index + 1)]);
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
