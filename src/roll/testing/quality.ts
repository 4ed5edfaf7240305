import type { BodyKind } from '../../dice/dieType';
import { overlapOf, place } from '../../physics/testing/oracle';
import { MOTION } from '../../physics/tuning';
import { length, subtract } from '../../physics/vector';
import { modelOf } from '../dieModel';
import { CEILING, type Floor, floorFor } from '../floor';
import type { Point } from '../formation';
import { advance, runThrow, startPlayback } from '../playback';
import { type Pose, readPose } from '../pose';
import { seededRandom } from '../random';
import { startSimulation, stepSimulation } from '../simulation';
import { type Throw, planThrow } from '../throw';
import type { Handful } from './handfuls';

export interface Series {
  handful: Handful;
  aspect: number;
  rolls: number;
  seed: number;
  flick?: Point;
}

/** A corner further than this outside the tray has escaped. */
const ROUNDING = 1e-6;

/** A die further than this from the felt and from every other die hangs in the air. */
const TOUCHING = 0.03;

/** A hit on the felt counts as a bounce when the die leaves it at least this fast. */
const BOUNCE_SPEED = 2;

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

/** How a series of rolls ends. */
export function measureEndings(series: Series) {
  const seconds: number[] = [];
  const found = { bodies: 0, capped: 0, cocked: 0, escaped: 0, airborne: 0, overlap: 0 };
  for (const thrown of throwsOf(series)) {
    const { poses, tilts, capped, seconds: taken } = runThrow(thrown);
    const kinds = thrown.bodies.map(({ kind }) => kind);
    seconds.push(taken);
    found.bodies += kinds.length;
    found.capped += Number(capped);
    found.cocked += tilts.filter((tilt) => tilt > 20).length;
    found.escaped += countEscapes(kinds, poses, thrown.floor);
    found.airborne += countAirborne(kinds, poses);
    found.overlap = deepestOverlap(kinds, poses, found.overlap);
  }
  return { ...found, median: quantile(seconds, 0.5), p99: quantile(seconds, 0.99) };
}

/** The deepest overlap in any frame after release, on a display that is out of step with the solver. */
export function measureFlightOverlap(series: Series): number {
  let deepest = 0;
  for (const thrown of throwsOf(series)) {
    const kinds = thrown.bodies.map(({ kind }) => kind);
    const playback = startPlayback(thrown);
    while (!playback.done) {
      advance(playback, 1 / 144);
      const poses = kinds.map((_, index) => readPose(playback.poses, index));
      deepest = deepestOverlap(kinds, poses, deepest);
    }
  }
  return deepest;
}

/** The median die's path in lengths of the floor, half-turns end over end, and bounces off the felt. */
export function measureLiveliness(series: Series) {
  const dice: { path: number; turnovers: number; bounces: number }[] = [];
  for (const thrown of throwsOf(series)) {
    const floorLength = 2 * Math.max(thrown.floor.halfWidth, thrown.floor.halfDepth);
    const simulation = startSimulation(thrown);
    const tracks = simulation.world.bodies.map((body) => ({
      body,
      falling: false,
      path: 0,
      turnovers: 0,
      bounces: 0,
    }));
    while (simulation.state === 'rolling') {
      stepSimulation(simulation);
      for (const track of tracks) {
        const { vx, vy, vz, wx, wy, onFelt } = track.body;
        track.path += (Math.sqrt(vx * vx + vy * vy) * MOTION.dt) / floorLength;
        track.turnovers += (Math.sqrt(wx * wx + wy * wy) * MOTION.dt) / Math.PI;
        if (track.falling && onFelt && vz > BOUNCE_SPEED) track.bounces++;
        track.falling = vz < 0 && !onFelt;
      }
    }
    dice.push(...tracks);
  }
  const median = (measure: keyof (typeof dice)[number]) =>
    quantile(
      dice.map((die) => die[measure]),
      0.5,
    );
  return {
    path: median('path'),
    turnovers: median('turnovers'),
    bounces: median('bounces'),
    meanBounces: dice.reduce((s, d) => s + d.bounces, 0) / dice.length,
  };
}

/** Bodies that are partly outside the tray, or whose pose is not a number. */
export function countEscapes(kinds: BodyKind[], poses: Pose[], floor: Floor): number {
  return kinds.filter(
    (kind, index) =>
      !placed(kind, poses[index]!).vertices.every(
        ({ x, y, z }) =>
          Math.abs(x) <= floor.halfWidth + ROUNDING &&
          Math.abs(y) <= floor.halfDepth + ROUNDING &&
          z >= -ROUNDING &&
          z <= CEILING + ROUNDING,
      ),
  ).length;
}

/** The deepest overlap between any two bodies, or `atLeast` if none is deeper than that. */
export function deepestOverlap(kinds: BodyKind[], poses: Pose[], atLeast = 0): number {
  let deepest = atLeast;
  poses.forEach((pose, first) => {
    for (let second = 0; second < first; second++) {
      const [a, b] = [kinds[first]!, kinds[second]!];
      const apart = length(subtract(pose.position, poses[second]!.position));
      if (modelOf(a).shape.radius + modelOf(b).shape.radius - apart <= deepest) continue;
      deepest = overlapOf(placed(a, pose), placed(b, poses[second]!), deepest);
    }
  });
  return deepest;
}

function countAirborne(kinds: BodyKind[], poses: Pose[]): number {
  const solids = kinds.map((kind, index) => placed(kind, poses[index]!));
  return solids.filter(
    (solid) =>
      solid.vertices.every(({ z }) => z > TOUCHING) &&
      solids.every((other) => other === solid || overlapOf(solid, other, -TOUCHING) <= -TOUCHING),
  ).length;
}

function placed(kind: BodyKind, { position, orientation }: Pose) {
  return place(modelOf(kind).polyhedron, position, orientation);
}
