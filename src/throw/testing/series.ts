import { floorFor } from '../floor';
import type { Point } from '../formation';
import { type Throw, planThrow } from '../throw';
import type { Handful } from './handfuls';
import { seededRandom } from './seededRandom';

export interface Series {
  handful: Handful;
  aspect: number;
  rolls: number;
  seed: number;
  flick?: Point;
}

export function* throwsOf({ handful, aspect, rolls, seed, flick }: Series): Generator<Throw> {
  const random = seededRandom(seed);
  for (let roll = 0; roll < rolls; roll++) {
    const bodies = handful(roll).map((kind) => ({ kind }));
    yield planThrow({ bodies, floor: floorFor(bodies.length, aspect), flick }, random);
  }
}

export function quantile(values: readonly number[], share: number): number {
  const sorted = Float64Array.from(values).sort();
  return sorted[Math.min(sorted.length - 1, Math.floor(share * sorted.length))]!;
}
