import { type Formula, isPlainSum } from './formula';
import { type RollOutcome, evaluationOf } from './roll';

/** What the player's game makes of a roll's dice, the held ones included. */
export interface Reading {
  formula: Formula;
  /** One for each repetition of the formula, in order. */
  values: number[];
  withHeld: boolean;
}

/** A roll has a reading only when the player asked for something other than its total. */
export function readingOf(roll: RollOutcome): Reading | undefined {
  if (!roll.workings && !roll.held) return undefined;
  const { formula, values, held } = evaluationOf(roll);
  const withHeld = held.length > 0;
  return withHeld || formula.repeat > 1 || !formula.terms.every(isPlainSum)
    ? { formula, values, withHeld }
    : undefined;
}
