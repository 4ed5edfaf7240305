import type { Body } from './body';
import type { Contact, ContactPool } from './contact';
import { energyOf, scaleSpeed } from './energy';
import { aimFeltBounce, solveFelt } from './feltSolver';
import { LEAN, SOLVER } from './tuning';

const { maxSweeps, maxBounceSweeps } = SOLVER;
const { speed: leanSpeed, steps: leanSteps } = LEAN;
const { sqrt } = Math;

/**
 * Finds the impulses that keep every contact from closing by more than its gap in this step. That
 * includes the felt contacts of the bodies that take part.
 */
export function solveContacts(bodies: Body[], contacts: ContactPool): void {
  const { items, count } = contacts;
  for (let index = 0; index < count; index++) {
    const contact = items[index]!;
    markUnsolved(contact);
    if (contact.approach >= contact.surface.bounceSpeed)
      contact.energy = energyOfBoth(contact.a, contact.b);
  }
  sweep(bodies, contacts, maxSweeps);
}

/** Once the bodies have moved up to the walls and bodies that they hit, sends the hard hits back. */
export function bounce(bodies: Body[], contacts: ContactPool): void {
  const { items, count } = contacts;
  let bounced = false;
  for (let index = 0; index < count; index++) {
    const contact = items[index]!;
    if (contact.impulse === 0) continue;
    const { a, b, surface, approach } = contact;
    noteObstacle(a);
    if (b !== null) noteObstacle(b);
    if (approach < surface.bounceSpeed) continue;
    contact.target = surface.restitution * approach;
    markUnsolved(contact);
    bounced = true;
  }
  if (!bounced) return;
  sweep(bodies, contacts, maxBounceSweeps);
  for (let index = 0; index < count; index++) {
    const contact = items[index]!;
    if (contact.target > 0) limitEnergy(contact.a, contact.b, contact.energy);
  }
}

/** The same for a body that has moved up to the felt. */
export function bounceOffFelt(body: Body): void {
  if (!aimFeltBounce(body)) return;
  solveFelt(body, maxBounceSweeps);
  limitEnergy(body, null, body.mostEnergy);
}

function markUnsolved({ a, b }: Contact): void {
  a.unsolvedUntil = 0;
  if (b !== null) b.unsolvedUntil = 0;
}

/** A body that meets a wall or another body is not kept rolling. If it is slow, it is leaning. */
function noteObstacle(body: Body): void {
  const { vx, vy, vz } = body;
  body.leastEnergy = 0;
  if (vx * vx + vy * vy + vz * vz < leanSpeed * leanSpeed) body.leanSteps = leanSteps;
}

/**
 * Each point bounces back at a share of its own speed. When several strike at once, as in a
 * corner, that can ask for more energy than came in, and the excess is taken away again.
 */
function limitEnergy(a: Body, b: Body | null, most: number): void {
  const energy = energyOfBoth(a, b);
  if (energy <= most) return;
  const kept = sqrt(most / energy);
  scaleSpeed(a, kept);
  if (b !== null) scaleSpeed(b, kept);
}

function energyOfBoth(a: Body, b: Body | null): number {
  return b === null ? energyOf(a) : energyOf(a) + energyOf(b);
}

/** Sequential impulses. A die that is solved drops out, so one pile-up does not slow the rest. */
function sweep(bodies: Body[], { items, count }: ContactPool, limit: number): void {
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
    for (let index = 0; index < bodies.length; index++) {
      const body = bodies[index]!;
      if (body.unsolvedUntil < pass || body.feltContactCount === 0) continue;
      if (!solveFelt(body, 1)) lastPass = body.unsolvedUntil = pass + 1;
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
