import { type Quat, fromFrame, inverse, multiply } from './quaternion';
import { type Vec3, cross, dot, length, normalize, reject } from './vector';

export interface Face {
  normal: Vec3;
  /** From the centre to the face's plane. */
  distance: number;
  /** Counter-clockwise as seen from outside, starting at a corner farthest from the centre. */
  vertices: number[];
}

/** Seen from outside, going from the first vertex to the second, the first face is on the left. */
export interface Edge {
  vertices: [number, number];
  faces: [number, number];
}

/** A convex solid, centred on its centre of mass. */
export interface Polyhedron {
  vertices: Vec3[];
  faces: Face[];
  edges: Edge[];
  /** Of the bounding sphere. */
  radius: number;
}

/** Lengths and angles this close are equal by construction, and differ only by rounding. */
export const ROUNDING = 1e-9;

/** The convex solid that has these corners, and one face toward each of `faceDirections`. */
export function createPolyhedron(vertices: Vec3[], faceDirections: Vec3[]): Polyhedron {
  const faces = faceDirections.map((direction) => faceToward(normalize(direction), vertices));
  return { vertices, faces, edges: edgesOf(faces), radius: Math.max(...vertices.map(length)) };
}

/** The angle from `start` to `v`, counter-clockwise about the unit vector `axis`, in [0, 2π). */
export function azimuth(axis: Vec3, start: Vec3, v: Vec3): number {
  const angle = Math.atan2(dot(axis, cross(start, v)), dot(reject(start, axis), v));
  return angle < -ROUNDING ? angle + 2 * Math.PI : angle;
}

/** Sorts into descending order, treating values that differ only by rounding as equal. */
export function descending(a: number, b: number): number {
  return Math.abs(a - b) < ROUNDING ? 0 : b - a;
}

/**
 * Every rotation that maps a die's solid onto itself. One is fixed by where it takes the first
 * face and that face's first corner, and on a die every look-alike face and corner will do.
 */
export function rotationsOf({ vertices, faces }: Polyhedron): Quat[] {
  const cornersOf = (face: Face) => face.vertices.map((index) => vertices[index]!);
  const model = cornersOf(faces[0]!);
  const fromModel = inverse(fromFrame(faces[0]!.normal, model[0]!));
  return faces
    .filter((face) => face.vertices.length === model.length)
    .flatMap((face) =>
      cornersOf(face)
        .filter((corner) => descending(length(corner), length(model[0]!)) === 0)
        .map((corner) => multiply(fromFrame(face.normal, corner), fromModel)),
    );
}

function faceToward(normal: Vec3, vertices: Vec3[]): Face {
  const heights = vertices.map((vertex) => dot(vertex, normal));
  const distance = Math.max(...heights);
  const corners = [...vertices.keys()]
    .filter((index) => distance - heights[index]! < ROUNDING)
    .sort((a, b) => descending(length(vertices[a]!), length(vertices[b]!)) || a - b);
  const around = corners
    .map((index) => ({ index, angle: azimuth(normal, vertices[corners[0]!]!, vertices[index]!) }))
    .sort((a, b) => a.angle - b.angle);
  return { normal, distance, vertices: around.map(({ index }) => index) };
}

function edgesOf(faces: Face[]): Edge[] {
  return faces.flatMap(({ vertices }, left) =>
    vertices.flatMap((from, corner): Edge[] => {
      const to = vertices[(corner + 1) % vertices.length]!;
      if (from > to) return [];
      const right = faces.findIndex(
        (face, index) =>
          index !== left && face.vertices.includes(from) && face.vertices.includes(to),
      );
      return [{ vertices: [from, to], faces: [left, right] }];
    }),
  );
}
