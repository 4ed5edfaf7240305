import type { BodyKind } from '../../dice/dieType';
import { rotate } from '../../physics/quaternion';
import { overlapOf, place } from '../../physics/testing/oracle';
import { type Vec3, add, length, subtract } from '../../physics/vector';
import { modelOf } from '../dieModel';
import { CEILING, type Floor } from '../floor';
import { advance, runThrow, startPlayback } from '../playback';
import { type Pose, poseOf, readPose } from '../pose';
import type { Throw } from '../throw';
import { type Series, quantile, throwsOf } from './series';

/** A corner further than this outside the tray has escaped. */
const ROUNDING = 1e-6;

/** A die further than this from the felt lies on another die, or hangs in the air. */
const TOUCHING = 0.03;

/** How a series of throws ends. */
export function measureEndings(series: Series) {
  const seconds: number[] = [];
  const found = { bodies: 0, capped: 0, cocked: 0, stacked: 0, escaped: 0, overlap: 0 };
  for (const thrown of throwsOf(series)) {
    const { poses, tilts, capped, seconds: taken } = runThrow(thrown);
    const kinds = thrown.bodies.map(({ kind }) => kind);
    seconds.push(taken);
    found.bodies += kinds.length;
    found.capped += Number(capped);
    found.cocked += tilts.filter((tilt) => tilt > 20).length;
    found.stacked += countOffFelt(kinds, poses);
    found.escaped += countEscapes(kinds, poses, thrown.floor);
    found.overlap = overlapIn(thrown, poses, found.overlap);
  }
  return { ...found, median: quantile(seconds, 0.5), p99: quantile(seconds, 0.99) };
}

/**
 * The faults in throws of dice that lie on the felt, from the pick-up on: in each frame of a 144 Hz
 * display, which mostly falls between the solver's steps, and in the solver's own poses.
 */
export function measureFlight(series: Series) {
  const found = { escaped: 0, overlap: 0 };
  const resting = series.resting ?? { count: 0, layout: 'scattered' };
  for (const thrown of throwsOf({ ...series, resting })) {
    const kinds = thrown.bodies.map(({ kind }) => kind);
    const playback = startPlayback(thrown);
    while (!playback.done) {
      advance(playback, 1 / 144);
      const drawn = kinds.map((_, index) => readPose(playback.poses, index));
      for (const poses of [drawn, playback.simulation.world.bodies.map(poseOf)]) {
        found.escaped += countEscapes(kinds, poses, thrown.floor);
        found.overlap = overlapIn(thrown, poses, found.overlap);
      }
    }
  }
  return found;
}

function overlapIn({ bodies, resting = [] }: Throw, poses: Pose[], atLeast: number): number {
  const kinds = [...bodies, ...resting].map(({ kind }) => kind);
  return deepestOverlap(kinds, [...poses, ...resting.map(({ pose }) => pose)], atLeast);
}

/** Bodies that reach outside the tray, or whose pose is not a number. */
export function countEscapes(
  kinds: BodyKind[],
  poses: Pose[],
  { halfWidth, halfDepth }: Floor,
): number {
  const isInside = ({ x, y, z }: Vec3) =>
    Math.max(Math.abs(x) - halfWidth, Math.abs(y) - halfDepth, -z, z - CEILING) <= ROUNDING;
  return kinds.filter((kind, index) => {
    const { position, orientation } = poses[index]!;
    const { vertices } = modelOf(kind).polyhedron;
    return !vertices.every((vertex) => isInside(add(position, rotate(orientation, vertex))));
  }).length;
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

function countOffFelt(kinds: BodyKind[], poses: Pose[]): number {
  return kinds.filter((kind, index) =>
    placed(kind, poses[index]!).vertices.every(({ z }) => z > TOUCHING),
  ).length;
}

function placed(kind: BodyKind, { position, orientation }: Pose) {
  return place(modelOf(kind).polyhedron, position, orientation);
}
