import { inverse, multiply } from '../physics/quaternion';
import { MOTION } from '../physics/tuning';
import { length, subtract } from '../physics/vector';
import { readLabel, restingPose } from './dieModel';
import { floorFor } from './floor';
import { advance, outcomeOf, runThrow, startPlayback } from './playback';
import { readPose } from './pose';
import { mixed } from './testing/handfuls';
import { countEscapes } from './testing/quality';
import { seededRandom } from './testing/seededRandom';
import { throwsOf } from './testing/series';
import { planThrow } from './throw';
import { PICK_UP_SECONDS, QUIET_SECONDS } from './tuning';

const posesOf = ({ poses, thrown }) => thrown.bodies.map((_, index) => readPose(poses, index));
const distance = (a, b) => length(subtract(a.position, b.position));
const angle = (a, b) =>
  2 * Math.acos(Math.min(1, Math.abs(multiply(a.orientation, inverse(b.orientation)).w)));

/** A second throw of `count` dice, from where the first left them. */
function reroll(count, seed) {
  const [first] = throwsOf({ handful: mixed(count), aspect: 0.85, rolls: 1, seed });
  const { poses } = runThrow(first);
  const bodies = first.bodies.map(({ kind }, index) => ({ kind, from: poses[index] }));
  return planThrow({ bodies, floor: first.floor }, seededRandom(seed + 1000));
}

function play(thrown, secondsOfFrame, onFrame = () => {}) {
  const playback = startPlayback(thrown);
  for (let frame = 0; !playback.done; frame++) {
    advance(playback, secondsOfFrame(frame));
    onFrame(playback);
  }
  return playback;
}

describe.each([3, 30])('a throw of %i dice', (count) => {
  const thrown = reroll(count, 1);
  const expected = runThrow(thrown);

  test.each([
    ['at 30 Hz', () => 1 / 30],
    ['at 60 Hz', () => 1 / 60],
    ['at 120 Hz', () => 1 / 120],
    ['at an uneven rate', (frame) => (frame % 7) / 170],
    ['across a stall', (frame) => (frame === 20 ? 600 : 1 / 60)],
    ['with a clock that jumps back or fails', (frame) => [1 / 60, -1, NaN][frame % 3]],
  ])('ends the same %s, in the poses that were last shown', (_name, secondsOfFrame) => {
    const playback = play(thrown, secondsOfFrame);
    expect(outcomeOf(playback)).toEqual(expected);
    expect(posesOf(playback)).toEqual(expected.poses);
  });

  test('ends the same after crossing threads as JSON, and when cut short', () => {
    const playback = startPlayback(JSON.parse(JSON.stringify(thrown)));
    advance(playback, 0.5);
    expect(outcomeOf(playback)).toEqual(expected);
  });

  test('reports the numbers that its poses show', () => {
    const shown = thrown.bodies.map(({ kind }, at) =>
      readLabel(kind, expected.poses[at].orientation),
    );
    expect(shown.map(({ label }) => label)).toEqual(expected.labels);
  });

  test('is still for the last 300 ms, and no longer', () => {
    const frames = [];
    const { seconds } = play(
      thrown,
      () => 0.01,
      (playback) => frames.push(posesOf(playback)),
    );
    const movedInLast = (time) =>
      Math.max(
        ...frames.at(-Math.round(time * 100)).map((pose, at) => distance(pose, expected.poses[at])),
      );
    expect(seconds).toBeCloseTo(expected.seconds, 1);
    expect(movedInLast(QUIET_SECONDS)).toBeLessThan(0.02);
    expect(movedInLast(QUIET_SECONDS + 0.2)).toBeGreaterThan(0.02);
  });

  test.each([1, 2, 3])('is picked up from where it lay, inside the tray (seed %i)', (seed) => {
    const again = reroll(count, seed);
    const kinds = again.bodies.map(({ kind }) => kind);
    const playback = startPlayback(again);
    let last = again.bodies.map(({ from }) => from);
    for (let frame = 0; playback.seconds < PICK_UP_SECONDS + 0.05; frame++) {
      const poses = posesOf(playback);
      expect(countEscapes(kinds, poses, again.floor)).toBe(0);
      const [moved, turned] = [distance, angle].map((measure) =>
        Math.max(...poses.map((pose, index) => measure(pose, last[index]))),
      );
      expect(moved).toBeLessThan(frame === 0 ? 0.01 : 0.5);
      expect(turned).toBeLessThan(frame === 0 ? 1e-6 : 0.2);
      last = poses;
      advance(playback, 1 / 480);
    }
  });
});

test('a die that lies outside the floor of the throw is carried in', () => {
  const from = restingPose('d20', 20, 6, -7, 0);
  const thrown = planThrow(
    { bodies: [{ kind: 'd20', from }], floor: floorFor(1, 1) },
    seededRandom(1),
  );
  const playback = startPlayback(thrown);
  expect(distance(posesOf(playback)[0], from)).toBeCloseTo(0);
  advance(playback, 0.99 * PICK_UP_SECONDS);
  expect(countEscapes(['d20'], posesOf(playback), thrown.floor)).toBe(0);
});

test.each(['d2', 'd4', 'd6', 'd20'])(
  'a %s is settled once, on the number that it ends on',
  (kind) => {
    for (const thrown of throwsOf({ handful: () => [kind], aspect: 0.85, rolls: 50, seed: 6 })) {
      const frames = [];
      play(
        thrown,
        () => 1 / 60,
        ({ motions, poses }) => {
          const { label } = readLabel(kind, readPose(poses, 0).orientation);
          frames.push({ settled: motions[0].settled, label });
        },
      );
      const thrownFrames = frames.slice(frames.findIndex(({ settled }) => settled === 0));
      const levels = thrownFrames.map(({ settled }) => settled);
      expect(levels).toEqual([...levels].sort((a, b) => a - b));
      expect([levels[0], levels.at(-1)]).toEqual([0, 1]);
      const shown = thrownFrames.filter(({ settled }) => settled > 0).map(({ label }) => label);
      expect([...new Set(shown)]).toEqual(runThrow(thrown).labels);
    }
  },
);

describe('impacts', () => {
  function impactsOf(kinds, secondsOfFrame = () => 1 / 240) {
    const [thrown] = throwsOf({ handful: () => kinds, aspect: 1, rolls: 1, seed: 5 });
    const heard = [];
    play(thrown, secondsOfFrame, ({ impacts, impactCount, seconds: at }) =>
      heard.push(...impacts.slice(0, impactCount).map((impact) => ({ ...impact, at }))),
    );
    return { heard, seconds: runThrow(thrown).seconds };
  }

  test('name each surface, range from faint to hard, and stop when the dice do', () => {
    const { heard, seconds } = impactsOf(mixed(10)(0));
    const strengths = heard.map(({ strength }) => strength);
    expect(new Set(heard.map(({ surface }) => surface))).toEqual(new Set(['felt', 'wall', 'die']));
    expect(strengths.every((strength) => strength > 0 && strength <= 1)).toBe(true);
    expect(Math.min(...strengths)).toBeLessThan(0.1);
    expect(Math.max(...strengths)).toBeGreaterThan(0.6);
    expect(heard[0].at).toBeGreaterThan(PICK_UP_SECONDS);
    // The step whose hit stops the last die is the first quiet one.
    expect(heard.at(-1).at).toBeLessThan(seconds - QUIET_SECONDS + MOTION.dt);
  });

  test('say when a coin took part', () => {
    expect(new Set(impactsOf(['d2']).heard.map(({ coin }) => coin))).toEqual(new Set([true]));
    expect(new Set(impactsOf(['d6']).heard.map(({ coin }) => coin))).toEqual(new Set([false]));
    const between = impactsOf(['d6', ...Array(12).fill('d2')]).heard.filter(
      (hit) => hit.surface === 'die',
    );
    expect(new Set(between.map(({ coin }) => coin))).toEqual(new Set([true]));
  });

  test('are cut to the strongest when a frame has too many', () => {
    const strongestFirst = ({ heard }) =>
      heard.map(({ strength }) => strength).sort((a, b) => b - a);
    const all = strongestFirst(impactsOf(mixed(5)(0)));
    const stalled = strongestFirst(impactsOf(mixed(5)(0), () => 10));
    expect(stalled.length).toBeLessThan(all.length);
    expect(stalled).toEqual(all.slice(0, stalled.length));
  });
});
