import type { BodyKind } from '../../dice/dieType';
import { overlapOf, place } from '../../physics/testing/oracle';
import { rotate } from '../../physics/quaternion';
import { type Vec3, add, length, subtract } from '../../physics/vector';
import { modelOf } from '../dieModel';
import { CEILING, type Floor } from '../floor';
import { advance, runThrow, startPlayback } from '../playback';
import { type Pose, readPose } from '../pose';
import { PICK_UP_SECONDS } from '../tuning';
import { type Series, quantile, throwsOf } from './series';

/** A corner further than this outside the tray has escaped. */
const ROUNDING = 1e-6;

/** Between two steps a corner swings on an arc, which can dip this far into a surface. */
const BETWEEN_STEPS = 0.03;

/** A die further than this from the felt and from every other die hangs in the air. */
const TOUCHING = 0.03;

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

/** The faults in the frames of a 144 Hz display, which mostly fall between the solver's steps. */
export function measureFlight(series: Series) {
  const found = { escaped: 0, overlap: 0 };
  for (const thrown of throwsOf(series)) {
    const kinds = thrown.bodies.map(({ kind }) => kind);
    const playback = startPlayback(thrown);
    advance(playback, PICK_UP_SECONDS);
    while (!playback.done) {
      advance(playback, 1 / 144);
      const poses = kinds.map((_, index) => readPose(playback.poses, index));
      found.escaped += countEscapes(kinds, poses, thrown.floor, BETWEEN_STEPS);
      found.overlap = deepestOverlap(kinds, poses, found.overlap);
    }
  }
  return found;
}

/** Bodies that reach over `allowance` outside the tray, or whose pose is not a number. */
export function countEscapes(
  kinds: BodyKind[],
  poses: Pose[],
  { halfWidth, halfDepth }: Floor,
  allowance = ROUNDING,
): number {
  const isInside = ({ x, y, z }: Vec3) =>
    Math.max(Math.abs(x) - halfWidth, Math.abs(y) - halfDepth, -z, z - CEILING) <= allowance;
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
