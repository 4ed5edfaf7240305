// Gives phones the browser's crypto.getRandomValues, from SecRandomCopyBytes and SecureRandom.
import 'react-native-get-random-values';
import type { RandomSource } from '../throw/random';

/** getRandomValues refuses more than 65,536 bytes at once. */
const WORDS_PER_CALL = 16_384;

export const secureRandom: RandomSource = (words) => {
  for (let start = 0; start < words.length; start += WORDS_PER_CALL) {
    crypto.getRandomValues(
      words.subarray(start, start + WORDS_PER_CALL) as Uint32Array<ArrayBuffer>,
    );
  }
};
