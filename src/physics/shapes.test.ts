import { rotationsOf } from './polyhedron';
import { rotate } from './quaternion';
import { shapeOf } from './shape';
import * as shapes from './shapes';
import { cross, dot, length, subtract, vec3 } from './vector';

const SOLIDS = [
  { name: 'coin', faces: 14, order: 24 },
  { name: 'tetrahedron', faces: 4, order: 12 },
  { name: 'cube', faces: 6, order: 24 },
  { name: 'octahedron', faces: 8, order: 24 },
  { name: 'trapezohedron', faces: 10, order: 10 },
  { name: 'dodecahedron', faces: 12, order: 60 },
  { name: 'icosahedron', faces: 20, order: 60 },
];

describe.each(SOLIDS)('$name', ({ name, faces: faceCount, order }) => {
  const polyhedron = shapes[name]();
  const { vertices, faces, edges } = polyhedron;

  test('is a closed convex solid with counter-clockwise faces', () => {
    expect(faces).toHaveLength(faceCount);
    expect(vertices.length - edges.length + faces.length).toBe(2);
    for (const face of faces) {
      const corners = face.vertices.map((index) => vertices[index]);
      corners.forEach((corner, index) => {
        const [next, after] = [1, 2].map((ahead) => corners[(index + ahead) % corners.length]);
        expect(dot(corner, face.normal)).toBeCloseTo(face.distance, 12);
        const turn = cross(subtract(next, corner), subtract(after, next));
        expect(dot(turn, face.normal)).toBeGreaterThan(0);
      });
    }
  });

  test(`maps onto itself in ${order} different ways`, () => {
    const permutations = rotationsOf(polyhedron).map((rotation) =>
      vertices.map((vertex) =>
        vertices.findIndex((other) => length(subtract(rotate(rotation, vertex), other)) < 1e-9),
      ),
    );
    expect(permutations.flat()).not.toContain(-1);
    expect(permutations).toHaveLength(order);
    expect(new Set(permutations.map(String)).size).toBe(order);
  });
});

test.each([
  ['tetrahedron', 1 / 20],
  ['cube', 1 / 6],
  ['octahedron', 1 / 10],
  ['dodecahedron', (95 + 39 * Math.sqrt(5)) / 300],
  ['icosahedron', (3 + Math.sqrt(5)) / 20],
])('the %s has its textbook inertia', (name, perEdgeSquared) => {
  const polyhedron = shapes[name]();
  const [from, to] = polyhedron.edges[0].vertices.map((index) => polyhedron.vertices[index]);
  const inertia = perEdgeSquared * length(subtract(from, to)) ** 2;
  expect(1 / shapeOf(polyhedron).inverseInertia).toBeCloseTo(inertia, 10);
});

test('the d10 is as hard to turn about its apexes as across them', () => {
  const { faces } = shapes.trapezohedron();
  const grid = Array.from({ length: 60 }, (_, index) => (index - 29.5) / 45);
  const inside = grid
    .flatMap((x) => grid.flatMap((y) => grid.map((z) => vec3(x, y, z))))
    .filter((point) => faces.every((face) => dot(point, face.normal) <= face.distance));
  const moment = (axis) => inside.reduce((sum, point) => sum + point[axis] ** 2, 0);
  expect(moment('z') / moment('x')).toBeCloseTo(1, 1);
});
