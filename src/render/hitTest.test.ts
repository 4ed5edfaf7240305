import { fitCamera, project } from './camera';
import { hitTest } from './hitTest';
import { stillLife } from './testing/stillLife';

function touch(scene, x, y, z) {
  const point = project(fitCamera(scene.width, scene.height, scene.bounds), x, y, z);
  return hitTest(scene, point.x, point.y);
}

const D6 = { kind: 'd6', label: 1 };

test('a touch takes the die whose outline it is in, even when another centre is nearer', () => {
  const scene = stillLife([D6, { kind: 'd4', label: 1, x: 0.38, y: 0.78 }], 600, 2.3);
  expect(touch(scene, 0.38, 0.3, 0.8)).toBe(0);
  expect(touch(scene, 0.38, 0.78, 0.9)).toBe(1);
});

test('bare felt, even inside a die’s box, takes nothing', () => {
  const scene = stillLife([{ ...D6, heading: Math.PI / 4 }], 600, 2.3);
  expect(touch(scene, 0.45, 0.45, 0.8)).toBeNull();
  expect(hitTest(stillLife([], 600, 2.3), 300, 300)).toBeNull();
});

test.each([0, 1])('of two stacked dice, the upper one is taken when it is body %i', (upper) => {
  const scene = stillLife([D6, D6], 600, 2.3);
  scene.poses[7 * upper + 2] = 1.2;
  expect(touch(scene, 0, 0, 0.8)).toBe(upper);
});

test('a die drawn smaller than a finger is a 44 pt target', () => {
  const scene = stillLife([D6], 200, 6);
  const { x, y } = project(fitCamera(200, 200, scene.bounds), 0, 0, 0.4);
  expect(hitTest(scene, x + 21, y)).toBe(0);
  expect(hitTest(scene, x + 23, y)).toBeNull();
});

test('a die that has left is skipped, and the rest keep their indices', () => {
  const scene = stillLife([D6, { ...D6, x: 1.5 }], 600, 2.3);
  scene.bodies[0].scale = 0;
  expect(touch(scene, 0, 0, 0.8)).toBeNull();
  expect(touch(scene, 1.5, 0, 0.8)).toBe(1);
});
