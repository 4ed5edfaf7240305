import type { BodyKind } from '../../dice/dieType';
import { modelOf, restingPose } from '../dieModel';
import { type Floor, floorFor } from '../floor';
import type { Point } from '../formation';
import { runThrow } from '../playback';
import type { Pose } from '../pose';
import { type Throw, planThrow } from '../throw';
import type { Handful } from './handfuls';
import { seededRandom } from './seededRandom';

export interface Series {
  handful: Handful;
  aspect: number;
  rolls: number;
  seed: number;
  flick?: Point;
  /** How many of each handful are not thrown, and how the whole handful lies beforehand. */
  resting?: { count: number; layout: 'scattered' | 'tidy' };
}

/** Between dice that the tray lays out tidily. */
const TIDY_SPACING = 1.5;

export function* throwsOf(series: Series): Generator<Throw> {
  const { handful, aspect, rolls, seed, flick, resting } = series;
  const random = seededRandom(seed);
  for (let roll = 0; roll < rolls; roll++) {
    const kinds = handful(roll);
    const floor = floorFor(kinds.length, aspect);
    const whole = planThrow({ bodies: kinds.map((kind) => ({ kind })), floor, flick }, random);
    if (!resting) {
      yield whole;
      continue;
    }
    const poses = resting.layout === 'tidy' ? tidyBlock(kinds, floor) : runThrow(whole).poses;
    const lying = kinds.map((kind, index) => ({ kind, pose: poses[index]! }));
    const picks = new Uint32Array(kinds.length - resting.count);
    random(picks);
    const picked = Array.from(picks, (pick) => lying.splice(pick % lying.length, 1)[0]!);
    const bodies = picked.map(({ kind, pose }) => ({ kind, from: pose }));
    yield planThrow({ bodies, resting: lying, floor, flick }, random);
  }
}

function tidyBlock(kinds: BodyKind[], { halfWidth, halfDepth }: Floor): Pose[] {
  const columns = Math.min(
    Math.ceil(Math.sqrt((kinds.length * halfWidth) / halfDepth)),
    Math.floor((2 * halfWidth) / TIDY_SPACING),
  );
  const rows = Math.ceil(kinds.length / columns);
  return kinds.map((kind, index) => {
    const x = TIDY_SPACING * ((index % columns) - (columns - 1) / 2);
    const y = TIDY_SPACING * ((rows - 1) / 2 - Math.floor(index / columns));
    return restingPose(kind, modelOf(kind).labels[0]!.label, x, y, 0);
  });
}

export function quantile(values: readonly number[], share: number): number {
  const sorted = Float64Array.from(values).sort();
  return sorted[Math.min(sorted.length - 1, Math.floor(share * sorted.length))]!;
}
