import type { Body } from './body';
import { type ContactPool, prepareContact } from './contact';
import { displace } from './energy';
import { type Separation, findSeparation } from './separation';
import { COLLISION, MOTION, REST, SURFACES } from './tuning';

const { dt } = MOTION;
const { margin, slop, deepOverlap } = COLLISION;
const { restingOverlap } = REST;
const { die } = SURFACES;

/**
 * Parts bodies that overlap, and adds a contact for each pair that touches or is about to. `row` is
 * all the bodies. It is kept in order from front to back, so that each meets only the next few.
 */
export function collidePairs(row: Body[], separation: Separation, contacts: ContactPool): void {
  const count = row.length;
  for (let index = 0; index < count; index++) {
    // An insertion sort, which has little to do since the last step.
    const a = row[index]!;
    const front = (a.front = a.y - a.radius);
    let at = index;
    for (; at > 0 && row[at - 1]!.front > front; at--) row[at] = row[at - 1]!;
    if (at !== index) row[at] = a;
  }
  for (let first = 0; first < count; first++) {
    const a = row[first]!;
    const { x, y, radius, asleep } = a;
    const back = y + radius;
    for (let second = first + 1; second < count; second++) {
      const b = row[second]!;
      if (b.front > back) break;
      const dx = b.x - x;
      const near = radius + b.radius;
      if (dx > near || -dx > near || (asleep && b.asleep)) continue;
      const dy = b.y - y;
      const dz = b.z - a.z;
      if (dx * dx + dy * dy + dz * dz >= near * near) continue;
      if (a.fixed) collidePair(b, a, separation, contacts);
      else collidePair(a, b, separation, contacts);
    }
  }
}

/** Only `b` may be fixed. */
function collidePair(a: Body, b: Body, separation: Separation, contacts: ContactPool): void {
  if (!findSeparation(a, b, margin, separation)) return;
  const { gap, normal, onA, onB } = separation;
  if (a.drowsy && b.drowsy && gap > -restingOverlap) return;
  const { x: nx, y: ny, z: nz } = normal;
  const { x: ax, y: ay, z: az } = onA;
  const { x: bx, y: by, z: bz } = onB;
  const approach =
    nx * (a.vx + a.wy * az - a.wz * ay - (b.vx + b.wy * bz - b.wz * by)) +
    ny * (a.vy + a.wz * ax - a.wx * az - (b.vy + b.wz * bx - b.wx * bz)) +
    nz * (a.vz + a.wx * ay - a.wy * ax - (b.vz + b.wx * by - b.wy * bx));
  // Dice that are flying apart need no contact, unless they overlap as they are drawn now.
  if (gap > -slop && gap - approach * dt > margin) return;

  if (gap < -slop) {
    // A die that is lying still is not made to twitch. The other gives way.
    const depth = -gap - slop;
    const ofA = a.asleep ? 0 : b.asleep ? depth : depth / 2;
    displace(a, -ofA, nx, ny, nz);
    if (!b.asleep) displace(b, depth - ofA, nx, ny, nz);
    // Jammed between a fixed body and something else, the only way out is up.
    if (b.fixed && a.squeezed && -gap > deepOverlap) displace(a, depth / 2, 0, 0, 1);
    if (-gap > contacts.deepest) contacts.deepest = -gap;
    if (gap < -restingOverlap) {
      a.quietSteps = b.quietSteps = 0;
      a.squeezed = b.squeezed = true;
    }
  }
  a.asleep = a.drowsy = false;
  b.asleep = b.drowsy = b.fixed;

  const contact = contacts.items[contacts.count];
  if (contact === undefined) return;
  contacts.count++;
  contact.a = a;
  contact.b = b.fixed ? null : b;
  contact.surface = die;
  contact.nx = -nx;
  contact.ny = -ny;
  contact.nz = -nz;
  contact.ax = ax;
  contact.ay = ay;
  contact.az = az;
  contact.bx = bx;
  contact.by = by;
  contact.bz = bz;
  prepareContact(contact, gap, approach);
}
