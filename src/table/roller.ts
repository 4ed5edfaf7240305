import { action } from 'mobx';
import { totalOf } from '../dice/result';
import type { Roll } from '../dice/roll';
import type { TableDie } from '../dice/tableDie';
import {
  type Flick,
  type Flight,
  type ResultsById,
  type Thrower,
  resultsById,
} from '../tray/thrower';
import type { Landing, UnfinishedRoll } from './unfinishedRoll';

/** Given every face that a roll has thrown so far, the IDs of the dice that it throws next. */
export type FollowUp = (landings: readonly Landing[]) => string[];

interface RollerParts {
  tray: Thrower;
  followUp: FollowUp;
  /** Whether throws should be run without being shown. */
  isUnseen(): boolean;
  /** Called before each throw leaves the hand. */
  onThrow(dice: TableDie[], rolling: UnfinishedRoll): void;
  onFinished(dice: TableDie[], roll: Roll, landings: readonly Landing[]): void;
  /** A throw could not be made. If it was the roll's first, nothing has changed. */
  onFailure(): void;
}

type RollSoFar = Omit<UnfinishedRoll, 'inAir'>;

/** Takes a roll through its throws. */
export class Roller {
  private flight: Flight | undefined;
  private hurried = false;

  constructor(private readonly parts: RollerParts) {}

  start(dice: TableDie[], ids: readonly string[], start: RollSoFar['start'], flick?: Flick): void {
    this.hurried = false;
    this.throwDice(dice, ids, { start, landings: [] }, flick);
  }

  /** Runs the rest of the roll unseen, with the results that it would have had. */
  finish(): void {
    this.hurried = true;
    this.flight?.finish();
  }

  /** Finishes a roll that an earlier launch left in the air. */
  resume(dice: TableDie[], rolling: UnfinishedRoll): void {
    this.hurried = true;
    this.land(dice, rolling, resultsById(rolling.inAir));
  }

  /** Returns false if the throw could not be made, as when the random source fails. */
  private throwDice(
    dice: TableDie[],
    ids: readonly string[],
    roll: RollSoFar,
    flick?: Flick,
  ): boolean {
    const { tray, isUnseen, onThrow, onFailure } = this.parts;
    try {
      this.flight = tray.throwDice(dice, ids, flick);
    } catch {
      onFailure();
      return false;
    }
    const { start, finish, ...inAir } = this.flight;
    onThrow(dice, { ...roll, inAir });
    start(
      this.hurried || isUnseen(),
      action((results) => this.land(dice, roll, results)),
    );
    return true;
  }

  private land(
    before: TableDie[],
    { start, landings: earlier }: RollSoFar,
    landed: ResultsById,
  ): void {
    const dice = before.map((die) => ({ ...die, value: (landed.get(die.id) ?? die).value }));
    const landings = [...earlier, ...Array.from(landed, ([dieId, result]) => ({ dieId, result }))];
    const next = this.parts.followUp(landings);
    if (next.length > 0 && this.throwDice(dice, next, { start, landings })) return;

    const results = [...new Map(landings.map(({ dieId, result }) => [dieId, result])).values()];
    this.parts.onFinished(dice, { ...start, results, total: totalOf(results) }, landings);
  }
}
