import fc from 'fast-check';
import { DIE_TYPES, countBodies, sidesOf } from '../dice/dieType';
import { countRolls } from '../fairness/verdict';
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
  rollSet: (app, n) => app.table.rollSet(Array(1 + (n % 15)).fill(pick(DIE_TYPES, n)), 'Set'),
  land: (app) => app.land(),
  resize: (app, n) => app.stage.reshape(0.3 + (n % 30) / 10),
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
  merchant({ services }, n) {
    services.payments.result = pick(['Authorised', 'Pending', 'Refused', 'unreachable'], n);
  },
  async buy({ purchase }) {
    const close = purchase.open();
    await flush();
    await purchase.buy();
    close();
  },
  refund({ services, entitlement }, _, truth) {
    services.payments.refund();
    truth.refunded ||= entitlement.unlocked;
  },
};

/** Counts the throws that leave the hand, and the dice in them. */
function watchRolls(app, truth) {
  const { roll } = app.stage;
  app.stage.roll = (...args) => {
    truth.throws++;
    truth.thrownDice += app.table.loose.length;
    roll(...args);
  };
  return app;
}

function checkInvariants({ app, throws, thrownDice }) {
  const { table, history, tallies, stage } = app;
  expect(countBodies(table.dice.map(({ type }) => type))).toBeLessThanOrEqual(30);

  const finished = throws - Number(table.rolling);
  expect(new Set(history.rolls.map(({ id }) => id)).size).toBe(Math.min(finished, 50));
  expect(history.rolls).toHaveLength(Math.min(finished, 50));
  const counted = countRolls(Object.values(tallies.lifetime).flat());
  expect(counted).toBe(thrownDice - (table.rolling ? table.loose.length : 0));

  const [newest] = history.rolls;
  if (newest) {
    expect(newest.total).toBe(newest.results.reduce((sum, { value }) => sum + value, 0));
    expect(newest.results.filter(({ type, value }) => value < 1 || value > sidesOf(type))).toEqual(
      [],
    );
  }
  const shown = valuesShown(stage.arrangement());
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
        if (['land', 'navigate', 'background', 'restart'].includes(name)) {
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
