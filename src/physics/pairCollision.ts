import type { Body } from './body';
import { type ContactPool, prepareContact } from './contact';
import { type Separation, findSeparation } from './separation';
import { COLLISION, MOTION, REST, SURFACES } from './tuning';

const { dt } = MOTION;
const { margin, slop } = COLLISION;
const { restingOverlap } = REST;
const { die } = SURFACES;

/** Parts bodies that overlap, and adds a contact for each pair that touches or is about to. */
export function collidePairs(bodies: Body[], separation: Separation, contacts: ContactPool): void {
  const count = bodies.length;
  let widest = 0;
  for (let index = 0; index < count; index++) {
    const { radius } = bodies[index]!;
    if (radius > widest) widest = radius;
  }
  for (let first = 0; first < count; first++) {
    const a = bodies[first]!;
    // Most pairs are far apart, and one coordinate is enough to pass over them.
    const range = a.radius + widest;
    const left = a.x - range;
    const right = a.x + range;
    const front = a.y - range;
    const back = a.y + range;
    for (let second = first + 1; second < count; second++) {
      const b = bodies[second]!;
      const { y } = b;
      if (y < front || y > back) continue;
      const { x } = b;
      if (x < left || x > right) continue;
      if (a.asleep && b.asleep) continue;
      const dx = x - a.x;
      const dy = y - a.y;
      const dz = b.z - a.z;
      const near = a.radius + b.radius;
      if (dx * dx + dy * dy + dz * dz >= near * near) continue;
      if (findSeparation(a, b, margin, separation)) collidePair(a, b, separation, contacts);
    }
  }
}

function collidePair(a: Body, b: Body, separation: Separation, contacts: ContactPool): void {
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
  a.asleep = a.drowsy = b.asleep = b.drowsy = false;

  if (gap < -slop) {
    const each = (-gap - slop) / 2;
    a.x -= each * nx;
    a.y -= each * ny;
    a.z -= each * nz;
    b.x += each * nx;
    b.y += each * ny;
    b.z += each * nz;
    if (-gap > contacts.deepest) contacts.deepest = -gap;
    if (gap < -restingOverlap) a.quietSteps = b.quietSteps = 0;
  }

  const contact = contacts.items[contacts.count];
  if (contact === undefined) return;
  contacts.count++;
  contact.a = a;
  contact.b = b;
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
