import type { RandomSource } from '../throw/random';

/** 64 random bits, so that IDs made in two tabs or two launches never meet. */
export function createId(random: RandomSource): string {
  const words = new Uint32Array(2);
  random(words);
  return Array.from(words, (word) => word.toString(16).padStart(8, '0')).join('');
}
