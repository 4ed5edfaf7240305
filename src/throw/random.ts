import { type Quat, unitQuat } from '../physics/quaternion';

/** Fills `words` with uniform random bits. */
export type RandomSource = (words: Uint32Array) => void;

/** Hands out a source's bits one 32-bit word at a time. */
export type NextWord = () => number;

const WORD_VALUES = 2 ** 32;

/** The secure source is a native call, so it is asked for this many words at once. */
const BATCH = 128;

export function wordsFrom(source: RandomSource): NextWord {
  const words = new Uint32Array(BATCH);
  let used = BATCH;
  return () => {
    if (used === BATCH) {
      source(words);
      used = 0;
    }
    return words[used++]!;
  };
}

export function uniform(next: NextWord, low: number, high: number): number {
  return low + (high - low) * (next() / WORD_VALUES);
}

/** Exactly uniform on 0 to `count` − 1: words past the last whole multiple of `count` are redrawn. */
export function uniformIndex(next: NextWord, count: number): number {
  const limit = WORD_VALUES - (WORD_VALUES % count);
  for (;;) {
    const word = next();
    if (word < limit) return word % count;
  }
}

/** Uniform over all orientations (the Haar measure): the direction of a point in the 4-ball. */
export function uniformOrientation(next: NextWord): Quat {
  for (;;) {
    const x = uniform(next, -1, 1);
    const y = uniform(next, -1, 1);
    const z = uniform(next, -1, 1);
    const w = uniform(next, -1, 1);
    const squared = x * x + y * y + z * z + w * w;
    if (squared > 0 && squared <= 1) return unitQuat(x, y, z, w);
  }
}
