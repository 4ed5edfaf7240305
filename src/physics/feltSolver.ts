import type { Body } from './body';
import { LEAN } from './tuning';

const { friction: leanFriction } = LEAN;
const { sqrt } = Math;

/**
 * Sweeps one body's felt contacts until they are solved, or `limit` times, and returns whether they
 * are solved. It is `solveContact` for a normal that points straight up, with the body's velocity
 * held in local variables. Most contacts are with the felt, and this is much quicker.
 */
export function solveFelt(body: Body, limit: number): boolean {
  const { feltContacts, feltContactCount, inverseInertia, tolerance } = body;
  const friction = body.leanSteps > 0 ? leanFriction : body.felt.friction;
  let { vx, vy, vz, wx, wy, wz } = body;
  let solved = false;
  let pushed = false;
  for (let pass = 0; !solved && pass < limit; pass++) {
    solved = true;
    for (let index = 0; index < feltContactCount; index++) {
      const contact = feltContacts[index]!;
      const { x, y, impulse } = contact;
      let total = impulse + (contact.target - (vz + wx * y - wy * x)) * contact.normalMass;
      if (total <= 0) {
        if (impulse === 0) continue;
        total = 0;
      }

      const { z, fx, fy, slipMass } = contact;
      let gx = fx - (vx + wy * z - wz * y) * slipMass;
      let gy = fy - (vy + wz * x - wx * z) * slipMass;
      const grip = friction * total;
      const needed = gx * gx + gy * gy;
      if (needed > grip * grip) {
        const share = grip / sqrt(needed);
        gx *= share;
        gy *= share;
      }
      contact.impulse = total;
      contact.fx = gx;
      contact.fy = gy;

      const px = gx - fx;
      const py = gy - fy;
      const pz = total - impulse;
      vx += px;
      vy += py;
      vz += pz;
      wx += inverseInertia * (y * pz - z * py);
      wy += inverseInertia * (z * px - x * pz);
      wz += inverseInertia * (x * py - y * px);
      pushed = true;
      if (px * px + py * py + pz * pz > tolerance) solved = false;
    }
  }
  if (!pushed) return true;
  body.vx = vx;
  body.vy = vy;
  body.vz = vz;
  body.wx = wx;
  body.wy = wy;
  body.wz = wz;
  body.onFelt = true;
  return solved;
}

/** Sets each corner that hit the felt hard to bounce back. Returns whether there was one. */
export function aimFeltBounce({ feltContacts, feltContactCount, felt }: Body): boolean {
  let bounced = false;
  for (let index = 0; index < feltContactCount; index++) {
    const contact = feltContacts[index]!;
    if (contact.impulse === 0 || contact.approach < felt.bounceSpeed) continue;
    contact.target = felt.restitution * contact.approach;
    bounced = true;
  }
  return bounced;
}
