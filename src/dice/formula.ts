import type { Comparison } from './comparison';
import { type DieType, sidesOf } from './dieType';
import { type Sides, typeWith, typesFor } from './sides';

/** Which dice to throw and what to make of them. Notation is its written form. */
export interface Formula {
  /** How many times the sum is rolled, side by side in one throw. */
  repeat: number;
  terms: Term[];
}

export type Term = DiceTerm | NumberTerm | BracesTerm;

export interface Extreme {
  end: 'highest' | 'lowest';
  count: number;
}

/** Which of several values count, and whether they are added or counted as hits. */
export interface Selection {
  keep?: Extreme;
  drop?: Extreme;
  hit?: Comparison;
  /** Takes one off the hits. */
  fail?: Comparison;
}

export interface DiceTerm extends Selection {
  kind: 'dice';
  negative?: boolean;
  count: number;
  sides: Sides;
  /** A compound explosion adds to the same die. Otherwise each throw counts as a die of its own. */
  explode?: { on: Comparison; compound: boolean };
  reroll?: { on: Comparison; once: boolean };
  /** Extra tens dice for a d100, and which of the values that they make is taken. */
  spareTens?: Extreme;
  /** Terms with one label are a group, which has a colour and a subtotal. */
  label?: string;
}

export interface NumberTerm {
  kind: 'number';
  negative?: boolean;
  value: number;
  label?: string;
}

/** Selects among several sums. With only one, it keeps and drops among that sum's dice. */
export interface BracesTerm extends Selection {
  kind: 'braces';
  negative?: boolean;
  sums: Term[][];
}

export const signOf = ({ negative }: Term): number => (negative ? -1 : 1);

/** The dice and numbers, those inside braces included, in written order. */
export function leavesOf(terms: readonly Term[]): (DiceTerm | NumberTerm)[] {
  return terms.flatMap((term) => (term.kind === 'braces' ? term.sums.flatMap(leavesOf) : term));
}

export function diceTermsOf(terms: readonly Term[]): DiceTerm[] {
  return leavesOf(terms).filter((term) => term.kind === 'dice');
}

/** Changes each dice term, in written order. One left with no dice goes, as do emptied braces. */
export function mapDice(terms: readonly Term[], change: (term: DiceTerm) => DiceTerm): Term[] {
  return terms.flatMap((term): Term[] => {
    if (term.kind === 'number') return [term];
    if (term.kind === 'dice') return [change(term)].filter(({ count }) => count > 0);
    const sums = term.sums.flatMap((sum) => {
      const changed = mapDice(sum, change);
      return diceTermsOf(changed).length > 0 || diceTermsOf(sum).length === 0 ? [changed] : [];
    });
    return sums.length > 0 ? [{ ...term, sums }] : [];
  });
}

/** How many values a term keeps or drops among, before any explosion. */
export function choicesIn(term: DiceTerm | BracesTerm): number {
  if (term.kind === 'dice') return term.count;
  if (term.sums.length > 1) return term.sums.length;
  return term.sums.flat().reduce((sum, each) => sum + (each.kind === 'dice' ? each.count : 0), 0);
}

/** Lifts a keep or a drop that has too few dice left to choose among. */
export function withSoundSelection(term: Term): Term {
  if (term.kind === 'number') return term;
  const choices = choicesIn(term);
  return {
    ...(term.kind === 'dice'
      ? term
      : { ...term, sums: term.sums.map((sum) => sum.map(withSoundSelection)) }),
    keep: term.keep && term.keep.count <= choices ? term.keep : undefined,
    drop: term.drop && term.drop.count < choices ? term.drop : undefined,
  };
}

/** The dice and numbers as one sum, without the rules of any braces around them. */
export function withoutBraces(terms: readonly Term[]): Term[] {
  return terms.flatMap((term): Term[] =>
    term.kind === 'braces'
      ? term.sums.flat().map((each) => ({ ...each, negative: signOf(each) !== signOf(term) }))
      : [term],
  );
}

/** The physical dice that one of a term's dice is read from. */
export function typesPerDie({ sides, spareTens }: DiceTerm): DieType[] {
  return [...typesFor(sides), ...Array<DieType>(spareTens?.count ?? 0).fill('d10')];
}

/** Every physical die, in written order. A die's place in this list is its slot. */
export function typesOf({ repeat, terms }: Formula): DieType[] {
  const times = (count: number, types: DieType[]) => Array<DieType[]>(count).fill(types).flat();
  return times(
    repeat,
    diceTermsOf(terms).flatMap((term) => times(term.count, typesPerDie(term))),
  );
}

export function diceTerm(type: DieType, count: number, label?: string): DiceTerm {
  return { kind: 'dice', count, sides: sidesOf(type), label };
}

/** The plain sum of these dice. */
export function plainFormula(types: readonly DieType[]): Formula {
  const countOf = (type: DieType) => types.filter((each) => each === type).length;
  return { repeat: 1, terms: [...new Set(types)].map((type) => diceTerm(type, countOf(type))) };
}

/** Whether a term's value is just the sum of its results. */
export function isPlainSum(term: Term): term is DiceTerm {
  if (term.kind !== 'dice' || !typeWith(term.sides)) return false;
  return !(term.negative || term.keep || term.drop || term.hit || term.spareTens);
}

/** Whether the formula says anything beyond which dice there are and their groups. */
export function hasRule({ repeat, terms }: Formula): boolean {
  return repeat > 1 || !terms.every((term) => isPlainSum(term) && !term.explode && !term.reroll);
}

/** Whether a list of die types says all that the formula does. */
export function isPlain(formula: Formula): boolean {
  return !hasRule(formula) && leavesOf(formula.terms).every(({ label }) => label === undefined);
}
