import { matches } from './comparison';
import {
  type BracesTerm,
  type DiceTerm,
  type Extreme,
  type Formula,
  type Selection,
  type Term,
  signOf,
  typesPerDie,
} from './formula';
import { type DieValue, type Faces, readDie } from './readDie';
import { sumOf } from './sum';

interface Candidate {
  value: number;
  dropped: boolean;
}

/** A die's value, and what the formula made of it. */
export interface JudgedDie extends DieValue, Candidate {
  term: DiceTerm;
  /** Of the physical dice that it was read from. */
  slots: number[];
  /** Which of a repeated formula's sums it is in. */
  repetition: number;
}

/** What a formula makes of the faces that were thrown for it. */
export interface Evaluation {
  formula: Formula;
  /** One for each repetition. */
  values: number[];
  dice: JudgedDie[];
  /** The slots that must be thrown, or thrown again, before the values are final. */
  unfinished: number[];
}

/** A term or a sum. Its value is asked for last, since braces around it may yet drop its dice. */
interface Part {
  dice: JudgedDie[];
  value(): number;
}

/** `faces` has an entry for each slot. Rules apply in this order: explode, re-roll, keep, count. */
export function evaluate(formula: Formula, faces: readonly Faces[]): Evaluation {
  const unfinished: number[] = [];
  let slot = 0;

  function evaluateDice(term: DiceTerm, repetition: number): Part {
    const dice = Array.from({ length: term.count }, () => {
      const slots = typesPerDie(term).map(() => slot++);
      const die = readDie(
        term,
        slots.map((each) => faces[each] ?? []),
      );
      if (die.unfinished) unfinished.push(...slots);
      return die.values.map((value) => ({ ...value, term, slots, repetition, dropped: false }));
    }).flat();
    markDropped(dice, term);
    return { dice, value: () => scoreAll(dice, term) };
  }

  function evaluateBraces(term: BracesTerm, repetition: number): Part {
    const sums = term.sums.map((terms) => evaluateSum(terms, repetition));
    const dice = sums.flatMap((sum) => sum.dice);
    if (sums.length === 1) markDropped(dice, term);
    const candidates = sums.map((sum) => ({ dice: sum.dice, value: sum.value(), dropped: false }));
    if (sums.length > 1) markDropped(candidates, term);
    for (const die of candidates.flatMap((sum) => (sum.dropped ? sum.dice : [])))
      die.dropped = true;
    return { dice, value: () => scoreAll(candidates, term) };
  }

  function evaluateSum(terms: readonly Term[], repetition: number): Part {
    const parts = terms.map((term): Part => {
      if (term.kind === 'number') return { dice: [], value: () => term.value };
      return term.kind === 'dice'
        ? evaluateDice(term, repetition)
        : evaluateBraces(term, repetition);
    });
    return {
      dice: parts.flatMap(({ dice }) => dice),
      value: () => sumOf(parts.map((part, index) => signOf(terms[index]!) * part.value())),
    };
  }

  const sums = Array.from({ length: formula.repeat }, (_, repetition) =>
    evaluateSum(formula.terms, repetition),
  );
  return {
    formula,
    values: sums.map((sum) => sum.value()),
    dice: sums.flatMap(({ dice }) => dice),
    unfinished,
  };
}

/** What a value adds to its term: itself, or else 1 for a hit and −1 for a failure. */
export function scoreOf({ value, dropped }: Candidate, { hit, fail }: Selection): number {
  if (dropped) return 0;
  if (!hit) return value;
  return matches(value, hit) ? 1 : matches(value, fail) ? -1 : 0;
}

function scoreAll(candidates: readonly Candidate[], selection: Selection): number {
  return sumOf(candidates.map((each) => scoreOf(each, selection)));
}

/**
 * `rankFrom` counts the candidates between this one and each end. Keeping and dropping each rank
 * all the candidates, whatever the other has dropped.
 */
export function isDropped(
  rankFrom: Record<Extreme['end'], number>,
  { keep, drop }: Selection,
): boolean {
  if (keep && rankFrom[keep.end] >= keep.count) return true;
  return drop !== undefined && rankFrom[drop.end] < drop.count;
}

function markDropped(candidates: readonly Candidate[], selection: Selection): void {
  if (!selection.keep && !selection.drop) return;
  [...candidates]
    .sort((a, b) => a.value - b.value)
    .forEach((candidate, lowest) => {
      const rankFrom = { lowest, highest: candidates.length - 1 - lowest };
      if (isDropped(rankFrom, selection)) candidate.dropped = true;
    });
}
