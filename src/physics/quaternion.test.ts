import { uniformOrientation, wordsFrom } from '../throw/random';
import { seededRandom } from '../throw/testing/seededRandom';
import { fromAxisAngle, fromFrame, inverse, multiply, quat, rotate, slerp } from './quaternion';
import { length, subtract, vec3 } from './vector';

const [X, Y, Z] = [vec3(1, 0, 0), vec3(0, 1, 0), vec3(0, 0, 1)];
const apart = (a, b) => length(subtract(a, b));

test('rotations are right-handed, and the right factor of a product acts first', () => {
  const [aboutX, aboutZ] = [X, Z].map((axis) => fromAxisAngle(axis, Math.PI / 2));
  expect(apart(rotate(aboutZ, X), Y)).toBeCloseTo(0);
  expect(apart(rotate(multiply(aboutX, aboutZ), X), Z)).toBeCloseTo(0);
  expect(apart(rotate(inverse(aboutZ), Y), X)).toBeCloseTo(0);
});

test('any rotation is recovered from where it takes z and y', () => {
  const next = wordsFrom(seededRandom(1));
  const halfTurns = [X, Y, Z].map((axis) => fromAxisAngle(axis, Math.PI));
  for (const q of [...halfTurns, ...Array.from({ length: 100 }, () => uniformOrientation(next))]) {
    const recovered = fromFrame(rotate(q, Z), rotate(q, Y));
    expect(Math.abs(multiply(recovered, inverse(q)).w)).toBeCloseTo(1, 12);
  }
});

test('slerp goes the short way, and copes with no turn at all', () => {
  const third = slerp(quat(), fromAxisAngle(Z, 1.5 * Math.PI), 1 / 3);
  expect(apart(rotate(third, X), vec3(Math.sqrt(3) / 2, -0.5, 0))).toBeCloseTo(0);
  expect(slerp(quat(), quat(), 0.5)).toEqual(quat());
});
