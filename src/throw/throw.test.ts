import { MAX_BODIES } from '../dice/dieType';
import { MAX_ASPECT, MIN_ASPECT, floorFor } from './floor';
import { runThrow } from './playback';
import { mixed, repeated } from './testing/handfuls';
import { countEscapes, deepestOverlap } from './testing/quality';
import { seededRandom } from './testing/seededRandom';
import { throwsOf } from './testing/series';
import { planThrow } from './throw';

function meanVelocity(flick) {
  const throws = [...throwsOf({ handful: mixed(5), aspect: 1, rolls: 40, seed: 1, flick })];
  const velocities = throws.flatMap(({ bodies }) => bodies.map(({ release }) => release.velocity));
  const mean = (axis) => velocities.reduce((sum, each) => sum + each[axis], 0) / velocities.length;
  return { speed: Math.hypot(mean('x'), mean('y')), angle: Math.atan2(mean('y'), mean('x')) };
}

test.each([0, 1, 2.5, -0.7, -Math.PI / 2])('a flick at %f radians throws that way', (angle) => {
  const flick = { x: 3 * Math.cos(angle), y: 3 * Math.sin(angle) };
  expect(meanVelocity(flick).angle).toBeCloseTo(angle, 1);
});

test('a faster flick throws harder, up to a limit', () => {
  const [slow, brisk, fast, absurd] = [0.5, 3, 6, 600].map((y) => meanVelocity({ x: 0, y }).speed);
  expect(brisk).toBeGreaterThan(1.2 * slow);
  expect(fast).toBeGreaterThan(1.2 * brisk);
  expect(absurd).toBeCloseTo(fast);
});

test.each([0, NaN, Infinity])('a flick at speed %f is an ordinary throw', (x) => {
  expect(meanVelocity({ x, y: 0 })).toEqual(meanVelocity(undefined));
});

test('any number of dice leave the hand apart and inside a tray of any shape', () => {
  const aspects = Array.from({ length: 34 }, (_, at) => MIN_ASPECT + at * 0.05);
  for (let count = 1; count <= MAX_BODIES; count++) {
    for (const aspect of [...aspects, 0, NaN, Infinity]) {
      const [thrown] = throwsOf({ handful: repeated(count, 'd4'), aspect, rolls: 1, seed: count });
      const kinds = thrown.bodies.map(({ kind }) => kind);
      const poses = thrown.bodies.map(({ release }) => release);
      expect(countEscapes(kinds, poses, thrown.floor) + deepestOverlap(kinds, poses)).toBe(0);
    }
  }
});

test('the floor has the view’s shape within limits, and never shrinks as dice are added', () => {
  const aspectOf = ({ halfWidth, halfDepth }) => halfWidth / halfDepth;
  expect(aspectOf(floorFor(8, 1.2))).toBeCloseTo(1.2);
  expect(aspectOf(floorFor(8, 0.1))).toBeCloseTo(MIN_ASPECT);
  expect(aspectOf(floorFor(8, 9))).toBeCloseTo(MAX_ASPECT);
  expect(floorFor(5, 0.85)).toEqual(floorFor(0, 0.85));
  for (let count = 0; count < MAX_BODIES; count++) {
    expect(floorFor(count + 1, 1).halfWidth).toBeGreaterThanOrEqual(floorFor(count, 1).halfWidth);
  }
});

test('a floor too small for the dice is refused', () => {
  const bodies = mixed(30)(0).map((kind) => ({ kind }));
  expect(() => planThrow({ bodies, floor: floorFor(1, 1) }, seededRandom(1))).toThrow(/has room/);
});

test('a throw of no dice ends with no labels', () => {
  const thrown = planThrow({ bodies: [], floor: floorFor(0, 1) }, seededRandom(1));
  expect(runThrow(thrown)).toMatchObject({ labels: [], capped: false });
});
