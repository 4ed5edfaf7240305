import type { Evaluation, JudgedDie } from './evaluate';
import { diceTermsOf, isPlain } from './formula';
import { groupsOf, isDamage } from './groups';
import type { RollEvaluation } from './roll';
import { sumOf } from './sum';

/** Something about a roll that players look for, and that is pointed out unasked. */
export type Note =
  | { kind: 'natural' | 'high' | 'low' | 'best-three'; value: number }
  | { kind: 'ones'; count: number }
  | { kind: 'alike'; value: number; count: number }
  /** How often each of two groups has the higher die, when they are paired off from the top. */
  | { kind: 'contest'; wins: { label: string; count: number }[]; ties: number };

/** Among more dice than this, some are alike in every roll. */
const MOST_DICE_FOR_DOUBLES = 6;

const valuesOf = (dice: readonly JudgedDie[]) =>
  dice.map(({ value }) => value).sort((a, b) => b - a);

export function notesOn(evaluation: RollEvaluation): Note[] {
  const { formula, dice } = evaluation;
  const naturals = [...new Set(valuesOf(naturalsOf(evaluation)))].map((value): Note => ({
    kind: 'natural',
    value,
  }));
  if (formula.repeat > 1) return naturals;
  const kept = dice.filter(({ dropped, term }) => !dropped && term.sides !== 'F');
  const contests = contest(evaluation);
  const doubles =
    contests.length > 0 ? [] : alike(kept.filter(({ term }) => !isDamage(term.label ?? '')));
  return [...guesses(evaluation), ...naturals, ...contests, ...ones(kept), ...doubles];
}

/** The d20 that were thrown and kept, and show 20 or 1. With both in one sum, nothing says which of them counts. */
export function naturalsOf({ dice, held }: RollEvaluation): JudgedDie[] {
  const extremes = dice
    .filter(({ dropped, slots }) => !dropped && !held.includes(slots[0]!))
    .filter(({ term, value }) => term.sides === 20 && (value === 20 || value === 1));
  return extremes.filter((die) =>
    extremes.every((other) => other.repetition !== die.repetition || other.value === die.value),
  );
}

/** What plain dice are commonly thrown for. */
function guesses({ formula, dice, held }: RollEvaluation): Note[] {
  if (!isPlain(formula)) return [];
  const thrown = dice.filter(({ slots }) => !held.includes(slots[0]!));
  const [high, low, ...others] = valuesOf(thrown.filter(({ term }) => term.sides === 20));
  if (high && low && others.length === 0)
    return [
      { kind: 'high', value: high },
      { kind: 'low', value: low },
    ];
  const isAbilityScore =
    held.length === 0 && dice.length === 4 && dice.every(({ term }) => term.sides === 6);
  return isAbilityScore ? [{ kind: 'best-three', value: sumOf(valuesOf(dice).slice(0, 3)) }] : [];
}

function contest(evaluation: Evaluation): Note[] {
  const groups = groupsOf(evaluation).filter(({ dice }) => dice.length > 0);
  const terms = diceTermsOf(evaluation.formula.terms).filter(({ label }) => label);
  const areAlike = terms.every(
    ({ sides, hit, explode, label }) =>
      sides === terms[0]!.sides && !hit && !explode && !isDamage(label!),
  );
  if (groups.length !== 2 || !areAlike) return [];
  const [first = [], second = []] = groups.map(({ dice }) =>
    valuesOf(dice.filter(({ dropped }) => !dropped)),
  );
  const signs = first
    .slice(0, second.length)
    .map((value, index) => Math.sign(value - second[index]!));
  const countOf = (sign: number) => signs.filter((each) => each === sign).length;
  const wins = groups.map(({ label }, index) => ({ label, count: countOf(index === 0 ? 1 : -1) }));
  return signs.length > 0 ? [{ kind: 'contest', wins, ties: countOf(0) }] : [];
}

/** Many games that count hits also count 1s. */
function ones(dice: readonly JudgedDie[]): Note[] {
  const pool = dice.filter(({ term }) => term.hit);
  return pool.length > 1
    ? [{ kind: 'ones', count: pool.filter(({ value }) => value === 1).length }]
    : [];
}

function alike(dice: readonly JudgedDie[]): Note[] {
  return [...new Set(dice.map(({ term }) => term.sides))].flatMap((sides) => {
    const values = valuesOf(dice.filter(({ term }) => term.sides === sides));
    // A lone d100 is a double when its two dice agree, as in 33 or 100.
    const [lone = 0] = values;
    if (sides === 100 && values.length === 1)
      return (lone % 100) % 11 === 0
        ? [{ kind: 'alike', value: lone % 10, count: 2 } as const]
        : [];
    if (values.length > MOST_DICE_FOR_DOUBLES) return [];
    return [...new Set(values)]
      .map((value) => ({
        kind: 'alike' as const,
        value,
        count: values.filter((each) => each === value).length,
      }))
      .filter(({ count }) => count > 1);
  });
}
