import type { RandomSource } from '../random';

/**
 * A repeatable source for tests, benchmarks and `simulate --seed`: the sfc32 generator, whose
 * counter guarantees a period of at least 2³². `seed` is any safe integer.
 */
export function seededRandom(seed: number): RandomSource {
  let [a, b, c, counter] = [0, seed | 0, Math.floor(seed / 2 ** 32) | 0, 1];
  const fill: RandomSource = (words) => {
    for (let index = 0; index < words.length; index++) {
      const word = (a + b + counter) | 0;
      counter = (counter + 1) | 0;
      a = b ^ (b >>> 9);
      b = (c + (c << 3)) | 0;
      c = (((c << 21) | (c >>> 11)) + word) | 0;
      words[index] = word;
    }
  };
  // Neighbouring seeds give similar words until the state has mixed.
  fill(new Uint32Array(16));
  return fill;
}
