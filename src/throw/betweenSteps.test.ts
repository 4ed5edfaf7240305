import { quat } from '../physics/quaternion';
import { length, subtract, vec3 } from '../physics/vector';
import { createWorld } from '../physics/world';
import { createPast, poseBetweenSteps, remember } from './betweenSteps';
import { modelOf } from './dieModel';
import { poseOf } from './pose';
import { deepestOverlap } from './testing/quality';

const HALL = { halfWidth: 9, halfDepth: 9, height: 9 };
const { shape } = modelOf('d6');

const cubesAt = (...spots) =>
  createWorld(
    HALL,
    spots.map(([x, y]) => ({
      shape,
      state: {
        position: vec3(x, y, shape.innerRadius),
        orientation: quat(),
        velocity: vec3(),
        spin: vec3(),
      },
    })),
  );

/** The second cube passes the corner of the first, which sleeps, and is clear of it at both steps. */
function passing(back) {
  const [before, present] = [cubesAt([0, 0], [0.3, 0.9]), cubesAt([0, 0], [0.9, 0.3])];
  before.bodies[0].asleep = present.bodies[0].asleep = true;
  const pasts = before.bodies.map(createPast);
  remember(before.bodies, pasts);
  const shown = cubesAt([5, 5], [-5, -5]);
  poseBetweenSteps(shown, present, pasts, back);
  return { shown: shown.bodies.map(poseOf), present: present.bodies.map(poseOf) };
}

test('a die that is clear of the others is shown on the straight way between two steps', () => {
  const { x, y } = passing(0.1).shown[1].position;
  expect([x, y]).toEqual([expect.closeTo(0.84), expect.closeTo(0.36)]);
});

test('a die goes round a corner that it would cut, and the die at rest stays put', () => {
  const { shown, present } = passing(0.45);
  expect(deepestOverlap(['d6', 'd6'], shown)).toBeLessThan(0.005);
  expect(length(subtract(shown[0].position, present[0].position))).toBeCloseTo(0, 9);
  expect(present[1].position).toMatchObject({ x: 0.9, y: 0.3 });
});
