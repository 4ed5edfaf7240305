import type { DieColor } from './dieColor';
import type { DieType } from './dieType';
import {
  type DiceTerm,
  type Formula,
  diceTerm,
  diceTermsOf,
  mapDice,
  typesPerDie,
  withSoundSelection,
} from './formula';
import { colorsOf } from './groups';
import { checkFormula } from './notation/check';
import type { TableDie } from './tableDie';

/** The dice on a table, and the formula that they make. */
export interface Handful {
  formula: Formula;
  /** By slot. */
  dice: TableDie[];
}

export const NO_FORMULA: Formula = { repeat: 1, terms: [] };

/** For each slot: its type, its term with that term's label and sides, and which of the formula's dice it is a part of. */
export function slotsOf({ repeat, terms }: Formula) {
  const repeated = Array<DiceTerm[]>(repeat).fill(diceTermsOf(terms)).flat();
  return repeated
    .flatMap((each, term) => Array.from({ length: each.count }, () => ({ each, term })))
    .flatMap(({ each, term }, partOf) =>
      typesPerDie(each).map((type) => ({
        type,
        term,
        label: each.label,
        sides: each.sides,
        partOf,
      })),
    );
}

/**
 * The formula that was `laidOut`, with as many dice in each term as the table has now. The other
 * dice are added on. If no formula fits, as when one of six 4d6 has lost a die, they are plain dice.
 */
export function handfulOf(laidOut: Formula, dice: readonly TableDie[]): Handful {
  const handful = fit(laidOut, dice);
  return handful && !checkFormula(handful.formula) ? handful : fit(NO_FORMULA, dice)!;
}

function fit(laidOut: Formula, dice: readonly TableDie[]): Handful | undefined {
  const terms = diceTermsOf(laidOut.terms);
  const numbers =
    terms.length > 0
      ? dice.flatMap(({ term }) => (term === undefined ? [] : Math.floor(term / terms.length)))
      : [];
  const repetitions = [...new Set(numbers)].map((number) =>
    terms.map((_, index) => dice.filter((die) => die.term === number * terms.length + index)),
  );
  const counts = terms.map(
    (term, index) => (repetitions[0]?.[index]?.length ?? 0) / typesPerDie(term).length,
  );
  const fitsTerm = (own: TableDie[], index: number) => {
    const types = typesPerDie(terms[index]!);
    return (
      own.length === Math.floor(counts[index]!) * types.length &&
      own.every(({ type }, at) => type === types[at % types.length])
    );
  };
  const placed = repetitions.flat(2);
  const others = groupAlike(dice.filter((die) => !placed.includes(die)));
  if (!repetitions.every((each) => each.every(fitsTerm))) return undefined;
  if (repetitions.length > 1 && others.length > 0) return undefined;

  const own =
    placed.length > 0
      ? mapDice(laidOut.terms, (term) => ({ ...term, count: counts[terms.indexOf(term)]! }))
      : [];
  // A die that joins a pool is counted for hits like the rest of it.
  const { hit, fail } = (own.length > 0 && terms.every((term) => term.hit) && terms[0]) || {};
  const added = others.map((alike) => ({
    ...diceTerm(alike[0]!.type, alike.length, alike[0]!.color),
    hit,
    fail,
  }));
  const formula = {
    repeat: Math.max(1, repetitions.length),
    terms: [...own.map(withSoundSelection), ...added],
  };
  return { formula, dice: [...placed, ...others.flat()] };
}

function groupAlike(dice: readonly TableDie[]): TableDie[][] {
  const kindOf = ({ type, color }: TableDie) => `${type} ${color}`;
  return [...new Set(dice.map(kindOf))].map((kind) => dice.filter((die) => kindOf(die) === kind));
}

/** The term that a new die joins: one of its type and colour, or a further repetition of it. */
export function termFor(
  laidOut: Formula,
  dice: readonly TableDie[],
  type: DieType,
  color?: DieColor,
): number | undefined {
  const colors = colorsOf(laidOut);
  const index = diceTermsOf(laidOut.terms).findIndex(
    (term) =>
      !term.negative && typesPerDie(term).join() === type && colors.get(term.label) === color,
  );
  if (index < 0) return undefined;
  if (laidOut.repeat === 1) return index;
  const isOneDieEach = slotsOf(laidOut).length === laidOut.repeat;
  return isOneDieEach
    ? Math.max(laidOut.repeat, ...dice.map(({ term = 0 }) => term + 1))
    : undefined;
}

/** These dice, and any others that are read together with one of them, like the digits of a d1000. */
export function withPartners({ formula, dice }: Handful, ids: readonly string[]): TableDie[] {
  const slots = slotsOf(formula);
  const chosen = slots
    .filter((_, slot) => ids.includes(dice[slot]!.id))
    .map(({ partOf }) => partOf);
  return dice.filter((_, slot) => chosen.includes(slots[slot]!.partOf));
}

/** By slot. */
export function dieColorsOf(formula: Formula): (DieColor | undefined)[] {
  const colors = colorsOf(formula);
  return slotsOf(formula).map(({ label }) => colors.get(label));
}

export function facesOf({ dice }: Handful): number[][] {
  return dice.map(({ earlier = [], value }) => (value === undefined ? [] : [...earlier, value]));
}

export function heldSlotsOf({ dice }: Handful): number[] {
  return dice.flatMap(({ held }, slot) => (held ? slot : []));
}
