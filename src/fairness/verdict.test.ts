import { DIE_TYPES, sidesOf } from '../dice/dieType';
import { seededRandom } from '../throw/testing/seededRandom';
import { expectedBand, verdictOf } from './verdict';

/** Yields the counts after each roll of a die whose face is `pick(uniform number)`. */
function* rolling(sides, rolls, seed, pick = (u) => Math.floor(u * sides)) {
  const words = new Uint32Array(rolls);
  seededRandom(seed)(words);
  const counts = Array(sides).fill(0);
  for (const word of words) {
    counts[pick(word / 2 ** 32)]++;
    yield counts;
  }
}

test('says nothing of a die with few rolls, however they fell', () => {
  expect(verdictOf([0, 0, 0, 0, 0, 0])).toBe('unrolled');
  expect(verdictOf([29, 0, 0, 0, 0, 0])).toBe('early');
  expect(verdictOf([30, 0, 0, 0, 0, 0])).toBe('uneven');
  expect(verdictOf([5, 5, 5, 5, 5, 5])).toBe('fair');
});

test('never accuses the fair dice of 50 players who look after every roll', () => {
  let alarms = 0;
  for (let seed = 0; seed < 50 * DIE_TYPES.length; seed++) {
    for (const counts of rolling(sidesOf(DIE_TYPES[seed % DIE_TYPES.length]), 1000, seed)) {
      alarms += verdictOf(counts) === 'uneven';
    }
  }
  expect(alarms).toBe(0);
});

test.each([
  ['a coin that shows one side 60% of the time', 2, 2000, (u) => Number(u < 0.6)],
  ['a d20 that never shows 20', 20, 2000, (u) => Math.floor(u * 19)],
  ['a d6 that shows 6 a quarter of the time', 6, 2000, (u) => Math.min(5, Math.floor(u / 0.15))],
])('catches %s', (_, sides, rolls, pick) => {
  expect(verdictOf([...rolling(sides, rolls, 1, pick)].at(-1))).toBe('uneven');
});

test.each([
  [100, 4],
  [20, 20],
  [20, 200],
  [6, 60],
  [2, 1000],
])("the band holds 99.5% of a fair d%i's counts after %i rolls", (sides, rolls) => {
  const { low, high } = expectedBand([rolls, ...Array(sides - 1).fill(0)]);
  const p = 1 / sides;
  let inside = 0;
  for (let k = 0, chance = (1 - p) ** rolls; k <= high; k++) {
    if (k >= low) inside += chance;
    chance *= ((rolls - k) / (k + 1)) * (p / (1 - p));
  }
  expect(inside).toBeGreaterThan(0.995);
});
