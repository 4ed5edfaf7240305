import { oddsOf } from '../dice/odds/odds';
import { sumOf } from '../dice/sum';
import { formulaFrom } from '../dice/testing/formulas';
import { binsOf } from './bins';
import { Calculation } from './calculation';
import { formatChance } from './screens/words';

const bins = (text, counts = {}) => binsOf(oddsOf(formulaFrom(text)), 100, counts);
const spanOf = (all) => [all[0].from, all.at(-1).to, all.length];

test.each([
  ['2d6', [2, 12, 11]],
  ['30d6>=5', [0, 30, 31]],
  ['1d100', [1, 100, 100]],
  ['1d1000', [1, 1000, 100]],
  ['1d6!', [1, 27, 27]],
  ['4dF-20', [-24, -16, 9]],
])('the chart of %s spans %j, with nearly all of its chance', (text, span) => {
  expect(spanOf(bins(text))).toEqual(span);
  expect(sumOf(bins(text).map(({ chance }) => chance))).toBeGreaterThan(0.999);
});

test('a freak result that came up is on the chart', () => {
  const all = bins('30d20', { 31: 1, 315: 2, 600: 3 });
  expect(all.filter(({ count }) => count).map(({ from, to, count }) => [from, to, count])).toEqual([
    [30, 39, 1],
    [310, 319, 2],
    [600, 600, 3],
  ]);
});

test.each([
  [21 / 36, '58.3%'],
  [0, '0%'],
  [1 / 1296, '1 in 1,296'],
  [1e-6, '1 in 1,000,000'],
  [1e-20, 'under 1 in a million'],
  [1 - 1e-20, 'over 99.9%'],
])('a chance of %d is %s', (chance, text) => {
  expect(formatChance(chance)).toBe(text);
});

test('a long calculation goes on between frames, and can be stopped and taken up again', () => {
  jest.useFakeTimers();
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (now += 30));
  const formula = formulaFrom('30d20kh15');
  const calculation = new Calculation(formula, []);
  calculation.finish()();
  jest.runAllTimers();
  expect(calculation.result).toBe('working');
  calculation.finish();
  jest.runAllTimers();
  expect(calculation.result).toEqual(oddsOf(formula));
});
