import {
  type DiceTerm,
  type Extreme,
  type Formula,
  type Term,
  diceTermsOf,
  mapDice,
  withSoundSelection,
  withoutBraces,
} from '../dice/formula';
import { formatTerm } from '../dice/notation/format';
import type { Sides } from '../dice/sides';

// What the set editor's buttons do to a formula. Each of its dice terms is a group there.

/** A die joins a group of its kind that has no colour or rule yet, or else starts one. */
export function withDie(formula: Formula, sides: Sides): Formula {
  const die: DiceTerm = { kind: 'dice', count: 1, sides };
  const bare = formula.terms
    .filter((term) => term.kind === 'dice')
    .find((term) => !term.negative && formatTerm({ ...term, count: 1 }) === formatTerm(die));
  if (bare) return withGroup(formula, bare, { ...bare, count: bare.count + 1 });
  const terms = [...formula.terms];
  terms.splice(terms.findLastIndex(({ kind }) => kind !== 'number') + 1, 0, die);
  return { ...formula, terms };
}

/** Puts `changed` in a group's place. A group of no dice goes. */
export function withGroup(formula: Formula, group: DiceTerm, changed: DiceTerm): Formula {
  const terms = mapDice(formula.terms, (term) => (term === group ? changed : term));
  return diceTermsOf(terms).length > 0
    ? { ...formula, terms: terms.map(withSoundSelection) }
    : { repeat: 1, terms: [] };
}

export type Combination = 'sum' | Extreme['end'];

/** Adds the groups up, or takes the highest or lowest of them. Subtracted groups stay apart. */
export function withCombination(formula: Formula, end: Combination): Formula {
  const terms = withoutBraces(formula.terms);
  if (end === 'sum') return { ...formula, terms };
  const isRival = (term: Term) => term.kind === 'dice' && !term.negative;
  const sums = terms.filter(isRival).map((term) => [term]);
  return {
    ...formula,
    terms: [
      { kind: 'braces', sums, keep: { end, count: 1 } },
      ...terms.filter((term) => !isRival(term)),
    ],
  };
}
