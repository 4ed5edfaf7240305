import type { Body } from '../physics/body';
import { type World, collide } from '../physics/world';

const { sqrt } = Math;

/** A body as it was one step ago. */
export type Past = Pick<Body, 'x' | 'y' | 'z' | 'qx' | 'qy' | 'qz' | 'qw' | 'asleep'>;

export function createPast(): Past {
  return { x: 0, y: 0, z: 0, qx: 0, qy: 0, qz: 0, qw: 0, asleep: false };
}

export function remember(bodies: Body[], pasts: Past[]): void {
  for (let index = 0; index < bodies.length; index++) {
    const body = bodies[index]!;
    const past = pasts[index]!;
    past.x = body.x;
    past.y = body.y;
    past.z = body.z;
    past.qx = body.qx;
    past.qy = body.qy;
    past.qz = body.qz;
    past.qw = body.qw;
    past.asleep = body.asleep;
  }
}

/**
 * Poses `shown` `back` of the way from the present to the step before. Dice that are clear of each
 * other at both steps can cut each other's corners on the straight way between, so they are parted.
 */
export function poseBetweenSteps(shown: World, present: World, pasts: Past[], back: number): void {
  for (let index = 0; index < pasts.length; index++) {
    const body = shown.bodies[index]!;
    const now = present.bodies[index]!;
    const then = pasts[index]!;
    body.x = now.x + (then.x - now.x) * back;
    body.y = now.y + (then.y - now.y) * back;
    body.z = now.z + (then.z - now.z) * back;
    const x = now.qx + (then.qx - now.qx) * back;
    const y = now.qy + (then.qy - now.qy) * back;
    const z = now.qz + (then.qz - now.qz) * back;
    const w = now.qw + (then.qw - now.qw) * back;
    const size = sqrt(x * x + y * y + z * z + w * w);
    body.qx = x / size;
    body.qy = y / size;
    body.qz = z / size;
    body.qw = w / size;
    body.asleep = now.asleep && then.asleep;
    body.cornersAreStale = true;
  }
  shown.tray = present.tray;
  collide(shown);
}
