import { rollDice } from './rollDice';
import { seededRandom } from './testing/seededRandom';

test('a d100 lands on all 100 pairs, each worth tens + units, with 00 + 0 worth 100', () => {
  const random = seededRandom(1);
  const values = new Map();
  for (let roll = 0; roll < 2000 && values.size < 100; roll++) {
    const [{ tens, units, value }] = rollDice(['d100'], random).results;
    values.set(`${tens}+${units}`, value);
  }
  for (let value = 1; value < 100; value++) {
    expect(values.get(`${value - (value % 10)}+${value % 10}`)).toBe(value);
  }
  expect(values.get('0+0')).toBe(100);
});

test('a roll has a result for each die, a tilt for each body, and their plain sum', () => {
  const { total, results, tilts } = rollDice(['d6', 'd100', 'd10'], seededRandom(2));
  expect(results.map(({ type }) => type)).toEqual(['d6', 'd100', 'd10']);
  expect(total).toBe(results[0].value + results[1].value + results[2].value);
  expect(tilts).toHaveLength(4);
});

test('a failing random source fails the roll', () => {
  const broken = () => {
    throw new Error('No entropy');
  };
  expect(() => rollDice(['d6'], broken)).toThrow('No entropy');
});
