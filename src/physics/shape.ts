import { type Polyhedron, ROUNDING } from './polyhedron';
import { type Felt, SURFACES } from './tuning';
import { type Vec3, add, cross, dot, length } from './vector';

/** What the solver needs to know about a solid. Every die has a mass of 1. */
export interface Shape {
  /** If the solid is mirrored, one vertex of each opposite pair. Otherwise all of them. */
  vertices: Vec3[];
  /** Whether each vertex has another straight through the centre, as on every die but the d4. */
  mirrored: boolean;
  /** The normals of the faces that it lies flat on: all of them, but for the coin's rim. */
  bases: Vec3[];
  /** Whether it is the coin. */
  hasRim: boolean;
  radius: number;
  /** Of the largest sphere that fits inside. It is also the centre's height when lying flat. */
  innerRadius: number;
  inverseInertia: number;
  /** How the felt behaves under it. */
  felt: Felt;
}

export function shapeOf(polyhedron: Polyhedron): Shape {
  const { vertices, faces, radius } = polyhedron;
  const half = vertices.filter((vertex, index) =>
    vertices.slice(index + 1).some((other) => length(add(vertex, other)) < ROUNDING),
  );
  const mirrored = half.length * 2 === vertices.length;
  const innerRadius = Math.min(...faces.map((face) => face.distance));
  const bases = faces.filter((face) => face.distance - innerRadius < ROUNDING);
  const hasRim = bases.length < faces.length;
  return {
    vertices: mirrored ? half : vertices,
    mirrored,
    bases: bases.map((face) => face.normal),
    hasRim,
    radius,
    innerRadius,
    inverseInertia: 1 / meanInertia(polyhedron),
    felt: hasRim ? SURFACES.feltUnderCoin : SURFACES.felt,
  };
}

/**
 * The moment of inertia averaged over all axes, ⅔⟨r²⟩. It is the same about every axis for the
 * Platonic dice and this d10, and for the coin it lies between flipping and spinning.
 * On the tetrahedron from the centre to a, b and c, ⟨r²⟩ = (a² + b² + c² + (a + b + c)²) / 20.
 */
function meanInertia({ vertices, faces }: Polyhedron): number {
  let volume = 0;
  let moment = 0;
  for (const face of faces) {
    const corners = face.vertices.map((index) => vertices[index]!);
    for (let corner = 2; corner < corners.length; corner++) {
      const [a, b, c] = [corners[0]!, corners[corner - 1]!, corners[corner]!];
      const sum = add(add(a, b), c);
      const piece = dot(a, cross(b, c)) / 6;
      volume += piece;
      moment += (piece * (dot(a, a) + dot(b, b) + dot(c, c) + dot(sum, sum))) / 20;
    }
  }
  return (2 / 3) * (moment / volume);
}
