import { sumOf } from '../sum';
import { formulaFrom } from '../testing/formulas';
import { chanceOfAtLeast, meanOf, oddsOf, workOutOdds } from './odds';

const oddsFor = (notation, held) => oddsOf(formulaFrom(notation), held);
const chanceOf = ({ lowest, chances }, reading) => chances[reading - lowest] ?? 0;

test.each([
  ['2d6', 7, 1 / 6],
  ['2d20kh1+5', 25, 39 / 400],
  ['4d6dl1', 18, 21 / 1296],
  ['1d20-1d4', -3, 1 / 80],
  ['4dF', 0, 19 / 81],
  ['d66', 35, 1 / 36],
  ['d37', 37, 1 / 37],
  ['d100 bonus', 100, 1 / 1000],
  ['d100 penalty 2', 1, 1 / 10_000],
  ['12d6>=5', 0, (2 / 3) ** 12],
  ['2d6ro<=2', 2, (1 / 18) ** 2],
  ['1d6!', 61, 6 ** -11],
  ['{1d8!!, 1d6!!}kh1', 1, 1 / 48],
  ['1d1000000', 1_000_000, 1e-6],
  ['3d1000', 1502, 750_000e-9],
  ['30d20', 599, 30 * 20 ** -30],
  ['30d6!', 30, 6 ** -30],
  ['20d10kh5', 5, 1e-20],
  ['15d100kh7', 8, 15e-30],
  ['10d10!!kh5', 5, 1e-10],
])('%s reads %i with its exact chance, however small', (notation, reading, chance) => {
  expect(chanceOf(oddsFor(notation), reading) / chance).toBeCloseTo(1, 11);
});

test.each([
  ['4d6dl1', 15869 / 1296],
  ['6x 4d6dl1', 15869 / 1296],
  ['d20 adv', 13.825],
  ['3d20kh2dh1', 10.5],
  ['30d20kh25dh5', 20 * 10.5],
  ['10d10!>=9', 55 / 0.8],
  ['30d6!!', 30 * 4.2],
  ['30d6!>=2', 30 * 21],
  ['3d4!ro4', 3 * 2 + 2.5],
  ['10d10!=10>=8', 3 / 0.9],
  ['{9d2!+9d2!+9d2!}dl2', 27 * 3 - 2],
  ['2d100000kh2', 100_001],
  ['3d10000-3d9999', 1.5],
])('the mean of %s is %d', (notation, mean) => {
  expect(meanOf(oddsFor(notation)) / mean).toBeCloseTo(1, 8);
});

test.each([
  '15d100kh7',
  '30d20kh15',
  '30d6!',
  '30d6!dl1',
  '10d10!kh5',
  '10d10!!kh5',
  '1d20-10d4!',
  '1d10!>=2',
  '{1d4!+1d6!+1d8!+1d10!+1d12!}kh2',
  '{5d4!+5d6!+5d8!+5d10!+5d12!+5d20!}dl1',
  '{3d6,3d6,3d6,3d6,3d6,3d6,3d6,3d6,3d6,3d6}kh6',
])('%s loses under one in a billion, and both its ends are possible', (notation) => {
  const { chances } = oddsFor(notation);
  expect(Math.abs(1 - sumOf(chances))).toBeLessThan(1e-9);
  expect(Math.min(...chances)).toBeGreaterThanOrEqual(0);
  expect(Math.min(chances[0], chances.at(-1))).toBeGreaterThan(0);
});

test('an impossible reading has a chance of exactly 0', () => {
  expect([6, 12, 60].map((reading) => chanceOf(oddsFor('1d6!'), reading))).toEqual([0, 0, 0]);
  expect([17, 20].map((reading) => chanceOf(oddsFor('3d66kh1'), reading))).toEqual([0, 0]);
});

test('a tail that many explosions lead to is right as far as it goes', () => {
  const [odds, dice] = [oddsFor('29d20-1d4!'), oddsFor('29d20')];
  const exploding = (value) => (value > 0 && value % 4 > 0 ? 4 ** -Math.ceil(value / 4) : 0);
  const exact = sumOf(
    dice.chances.map((chance, at) => chance * exploding(dice.lowest + at - odds.lowest)),
  );
  expect(odds.chances[0] / exact).toBeCloseTo(1, 6);
});

test('the chance of a reading or more runs from 1 to 0, and is accurate in the tail', () => {
  const odds = oddsFor('2d6');
  expect([-5, 2, 13].map((reading) => chanceOfAtLeast(odds, reading))).toEqual([1, 1, 0]);
  expect(chanceOfAtLeast(odds, 10)).toBeCloseTo(1 / 6, 12);
  expect(chanceOfAtLeast(oddsFor('30d20'), 599) * 20 ** 30).toBeCloseTo(31, 9);
});

describe('held dice', () => {
  test('keep their values, with their explosions', () => {
    expect(oddsFor('2d6!+1', [[6, 6, 2], [3]])).toEqual({ lowest: 18, chances: [1] });
    expect(oddsFor('1d1000+1d2', [[4], [10], [7]])).toEqual({ lowest: 408, chances: [0.5, 0.5] });
  });

  test('are not thrown for a rule that came later', () => {
    expect(oddsFor('1d6!+1d6r1', [[6], [1]])).toEqual({ lowest: 7, chances: [1] });
  });

  test('are ignored in a repeated roll', () => {
    expect(oddsFor('2x 2d6', [[6], [6]])).toEqual(oddsFor('2d6'));
  });
});

describe('limits', () => {
  const pausesIn = (notation) => [...workOutOdds(formulaFrom(notation))].length;

  test.each([
    ['5d1000000', 'spans over a million readings'],
    ['1d1000000!', 'spans over a million readings'],
    ['2d1000000kh1', 'takes too many steps'],
    ['7d10000kh4', 'takes too many steps'],
    ['{2d4!+2d6!+2d8!+2d10!}kh7dl1', 'has too many states at once'],
    ['30d10!>=2', 'may reach the last throw allowed'],
    ['1d6!<5r<5', 'may reach the last throw allowed'],
  ])('%s is refused early, since it %s', (notation) => {
    expect(oddsFor(notation)).toBeUndefined();
    expect(pausesIn(notation)).toBeLessThan(200);
  });

  test('long work pauses often, and short work not at all', () => {
    expect(pausesIn('15d100kh7')).toBeGreaterThan(20);
    expect(pausesIn('1d1000000')).toBeGreaterThan(20);
    expect(pausesIn('2d6+3')).toBe(0);
  });
});
