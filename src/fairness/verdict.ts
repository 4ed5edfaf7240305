import { DIE_TYPES } from '../dice/dieType';
import { sumOf } from '../dice/sum';
import { expectedBand, isOutside } from './band';

/** `strays` has a face outside the band, but too little evidence to call the die `uneven`. */
export type Verdict = 'unrolled' | 'early' | 'fair' | 'strays' | 'uneven';

/** Fair dice are called uneven, for any type at any time, in fewer than one lifetime in this many. */
export const FALSE_ALARM_ODDS = 1000;

/** Below this many rolls a face, a histogram says little. */
const ROLLS_PER_FACE = 5;

/** The spread of the biases looked for: each face's chance is about 1/√4 = 50% off its share. */
const PRIOR_WEIGHT = 4;

export function rollsNeeded(sides: number): number {
  return sides * ROLLS_PER_FACE;
}

/** ln Γ(x) by Stirling's series, which is good to 1e-6 from x = 4 up, and Γ(x) = Γ(x + 1) / x. */
function logGamma(x: number): number {
  if (x < 4) return logGamma(x + 1) - Math.log(x);
  return (
    (x - 0.5) * Math.log(x) - x + Math.log(2 * Math.PI) / 2 + 1 / (12 * x) - 1 / (360 * x ** 3)
  );
}

/** ln of the chance of a sequence with these counts, if the chances are drawn from Dirichlet(weights). */
function logChance(counts: readonly number[], weights: readonly number[]): number {
  const weight = sumOf(weights);
  return counts.reduce(
    (sum, count, face) => sum + logGamma(count + weights[face]!) - logGamma(weights[face]!),
    logGamma(weight) - logGamma(weight + sumOf(counts)),
  );
}

/**
 * How much likelier the counts are under some bias than under a fair die. Half of the suspicion is
 * of a bias spread over all the faces, and half of one face alone being far off. For a fair die this
 * ratio is a martingale with mean 1, so the chance that it ever reaches K is at most 1/K (Ville's
 * inequality). Unlike a p-value, it can be looked at after every roll.
 */
function evidenceOfBias(counts: readonly number[]): number {
  const sides = counts.length;
  const rolls = sumOf(counts);
  const logFair = -rolls * Math.log(sides);
  const spread = logChance(
    counts,
    counts.map(() => PRIOR_WEIGHT),
  );
  const oneFace = counts.map(
    (count) =>
      logChance([count, rolls - count], [1, sides - 1]) - (rolls - count) * Math.log(sides - 1),
  );
  const ratio = (log: number) => Math.exp(log - logFair);
  return (ratio(spread) + sumOf(oneFace.map(ratio)) / sides) / 2;
}

/** Judges one die type from how often each face came up. */
export function verdictOf(counts: readonly number[]): Verdict {
  const rolls = sumOf(counts);
  if (rolls === 0) return 'unrolled';
  if (evidenceOfBias(counts) >= FALSE_ALARM_ODDS * DIE_TYPES.length) return 'uneven';
  const band = expectedBand(counts);
  if (counts.some((count) => isOutside(count, band))) return 'strays';
  return rolls < rollsNeeded(counts.length) ? 'early' : 'fair';
}
