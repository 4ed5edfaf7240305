import fc from 'fast-check';
import { runThrow } from '../throw/playback';
import { seededRandom } from '../throw/testing/seededRandom';
import {
  anyAspect,
  anyTable,
  many,
  overlaps,
  strays,
  tableOf,
  valuesShown,
} from './testing/tables';
import { createStage } from './tray';

const SEEN = { unseen: false };
const TYPES = ['d6', 'd100', 'd20'];

function setUp({ table = tableOf(TYPES), seed = 1, aspect = 0.9, attached = true } = {}) {
  const random = jest.fn(seededRandom(seed));
  const onImpacts = jest.fn();
  const onSettled = jest.fn();
  const stage = createStage({ random, onImpacts });
  const cues = [];
  stage.show(table);
  stage.reshape(aspect);
  const detach = attached && stage.attach((cue) => cues.push(cue));
  /** Does what the view does when it has played a throw. */
  const playOut = ({ rollId, plan } = cues.findLast(({ type }) => type === 'throw')) =>
    stage.report({ type: 'settled', rollId, outcome: runThrow(plan) });
  const values = () => onSettled.mock.lastCall[0].map(({ value }) => value);
  return { stage, table, cues, detach, playOut, values, random, onImpacts, onSettled };
}

describe('a roll', () => {
  test('is reported once the view has played it, with the values that the dice show', () => {
    const { stage, playOut, values, onSettled } = setUp();
    stage.roll(SEEN, onSettled);
    expect(onSettled).not.toHaveBeenCalled();
    playOut();
    expect(onSettled.mock.lastCall[0].map(({ type }) => type)).toEqual(TYPES);
    expect(valuesShown(stage.arrangement())).toEqual(values());
  });

  test.each([
    ['it is finished early', ({ stage }) => stage.finish()],
    ['its view goes', ({ detach }) => detach()],
    ['another view takes over', ({ stage }) => stage.attach(() => {})],
    ['another roll starts', ({ stage }) => stage.roll(SEEN, () => {})],
  ])('has the same result, exactly once, when %s', (_, interrupt) => {
    const watched = setUp();
    watched.stage.roll(SEEN, watched.onSettled);
    watched.playOut();

    const interrupted = setUp();
    interrupted.stage.roll(SEEN, interrupted.onSettled);
    const cue = interrupted.cues.at(-1);
    interrupt(interrupted);
    expect(interrupted.onSettled.mock.calls).toEqual(watched.onSettled.mock.calls);
    interrupted.playOut(cue);
    interrupted.stage.finish();
    expect(interrupted.onSettled).toHaveBeenCalledTimes(1);
  });

  test('is the same simulation unseen, or with no view, and is then reported at once', () => {
    const [watched, quick, blind] = [setUp(), setUp(), setUp({ attached: false })];
    watched.stage.roll(SEEN, watched.onSettled);
    watched.playOut();
    quick.stage.roll({ unseen: true }, quick.onSettled);
    blind.stage.roll(SEEN, blind.onSettled);
    expect(quick.onSettled.mock.calls).toEqual(watched.onSettled.mock.calls);
    expect(blind.stage.arrangement()).toEqual(watched.stage.arrangement());
    expect(quick.cues.map(({ type }) => type)).toEqual(['cut', 'cut']);
  });

  test('is not ended by the late report of an earlier one', () => {
    const { stage, cues, playOut, onSettled } = setUp();
    stage.roll(SEEN, () => {});
    const earlier = cues.at(-1);
    stage.finish();
    stage.roll(SEEN, onSettled);
    playOut(earlier);
    expect(onSettled).not.toHaveBeenCalled();
  });

  test('goes on when a replaced view detaches late', () => {
    const { stage, detach, onSettled } = setUp();
    stage.attach(() => {});
    stage.roll(SEEN, onSettled);
    detach();
    expect(onSettled).not.toHaveBeenCalled();
  });

  test('draws its random numbers when it is asked for, and at no other time', () => {
    const { stage, table, playOut, random, onSettled } = setUp();
    stage.show(table.slice(1));
    expect(random).not.toHaveBeenCalled();
    stage.roll({ unseen: false, flick: { x: 2, y: 0 } }, onSettled);
    expect(random).toHaveBeenCalled();
    random.mockClear();
    playOut();
    expect(random).not.toHaveBeenCalled();
  });

  test('throws only loose dice, and ends with all in view and true', () => {
    fc.assert(
      fc.property(anyTable, anyAspect, fc.nat(), (table, aspect, seed) => {
        const { stage, values, onSettled } = setUp({ table, aspect, seed });
        stage.roll({ unseen: true }, onSettled);
        const thrown = values();
        expect(thrown).toHaveLength(table.filter(({ held }) => !held).length);
        expect(valuesShown(stage.arrangement())).toEqual(
          table.map(({ held, value }) => (held ? value : thrown.shift())),
        );
        // A resting die may press this far into a wall.
        expect(strays(stage.arrangement(), 0.03)).toEqual([]);
      }),
      { seed: 4, numRuns: 25 },
    );
  });

  test('passes on what is heard, and is silent when finished in the background', () => {
    const { stage, onImpacts, onSettled } = setUp();
    const impacts = [{ surface: 'wall', coin: false, strength: 0.5 }];
    stage.roll(SEEN, onSettled);
    stage.report({ type: 'impacts', impacts });
    stage.finish();
    expect(onImpacts.mock.calls).toEqual([[impacts]]);
  });

  test('sends the view nothing but plain data', () => {
    const { stage, cues, playOut, onSettled } = setUp();
    stage.roll(SEEN, onSettled);
    playOut();
    const unsigned = (value) => (value === 0 ? 0 : value);
    const copy = (value) =>
      Array.isArray(value)
        ? value.map(copy)
        : value?.constructor === Object
          ? Object.fromEntries(Object.entries(value).map(([key, each]) => [key, copy(each)]))
          : unsigned(value);
    expect(JSON.parse(JSON.stringify(cues))).toEqual(copy(cues));
  });
});

describe('editing after a roll', () => {
  function rolled(types) {
    const parts = setUp({ table: tableOf(types) });
    parts.stage.roll({ unseen: true }, parts.onSettled);
    const table = parts.table.map((die, index) => ({ ...die, value: parts.values()[index] }));
    return { ...parts, table, landed: parts.stage.arrangement() };
  }

  test('showing the rolled values changes nothing', () => {
    const { stage, table, cues } = rolled(TYPES);
    cues.length = 0;
    stage.show(table);
    expect(cues).toEqual([]);
  });

  test('an added die touches and turns none of the rolled ones', () => {
    const { stage, table, landed } = rolled(many(28, 'd8'));
    stage.show([...table, ...tableOf(['d100'], 'new')]);
    expect(stage.arrangement().dice.slice(0, 28)).toEqual(landed.dice);
    expect(overlaps(stage.arrangement(), ({ dieId }) => dieId === 'new0')).toEqual([]);
  });

  test('Undo puts removed and cleared dice back exactly where they lay', () => {
    const { stage, table, landed } = rolled(many(12, 'd12'));
    for (const left of [
      table.slice(1),
      table.slice(2),
      [],
      table.slice(2),
      table.slice(1),
      table,
    ]) {
      stage.show(left);
    }
    expect(stage.arrangement()).toEqual(landed);
  });

  test('a table that comes during a roll waits for its result', () => {
    const { stage, table, playOut, values, onSettled } = setUp();
    stage.roll(SEEN, onSettled);
    stage.show(table.slice(1));
    playOut();
    expect(values()).toHaveLength(3);
    expect(valuesShown(stage.arrangement())).toEqual(values().slice(1));
  });
});

describe('a change of shape', () => {
  const aspectOf = ({ space }) => space.halfWidth / space.halfDepth;

  test('moves nothing when it is slight', () => {
    const { stage, cues } = setUp();
    cues.length = 0;
    stage.reshape(1);
    expect(cues).toEqual([]);
  });

  test('spreads resting dice over the new shape, on the same faces', () => {
    const { stage, values, onSettled } = setUp({ table: tableOf(many(20, 'd10')) });
    stage.roll({ unseen: true }, onSettled);
    stage.reshape(2);
    expect(aspectOf(stage.arrangement())).toBeCloseTo(2);
    expect(valuesShown(stage.arrangement())).toEqual(values());
  });

  test('leaves a roll and its result alone', () => {
    const [steady, turned] = [setUp(), setUp()];
    for (const { stage, onSettled } of [steady, turned]) stage.roll(SEEN, onSettled);
    turned.stage.reshape(2);
    expect(turned.cues).toEqual(steady.cues);
    for (const { playOut } of [steady, turned]) playOut();
    expect(turned.values()).toEqual(steady.values());
    expect(aspectOf(turned.stage.arrangement())).toBeCloseTo(2);
  });
});
