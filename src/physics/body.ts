import type { Quat } from './quaternion';
import type { Shape } from './shape';
import { MOTION, REST, SOLVER } from './tuning';
import type { Vec3 } from './vector';

const { dt, gravity, maxSpin } = MOTION;
const { quietSpeed, quietSpin, flatLift, stepsToSleep } = REST;
const { impulseTolerance, tumblingSpeed, tumblingTolerance } = SOLVER;
const { sqrt } = Math;

/**
 * A corner that touches the felt or is about to, as an offset from the body's centre. The other
 * fields are those of a `Contact`.
 */
export interface FeltContact extends Vec3 {
  approach: number;
  target: number;
  normalMass: number;
  slipMass: number;
  impulse: number;
  fx: number;
  fy: number;
}

export interface BodyState {
  position: Vec3;
  orientation: Quat;
  velocity: Vec3;
  /** Angular velocity about the world's axes. */
  spin: Vec3;
}

/** Fields are flat scalars because an interpreter pays for every property it looks up. */
export interface Body extends Shape {
  index: number;
  /** The vertices along the world's axes. They are turned only when needed: see `cornersOf`. */
  corners: Vec3[];
  cornersAreStale: boolean;
  /** The first `feltContactCount` are in use. */
  feltContacts: FeltContact[];
  feltContactCount: number;
  /** How fast the fastest of them is closing. */
  feltApproach: number;
  /** Whether it has a contact with a wall or another body in this step. */
  hasContact: boolean;
  x: number;
  y: number;
  z: number;
  qx: number;
  qy: number;
  qz: number;
  qw: number;
  vx: number;
  vy: number;
  vz: number;
  wx: number;
  wy: number;
  wz: number;
  /** The least y of its bounding sphere, as of the last search for pairs. */
  front: number;
  /** Quiet and flat. It sleeps from the end of this step, unless a moving body touches it. */
  drowsy: boolean;
  asleep: boolean;
  /** Nothing moves it or wakes it. Other bodies bounce off it as they do off a wall. */
  fixed: boolean;
  /** Whether the felt pushed on it in the last step. */
  onFelt: boolean;
  /** For how many more steps it counts as leaning on a wall or another body. */
  leanSteps: number;
  /** Twice the energy, of motion and of height, that this step must leave it, or 0. */
  leastEnergy: number;
  /** Before a bounce on the felt, twice its kinetic energy. */
  mostEnergy: number;
  /** Whether a wobbling coin finished half a turn in this step, which can be heard. */
  endedHalfWobble: boolean;
  /** Whether it has just been pushed out of another body by more than `restingOverlap`. */
  squeezed: boolean;
  /** How many hits on the felt it has been kept rolling through. */
  rollingHits: number;
  /** For how many steps on end it has been quiet. */
  quietSteps: number;
  /** The solver visits its contacts up to and including this sweep. */
  unsolvedUntil: number;
  /** The square of the largest change of impulse that still counts as solved. */
  tolerance: number;
}

export function createBody(index: number, shape: Shape, state: BodyState): Body {
  const { position, orientation, velocity, spin } = state;
  return {
    index,
    bases: shape.bases,
    felt: shape.felt,
    vertices: shape.vertices,
    corners: shape.vertices.map(({ x, y, z }) => ({ x, y, z })),
    cornersAreStale: true,
    feltContacts: shape.vertices.map(createFeltContact),
    feltContactCount: 0,
    feltApproach: 0,
    hasContact: false,
    mirrored: shape.mirrored,
    hasRim: shape.hasRim,
    radius: shape.radius,
    innerRadius: shape.innerRadius,
    inverseInertia: shape.inverseInertia,
    x: position.x,
    y: position.y,
    z: position.z,
    qx: orientation.x,
    qy: orientation.y,
    qz: orientation.z,
    qw: orientation.w,
    vx: velocity.x,
    vy: velocity.y,
    vz: velocity.z,
    wx: spin.x,
    wy: spin.y,
    wz: spin.z,
    front: 0,
    drowsy: false,
    asleep: false,
    fixed: false,
    onFelt: false,
    leanSteps: 0,
    leastEnergy: 0,
    mostEnergy: 0,
    endedHalfWobble: false,
    squeezed: false,
    rollingHits: 0,
    quietSteps: 0,
    unsolvedUntil: -1,
    tolerance: 0,
  };
}

function createFeltContact({ x, y, z }: Vec3): FeltContact {
  return { x, y, z, approach: 0, target: 0, normalMass: 0, slipMass: 0, impulse: 0, fx: 0, fy: 0 };
}

export function accelerate(body: Body): void {
  const { vx, vy, vz } = body;
  const speedSquared = vx * vx + vy * vy + vz * vz;
  body.tolerance =
    speedSquared > tumblingSpeed * tumblingSpeed
      ? tumblingTolerance * tumblingTolerance * speedSquared
      : impulseTolerance * impulseTolerance;
  body.vz = vz - gravity * dt;
  body.onFelt = false;
  if (body.leanSteps > 0) body.leanSteps = liesFlat(body) ? 0 : body.leanSteps - 1;
}

/** Moves the body on by one step. Its orientation follows dq/dt = ½ ω q, which needs no sines. */
export function move(body: Body): void {
  body.x += body.vx * dt;
  body.y += body.vy * dt;
  body.z += body.vz * dt;

  let { wx, wy, wz } = body;
  const spinSquared = wx * wx + wy * wy + wz * wz;
  if (spinSquared > maxSpin * maxSpin) {
    const kept = maxSpin / sqrt(spinSquared);
    body.wx = wx *= kept;
    body.wy = wy *= kept;
    body.wz = wz *= kept;
  }

  const { qx, qy, qz, qw } = body;
  const half = dt / 2;
  const x = qx + half * (wx * qw + wy * qz - wz * qy);
  const y = qy + half * (wy * qw + wz * qx - wx * qz);
  const z = qz + half * (wz * qw + wx * qy - wy * qx);
  const w = qw - half * (wx * qx + wy * qy + wz * qz);
  const size = sqrt(x * x + y * y + z * z + w * w);
  body.qx = x / size;
  body.qy = y / size;
  body.qz = z / size;
  body.qw = w / size;
  body.cornersAreStale = true;
}

/** The corners, brought in line with the orientation through its rotation matrix. */
export function cornersOf(body: Body): Vec3[] {
  if (!body.cornersAreStale) return body.corners;
  body.cornersAreStale = false;
  const { qx, qy, qz, qw, vertices, corners } = body;
  const x2 = 2 * qx;
  const y2 = 2 * qy;
  const z2 = 2 * qz;
  const xx = 1 - y2 * qy - z2 * qz;
  const xy = x2 * qy - z2 * qw;
  const xz = x2 * qz + y2 * qw;
  const yx = x2 * qy + z2 * qw;
  const yy = 1 - x2 * qx - z2 * qz;
  const yz = y2 * qz - x2 * qw;
  const zx = x2 * qz - y2 * qw;
  const zy = y2 * qz + x2 * qw;
  const zz = 1 - x2 * qx - y2 * qy;
  for (let index = corners.length - 1; index >= 0; index--) {
    const corner = corners[index]!;
    const { x, y, z } = vertices[index]!;
    corner.x = xx * x + xy * y + xz * z;
    corner.y = yx * x + yy * y + yz * z;
    corner.z = zx * x + zy * y + zz * z;
  }
  return corners;
}

/** The corner that reaches farthest along n, or on a mirrored body the one opposite to that. */
export function farthestCorner(
  corners: Vec3[],
  mirrored: boolean,
  nx: number,
  ny: number,
  nz: number,
): Vec3 {
  let farthest = 0;
  let best = 0;
  for (let index = corners.length - 1; index >= 0; index--) {
    const corner = corners[index]!;
    let along = corner.x * nx + corner.y * ny + corner.z * nz;
    if (along < 0 && mirrored) along = -along;
    if (along > farthest) {
      farthest = along;
      best = index;
    }
  }
  return corners[best]!;
}

/** How far the body reaches from its centre along n, in lengths of n. */
export function reach(body: Body, nx: number, ny: number, nz: number): number {
  const { x, y, z } = farthestCorner(cornersOf(body), body.mirrored, nx, ny, nz);
  const along = x * nx + y * ny + z * nz;
  return along < 0 ? -along : along;
}

/**
 * Counts quiet steps. A quiet body that lies flat leans on nothing, so it can sleep alone,
 * whatever its neighbours go on to do.
 */
export function watchForRest(body: Body): void {
  const { vx, vy, vz, wx, wy, wz } = body;
  if (
    vx * vx + vy * vy + vz * vz > quietSpeed * quietSpeed ||
    wx * wx + wy * wy + wz * wz > quietSpin * quietSpin
  ) {
    body.quietSteps = 0;
  } else {
    body.drowsy = ++body.quietSteps >= stepsToSleep && liesFlat(body);
  }
}

function liesFlat(body: Body): boolean {
  return body.z - body.innerRadius < flatLift;
}

export function fallAsleep(body: Body): void {
  body.asleep = true;
  body.onFelt = false;
  body.feltContactCount = body.feltApproach = 0;
  body.vx = body.vy = body.vz = body.wx = body.wy = body.wz = 0;
}
