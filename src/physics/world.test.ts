import { worldAtRelease } from '../throw/simulation';
import { mixed } from '../throw/testing/handfuls';
import { throwsOf } from '../throw/testing/series';
import { fromAxisAngle, quat } from './quaternion';
import { shapeOf } from './shape';
import * as shapes from './shapes';
import { MOTION, STEPS_PER_SECOND, SURFACES } from './tuning';
import { vec3 } from './vector';
import { createWorld, step } from './world';

const { gravity } = MOTION;
const HALL = { halfWidth: 50, halfDepth: 50, height: 100 };
const CUBE = shapeOf(shapes.cube());
const COIN = shapeOf(shapes.coin());

function part(shape, position, rest = {}) {
  return {
    shape,
    state: { position, orientation: quat(), velocity: vec3(), spin: vec3(), ...rest },
  };
}

function run(world, seconds, afterStep = () => {}) {
  for (let steps = 0; steps < seconds * STEPS_PER_SECOND; steps++) {
    step(world);
    afterStep();
  }
  return world.bodies;
}

function energyOf({ bodies }) {
  return bodies.reduce((sum, { z, vx, vy, vz, wx, wy, wz, inverseInertia }) => {
    const turning = (wx * wx + wy * wy + wz * wz) / inverseInertia;
    return sum + gravity * z + (vx * vx + vy * vy + vz * vz + turning) / 2;
  }, 0);
}

test('a die falls by ½gt² and turns at its spin', () => {
  const [die] = run(createWorld(HALL, [part(CUBE, vec3(0, 0, 90), { spin: vec3(0, 0, 2) })]), 0.5);
  expect((90 - die.z) / (gravity / 8)).toBeCloseTo(1, 1);
  expect(2 * Math.acos(die.qw)).toBeCloseTo(1, 3);
});

test('a die dropped on a corner comes back to e² of its height', () => {
  const shape = shapeOf(shapes.octahedron());
  const world = createWorld(HALL, [part(shape, vec3(0, 0, 40 + shape.radius))]);
  const [die] = world.bodies;
  let peak = 0;
  run(world, 1.6, () => {
    if (die.vz > 0) peak = Math.max(peak, die.z - shape.radius);
  });
  expect(peak / 40).toBeCloseTo(SURFACES.felt.restitution ** 2, 1);
});

test('a coin slides v² / 2μg before friction stops it', () => {
  const sliding = part(COIN, vec3(0, 0, COIN.innerRadius), { velocity: vec3(30, 0, 0) });
  const [coin] = run(createWorld(HALL, [sliding]), 1);
  expect(coin.x / (900 / (2 * COIN.felt.friction * gravity))).toBeCloseTo(1, 1);
  expect(coin.asleep).toBe(true);
});

test('dice that meet in the air keep their momentum and set each other spinning', () => {
  const orientation = fromAxisAngle(vec3(0, 0, 1), 0.4);
  const world = createWorld(HALL, [
    part(CUBE, vec3(-2, 0, 90), { velocity: vec3(20, 0, 0) }),
    part(CUBE, vec3(0, 0.5, 90), { orientation }),
  ]);
  const [a, b] = run(world, 0.3);
  expect(a.vx + b.vx).toBeCloseTo(20, 9);
  expect(a.vy + b.vy).toBeCloseTo(0, 9);
  expect(b.vx).toBeGreaterThan(5);
  expect(Math.abs(a.wz) + Math.abs(b.wz)).toBeGreaterThan(1);
});

test('dice that overlap are parted even as they fly apart', () => {
  const [a, b] = createWorld(HALL, [
    part(CUBE, vec3(0, 0, 9), { velocity: vec3(-30, 0, 0) }),
    part(CUBE, vec3(2 * CUBE.innerRadius - 0.2, 0, 9), { velocity: vec3(30, 0, 0) }),
  ]).bodies;
  expect(b.x - a.x).toBeCloseTo(2 * CUBE.innerRadius, 2);
});

test('a sleeping die is woken by a bump, which restarts its quiet time', () => {
  const world = createWorld(HALL, [
    part(CUBE, vec3(0, 0, CUBE.innerRadius)),
    part(CUBE, vec3(0.5, 0, 25)),
  ]);
  const [lying] = run(world, 0.4);
  expect(lying.asleep).toBe(true);
  let restarted = false;
  run(world, 0.4, () => (restarted ||= lying.quietSteps === 0));
  expect(restarted).toBe(true);
});

test('a die that is lifted out of the felt pays for the height with its speed', () => {
  const sunk = part(CUBE, vec3(0, 0, CUBE.innerRadius - 0.1), { velocity: vec3(10, 0, 0) });
  const world = createWorld(HALL, [sunk]);
  expect(world.bodies[0].z).toBeCloseTo(CUBE.innerRadius, 9);
  expect(energyOf(world)).toBeCloseTo(gravity * (CUBE.innerRadius - 0.1) + 50, 9);
});

test('every pair that overlaps is found, in whatever order the dice lie', () => {
  const ys = [4, -4.6, 0, 4.7, -4, 0.5];
  const { bodies } = createWorld(
    HALL,
    ys.map((y) => part(CUBE, vec3(0, y, 9))),
  );
  const apart = (first, second) => Math.abs(bodies[first].y - bodies[second].y);
  for (const distance of [apart(0, 3), apart(1, 4), apart(2, 5)]) {
    expect(distance).toBeCloseTo(2 * CUBE.innerRadius, 2);
  }
});

test('no speed takes a die out of the tray', () => {
  const tray = { halfWidth: 2, halfDepth: 2, height: 3 };
  const world = createWorld(tray, [part(COIN, vec3(0, 0, 1), { velocity: vec3(9e3, -7e3, 8e3) })]);
  const [coin] = world.bodies;
  run(world, 1, () => {
    const farthest = Math.max(Math.abs(coin.x), Math.abs(coin.y), Math.abs(coin.z - 1.5) + 0.5);
    expect(farthest).toBeLessThan(2);
  });
});

test.each([
  [1, 2000],
  [5, 500],
  [30, 30],
])('%i dice gain no energy in %i throws', (count, rolls) => {
  // Parting an overlap can lift a die a little. This is the worth of a twentieth of a width.
  const allowance = 0.05 * gravity;
  let worst = 0;
  for (const thrown of throwsOf({ handful: mixed(count), aspect: 1, rolls, seed: 1 })) {
    const world = worldAtRelease(thrown);
    let lowest = energyOf(world);
    run(world, 1.5, () => {
      const energy = energyOf(world);
      // Written so that NaN counts as the worst.
      if (!(energy - lowest <= worst)) worst = energy - lowest;
      if (energy < lowest) lowest = energy;
    });
  }
  expect(worst).toBeLessThan(allowance);
});
