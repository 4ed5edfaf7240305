import { type Body, cornersOf, reach } from './body';
import { type ContactPool, prepareContact } from './contact';
import { displace } from './energy';
import { COLLISION, MOTION, SURFACES } from './tuning';

const { dt, gravity } = MOTION;
const { margin } = COLLISION;
const { wall } = SURFACES;

/** A closed box with its floor at z = 0, centred on the z axis. */
export interface Box {
  halfWidth: number;
  halfDepth: number;
  height: number;
}

/**
 * Puts the body back inside the tray, and adds a contact for each corner that nears a wall. The
 * ceiling counts as one.
 */
export function collideWithWalls(body: Body, tray: Box, contacts: ContactPool): void {
  const { x, y, z, vx, vy, vz } = body;
  const { halfWidth, halfDepth, height } = tray;
  const near = body.radius + margin;
  const nextX = x + vx * dt;
  const nextY = y + vy * dt;
  const nextZ = z + vz * dt;
  if (z > height - near || nextZ > height - near) {
    collideWithPlane(body, 0, 0, -1, height - z, contacts);
  }
  const side = halfWidth - near;
  if (x > side || nextX > side) collideWithPlane(body, -1, 0, 0, halfWidth - x, contacts);
  if (x < -side || nextX < -side) collideWithPlane(body, 1, 0, 0, halfWidth + x, contacts);
  const end = halfDepth - near;
  if (y > end || nextY > end) collideWithPlane(body, 0, -1, 0, halfDepth - y, contacts);
  if (y < -end || nextY < -end) collideWithPlane(body, 0, 1, 0, halfDepth + y, contacts);
}

/** n is the plane's inward normal, and `distance` is from the plane to the body's centre. */
function collideWithPlane(
  body: Body,
  nx: number,
  ny: number,
  nz: number,
  distance: number,
  contacts: ContactPool,
): void {
  const depth = reach(body, -nx, -ny, -nz) - distance;
  if (depth > 0) {
    displace(body, depth, nx, ny, nz);
    distance += depth;
    if (depth > contacts.deepest) contacts.deepest = depth;
  }

  // A corner at r leaves the plane at n·(v + ω × r) = n·v + r·(n × ω).
  const corners = cornersOf(body);
  const { mirrored, wx, wy, wz } = body;
  const leaving = nx * body.vx + ny * body.vy + nz * body.vz;
  const sx = ny * wz - nz * wy;
  const sy = nz * wx - nx * wz;
  const sz = nx * wy - ny * wx;
  // So after one more step its height is that of the centre plus r·m.
  const mx = nx + sx * dt;
  const my = ny + sy * dt;
  const mz = nz + sz * dt;
  const limit = margin - distance - (leaving - nz * gravity * dt) * dt;

  const first = contacts.count;
  for (let index = corners.length - 1; index >= 0; index--) {
    let { x, y, z } = corners[index]!;
    const ahead = x * mx + y * my + z * mz;
    if (ahead > 0 && mirrored) {
      if (-ahead > limit) continue;
      x = -x;
      y = -y;
      z = -z;
    } else if (ahead > limit) continue;

    const contact = contacts.items[contacts.count];
    if (contact === undefined) return;
    contacts.count++;
    contact.a = body;
    contact.b = null;
    contact.surface = wall;
    contact.nx = nx;
    contact.ny = ny;
    contact.nz = nz;
    contact.ax = x;
    contact.ay = y;
    contact.az = z;
    const gap = distance + x * nx + y * ny + z * nz;
    prepareContact(contact, gap, -(leaving + x * sx + y * sy + z * sz));
  }
  if (contacts.count > first + 1) sortByUrgency(contacts, first);
}

/** As on the felt, the order must not depend on which corners these are. */
function sortByUrgency({ items, count }: ContactPool, first: number): void {
  for (let index = first + 1; index < count; index++) {
    const contact = items[index]!;
    const urgency = contact.target + contact.approach;
    let place = index;
    for (; place > first; place--) {
      const before = items[place - 1]!;
      if (before.target + before.approach >= urgency) break;
      items[place] = before;
    }
    items[place] = contact;
  }
}
