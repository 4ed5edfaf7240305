import fc from 'fast-check';
import { length, subtract } from '../../physics/vector';
import { readLabel } from '../../throw/dieModel';
import { CEILING } from '../../throw/floor';
import { readPose } from '../../throw/pose';
import { seededRandom } from '../../throw/testing/seededRandom';
import { bodiesOf } from '../layout/layout';
import { anyTable, cornersOf, many, tableOf } from '../testing/tables';
import { createStage } from '../tray';
import { createDirector } from './animator';
import { boundsOf } from './zoom';

const FRAME = 1 / 120;

function setUp(table = []) {
  const heard = [];
  const reports = [];
  const stage = createStage({ random: seededRandom(9), onImpacts: (all) => heard.push(...all) });
  const director = createDirector((report) => reports.push(report));
  stage.show(table);
  stage.reshape(0.85);
  // A copy, as on a phone.
  stage.attach((cue) => director.cue(JSON.parse(JSON.stringify(cue))));

  function still() {
    const { bodies, poses, ...rest } = director.action();
    const drawn = bodies.map(({ key, kind, scale }, index) => ({
      key,
      kind,
      scale,
      pose: readPose(poses, index),
    }));
    return { ...rest, bodies: drawn };
  }

  /** The present still and one for each frame, until rest or for `limit` frames. */
  function film(limit = Infinity) {
    const stills = [still()];
    for (let moving = true; moving && stills.length <= limit;) {
      moving = director.advance(FRAME);
      stills.push(still());
      for (const report of reports.splice(0)) stage.report(report);
    }
    return stills;
  }

  return { stage, director, heard, still, film };
}

/** The farthest that a visible body goes in one frame. */
function longestStep(stills) {
  const steps = stills.slice(1).flatMap(({ bodies }, frame) =>
    bodies.map(({ key, pose }) => {
      const before = stills[frame].bodies.find((body) => body.key === key && body.scale > 0);
      return before ? length(subtract(pose.position, before.pose.position)) : 0;
    }),
  );
  return Math.max(0, ...steps);
}

function expectAtRest({ bodies, bounds }, { dice, space }) {
  const expected = bodiesOf(dice).map(({ key, kind, pose }) => ({ key, kind, scale: 1, pose }));
  expect(JSON.stringify(bodies)).toBe(JSON.stringify(expected));
  expect(bounds).toEqual(boundsOf(space));
}

test.each(['d2', 'd4', 'd6', 'd8', 'd10', 'd12', 'd20'])(
  'an added %s falls, bounces once without entering the felt, and is heard once',
  (type) => {
    const { stage, heard, film } = setUp();
    stage.show(tableOf([type]));
    const bodies = film().map((each) => each.bodies[0]);
    const heights = bodies.map(({ pose }) => pose.position.z);
    const bounces = heights.filter((z, at) => z < heights[at - 1] && z < heights[at + 1]);
    expect(bounces).toHaveLength(1);
    const corners = bodies.flatMap(cornersOf).map(({ z }) => z);
    expect(Math.min(...corners)).toBeGreaterThan(-1e-9);
    expect(Math.max(...corners)).toBeLessThan(CEILING);
    expect(heard).toEqual([{ surface: 'felt', coin: type === 'd2', strength: expect.any(Number) }]);
  },
);

test('adding a die leaves the others perfectly still', () => {
  const table = tableOf(many(7, 'd12'));
  const { stage, still, film } = setUp(table.slice(0, 6));
  const before = still().bodies;
  stage.show(table);
  for (const { bodies } of film()) expect(bodies.slice(0, 6)).toEqual(before);
});

test('thirty dice are all down within two thirds of a second', () => {
  const { stage, heard, film } = setUp();
  stage.show(tableOf(many(30, 'd6')));
  expect(film().length * FRAME).toBeLessThan(2 / 3);
  expect(heard).toHaveLength(30);
});

test('a removed die shrinks where it lay, and is then gone', () => {
  const { stage, film } = setUp(tableOf(['d100']));
  stage.show([]);
  const stills = film();
  const scales = stills.slice(0, -1).flatMap(({ bodies }) => bodies[0]?.scale ?? []);
  expect(scales.length).toBeGreaterThan(10);
  expect(scales).toEqual([...scales].sort((a, b) => b - a));
  expect(longestStep(stills)).toBe(0);
  expect(stills.at(-1).bodies).toEqual([]);
});

test('a held die keeps its face all the way to the shelf and back', () => {
  const { stage, film } = setUp(tableOf(['d4', 'd10', 'd20']));
  stage.roll({ unseen: true }, () => {});
  const labelsOf = ({ bodies }) => bodies.map((b) => readLabel(b.kind, b.pose.orientation).label);
  const rolled = labelsOf(film()[0]);
  for (const held of [true, false]) {
    stage.show(tableOf(['d4', 'd10', 'd20']).map((die) => ({ ...die, held })));
    const stills = film();
    for (const each of stills) expect(labelsOf(each)).toEqual(rolled);
    expect(stills.at(-1).shelfEdge !== null).toBe(held);
  }
});

test('a set that is laid out and rolled in one tap is at full size before it is let go', () => {
  const { stage, film } = setUp(tableOf(many(3, 'd20'), 'old'));
  stage.show(tableOf(many(30, 'd6')));
  stage.roll({ unseen: false }, () => {});
  const { bodies } = film(0.2 / FRAME).at(-1);
  expect(bodies.map(({ kind, scale }) => [kind, scale])).toEqual(many(30, ['d6', 1]));
});

test('however edits and rolls interrupt each other, nothing jumps and all ends in place', () => {
  const step = fc.record({
    choices: fc.array(fc.nat(4), { minLength: 30, maxLength: 30 }),
    frames: fc.nat(40),
  });
  fc.assert(
    fc.property(anyTable, fc.array(step, { maxLength: 4 }), fc.boolean(), (all, steps, roll) => {
      const { stage, film, still } = setUp();
      const stills = steps.flatMap(({ choices, frames }) => {
        const table = all.map((die, index) => ({ ...die, held: choices[index] === 1 }));
        stage.show(table.filter((_, index) => choices[index] > 0));
        return film(frames);
      });
      if (roll) stage.roll({ unseen: false }, () => {});
      stills.push(...film());
      // Carried across the largest floor in a pick-up, a die goes about this far in a frame.
      expect(longestStep(stills)).toBeLessThan(1.2);
      expectAtRest(still(), stage.arrangement());
    }),
    { seed: 6, numRuns: 25 },
  );
});

test('a die swells under a finger, and needs no frames while it waits there', () => {
  const { director, film } = setUp(tableOf(['d100', 'd6']));
  const scales = () =>
    film(100)
      .at(-1)
      .bodies.map(({ scale }) => scale > 1);
  director.press('die0');
  expect(scales()).toEqual([true, true, false]);
  expect(director.advance(FRAME)).toBe(false);
  director.press(undefined);
  expect(scales()).toEqual([false, false, false]);
});

describe('a flourish', () => {
  const HIGHLIGHTS = [{ dieId: 'die1', kind: 'max' }];

  test("plays at its die's body, once for each roll", () => {
    const { stage, director, film } = setUp(tableOf(['d100', 'd20']));
    const play = () => {
      director.highlight(HIGHLIGHTS);
      return film().flatMap(({ flourishes }) => flourishes);
    };
    expect(play()[60]).toEqual({ body: 2, kind: 'max', progress: expect.closeTo(0.45, 1) });
    expect(play()).toEqual([]);
    stage.roll({ unseen: true }, () => {});
    expect(play()).not.toEqual([]);
  });

  test('ends when the dice are thrown again', () => {
    const { stage, director, film } = setUp(tableOf(['d6', 'd20']));
    director.highlight(HIGHLIGHTS);
    film(10);
    stage.roll({ unseen: false }, () => {});
    director.highlight(HIGHLIGHTS);
    expect(film().flatMap(({ flourishes }) => flourishes)).toEqual([]);
  });
});
