import { uniform, uniformOrientation, wordsFrom } from '../throw/random';
import { seededRandom } from '../throw/testing/seededRandom';
import { createBody } from './body';
import { quat, rotate } from './quaternion';
import { createSeparation, findSeparation } from './separation';
import { shapeOf } from './shape';
import * as shapes from './shapes';
import { gapAlong, overlapOf, place } from './testing/oracle';
import { add, dot, length, scale, subtract, vec3 } from './vector';

const SOLIDS = Object.entries(shapes).map(([name, build]) => {
  const polyhedron = build();
  return { name, polyhedron, shape: shapeOf(polyhedron) };
});
const PAIRS = SOLIDS.flatMap((a, index) => SOLIDS.slice(index).map((b) => [a.name, b.name, a, b]));
const WITHIN = 0.05;

function posed({ polyhedron, shape }, position, orientation) {
  const state = { position, orientation, velocity: vec3(), spin: vec3() };
  return { ...place(polyhedron, position, orientation), body: createBody(0, shape, state) };
}

/** How far a point, measured from the centre, lies outside a solid. */
function outside({ polyhedron }, orientation, point) {
  return Math.max(
    ...polyhedron.faces.map((face) => dot(rotate(orientation, face.normal), point) - face.distance),
  );
}

test.each(PAIRS)('a %s and a %s agree with the brute-force oracle', (_a, _b, first, second) => {
  const next = wordsFrom(seededRandom(1));
  const out = createSeparation();
  let overlapping = 0;
  for (let trial = 0; trial < 40; trial++) {
    const [qa, qb] = [uniformOrientation(next), uniformOrientation(next)];
    const offset = rotate(uniformOrientation(next), vec3(uniform(next, 0.4, 1.3)));
    const [a, b] = [posed(first, vec3(), qa), posed(second, offset, qb)];
    const overlap = overlapOf(a, b);
    if (!findSeparation(a.body, b.body, WITHIN, out)) {
      expect(overlap).toBe(0);
      continue;
    }
    overlapping += Number(overlap > 0);
    expect(out.gap < 0).toBe(overlap > 0);
    expect(length(out.normal)).toBeCloseTo(1, 9);
    expect(gapAlong(a, b, out.normal)).toBeCloseTo(out.gap, 9);
    expect(outside(first, qa, out.onA)).toBeCloseTo(0, 3);
    expect(outside(second, qb, out.onB)).toBeCloseTo(0, 3);

    // Slid along the line of centres until the two points meet, the solids just touch. A little
    // further on, the depth is the least possible.
    const touching = subtract(out.onA, out.onB);
    const pressed = posed(second, scale(touching, 0.999), qb);
    findSeparation(a.body, pressed.body, WITHIN, out);
    expect(out.gap).toBeLessThan(0);
    expect(-out.gap).toBeCloseTo(overlapOf(a, pressed), 2);
  }
  expect(overlapping).toBeGreaterThan(2);
});

test.each([
  ['face to face', vec3(0.79, 0, 0), vec3(1, 0, 0), -0.01],
  ['face to face and askew', vec3(0.2, -0.82, 0.1), vec3(0, -1, 0), 0.02],
  ['stacked', vec3(0, 0, 0.8), vec3(0, 0, 1), 0],
])('finds the face between two square cubes %s', (_name, offset, normal, gap) => {
  const cube = SOLIDS.find(({ name }) => name === 'cube');
  const out = createSeparation();
  const [a, b] = [vec3(), offset].map((at) => posed(cube, add(at, vec3(1, 2, 3)), quat()).body);
  expect(findSeparation(a, b, WITHIN, out)).toBe(true);
  expect(dot(out.normal, normal)).toBeCloseTo(1, 9);
  expect(out.gap).toBeCloseTo(gap, 9);
});

test.each(SOLIDS)('can part one $name from another in the very same pose', (solid) => {
  const out = createSeparation();
  const [a, b] = [0, 1].map(() => posed(solid, vec3(), quat()).body);
  expect(findSeparation(a, b, WITHIN, out)).toBe(true);
  expect(out.gap).toBeLessThan(0);
  expect(length(add(out.onA, out.onB))).not.toBeNaN();
});
