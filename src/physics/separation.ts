import { type Body, cornersOf, farthestCorner } from './body';
import { COLLISION } from './tuning';
import { type Vec3, vec3 } from './vector';

const { portalTolerance, maxPortalSteps } = COLLISION;
const { sqrt } = Math;

/**
 * A point m = a − b of the Minkowski difference M, with a and b measured from their own centres. It
 * has no `x`, because Hermes is slower when one function reads one name from two kinds of object.
 */
interface PortalPoint {
  mx: number;
  my: number;
  mz: number;
  ax: number;
  ay: number;
  az: number;
}

/** How two bodies lie to each other, and the working storage for finding that out. */
export interface Separation {
  /** Unit length, from the first body toward the second. */
  normal: Vec3;
  /** The clear space along the normal. Negative when they overlap. */
  gap: number;
  /** Where they meet or would meet, from each one's centre. */
  onA: Vec3;
  onB: Vec3;
  portal: [PortalPoint, PortalPoint, PortalPoint, PortalPoint];
}

export function createSeparation(): Separation {
  const point = () => ({ mx: 0, my: 0, mz: 0, ax: 0, ay: 0, az: 0 });
  return {
    normal: vec3(),
    gap: 0,
    onA: vec3(),
    onB: vec3(),
    portal: [point(), point(), point(), point()],
  };
}

/**
 * Fills `out` and returns true, unless it finds a plane that parts the bodies by over `within`.
 *
 * The bodies overlap exactly when d, the line between their centres, ends inside M. So this finds
 * the face of M that a ray along d leaves through, by portal refinement: keep a triangle of points
 * of M that the ray passes through, find M's farthest point beyond it, swap that in, and repeat.
 * The face's normal is the one at which the bodies would touch if both grew or shrank about their
 * centres, so one search serves corners, edges and faces, apart or overlapping.
 */
export function findSeparation(a: Body, b: Body, within: number, out: Separation): boolean {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  // Bodies with the very same centre may be parted in any direction.
  const dz = dx === 0 && dy === 0 && b.z === a.z ? portalTolerance : b.z - a.z;
  const cornersA = cornersOf(a);
  const cornersB = cornersOf(b);
  const { portal } = out;
  let p = portal[0];
  let q = portal[1];
  let r = portal[2];
  let next = portal[3];

  // The first portal is square to d, so most pairs are dismissed before it has to be built.
  let nx = dx;
  let ny = dy;
  let nz = dz;
  for (let steps = 0; ; steps++) {
    const size = sqrt(nx * nx + ny * ny + nz * nz);
    nx /= size;
    ny /= size;
    nz /= size;
    const { x: ax, y: ay, z: az } = farthestCorner(cornersA, a.mirrored, nx, ny, nz);
    const { x: bx, y: by, z: bz } = farthestCorner(cornersB, b.mirrored, -nx, -ny, -nz);
    const alongA = ax * nx + ay * ny + az * nz;
    const alongB = bx * nx + by * ny + bz * nz;
    const signA = alongA < 0 ? -1 : 1;
    const signB = alongB < 0 ? -1 : 1;
    const extent = signA * alongA + signB * alongB;
    const gap = nx * dx + ny * dy + nz * dz - extent;
    if (gap > within) return false;

    if (steps === 0) {
      openPortal(a, b, nx, ny, nz, out);
    } else if (
      extent - (nx * p.mx + ny * p.my + nz * p.mz) < portalTolerance ||
      steps === maxPortalSteps
    ) {
      out.normal.x = nx;
      out.normal.y = ny;
      out.normal.z = nz;
      out.gap = gap;
      locateTouch(p, q, r, dx, dy, dz, out);
      return true;
    }

    const x = (next.mx = (next.ax = signA * ax) + signB * bx);
    const y = (next.my = (next.ay = signA * ay) + signB * by);
    const z = (next.mz = (next.az = signA * az) + signB * bz);
    // The new point splits the portal in three. The ray's side of the planes through the new
    // point and p, q and r tells which part it passes through.
    const sx = dy * z - dz * y;
    const sy = dz * x - dx * z;
    const sz = dx * y - dy * x;
    const spare = next;
    const leftOfQ = sx * q.mx + sy * q.my + sz * q.mz > 0;
    if (leftOfQ && sx * r.mx + sy * r.my + sz * r.mz <= 0) {
      next = p;
      p = spare;
    } else if (!leftOfQ && sx * p.mx + sy * p.my + sz * p.mz > 0) {
      next = r;
      r = spare;
    } else {
      next = q;
      q = spare;
    }

    const { mx: px, my: py, mz: pz } = p;
    const ux = q.mx - px;
    const uy = q.my - py;
    const uz = q.mz - pz;
    const vx = r.mx - px;
    const vy = r.my - py;
    const vz = r.mz - pz;
    nx = uy * vz - uz * vy;
    ny = uz * vx - ux * vz;
    nz = ux * vy - uy * vx;
  }
}

/**
 * Starts with a triangle counter-clockwise around the unit vector n. Its points are inside the
 * bodies' inner spheres, so they belong to M whatever the shapes are.
 */
function openPortal(a: Body, b: Body, nx: number, ny: number, nz: number, out: Separation): void {
  // u and v complete a right-handed frame with n (Duff et al., 2017).
  const sign = nz < 0 ? -1 : 1;
  const k = -1 / (sign + nz);
  const vx = nx * ny * k;
  const vy = sign + ny * ny * k;
  const ux = 1 + sign * nx * nx * k;
  const uy = sign * vx;
  const uz = -sign * nx;
  const radiusA = a.innerRadius;
  const radius = radiusA + b.innerRadius;
  let alongU = 0.6;
  let alongV = 0.1;
  for (let index = 0; index < 3; index++) {
    const x = 0.75 * nx + alongU * ux + alongV * vx;
    const y = 0.75 * ny + alongU * uy + alongV * vy;
    const z = 0.75 * nz + alongU * uz - alongV * ny;
    const point = out.portal[index]!;
    point.mx = radius * x;
    point.my = radius * y;
    point.mz = radius * z;
    point.ax = radiusA * x;
    point.ay = radiusA * y;
    point.az = radiusA * z;
    // A third of a turn.
    const turned = -0.5 * alongU - 0.866 * alongV;
    alongV = 0.866 * alongU - 0.5 * alongV;
    alongU = turned;
  }
}

/** The ray crosses the portal at weights d·(q×r) : d·(r×p) : d·(p×q) of p, q and r. */
function locateTouch(
  p: PortalPoint,
  q: PortalPoint,
  r: PortalPoint,
  dx: number,
  dy: number,
  dz: number,
  { onA, onB }: Separation,
): void {
  const { mx: px, my: py, mz: pz } = p;
  const { mx: qx, my: qy, mz: qz } = q;
  const { mx: rx, my: ry, mz: rz } = r;
  let ofP = dx * (qy * rz - qz * ry) + dy * (qz * rx - qx * rz) + dz * (qx * ry - qy * rx);
  let ofQ = dx * (ry * pz - rz * py) + dy * (rz * px - rx * pz) + dz * (rx * py - ry * px);
  let ofR = dx * (py * qz - pz * qy) + dy * (pz * qx - px * qz) + dz * (px * qy - py * qx);
  const total = ofP + ofQ + ofR;
  ofP /= total;
  ofQ /= total;
  ofR /= total;
  onA.x = ofP * p.ax + ofQ * q.ax + ofR * r.ax;
  onA.y = ofP * p.ay + ofQ * q.ay + ofR * r.ay;
  onA.z = ofP * p.az + ofQ * q.az + ofR * r.az;
  onB.x = onA.x - (ofP * px + ofQ * qx + ofR * rx);
  onB.y = onA.y - (ofP * py + ofQ * qy + ofR * ry);
  onB.z = onA.z - (ofP * pz + ofQ * qz + ofR * rz);
}
