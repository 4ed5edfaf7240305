import fc from 'fast-check';
import { DIE_TYPES, sidesOf } from '../dice/dieType';
import { seededRandom } from '../throw/testing/seededRandom';
import { STRAY_ODDS, expectedBand, isOutside } from './band';
import { describeVerdict } from './screens/verdictText';
import { verdictOf } from './verdict';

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

test('waits for enough rolls before it calls a die fair', () => {
  expect(verdictOf([0, 0, 0, 0, 0, 0])).toBe('unrolled');
  expect(verdictOf([7, 0, 4, 2, 5, 1])).toBe('early');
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
])("the band of a d%i after %i rolls leaves out only the binomial's tails", (sides, rolls) => {
  const { low, high } = expectedBand([rolls, ...Array(sides - 1).fill(0)]);
  const p = 1 / sides;
  const atMost = [];
  for (let k = 0, chance = (1 - p) ** rolls; k <= high; k++) {
    atMost.push((atMost.at(-1) ?? 0) + chance);
    chance *= ((rolls - k) / (k + 1)) * (p / (1 - p));
  }
  const tail = 1 / (2 * sides * STRAY_ODDS);
  expect(Math.max(atMost[low - 1] ?? 0, 1 - atMost[high])).toBeLessThanOrEqual(tail);
  expect(Math.min(atMost[low], 1 - atMost[high - 1])).toBeGreaterThan(tail);
});

test.each([
  ['d2', [22, 0], /^Unusually uneven,In 22 rolls, 2 faces are outside the band/],
  ['d20', [...Array(19).fill(42), 0], /^Unusually uneven,In 798 rolls, the 20 came up 0 times/],
  ['d2', [12, 0], /^Worth watching,In 12 rolls, 2 faces are outside/],
  ['d20', Array(10).fill([27, 57]).flat(), /^Unusually uneven.*every face is in the band, but/],
  ['d6', [9, 12, 8, 10, 11, 10], /^Looks fair,In 60 rolls, every face is inside the band/],
])('a %s with the counts %j is described truly', (type, counts, words) => {
  expect(describeVerdict(verdictOf(counts), type, counts, expectedBand(counts)).join()).toMatch(
    words,
  );
});

test('never reassures while a face is outside the band', () => {
  const anyCounts = fc
    .constantFrom(2, 4, 6, 20)
    .chain((sides) => fc.array(fc.nat(25), { minLength: sides, maxLength: sides }))
    .filter((counts) => counts.some((count) => isOutside(count, expectedBand(counts))));
  fc.assert(
    fc.property(anyCounts, (counts) => ['strays', 'uneven'].includes(verdictOf(counts))),
    { seed: 1, numRuns: 500 },
  );
});
