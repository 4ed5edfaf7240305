import { action } from 'mobx';
import { evaluate } from '../dice/evaluate';
import type { Formula } from '../dice/formula';
import { facesOf, handfulOf, heldSlotsOf } from '../dice/handful';
import { type Roll, outcomeOf } from '../dice/roll';
import type { TableDie } from '../dice/tableDie';
import {
  type Flick,
  type Flight,
  type ResultsById,
  type Thrower,
  resultsById,
} from '../tray/thrower';
import type { Landing, UnfinishedRoll } from './unfinishedRoll';

interface RollerParts {
  tray: Thrower;
  /** Whether throws should be run without being shown. */
  isUnseen(): boolean;
  /** Called before each throw leaves the hand. */
  onThrow(dice: TableDie[], rolling: UnfinishedRoll): void;
  onFinished(dice: TableDie[], roll: Roll, landings: readonly Landing[]): void;
  /** A throw could not be made. If it was the roll's first, nothing has changed. */
  onFailure(): void;
}

interface RollSoFar extends Omit<UnfinishedRoll, 'inAir'> {
  laidOut: Formula;
  dice: TableDie[];
}

/** Takes a roll through its throws: the first, then any explosions and re-rolls. */
export class Roller {
  private flight: Flight | undefined;
  private hurried = false;

  constructor(private readonly parts: RollerParts) {}

  start(roll: Omit<RollSoFar, 'landings'>, ids: readonly string[], flick?: Flick): void {
    this.hurried = false;
    this.throwDice({ ...roll, landings: [] }, ids, flick);
  }

  /** Runs the rest of the roll unseen, with the results that it would have had. */
  finish(): void {
    this.hurried = true;
    this.flight?.finish();
  }

  /** Finishes a roll that an earlier launch left in the air. */
  resume(laidOut: Formula, dice: TableDie[], rolling: UnfinishedRoll): void {
    this.hurried = true;
    this.land({ ...rolling, laidOut, dice }, resultsById(rolling.inAir));
  }

  /** Returns false if the throw could not be made, as when the random source fails. */
  private throwDice(roll: RollSoFar, ids: readonly string[], flick?: Flick): boolean {
    const { tray, isUnseen, onThrow, onFailure } = this.parts;
    try {
      this.flight = tray.throwDice(roll.dice, ids, flick);
    } catch {
      onFailure();
      return false;
    }
    const { start, finish, ...inAir } = this.flight;
    onThrow(roll.dice, { start: roll.start, landings: roll.landings, inAir });
    start(
      this.hurried || isUnseen(),
      action((results) => this.land(roll, results)),
    );
    return true;
  }

  private land(before: RollSoFar, landed: ResultsById): void {
    const landings = [
      ...before.landings,
      ...Array.from(landed, ([dieId, result]) => ({ dieId, result })),
    ];
    const facesThrownBy = ({ id }: TableDie) =>
      landings.filter(({ dieId }) => dieId === id).map(({ result }) => result.value);
    const dice = before.dice.map((die) => {
      if (!landed.has(die.id)) return die;
      const faces = facesThrownBy(die);
      return { ...die, value: faces.pop(), earlier: faces.length > 0 ? faces : undefined };
    });

    const handful = handfulOf(before.laidOut, dice);
    const faces = facesOf(handful);
    const again = evaluate(handful.formula, faces)
      .unfinished.map((slot) => handful.dice[slot]!.id)
      .filter((id) => landed.has(id));
    if (again.length > 0 && this.throwDice({ ...before, dice, landings }, again)) return;
    const outcome = outcomeOf(handful.formula, faces, heldSlotsOf(handful));
    this.parts.onFinished(dice, { ...before.start, ...outcome }, landings);
  }
}
