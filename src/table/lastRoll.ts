import { evaluate } from '../dice/evaluate';
import { type Formula, diceTermsOf, isPlain } from '../dice/formula';
import { type Handful, facesOf, heldSlotsOf } from '../dice/handful';
import { formatNotation } from '../dice/notation/format';
import { readingOf } from '../dice/readings';
import { type Roll, type RollEvaluation, evaluationOf, formulaOf, outcomeOf } from '../dice/roll';
import type { TableDie } from '../dice/tableDie';

/** The roll that Table shows. It stays as it was rolled when the table is edited. */
export interface LastRoll {
  roll: Roll;
  evaluation: RollEvaluation;
  /** Its dice by the evaluation's slots, as they were when it ended. A roll from an earlier launch has none. */
  dice: readonly TableDie[];
  /** How many rolls in a row have had this formula and total. */
  streak: number;
  /** Whether the table still has the same dice. */
  isCurrent: boolean;
}

const summaryOf = (roll: Roll) =>
  `${formatNotation(formulaOf(roll))} ${roll.total} ${readingOf(roll)?.values}`;

function asRolled(handful: Handful): Pick<LastRoll, 'evaluation' | 'dice'> {
  const evaluation = { ...evaluate(handful.formula, facesOf(handful)), held: heldSlotsOf(handful) };
  return { evaluation, dice: handful.dice };
}

/** A roll that is known only from its record, as one from an earlier launch is. */
export function fromRecord(roll: Roll): LastRoll {
  return { roll, evaluation: evaluationOf(roll), dice: [], streak: 1, isCurrent: false };
}

export function following(last: LastRoll | undefined, roll: Roll, handful: Handful): LastRoll {
  // A roll that was cut short before its rule could be read is recorded as plain dice.
  if (!roll.workings && !isPlain(handful.formula)) return fromRecord(roll);
  const repeats = last && last.roll.id !== roll.id && summaryOf(last.roll) === summaryOf(roll);
  return { roll, ...asRolled(handful), streak: repeats ? last.streak + 1 : 1, isCurrent: true };
}

/** Whether a die that sat the roll out has since been returned or removed. */
export function hasLostHeldDie(last: LastRoll, held: readonly TableDie[]): boolean {
  if (!last.roll.held) return false;
  return (
    last.dice.length === 0 ||
    last.dice.some((die) => die.held && !held.some(({ id }) => id === die.id))
  );
}

const throwRulesOf = ({ terms }: Formula) =>
  JSON.stringify(
    diceTermsOf(terms).flatMap(({ explode, reroll }) => [explode ?? [], reroll ?? []].flat()),
  );

/** The same faces under the handful's new rule. A rule for throwing must wait for the next roll. */
export function readAgain(last: LastRoll, { formula, dice: now }: Handful): LastRoll {
  if (throwRulesOf(formula) !== throwRulesOf(formulaOf(last.roll)))
    return { ...last, isCurrent: false };
  const then = { formula, dice: now.map((die) => last.dice.find(({ id }) => id === die.id)!) };
  const roll = { ...last.roll, ...outcomeOf(formula, facesOf(then), heldSlotsOf(then)) };
  return { ...last, roll, ...asRolled(then), streak: 1 };
}
