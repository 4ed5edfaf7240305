import type { Contact, ContactPool } from './contact';
import { energyOf, slowDown } from './energy';
import { SOLVER } from './tuning';

const { maxSweeps, maxBounceSweeps, bounceSpeed } = SOLVER;
const { sqrt } = Math;

/** Finds the impulses that keep every contact from closing by more than its gap in this step. */
export function solveContacts(contacts: ContactPool): void {
  const { items, count } = contacts;
  for (let index = 0; index < count; index++) {
    const contact = items[index]!;
    contact.a.unsolvedUntil = 0;
    if (contact.approach >= bounceSpeed) contact.energy = energyAt(contact);
  }
  sweep(contacts, maxSweeps);
}

/** Once the bodies have moved up to what they hit, sends the hard hits back. */
export function bounce(contacts: ContactPool): void {
  const { items, count } = contacts;
  let bounced = false;
  for (let index = 0; index < count; index++) {
    const contact = items[index]!;
    if (contact.impulse === 0) continue;
    if (contact.surface === contact.a.felt) contact.a.onFelt = true;
    if (contact.approach < bounceSpeed) continue;
    contact.target = contact.surface.restitution * contact.approach;
    contact.a.unsolvedUntil = 0;
    bounced = true;
  }
  if (!bounced) return;
  sweep(contacts, maxBounceSweeps);
  for (let index = 0; index < count; index++) {
    const contact = items[index]!;
    if (contact.target > 0) limitEnergy(contact);
  }
}

/**
 * Each point bounces back at a share of its own speed. When several strike at once, as in a
 * corner, that can ask for more energy than came in, and the excess is taken away again.
 */
function limitEnergy(contact: Contact): void {
  const energy = energyAt(contact);
  if (energy <= contact.energy) return;
  const kept = sqrt(contact.energy / energy);
  slowDown(contact.a, kept);
  if (contact.b !== null) slowDown(contact.b, kept);
}

function energyAt({ a, b }: Contact): number {
  return b === null ? energyOf(a) : energyOf(a) + energyOf(b);
}

/** Sequential impulses. A die that is solved drops out, so one pile-up does not slow the rest. */
function sweep({ items, count }: ContactPool, limit: number): void {
  let lastPass = 0;
  for (let pass = 0; pass <= lastPass && pass < limit; pass++) {
    for (let index = 0; index < count; index++) {
      const contact = items[index]!;
      const { a, b } = contact;
      if (a.unsolvedUntil < pass && (b === null || b.unsolvedUntil < pass)) continue;
      const change = solveContact(contact);
      if (change > a.tolerance) lastPass = a.unsolvedUntil = pass + 1;
      if (b !== null && change > b.tolerance) lastPass = b.unsolvedUntil = pass + 1;
    }
  }
}

/** Corrects one contact's impulses and applies the change. Returns the change's squared size. */
function solveContact(contact: Contact): number {
  const { a, b, nx, ny, nz, ax, ay, az, impulse } = contact;
  const { vx, vy, vz, wx, wy, wz } = a;

  // The point's velocity is v + ω × r.
  let ux = vx + wy * az - wz * ay;
  let uy = vy + wz * ax - wx * az;
  let uz = vz + wx * ay - wy * ax;
  if (b !== null) {
    const { bx, by, bz } = contact;
    ux -= b.vx + b.wy * bz - b.wz * by;
    uy -= b.vy + b.wz * bx - b.wx * bz;
    uz -= b.vz + b.wx * by - b.wy * bx;
  }
  const parting = ux * nx + uy * ny + uz * nz;

  // A contact only pushes.
  let total = impulse + (contact.target - parting) * contact.normalMass;
  if (total <= 0) {
    if (impulse === 0) return 0;
    total = 0;
  }

  // Friction stops the slip if it can do so within Coulomb's cone.
  const { fx, fy, fz, slipMass } = contact;
  let gx = fx - (ux - parting * nx) * slipMass;
  let gy = fy - (uy - parting * ny) * slipMass;
  let gz = fz - (uz - parting * nz) * slipMass;
  const grip = contact.surface.friction * total;
  const needed = gx * gx + gy * gy + gz * gz;
  if (needed > grip * grip) {
    const share = grip / sqrt(needed);
    gx *= share;
    gy *= share;
    gz *= share;
  }
  contact.impulse = total;
  contact.fx = gx;
  contact.fy = gy;
  contact.fz = gz;

  const push = total - impulse;
  const px = push * nx + gx - fx;
  const py = push * ny + gy - fy;
  const pz = push * nz + gz - fz;
  const turnA = a.inverseInertia;
  a.vx = vx + px;
  a.vy = vy + py;
  a.vz = vz + pz;
  a.wx = wx + turnA * (ay * pz - az * py);
  a.wy = wy + turnA * (az * px - ax * pz);
  a.wz = wz + turnA * (ax * py - ay * px);
  if (b !== null) {
    const { bx, by, bz } = contact;
    const turnB = b.inverseInertia;
    b.vx -= px;
    b.vy -= py;
    b.vz -= pz;
    b.wx -= turnB * (by * pz - bz * py);
    b.wy -= turnB * (bz * px - bx * pz);
    b.wz -= turnB * (bx * py - by * px);
  }
  return px * px + py * py + pz * pz;
}
