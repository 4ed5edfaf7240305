import { type DieType, bodyKindsOf } from '../dice/dieType';
import { type DieResult, resultsOf, totalOf } from '../dice/result';
import { floorFor } from './floor';
import { runThrow } from './playback';
import type { RandomSource } from './random';
import { planThrow } from './throw';

export interface RolledDice {
  total: number;
  results: DieResult[];
  /** Simulated time from the tap to the total. */
  seconds: number;
  capped: boolean;
  /** Degrees off level, one for each body. */
  tilts: number[];
}

/** The tray's shape on a phone held upright. */
export const PHONE_ASPECT = 0.85;

/** One whole physical roll, with no screen. */
export function rollDice(
  types: readonly DieType[],
  random: RandomSource,
  aspect = PHONE_ASPECT,
): RolledDice {
  const bodies = types.flatMap(bodyKindsOf).map((kind) => ({ kind }));
  const thrown = planThrow({ bodies, floor: floorFor(bodies.length, aspect) }, random);
  const { labels, seconds, capped, tilts } = runThrow(thrown);
  const results = resultsOf(types, labels);
  return { total: totalOf(results), results, seconds, capped, tilts };
}
