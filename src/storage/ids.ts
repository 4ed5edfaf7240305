import type { RandomSource } from '../throw/random';

/** Returns a source of IDs that no other tab or launch makes: the time, random bits and a count. */
export function createIds(random: RandomSource): () => string {
  const bits = new Uint32Array(1);
  try {
    random(bits);
  } catch {
    // The time will do. A device with no random numbers can still open History and lay out dice.
  }
  const launch = `${Date.now().toString(36)}-${bits[0]!.toString(36)}`;
  let count = 0;
  return () => `${launch}-${(count++).toString(36)}`;
}
