import { type Body, reach, turnCorners } from '../physics/body';
import { type Quat, inverse, multiply, slerp } from '../physics/quaternion';
import { type Vec3, lerp, vec3 } from '../physics/vector';
import { type World, collide } from '../physics/world';
import { modelOf } from './dieModel';
import type { Floor } from './floor';
import type { Pose } from './pose';
import { worldAtRelease } from './simulation';
import type { Throw } from './throw';

/**
 * Carries the dice from where they lay to where they are released. It has a world of its own,
 * only to keep them out of the walls and each other, so nothing here can change the roll.
 */
export interface PickUp {
  world: World;
  /** Of the unnumbered solids. */
  paths: { from: Pose; to: Pose }[];
  /** Dice may start outside the floor of the throw, if the tray is shrinking to it. */
  startFloor: Floor;
  endFloor: Floor;
}

export function createPickUp(thrown: Throw): PickUp {
  const paths = thrown.bodies.map(({ kind, from, release, numbering }) => {
    if (!from) return { from: release, to: release };
    const unnumber = inverse(modelOf(kind).rotations[numbering]!);
    const orientation = multiply(from.orientation, unnumber);
    return { from: { position: from.position, orientation }, to: release };
  });
  const world = worldAtRelease(thrown);
  const startFloor = { ...thrown.floor };
  world.bodies.forEach((body, index) => {
    place(body, paths[index]!.from.position, paths[index]!.from.orientation);
    const width = Math.abs(body.x) + reach(body, 1, 0, 0, vec3());
    const depth = Math.abs(body.y) + reach(body, 0, 1, 0, vec3());
    startFloor.halfWidth = Math.max(startFloor.halfWidth, width);
    startFloor.halfDepth = Math.max(startFloor.halfDepth, depth);
  });
  return { world, paths, startFloor, endFloor: thrown.floor };
}

/** Poses the pick-up's bodies for a `progress` from 0 to 1. */
export function posePickUp({ world, paths, startFloor, endFloor }: PickUp, progress: number): void {
  // Dice rise at once, are drawn back smoothly, and are already turning when they are let go.
  const risen = progress * (2 - progress);
  const carried = progress * progress * (3 - 2 * progress);
  const turned = progress * progress * (2 - progress);
  const { tray, bodies } = world;
  tray.halfWidth = startFloor.halfWidth + (endFloor.halfWidth - startFloor.halfWidth) * carried;
  tray.halfDepth = startFloor.halfDepth + (endFloor.halfDepth - startFloor.halfDepth) * carried;
  for (let index = 0; index < bodies.length; index++) {
    const { from, to } = paths[index]!;
    const position = lerp(from.position, to.position, carried);
    position.z = from.position.z + (to.position.z - from.position.z) * risen;
    place(bodies[index]!, position, slerp(from.orientation, to.orientation, turned));
  }
  collide(world);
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
  turnCorners(body);
}
