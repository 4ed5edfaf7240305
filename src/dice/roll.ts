import { type DieType, sidesOf } from './dieType';
import { type Evaluation, evaluate } from './evaluate';
import { type Formula, isPlain, plainFormula, typesOf } from './formula';
import { formatNotation } from './notation/format';
import { parseNotation } from './notation/parse';
import { type DieResult, resultShowing, totalOf } from './result';

export const TRIGGERS = ['tap', 'shake'] as const;

export type Trigger = (typeof TRIGGERS)[number];

/** All that a roll with a rule or with groups is worked out from. */
export interface Workings {
  notation: string;
  /** For each slot, every face that its die showed. */
  faces: number[][];
  /** The slots of the held dice. */
  held: number[];
}

/** One entry of History. It may have taken several throws. */
export interface Roll {
  id: string;
  createdAt: string;
  trigger: Trigger;
  /** The faces of the dice that were not held: each explosion's, and none that was replaced. */
  results: DieResult[];
  total: number;
  skinId: string;
  /** The saved set that was thrown. */
  name?: string;
  /** The dice that sat this roll out. They are no part of `total`. */
  held?: DieResult[];
  workings?: Workings;
  /** When the player chose dice of the roll before to throw again, the faces that they gave up. */
  rerolled?: DieResult[];
}

export interface RollEvaluation extends Evaluation {
  held: readonly number[];
}

export type RollOutcome = Pick<Roll, 'results' | 'total' | 'held' | 'workings'>;

/** The parts of a roll that follow from its faces. Every slot must have a face. */
export function outcomeOf(formula: Formula, faces: number[][], held: number[]): RollOutcome {
  const { dice } = evaluate(formula, faces);
  // A roll that was cut short may leave a die with no value. Its faces are then recorded plainly.
  const isRead = new Set(dice.flatMap(({ slots }) => slots)).size === faces.length;
  const read = isRead
    ? dice
    : typesOf(formula).map((type, slot) => ({
        slots: [slot],
        results: [resultShowing(type, faces[slot]!.at(-1)!)],
      }));
  const resultsOf = (areHeld: boolean) =>
    read
      .filter(({ slots }) => slots.every((slot) => held.includes(slot)) === areHeld)
      .flatMap(({ results }) => results);
  const results = resultsOf(false);
  return {
    results,
    total: totalOf(results),
    held: held.length > 0 ? resultsOf(true) : undefined,
    workings:
      isRead && !isPlain(formula) ? { notation: formatNotation(formula), faces, held } : undefined,
  };
}

const evaluations = new WeakMap<RollOutcome, RollEvaluation>();

export function evaluationOf(roll: RollOutcome): RollEvaluation {
  const evaluation =
    evaluations.get(roll) ??
    (roll.workings && evaluateWorkings(roll.workings)) ??
    evaluatePlainly(roll);
  evaluations.set(roll, evaluation);
  return evaluation;
}

/** Gives nothing for workings that this release cannot follow. The roll's results still stand. */
function evaluateWorkings({ notation, faces, held }: Workings): RollEvaluation | undefined {
  const { formula } = parseNotation(notation);
  const couldShow = (type: DieType, slot: number) =>
    faces[slot]?.every((face) => face <= sidesOf(type));
  return formula && typesOf(formula).every(couldShow)
    ? { ...evaluate(formula, faces), held }
    : undefined;
}

function evaluatePlainly({ results, held = [] }: RollOutcome): RollEvaluation {
  const all = [...results, ...held];
  const formula = plainFormula(all.map(({ type }) => type));
  const bySlot = [...new Set(typesOf(formula))].flatMap((type) =>
    all.filter((each) => each.type === type),
  );
  return {
    ...evaluate(
      formula,
      bySlot.map(({ value }) => [value]),
    ),
    held: held.map((result) => bySlot.indexOf(result)),
  };
}

/** What History calls a roll, and what Roll again throws. Plain held dice are no part of it. */
export function formulaOf(roll: RollOutcome): Formula {
  return roll.workings
    ? evaluationOf(roll).formula
    : plainFormula(roll.results.map(({ type }) => type));
}
