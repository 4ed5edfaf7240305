import type { Body, FeltContact } from './body';
import { displace } from './energy';
import { COLLISION, MOTION } from './tuning';

const { dt, gravity } = MOTION;
const { margin } = COLLISION;

/**
 * Lifts the body out of the felt, gives it a felt contact for each corner that is on the felt or
 * will be after one more step, and returns how far it was lifted.
 *
 * This runs for nearly every body in every step, so it turns two directions into the body's frame
 * instead of turning every corner into the world's.
 */
export function collideWithFelt(body: Body): number {
  const { z, radius } = body;
  const nextZ = z + (body.vz - gravity * dt) * dt - margin;
  body.feltContactCount = body.feltApproach = 0;
  if (z > radius && nextZ > radius) return 0;

  const { qx, qy, qz, qw, wx, wy, vertices, mirrored, feltContacts } = body;
  // u is straight up. A corner r rises at r·s, where s = up × ω, so its next height is r·m.
  const ux = 2 * (qx * qz - qy * qw);
  const uy = 2 * (qy * qz + qx * qw);
  const uz = 1 - 2 * (qx * qx + qy * qy);
  // e and n are the world's x and y.
  const ex = 1 - 2 * (qy * qy + qz * qz);
  const ey = 2 * (qx * qy - qz * qw);
  const ez = 2 * (qx * qz + qy * qw);
  const nx = uy * ez - uz * ey;
  const ny = uz * ex - ux * ez;
  const nz = ux * ey - uy * ex;
  const sx = -wy * dt;
  const sy = wx * dt;
  const mx = ux + sx * ex + sy * nx;
  const my = uy + sx * ey + sy * ny;
  const mz = uz + sx * ez + sy * nz;

  let count = 0;
  let below = z;
  for (let index = vertices.length - 1; index >= 0; index--) {
    const { x: rx, y: ry, z: rz } = vertices[index]!;
    const height = rx * ux + ry * uy + rz * uz;
    if (-height > below) below = -height;
    else if (height > below && mirrored) below = height;
    const nextHeight = rx * mx + ry * my + rz * mz;
    const side = nextHeight > 0 && mirrored ? -1 : 1;
    if (nextZ + side * nextHeight > 0) continue;
    const contact = feltContacts[count++]!;
    contact.x = side * (rx * ex + ry * ey + rz * ez);
    contact.y = side * (rx * nx + ry * ny + rz * nz);
    contact.z = side * height;
  }
  if (below > z) displace(body, below - z, 0, 0, 1);
  if (count > 0) prepare(body, feltContacts, count);
  return below - z;
}

/**
 * Readies the contacts as `prepareContact` does, and sorts them. The solver's result leans a little
 * toward the contacts that it visits last. In the order of the shape's corners, that would favour
 * some faces, so those that must be slowed most go first.
 */
function prepare(body: Body, contacts: FeltContact[], count: number): void {
  const { z: height, vz, wx, wy, inverseInertia } = body;
  let fastest = 0;
  for (let index = 0; index < count; index++) {
    const contact = contacts[index]!;
    const { x, y, z } = contact;
    const response = 1 + inverseInertia * (x * x + y * y);
    contact.normalMass = 1 / response;
    contact.slipMass = 1 / (response + inverseInertia * z * z);
    contact.impulse = contact.fx = contact.fy = 0;
    const approach = (contact.approach = wy * x - wx * y - vz);
    const target = (contact.target = -(height + z) / dt);
    if (approach > fastest) fastest = approach;

    let place = index;
    for (; place > 0; place--) {
      const before = contacts[place - 1]!;
      if (before.target + before.approach >= target + approach) break;
      contacts[place] = before;
    }
    if (place !== index) contacts[place] = contact;
  }
  body.feltContactCount = count;
  body.feltApproach = fastest;
}
