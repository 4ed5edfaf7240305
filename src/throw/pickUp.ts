import { type Body, reach } from '../physics/body';
import { type Quat, inverse, multiply, slerp } from '../physics/quaternion';
import { type Vec3, lerp } from '../physics/vector';
import { type World, collide } from '../physics/world';
import type { BodyMotion } from './bodyMotion';
import { modelOf } from './dieModel';
import type { Floor } from './floor';
import type { Pose } from './pose';
import type { Throw } from './throw';
import { PICK_UP_SECONDS } from './tuning';

/** Carries the dice from where they lay to where they are released. */
export interface PickUp {
  /** Of the unnumbered solids. */
  paths: { from: Pose; to: Pose }[];
  /** Dice may start outside the floor of the throw, if the tray is shrinking to it. */
  startFloor: Floor;
  endFloor: Floor;
  /** Whether there are resting dice, which these must rise above before they are carried. */
  overResting: boolean;
}

/** The share of the pick-up that it takes to rise above resting dice. */
const RISE_FIRST = 0.25;

export function createPickUp(thrown: Throw, shown: World): PickUp {
  const paths = thrown.bodies.map(({ kind, from, release, numbering }) => {
    if (!from) return { from: release, to: release };
    const unnumber = inverse(modelOf(kind).rotations[numbering]!);
    const orientation = multiply(from.orientation, unnumber);
    return { from: { position: from.position, orientation }, to: release };
  });
  const startFloor = { ...thrown.floor };
  shown.bodies.forEach((body, index) => {
    place(body, paths[index]!.from.position, paths[index]!.from.orientation);
    const width = Math.abs(body.x) + reach(body, Math.sign(body.x), 0, 0);
    const depth = Math.abs(body.y) + reach(body, 0, Math.sign(body.y), 0);
    startFloor.halfWidth = Math.max(startFloor.halfWidth, width);
    startFloor.halfDepth = Math.max(startFloor.halfDepth, depth);
  });
  return {
    paths,
    startFloor,
    endFloor: thrown.floor,
    overResting: Boolean(thrown.resting?.length),
  };
}

/** Poses `shown`, and sets its `motions`, for a `progress` from 0 to 1. */
export function posePickUp(
  shown: World,
  motions: BodyMotion[],
  pickUp: PickUp,
  progress: number,
): void {
  const { paths, startFloor, endFloor, overResting } = pickUp;
  // Dice rise at once, are drawn back smoothly, and are already turning when they are let go.
  const rising = overResting ? Math.min(1, progress / RISE_FIRST) : progress;
  const carrying = overResting
    ? Math.max(0, (2 * progress - RISE_FIRST) / (2 - RISE_FIRST))
    : progress;
  const risen = rising * (2 - rising);
  const carried = carrying * carrying * (3 - 2 * carrying);
  const pace = (6 * carrying * (1 - carrying)) / PICK_UP_SECONDS;
  const turned = progress * progress * (2 - progress);
  const { tray, bodies } = shown;
  tray.halfWidth = startFloor.halfWidth + (endFloor.halfWidth - startFloor.halfWidth) * carried;
  tray.halfDepth = startFloor.halfDepth + (endFloor.halfDepth - startFloor.halfDepth) * carried;
  for (let index = 0; index < bodies.length; index++) {
    const { from, to } = paths[index]!;
    const position = lerp(from.position, to.position, carried);
    position.z = from.position.z + (to.position.z - from.position.z) * risen;
    place(bodies[index]!, position, slerp(from.orientation, to.orientation, turned));
    const motion = motions[index]!;
    motion.vx = pace * (to.position.x - from.position.x);
    motion.vy = pace * (to.position.y - from.position.y);
    motion.settled = 1 - progress;
  }
  collide(shown);
}

function place(body: Body, position: Vec3, orientation: Quat): void {
  body.x = position.x;
  body.y = position.y;
  body.z = position.z;
  body.qx = orientation.x;
  body.qy = orientation.y;
  body.qz = orientation.z;
  body.qw = orientation.w;
  body.vx = body.vy = body.vz = body.wx = body.wy = body.wz = 0;
  body.cornersAreStale = true;
}
