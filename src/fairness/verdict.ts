import { DIE_TYPES } from '../dice/dieType';

export type Verdict = 'unrolled' | 'early' | 'fair' | 'uneven';

/** Fair dice are called uneven, for any type at any time, in fewer than one lifetime in this many. */
export const FALSE_ALARM_ODDS = 1000;

/** Below this many rolls a face, a histogram says little. */
const ROLLS_PER_FACE = 5;

/** The spread of the biases looked for: each face's chance is about 1/√4 = 50% off its share. */
const PRIOR_WEIGHT = 4;

/** A fair face's count lies within three standard deviations of its mean about 99.7% of the time. */
const BAND_DEVIATIONS = 3;

export function countRolls(counts: readonly number[]): number {
  return counts.reduce((sum, count) => sum + count, 0);
}

export function rollsNeeded(sides: number): number {
  return sides * ROLLS_PER_FACE;
}

/** ln Γ(x) by Stirling's series, good to 1e-6 from x = 4 up. */
function logGamma(x: number): number {
  return (
    (x - 0.5) * Math.log(x) - x + Math.log(2 * Math.PI) / 2 + 1 / (12 * x) - 1 / (360 * x ** 3)
  );
}

/**
 * ln of how much likelier the counts are under some bias (a Dirichlet mixture) than under a fair
 * die. For a fair die this ratio is a martingale with mean 1, so the chance that it ever reaches
 * K is at most 1/K (Ville's inequality). Unlike a p-value, it can be looked at after every roll.
 */
function logEvidenceOfBias(counts: readonly number[]): number {
  const sides = counts.length;
  const rolls = countRolls(counts);
  const prior = sides * PRIOR_WEIGHT;
  return counts.reduce(
    (sum, count) => sum + logGamma(count + PRIOR_WEIGHT) - logGamma(PRIOR_WEIGHT),
    logGamma(prior) - logGamma(prior + rolls) + rolls * Math.log(sides),
  );
}

/** Judges one die type from how often each face came up. */
export function verdictOf(counts: readonly number[]): Verdict {
  const rolls = countRolls(counts);
  if (rolls === 0) return 'unrolled';
  if (rolls < rollsNeeded(counts.length)) return 'early';
  const alarm = Math.log(FALSE_ALARM_ODDS * DIE_TYPES.length);
  return logEvidenceOfBias(counts) >= alarm ? 'uneven' : 'fair';
}

/**
 * Where a fair face's count is expected to be. The range is taken around the mean's square root,
 * whose deviation is √(1 − p)/2 whatever the mean, so it also holds for a handful of rolls.
 */
export function expectedBand(counts: readonly number[]) {
  const chance = 1 / counts.length;
  const rolls = countRolls(counts);
  const mean = rolls * chance;
  const reach = (BAND_DEVIATIONS * Math.sqrt(1 - chance)) / 2;
  const low = Math.max(0, Math.floor(Math.max(0, Math.sqrt(mean) - reach) ** 2) - 1);
  const high = Math.min(rolls, Math.ceil((Math.sqrt(mean) + reach) ** 2));
  return { low, mean, high };
}
