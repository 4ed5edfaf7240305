import type { DieType } from '../dice/dieType';
import { type DieResult, resultsOf } from '../dice/result';
import type { TableDie } from '../dice/tableDie';
import { runThrow } from '../throw/playback';
import type { Throw } from '../throw/throw';

/** A swipe's velocity in view widths a second: x to the right, y up the screen. */
export interface Flick {
  x: number;
  y: number;
}

/** A throw of particular dice. It is plain data, and always gives the same results. */
export interface DiceThrow {
  /** In the order of the plan's bodies. */
  dice: { id: string; type: DieType }[];
  plan: Throw;
}

export type ResultsById = ReadonlyMap<string, DieResult>;

/** A throw whose random numbers have been drawn. */
export interface Flight extends DiceThrow {
  /** Lets the dice go. `onLanded` is called exactly once: at once if the throw is `unseen`. */
  start(unseen: boolean, onLanded: (results: ResultsById) => void): void;
  /** Lands the dice now, with the results that they would have had. */
  finish(): void;
}

/** All that the table asks of the tray. */
export interface Thrower {
  /** Prepares a throw of those of `dice` that have these IDs. No other die changes its face. */
  throwDice(dice: readonly TableDie[], ids: readonly string[], flick?: Flick): Flight;
}

export function resultsById({ dice, plan }: DiceThrow, outcome = runThrow(plan)): ResultsById {
  const results = resultsOf(
    dice.map(({ type }) => type),
    outcome.labels,
  );
  return new Map(dice.map(({ id }, index) => [id, results[index]!]));
}
