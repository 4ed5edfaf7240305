import type { Polyhedron } from '../polyhedron';
import { type Quat, rotate } from '../quaternion';
import { type Vec3, add, cross, dot, length, normalize, subtract } from '../vector';

/** A solid in world coordinates, worked out the slow and obvious way. */
export interface Placed {
  vertices: Vec3[];
  normals: Vec3[];
  edges: Vec3[];
}

export function place(polyhedron: Polyhedron, position: Vec3, orientation: Quat): Placed {
  const vertices = polyhedron.vertices.map((vertex) => add(position, rotate(orientation, vertex)));
  return {
    vertices,
    normals: polyhedron.faces.map(({ normal }) => rotate(orientation, normal)),
    edges: polyhedron.edges.map(({ vertices: [a, b] }) => subtract(vertices[b]!, vertices[a]!)),
  };
}

/** The clear space from `a` to `b` along a unit axis, and negative if they overlap along it. */
export function gapAlong(a: Placed, b: Placed, axis: Vec3): number {
  let endOfA = -Infinity;
  let startOfB = Infinity;
  for (const vertex of a.vertices) endOfA = Math.max(endOfA, dot(vertex, axis));
  for (const vertex of b.vertices) startOfB = Math.min(startOfB, dot(vertex, axis));
  return startOfB - endOfA;
}

/**
 * The shortest move that parts two solids, found by trying every face and every pair of edges.
 * Returns `floor` as soon as the answer is known to be no more than that.
 */
export function overlapOf(a: Placed, b: Placed, floor = 0): number {
  let least = Infinity;
  const parts = (direction: Vec3) => {
    if (length(direction) < 1e-9) return false;
    const axis = normalize(direction);
    least = Math.min(least, -gapAlong(a, b, axis), -gapAlong(b, a, axis));
    return least <= floor;
  };
  const parted =
    a.normals.some(parts) ||
    b.normals.some(parts) ||
    a.edges.some((first) => b.edges.some((second) => parts(cross(first, second))));
  return parted ? floor : least;
}
