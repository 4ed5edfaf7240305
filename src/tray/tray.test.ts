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
import { rolled, throwLoose } from './testing/throwLoose';
import { resultsById } from './thrower';
import { STALLED_MS, createTray } from './tray';

const TYPES = ['d6', 'd100', 'd20'];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function setUp({ table = tableOf(TYPES), seed = 1, aspect = 0.9, attached = true } = {}) {
  const random = jest.fn(seededRandom(seed));
  const onImpacts = jest.fn();
  const onLanded = jest.fn();
  const tray = createTray({ random, onImpacts });
  const updates = [];
  tray.show(table);
  tray.reshape(aspect);
  const detach = attached && tray.attach((update) => updates.push(update));
  /** Does what the view does when it has played a throw. */
  const playOut = ({ throwId, plan } = updates.findLast(({ type }) => type === 'throw')) =>
    tray.report({ type: 'landed', throwId, outcome: runThrow(plan) });
  const start = (unseen = false) => throwLoose(tray, table, unseen, onLanded);
  const values = () => table.map((die) => (onLanded.mock.lastCall[0].get(die.id) ?? die).value);
  return { tray, table, updates, detach, start, playOut, values, random, onImpacts, onLanded };
}

describe('a throw', () => {
  test('gives each ID the value that its die shows, once the view has played it', () => {
    const { tray, start, playOut, values, onLanded } = setUp();
    start();
    expect(onLanded).not.toHaveBeenCalled();
    playOut();
    expect(valuesShown(tray.layout())).toEqual(values());
    expect(jest.getTimerCount()).toBe(0);
  });

  test('takes only the dice that it is asked for, in any order, and moves no other', () => {
    const { tray, table, onLanded } = setUp({ table: tableOf(['d4', 'd100', 'd8', 'd20']) });
    const dice = rolled(tray, table);
    const before = tray.layout().dice;
    tray.throwDice(dice, ['die3', 'die1']).start(true, onLanded);
    const [results] = onLanded.mock.lastCall;
    expect([...results].map(([id, { type }]) => `${id} ${type}`)).toEqual([
      'die1 d100',
      'die3 d20',
    ]);
    expect(tray.layout().dice.map((die, at) => die === before[at])).toEqual([
      true,
      false,
      true,
      false,
    ]);
    expect(valuesShown(tray.layout())).toEqual(
      dice.map((die) => (results.get(die.id) ?? die).value),
    );
  });

  test.each([
    ['it is finished early', (_, flight) => flight.finish()],
    ['its view goes', ({ detach }) => detach()],
    ['another view takes over', ({ tray }) => tray.attach(() => {})],
    ['its view stops drawing', () => jest.advanceTimersByTime(STALLED_MS)],
  ])('has the same result, exactly once, when %s', (_, interrupt) => {
    const watched = setUp();
    watched.start();
    watched.playOut();

    const interrupted = setUp();
    const flight = interrupted.start();
    const update = interrupted.updates.at(-1);
    interrupt(interrupted, flight);
    expect(interrupted.values()).toEqual(watched.values());
    interrupted.playOut(update);
    flight.finish();
    jest.runAllTimers();
    expect(interrupted.onLanded).toHaveBeenCalledTimes(1);
  });

  test('is the same unseen, with no view, or replayed from its JSON', () => {
    const [watched, quick, blind] = [setUp(), setUp(), setUp({ attached: false })];
    const saved = JSON.stringify(watched.start());
    watched.playOut();
    quick.start(true);
    blind.start();
    expect(quick.values()).toEqual(watched.values());
    expect(blind.tray.layout()).toEqual(watched.tray.layout());
    expect([resultsById(JSON.parse(saved))]).toEqual(watched.onLanded.mock.lastCall);
    expect(quick.updates.map(({ animated }) => animated)).toEqual([false, false]);
  });

  test('is not ended by the late report of an earlier one', () => {
    const { updates, start, playOut, onLanded } = setUp();
    const flight = start();
    const earlier = updates.at(-1);
    flight.finish();
    start();
    playOut(earlier);
    flight.finish();
    expect(onLanded).toHaveBeenCalledTimes(1);
  });

  test('goes on when a replaced view detaches late', () => {
    const { tray, start, detach, onLanded } = setUp();
    tray.attach(() => {});
    start();
    detach();
    expect(onLanded).not.toHaveBeenCalled();
  });

  test('draws its random numbers when it is asked for, and at no other time', () => {
    const { tray, table, start, playOut, random } = setUp();
    tray.show(table.slice(1));
    expect(random).not.toHaveBeenCalled();
    start();
    expect(random).toHaveBeenCalled();
    random.mockClear();
    playOut();
    expect(random).not.toHaveBeenCalled();
  });

  test('ends with every die in view and true, held ones included', () => {
    const throwable = anyTable.filter((table) => table.some(({ held }) => !held));
    fc.assert(
      fc.property(throwable, anyAspect, fc.nat(), (table, aspect, seed) => {
        const { tray, start, values } = setUp({ table, aspect, seed });
        start(true);
        expect(valuesShown(tray.layout())).toEqual(values());
        // A resting die may press this far into a wall.
        expect(strays(tray.layout(), 0.03)).toEqual([]);
      }),
      { seed: 4, numRuns: 25 },
    );
  });

  test('passes on what is heard, and is silent when finished in the background', () => {
    const { tray, start, onImpacts } = setUp();
    const impacts = [{ surface: 'wall', coin: false, strength: 0.5 }];
    const flight = start();
    tray.report({ type: 'impacts', impacts });
    flight.finish();
    expect(onImpacts.mock.calls).toEqual([[impacts]]);
  });

  test('sends the view nothing but plain data', () => {
    const { updates, start, playOut } = setUp();
    start();
    playOut();
    const unsigned = (value) => (value === 0 ? 0 : value);
    const copy = (value) =>
      Array.isArray(value)
        ? value.map(copy)
        : value?.constructor === Object
          ? Object.fromEntries(Object.entries(value).map(([key, each]) => [key, copy(each)]))
          : unsigned(value);
    expect(JSON.parse(JSON.stringify(updates))).toEqual(copy(updates));
  });
});

describe('editing after a throw', () => {
  function afterThrow(types) {
    const parts = setUp({ table: tableOf(types) });
    return { ...parts, table: rolled(parts.tray, parts.table), landed: parts.tray.layout() };
  }

  test('neither showing the new values nor holding a die changes anything', () => {
    const { tray, table, updates } = afterThrow(TYPES);
    updates.length = 0;
    tray.show(table);
    tray.show([{ ...table[0], held: true }, ...table.slice(1)]);
    expect(updates).toEqual([]);
  });

  test('removing dice neither moves nor resizes the rest', () => {
    const { tray, table, landed } = afterThrow(many(20, 'd6'));
    tray.show(table.slice(17));
    expect(tray.layout()).toEqual({ ...landed, dice: landed.dice.slice(17) });
  });

  test('an added die touches and turns none of the thrown ones', () => {
    const { tray, table, landed } = afterThrow(many(28, 'd8'));
    tray.show([...table, ...tableOf(['d100'], 'new')]);
    expect(tray.layout().dice.slice(0, 28)).toEqual(landed.dice);
    expect(overlaps(tray.layout(), ({ dieId }) => dieId === 'new0')).toEqual([]);
  });

  test('dice that come back lie exactly where they lay', () => {
    const { tray, table, landed } = afterThrow(many(12, 'd12'));
    for (const gone of [1, 2, 12, 2, 1, 0]) tray.show(table.slice(gone));
    expect(tray.layout().dice).toEqual(landed.dice);
  });

  test('a die that comes back goes elsewhere if its spot was taken', () => {
    const { tray, table } = afterThrow(many(15, 'd12'));
    const added = tableOf(many(15, 'd6'), 'new');
    for (const dice of [[], added, [...table, ...added]]) tray.show(dice);
    expect(overlaps(tray.layout(), ({ kind }) => kind === 'd6')).toEqual([]);
    expect(valuesShown(tray.layout()).slice(0, 15)).toEqual(table.map(({ value }) => value));
  });
});

describe('a change of shape', () => {
  const aspectOf = ({ space }) => space.halfWidth / space.halfDepth;

  test('moves nothing when it is slight', () => {
    const { tray, updates } = setUp();
    updates.length = 0;
    tray.reshape(1);
    expect(updates).toEqual([]);
  });

  test('spreads resting dice over the new shape, on the same faces', () => {
    const { tray, table } = setUp({ table: tableOf(many(20, 'd10')) });
    const dice = rolled(tray, table);
    tray.show(dice);
    tray.reshape(2);
    expect(aspectOf(tray.layout())).toBeCloseTo(2);
    expect(valuesShown(tray.layout())).toEqual(dice.map(({ value }) => value));
  });

  test('leaves a throw and its result alone', () => {
    const [steady, turned] = [setUp(), setUp()];
    for (const { start } of [steady, turned]) start();
    turned.tray.reshape(2);
    expect(turned.updates).toEqual(steady.updates);
    for (const { playOut } of [steady, turned]) playOut();
    expect(turned.values()).toEqual(steady.values());
    turned.tray.show(turned.table.map((die, at) => ({ ...die, value: turned.values()[at] })));
    expect(aspectOf(turned.tray.layout())).toBeCloseTo(2);
  });
});
