import { rotate } from '../physics/quaternion';
import { vec3 } from '../physics/vector';
import { uniformIndex, uniformOrientation, wordsFrom } from './random';
import { uniformityP } from './testing/chiSquare';
import { seededRandom } from './testing/seededRandom';

const firstWords = (seed) => Array.from({ length: 300 }, wordsFrom(seededRandom(seed)));

test('a seed always gives the same words, and no other seed gives them', () => {
  expect(firstWords(7)).toEqual(firstWords(7));
  expect(new Set([0, 1, 7, 2 ** 32 + 7].flatMap(firstWords)).size).toBe(1200);
});

test('an index redraws the words that would favour low values', () => {
  // 2³² is 16 more than a multiple of 60.
  const words = [2 ** 32 - 1, 2 ** 32 - 16, 2 ** 32 - 17];
  expect(uniformIndex(() => words.shift(), 60)).toBe(59);
  expect(words).toEqual([]);
});

test('a uniform orientation points any axis evenly over the sphere', () => {
  const next = wordsFrom(seededRandom(1));
  const bands = Array(10).fill(0);
  for (let draw = 0; draw < 10_000; draw++) {
    // Bands of equal height on a sphere have equal areas.
    const { z } = rotate(uniformOrientation(next), vec3(0.6, 0, 0.8));
    bands[Math.floor((z + 1) * 5)]++;
  }
  expect(uniformityP(bands)).toBeGreaterThan(0.001);
});
