import { type Vec3, add, cross, dot, normalize, reject, scale } from './vector';

/** A rotation, as a unit quaternion. These helpers allocate, so the step does not call them. */
export interface Quat {
  x: number;
  y: number;
  z: number;
  w: number;
}

export function quat(x = 0, y = 0, z = 0, w = 1): Quat {
  return { x, y, z, w };
}

/** The rotation that does `b` first and then `a`. */
export function multiply(a: Quat, b: Quat): Quat {
  return {
    x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
    y: a.w * b.y - a.x * b.z + a.y * b.w + a.z * b.x,
    z: a.w * b.z + a.x * b.y - a.y * b.x + a.z * b.w,
    w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
  };
}

export function inverse(q: Quat): Quat {
  return { x: -q.x, y: -q.y, z: -q.z, w: q.w };
}

export function rotate(q: Quat, v: Vec3): Vec3 {
  const t = scale(cross(q, v), 2);
  return add(add(v, scale(t, q.w)), cross(q, t));
}

export function unitQuat(x: number, y: number, z: number, w: number): Quat {
  const size = Math.sqrt(x * x + y * y + z * z + w * w);
  return { x: x / size, y: y / size, z: z / size, w: w / size };
}

/** `axis` is a unit vector and `angle` is in radians. */
export function fromAxisAngle(axis: Vec3, angle: number): Quat {
  const { x, y, z } = scale(axis, Math.sin(angle / 2));
  return { x, y, z, w: Math.cos(angle / 2) };
}

/** The rotation that turns +z to the unit vector `z`, and +y as near to `towardY` as it can. */
export function fromFrame(z: Vec3, towardY: Vec3): Quat {
  const y = normalize(reject(towardY, z));
  const x = cross(y, z);
  // Each row is the quaternion times four times one of its own components. The row with the
  // largest such component loses the least precision.
  const [ww, xx, yy] = [1 + x.x + y.y + z.z, 1 + x.x - y.y - z.z, 1 - x.x + y.y - z.z];
  if (ww >= 1) return unitQuat(y.z - z.y, z.x - x.z, x.y - y.x, ww);
  if (xx >= 1) return unitQuat(xx, x.y + y.x, z.x + x.z, y.z - z.y);
  if (yy >= 1) return unitQuat(x.y + y.x, yy, y.z + z.y, z.x - x.z);
  return unitQuat(z.x + x.z, y.z + z.y, 4 - ww - xx - yy, x.y - y.x);
}

/** Turns from `a` to `b` at a steady rate, the short way round. */
export function slerp(a: Quat, b: Quat, t: number): Quat {
  const cosine = dot(a, b) + a.w * b.w;
  const angle = Math.acos(Math.min(1, Math.abs(cosine)));
  const fromA = angle > 0 ? Math.sin((1 - t) * angle) : 1;
  const fromB = Math.sin(t * angle) * (cosine < 0 ? -1 : 1);
  return unitQuat(
    a.x * fromA + b.x * fromB,
    a.y * fromA + b.y * fromB,
    a.z * fromA + b.z * fromB,
    a.w * fromA + b.w * fromB,
  );
}
