import type { DieResult } from '../dice/result';
import type { TableDie } from '../dice/tableDie';

/** A swipe's velocity in view widths a second: x to the right, y up the screen. */
export interface Flick {
  x: number;
  y: number;
}

export interface RollOptions {
  flick?: Flick;
  /** Runs the same simulation without showing it, then shows the settled dice. */
  unseen: boolean;
}

/** Where the dice physically are. The stores see dice and results; poses stay behind this. */
export interface Stage {
  /**
   * Brings the tray in line with `dice`. New dice drop in showing their `value`, or their highest
   * face; missing dice leave; held dice move to the shelf. No other die turns.
   */
  show(dice: readonly TableDie[]): void;
  /** Throws every shown die that is not held. Calls back exactly once, a result per thrown die. */
  roll(options: RollOptions, onSettled: (results: DieResult[]) => void): void;
  /** Completes a roll in progress before it returns, with the result it would have had. */
  finish(): void;
}
