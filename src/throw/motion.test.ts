import { quat, rotate } from '../physics/quaternion';
import { dot, length, vec3 } from '../physics/vector';
import { runThrow } from './playback';
import { PHONE_ASPECT } from './rollDice';
import { mixed, repeated } from './testing/handfuls';
import { measureMotion, summariseMotion } from './testing/motion';
import { throwsOf } from './testing/series';

const seriesOf = (handful, rolls) => ({ handful, rolls, aspect: PHONE_ASPECT, seed: 31 });

test.each([
  ['d20', 0.7, 0.4],
  ['d12', 0.7, 0.6],
  ['d10', 0.6, 0.5],
  ['d8', 0.4, 0.6],
  ['d6', 0.4, 0.9],
  ['d4', 0.25, 1.2],
  ['d2', 0.3, 0.9],
])('a lone %s tumbles for at least %f s, and then glides at most %f', (kind, tumble, glide) => {
  const found = summariseMotion(seriesOf(repeated(1, kind), 300));
  expect(found.tumble).toBeGreaterThanOrEqual(tumble);
  expect(found.glide).toBeLessThanOrEqual(glide);
});

test('a d6 does its tumbling on the felt, not in the air', () => {
  expect(summariseMotion(seriesOf(repeated(1, 'd6'), 300)).tips).toBeGreaterThan(4);
});

test('30 d6 tumble too, and spread over both halves of the tray', () => {
  const { tumble, glide, inFarHalf } = summariseMotion(seriesOf(repeated(30, 'd6'), 40));
  expect(tumble).toBeGreaterThanOrEqual(0.33);
  expect(glide).toBeLessThanOrEqual(0.9);
  expect(Math.abs(inFarHalf - 0.5)).toBeLessThanOrEqual(0.1);
});

test('of five mixed dice, at most one in 20 needs a nudge', () => {
  expect(summariseMotion(seriesOf(mixed(5), 200)).nudged).toBeLessThanOrEqual(0.05);
});

test('a coin is tossed end over end, and rings down', () => {
  const series = seriesOf(repeated(1, 'd2'), 100);
  for (const { bodies } of throwsOf(series)) {
    const { orientation, spin } = bodies[0].release;
    expect(dot(spin, rotate(orientation, vec3(0, 0, 1)))).toBeCloseTo(0, 9);
    expect(length({ ...spin, z: 0 })).toBeGreaterThan(20);
  }
  expect(summariseMotion(series).rocking).toBeGreaterThan(0.25);
});

describe('the measures', () => {
  const throwOf = (...releases) => ({
    floor: { halfWidth: 20, halfDepth: 20 },
    bodies: releases.map((release) => ({
      kind: 'd2',
      numbering: 0,
      release: { orientation: quat(), velocity: vec3(8, 0, 0), spin: vec3(), ...release },
    })),
  });
  const plan = throwOf(
    { position: vec3(0, 0, 0.08) },
    { position: vec3(0, 9, 2.4), spin: vec3(4 * Math.PI, 0, 0) },
  );
  const { tumbles, glides } = measureMotion(plan);
  const [slid, flipped] = runThrow(plan).poses.map(({ position }) => position.x);

  test('count all of a slide as glide', () => {
    expect([tumbles[0], glides[0]]).toEqual([0, expect.closeTo(slid)]);
  });

  test('divide the way at the last change of the upward face', () => {
    expect(tumbles[1]).toBeCloseTo(1 / 8, 1);
    expect(Math.abs(8 * tumbles[1] + glides[1] - flipped)).toBeLessThan(0.1);
  });
});
