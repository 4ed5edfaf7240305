import type { Body } from './body';
import { MOTION } from './tuning';

const { gravity } = MOTION;
const { sqrt } = Math;

/** Twice the kinetic energy: v² + Iω², at unit mass. */
export function energyOf({ vx, vy, vz, wx, wy, wz, inverseInertia }: Body): number {
  return vx * vx + vy * vy + vz * vz + (wx * wx + wy * wy + wz * wz) / inverseInertia;
}

export function scaleSpeed(body: Body, factor: number): void {
  body.vx *= factor;
  body.vy *= factor;
  body.vz *= factor;
  body.wx *= factor;
  body.wy *= factor;
  body.wz *= factor;
}

/** Moves a body out of an overlap. It pays for any height that it gains with its speed. */
export function displace(body: Body, distance: number, nx: number, ny: number, nz: number): void {
  const lift = distance * nz;
  body.x += distance * nx;
  body.y += distance * ny;
  body.z += lift;
  if (lift <= 0) return;
  const energy = energyOf(body);
  const cost = 2 * gravity * lift;
  scaleSpeed(body, energy > cost ? sqrt(1 - cost / energy) : 0);
}
