import type { Body } from './body';
import { MOTION, SURFACES, type Surface } from './tuning';

const { dt } = MOTION;

/** One point at which body `a` touches, or is about to touch, another body or a wall. */
export interface Contact {
  a: Body;
  /** Null for what cannot move: a wall, or a fixed body. */
  b: Body | null;
  surface: Surface;
  /** The unit normal, along which `a` is pushed. */
  nx: number;
  ny: number;
  nz: number;
  /** The point, from the centre of `a` and from the centre of `b`. */
  ax: number;
  ay: number;
  az: number;
  bx: number;
  by: number;
  bz: number;
  /** How fast the point was closing before any impulse. */
  approach: number;
  /** For a hit that will bounce, twice its bodies' kinetic energy before any impulse. */
  energy: number;
  /** The slowest that it may part. Negative across a gap, which it may close but not cross. */
  target: number;
  /** The impulse that changes the point's speed by 1, along the normal and across it. */
  normalMass: number;
  slipMass: number;
  /** The impulses so far in this step: along the normal, and of friction. */
  impulse: number;
  fx: number;
  fy: number;
  fz: number;
}

/** The first `count` items are in use. The rest wait, so that the step creates no object. */
export interface ContactPool {
  items: Contact[];
  count: number;
  /** The deepest overlap that was parted while these contacts were found. */
  deepest: number;
}

export function createContactPool(capacity: number, anyBody: Body): ContactPool {
  const items: Contact[] = [];
  while (items.length < capacity) {
    items.push({
      a: anyBody,
      b: null,
      surface: SURFACES.wall,
      nx: 0,
      ny: 0,
      nz: 0,
      ax: 0,
      ay: 0,
      az: 0,
      bx: 0,
      by: 0,
      bz: 0,
      approach: 0,
      energy: 0,
      target: 0,
      normalMass: 0,
      slipMass: 0,
      impulse: 0,
      fx: 0,
      fy: 0,
      fz: 0,
    });
  }
  return { items, count: 0, deepest: 0 };
}

/**
 * Readies a contact whose bodies, normal and points are set. A unit impulse along n at r changes
 * that point's speed by 1 + |r × n|² / I, and |r × n|² = r² − (r·n)². For friction r² stands in
 * for it, which is never too small in any direction and so never overshoots.
 */
export function prepareContact(contact: Contact, gap: number, approach: number): void {
  const { a, b, nx, ny, nz, ax, ay, az } = contact;
  const alongA = ax * nx + ay * ny + az * nz;
  let slipResponse = 1 + a.inverseInertia * (ax * ax + ay * ay + az * az);
  let normalResponse = slipResponse - a.inverseInertia * alongA * alongA;
  if (b !== null) {
    const { bx, by, bz } = contact;
    const alongB = bx * nx + by * ny + bz * nz;
    const response = 1 + b.inverseInertia * (bx * bx + by * by + bz * bz);
    b.hasContact = true;
    slipResponse += response;
    normalResponse += response - b.inverseInertia * alongB * alongB;
  }
  contact.normalMass = 1 / normalResponse;
  contact.slipMass = 1 / slipResponse;
  a.hasContact = true;
  contact.approach = approach;
  contact.target = gap > 0 ? -gap / dt : 0;
  contact.impulse = contact.fx = contact.fy = contact.fz = 0;
}
