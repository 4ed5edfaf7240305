import { type Polyhedron, createPolyhedron } from './polyhedron';
import { type Vec3, cross, normalize, scale, subtract, vec3 } from './vector';

// One unit is 20 mm, and the sizes are those of an ordinary set: a 16 mm d6 beside a d20 that
// measures 20 mm between faces. Only square roots are used, so every engine builds the same bits.

const PHI = (1 + Math.sqrt(5)) / 2;

/** At this apex height, in ring radii, a d10 is equally hard to turn about every axis. */
const D10_APEX = 1.179;

/** A twelve-sided prism. Its first two faces are the caps, on +z and −z. */
export function coin(): Polyhedron {
  const [radius, halfThickness] = [0.56, 0.08];
  const rim = ring(12, Math.sqrt(3) / 2);
  const cap = (z: number) => rim.map(({ x, y }) => vec3(x * radius, y * radius, z));
  const sides = rim.map((corner, index) => {
    const next = rim[(index + 1) % rim.length]!;
    return vec3(corner.x + next.x, corner.y + next.y, 0);
  });
  return createPolyhedron(
    [...cap(halfThickness), ...cap(-halfThickness)],
    [vec3(0, 0, 1), vec3(0, 0, -1), ...sides],
  );
}

export function tetrahedron(): Polyhedron {
  const corners = cubeCorners();
  return createPolyhedron(
    onSphere(
      corners.filter(({ x, y, z }) => x * y * z > 0),
      0.7,
    ),
    corners.filter(({ x, y, z }) => x * y * z < 0),
  );
}

export function cube(): Polyhedron {
  return createPolyhedron(onSphere(cubeCorners(), 0.4 * Math.sqrt(3)), octahedronCorners());
}

export function octahedron(): Polyhedron {
  return createPolyhedron(onSphere(octahedronCorners(), 0.65), cubeCorners());
}

/** The d10's ten kites, with the apexes on ±z. */
export function trapezohedron(): Polyhedron {
  const radius = 0.55;
  const apex = radius * D10_APEX;
  // A kite is flat when its ring corners lie apex × (1 − cos 36°) / (1 + cos 36°) off the equator.
  const zigzag = (apex * (2 - PHI)) / (2 + PHI);
  const belt = ring(10, PHI / 2).map(({ x, y }, index) =>
    vec3(x * radius, y * radius, index % 2 ? -zigzag : zigzag),
  );
  const kites = belt.map((corner, index) => {
    const side = Math.sign(corner.z);
    const tip = vec3(0, 0, side * apex);
    const across = belt[(index + 2) % belt.length]!;
    return scale(cross(subtract(corner, tip), subtract(across, tip)), side);
  });
  return createPolyhedron([vec3(0, 0, apex), vec3(0, 0, -apex), ...belt], kites);
}

export function dodecahedron(): Polyhedron {
  return createPolyhedron(onSphere(dodecahedronCorners(), 0.59), icosahedronCorners());
}

export function icosahedron(): Polyhedron {
  return createPolyhedron(onSphere(icosahedronCorners(), 0.63), dodecahedronCorners());
}

function cubeCorners(): Vec3[] {
  return withBothSigns(1).flatMap((x) =>
    withBothSigns(1).flatMap((y) => withBothSigns(1).map((z) => vec3(x, y, z))),
  );
}

function octahedronCorners(): Vec3[] {
  return cycled(0, 1);
}

function icosahedronCorners(): Vec3[] {
  return cycled(1, PHI);
}

function dodecahedronCorners(): Vec3[] {
  return [...cubeCorners(), ...cycled(PHI, 1 / PHI)];
}

/** The cyclic permutations of (0, ±a, ±b). */
function cycled(a: number, b: number): Vec3[] {
  return withBothSigns(a).flatMap((p) =>
    withBothSigns(b).flatMap((q) => [vec3(0, p, q), vec3(p, q, 0), vec3(q, 0, p)]),
  );
}

function withBothSigns(value: number): number[] {
  return value === 0 ? [0] : [value, -value];
}

function onSphere(directions: Vec3[], radius: number): Vec3[] {
  return directions.map((direction) => scale(normalize(direction), radius));
}

/** Points on the unit circle, each turned from the last by the angle whose cosine is given. */
function ring(count: number, cosine: number): Vec3[] {
  const sine = Math.sqrt(1 - cosine * cosine);
  const points = [vec3(1, 0, 0)];
  while (points.length < count) {
    const { x, y } = points[points.length - 1]!;
    points.push(vec3(x * cosine - y * sine, x * sine + y * cosine, 0));
  }
  return points;
}
