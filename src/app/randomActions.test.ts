import fc from 'fast-check';
import {
  choicesFor,
  withBonus,
  withChoice,
  withExplosions,
  withHits,
  withRerolls,
} from '../dice/choices';
import { DIE_COLORS } from '../dice/dieColor';
import { DIE_TYPES, countBodies, sidesOf } from '../dice/dieType';
import { evaluate } from '../dice/evaluate';
import { plainFormula, typesOf } from '../dice/formula';
import { facesOf } from '../dice/handful';
import { formatNotation } from '../dice/notation/format';
import { evaluationOf } from '../dice/roll';
import { sumOf } from '../dice/sum';
import { anyNotation, formulaFrom } from '../dice/testing/formulas';
import { fromStored } from '../sets/format';
import { STARTERS, setsOf } from '../sets/starters';
import { valuesShown } from '../tray/testing/tables';
import { flush, launch } from './testing/testApp';

const pick = (list, n) => list[n % list.length];
const countedBy = ({ tallies }) => sumOf(Object.values(tallies.lifetime).flat());
const someDie = ({ table }, n) => pick(table.dice, n)?.id;

const FORMULAS = [
  '6x 4d6dl1',
  '8x d20+2',
  'd100 bonus',
  '2d37',
  '{d8!![a], d6!![b]}kh1',
  '2d6 fire + 3',
  '20d6!',
  ...fc.sample(anyNotation, { seed: 1, numRuns: 12 }),
].map(formulaFrom);

const RULES = [
  (formula, n) => withChoice(formula, pick(choicesFor(formula), n)),
  (formula, n) => withHits(formula, 2 + (n % 5)),
  (formula, n) => withBonus(formula, (n % 5) - 2),
  (formula, n) => withExplosions(formula, n % 2 === 0),
  (formula, n) => withRerolls(formula, n % 2 === 0),
];

/** Each takes the running app, a random number, and what the test knows to be true. */
const ACTIONS = {
  add: (app, n) => app.add(pick(DIE_TYPES, n)),
  addMany: (app, n) => app.add(...Array(12).fill(pick(DIE_TYPES, n))),
  tap: (app, n) => app.table.tap(someDie(app, n)),
  removeNewest: (app, n) => app.table.removeNewest(pick(DIE_TYPES, n)),
  hold: (app, n) => app.table.hold([someDie(app, n)]),
  returnHeld: (app) => app.table.returnHeld(),
  clear: (app) => app.table.clear(),
  undo: (app) => app.table.undo(),
  roll: (app) => app.table.roll('tap'),
  flick: (app, n) => app.table.roll('tap', { x: (n % 7) - 3, y: (n % 5) - 2 }),
  shake: (app) => app.table.roll('shake'),
  rollHandful: (app, n) =>
    app.table.rollFormula(plainFormula(Array(1 + (n % 15)).fill(pick(DIE_TYPES, n)))),
  rollSet({ table, sets }, n) {
    const set = pick(sets.saved, n);
    if (set) table.rollFormula(set.formula, { setId: set.id });
  },
  saveSet({ sets }, n) {
    const fields = { name: `Set ${n}`, notation: `${1 + (n % 3)}d6` };
    sets.save(fields, n % 2 ? pick(sets.saved, n)?.id : undefined);
  },
  deleteSet({ sets }, n) {
    sets.delete(pick(sets.saved, n)?.id);
  },
  changeBags({ sets }, n) {
    const { id } = pick(sets.bags, n >> 2);
    if (n % 3 === 0) sets.addBag('Bag', setsOf(pick(STARTERS, n)));
    else if (n % 3 === 1) sets.switchTo(id);
    else sets.deleteBag(id);
  },
  rollAndCheckName(app) {
    if (!app.table.canRoll || app.faults.random) return;
    const { name } = app.roll();
    const named = app.sets.bags
      .flatMap(({ saved }) => saved)
      .filter((set) => set.name === name)
      .map((set) => fromStored(set).notation);
    if (name) expect(named).toContain(formatNotation(app.table.handful.formula));
  },
  slipAndUndo(app, n) {
    const { table } = app;
    const faces = () => table.dice.map(({ id, value }) => [id, value]);
    if (table.rolling || table.dice.length < 2) return;
    const before = faces();
    const { id } = pick(table.dice, n);
    pick(
      [
        () => table.remove([id]),
        () => table.clear(),
        () => table.rollFormula(plainFormula(['d8'])),
      ],
      n,
    )();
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
    // The new launch may have thrown explosions before it could be watched.
    const counted = countedBy(truth.app);
    if (app.table.rolling && /[!r]|d37|d7/.test(formatNotation(app.table.handful.formula)))
      truth.thrownDice = Math.max(truth.thrownDice, counted);
  },
  otherTab({ disk, table }, n, truth) {
    table.finishRoll();
    const other = watchRolls(launch({ disk, payments: null, seed: 2e6 + truth.rolls }), truth);
    disk.atOnce(() => {
      for (const tab of [other.table, table]) {
        tab.rollFormula(plainFormula([pick(DIE_TYPES, n)]));
        tab.finishRoll();
      }
    });
    // The table that was changed last is the one that the next launch opens.
    table.returnHeld();
  },
  rollNotation: (app, n) => app.table.rollFormula(pick(FORMULAS, n)),
  reroll: (app, n) => app.table.reroll([someDie(app, n), someDie(app, n >> 5)]),
  setCount: (app, n) =>
    app.table.setCount(pick(DIE_TYPES, n), DIE_COLORS[(n >> 3) % 16], 1 + ((n >> 7) % 6)),
  setRule({ table }, n) {
    if (table.dice.length > 0) table.setRule(pick(RULES, n)(table.handful.formula, n >> 3));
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

/** Counts the rolls that start, and the dice in all their throws. */
function watchRolls(app, truth) {
  const { throwDice } = app.tray;
  app.tray.throwDice = (dice, ids, flick) => {
    const flight = throwDice(dice, ids, flick);
    if (!app.table.rolling) truth.rolls++;
    truth.inAir = ids.length + (app.table.rolling ? truth.inAir : 0);
    truth.thrownDice += ids.length;
    return flight;
  };
  return app;
}

function checkInvariants({ app, rolls, thrownDice, inAir }) {
  const { table, history, tray } = app;
  expect(countBodies(table.dice.map(({ type }) => type))).toBeLessThanOrEqual(30);

  const finished = rolls - Number(table.rolling);
  expect(new Set(history.rolls.map(({ id }) => id)).size).toBe(Math.min(finished, 50));
  expect(history.rolls).toHaveLength(Math.min(finished, 50));
  expect(countedBy(app)).toBe(thrownDice - (table.rolling ? inAir : 0));

  const [newest] = history.rolls;
  if (newest) {
    expect(newest.total).toBe(newest.results.reduce((sum, { value }) => sum + value, 0));
    expect(newest.results.filter(({ type, value }) => value < 1 || value > sidesOf(type))).toEqual(
      [],
    );
  }
  const { formula, dice } = table.handful;
  expect([dice.map(({ type }) => type), new Set(dice)]).toEqual([
    typesOf(formula),
    new Set(table.dice),
  ]);
  if (table.status === 'settled') {
    const listed = JSON.parse(
      JSON.stringify(history.rolls.find(({ id }) => id === table.lastRoll.id)),
    );
    expect(evaluationOf(listed).values).toEqual(evaluate(formula, facesOf(table.handful)).values);
    expect(listed.total).toBe(table.lastRoll.total);
  }
  const shown = valuesShown(tray.layout());
  expect(table.dice.map(({ value }, index) => value ?? shown[index])).toEqual(shown);
}

test('no order of actions breaks the rules', async () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS), 'roll', 'land', 'land'), fc.nat());
  const steps = fc.array(step, { minLength: 100, maxLength: 200, size: 'max' });
  let rolls = 0;
  await fc.assert(
    fc.asyncProperty(steps, fc.nat(1e6), async (actions, seed) => {
      const truth = { rolls: 0, thrownDice: 0, refunded: false };
      truth.app = watchRolls(launch({ seed }), truth);
      for (const [name, n] of actions) {
        const wasUnlocked = truth.app.entitlement.unlocked;
        await ACTIONS[name](truth.app, n, truth);
        await flush();
        checkInvariants(truth);
        if (['navigate', 'background', 'restart', 'kill', 'framesStop'].includes(name)) {
          expect(truth.app.table.rolling).toBe(false);
        }
        if (wasUnlocked && !truth.app.entitlement.unlocked) {
          expect(truth.refunded).toBe(true);
          truth.refunded = false;
        }
      }
      rolls += truth.rolls;
    }),
    { seed: 1, numRuns: 40, endOnFailure: true },
  );
  expect(rolls).toBeGreaterThan(400);
}, 300_000);
