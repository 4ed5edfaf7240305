import fc from 'fast-check';
import { DIE_TYPES, countBodies, sidesOf } from '../dice/dieType';
import { sumOf } from '../dice/sum';
import { valuesShown } from '../tray/testing/tables';
import { flush, launch } from './testing/testApp';

const pick = (list, n) => list[n % list.length];
const someDie = ({ table }, n) => pick(table.dice, n)?.id;

/** Each takes the running app, a random number, and what the test knows to be true. */
const ACTIONS = {
  add: (app, n) => app.add(pick(DIE_TYPES, n)),
  addMany: (app, n) => app.add(...Array(12).fill(pick(DIE_TYPES, n))),
  tap: (app, n) => app.table.tap(someDie(app, n)),
  removeNewest: (app, n) => app.table.removeNewest(pick(DIE_TYPES, n)),
  hold: (app, n) => app.table.hold(someDie(app, n)),
  returnHeld: (app) => app.table.returnHeld(),
  clear: (app) => app.table.clear(),
  undo: (app) => app.table.undo(),
  roll: (app) => app.table.roll('tap'),
  flick: (app, n) => app.table.roll('tap', { x: (n % 7) - 3, y: (n % 5) - 2 }),
  shake: (app) => app.table.roll('shake'),
  rollHandful: (app, n) => app.table.rollHandful(Array(1 + (n % 15)).fill(pick(DIE_TYPES, n))),
  rollSet({ table, sets }, n) {
    const set = pick(sets.saved, n);
    if (set) table.rollHandful(set.dice, { setId: set.id });
  },
  saveSet({ sets }, n) {
    const fields = { name: `Set ${n}`, notation: `${1 + (n % 3)}d6` };
    sets.save(fields, n % 2 ? pick(sets.saved, n)?.id : undefined);
  },
  deleteSet({ sets }, n) {
    sets.delete(pick(sets.saved, n)?.id);
  },
  rollAndCheckName(app) {
    if (!app.table.canRoll || app.faults.random) return;
    const { name } = app.roll();
    const dice = app.table.dice.map(({ type }) => type);
    if (name) expect(app.sets.saved).toContainEqual(expect.objectContaining({ name, dice }));
  },
  slipAndUndo(app, n) {
    const { table } = app;
    const faces = () => table.dice.map(({ id, value }) => [id, value]);
    if (table.rolling || table.dice.length < 2) return;
    const before = faces();
    const { id } = pick(table.dice, n);
    pick([() => table.remove(id), () => table.clear(), () => table.rollHandful(['d8'])], n)();
    app.land();
    for (const since of ['hold', 'add', 'returnHeld'].slice(0, (n >> 2) % 4))
      ACTIONS[since](app, n);
    table.undo();
    expect(faces().slice(0, before.length)).toEqual(before);
  },
  framesStop: () => jest.runAllTimers(),
  randomFails: (app, n) => (app.faults.random = n % 4 === 0),
  kill(app, _, truth) {
    truth.app = watchRolls(app.relaunch(), truth);
  },
  otherTab({ disk, table }, n, truth) {
    table.finishRoll();
    const other = watchRolls(launch({ disk, payments: null, seed: 2e6 + truth.throws }), truth);
    disk.atOnce(() => {
      for (const tab of [other.table, table]) {
        tab.rollHandful([pick(DIE_TYPES, n)]);
        tab.finishRoll();
      }
    });
    // The table that was changed last is the one that the next launch opens.
    table.returnHeld();
  },
  land: (app) => app.land(),
  resize: (app, n) => app.tray.reshape(0.3 + (n % 30) / 10),
  navigate: (app) => app.table.finishRoll(),
  background(app) {
    app.setInFront(false);
    app.setInFront(true);
  },
  quickRolls: (app, n) => app.settings.change({ quickRolls: n % 3 === 0 }),
  restart(app, _, truth) {
    app.setInFront(false);
    truth.app = watchRolls(app.relaunch(), truth);
    expect(truth.app.table.dice).toEqual(app.table.dice);
  },
  merchant({ payments }, n) {
    payments.result = pick(['Authorised', 'Pending', 'Refused', 'unreachable'], n);
  },
  async buy({ purchase }) {
    const close = purchase.open();
    await flush();
    await purchase.buy();
    close();
  },
  refund({ payments, entitlement }, _, truth) {
    payments.refund();
    truth.refunded ||= entitlement.unlocked;
  },
};

/** Counts the throws that leave the hand, and the dice in them. */
function watchRolls(app, truth) {
  const { throwDice } = app.tray;
  app.tray.throwDice = (dice, ids, flick) => {
    const flight = throwDice(dice, ids, flick);
    truth.throws++;
    truth.thrownDice += ids.length;
    return flight;
  };
  return app;
}

function checkInvariants({ app, throws, thrownDice }) {
  const { table, history, tallies, tray } = app;
  expect(countBodies(table.dice.map(({ type }) => type))).toBeLessThanOrEqual(30);

  const finished = throws - Number(table.rolling);
  expect(new Set(history.rolls.map(({ id }) => id)).size).toBe(Math.min(finished, 50));
  expect(history.rolls).toHaveLength(Math.min(finished, 50));
  const counted = sumOf(Object.values(tallies.lifetime).flat());
  expect(counted).toBe(thrownDice - (table.rolling ? table.loose.length : 0));

  const [newest] = history.rolls;
  if (newest) {
    expect(newest.total).toBe(newest.results.reduce((sum, { value }) => sum + value, 0));
    expect(newest.results.filter(({ type, value }) => value < 1 || value > sidesOf(type))).toEqual(
      [],
    );
  }
  const shown = valuesShown(tray.layout());
  expect(table.dice.map(({ value }, index) => value ?? shown[index])).toEqual(shown);
}

test('no order of actions breaks the rules', async () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS), 'roll', 'land', 'land'), fc.nat());
  const steps = fc.array(step, { minLength: 100, maxLength: 200, size: 'max' });
  let throws = 0;
  await fc.assert(
    fc.asyncProperty(steps, fc.nat(1e6), async (actions, seed) => {
      const truth = { throws: 0, thrownDice: 0, refunded: false };
      truth.app = watchRolls(launch({ seed }), truth);
      for (const [name, n] of actions) {
        const wasUnlocked = truth.app.entitlement.unlocked;
        await ACTIONS[name](truth.app, n, truth);
        await flush();
        checkInvariants(truth);
        if (['land', 'navigate', 'background', 'restart', 'kill', 'framesStop'].includes(name)) {
          expect(truth.app.table.rolling).toBe(false);
        }
        if (wasUnlocked && !truth.app.entitlement.unlocked) {
          expect(truth.refunded).toBe(true);
          truth.refunded = false;
        }
      }
      throws += truth.throws;
    }),
    { seed: 1, numRuns: 40 },
  );
  expect(throws).toBeGreaterThan(400);
}, 300_000);
