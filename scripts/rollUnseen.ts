import type { Formula } from '../src/dice/formula';
import { slotsOf } from '../src/dice/handful';
import { type Roll, evaluationOf } from '../src/dice/roll';
import { sumOf } from '../src/dice/sum';
import type { TableDie } from '../src/dice/tableDie';
import { Roller } from '../src/table/roller';
import { type Outcome, runThrow } from '../src/throw/playback';
import type { RandomSource } from '../src/throw/random';
import { PHONE_ASPECT } from '../src/throw/rollDice';
import { measureMotion } from '../src/throw/testing/motion';
import { createTray } from '../src/tray/tray';

const START = { id: '', createdAt: '', trigger: 'tap', skinId: '' } as const;

/** Returns a function that rolls a formula through the app's own tray and roller, with no screen. */
export function createUnseenRoller(formula: Formula, random: RandomSource) {
  let dice: TableDie[] = slotsOf(formula).map(({ type, term }, slot) => ({
    id: String(slot),
    type,
    term,
    addedAt: 0,
  }));
  let throws: (Outcome & ReturnType<typeof measureMotion>)[] = [];
  let roll: Roll;

  const tray = createTray({ random, onImpacts() {} });
  tray.reshape(PHONE_ASPECT);
  tray.attach((update) => {
    if (update.type !== 'throw') return;
    const outcome = runThrow(update.plan);
    throws.push({ ...outcome, ...measureMotion(update.plan) });
    tray.report({ type: 'landed', throwId: update.throwId, outcome });
  });
  const roller = new Roller({
    tray,
    isUnseen: () => false,
    onThrow() {},
    onFinished: (...finished) => ([dice, roll] = finished),
    onFailure() {
      throw new Error('The dice could not be thrown');
    },
  });

  return () => {
    throws = [];
    roller.start(
      { laidOut: formula, dice, start: START },
      dice.map(({ id }) => id),
    );
    const { values } = evaluationOf(roll);
    return {
      total: roll.total,
      reading: formula.repeat > 1 ? values : values[0],
      results: roll.results,
      seconds: sumOf(throws.map(({ seconds }) => seconds)),
      capped: throws.some(({ capped }) => capped),
      tilts: throws.flatMap(({ tilts }) => tilts),
      tumbles: throws.flatMap(({ tumbles }) => tumbles),
      glides: throws.flatMap(({ glides }) => glides),
    };
  };
}
