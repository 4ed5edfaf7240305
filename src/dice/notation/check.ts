import { DIE_COLORS } from '../dieColor';
import { MAX_BODIES, countBodies } from '../dieType';
import {
  type BracesTerm,
  type DiceTerm,
  type Formula,
  type Term,
  choicesIn,
  diceTermsOf,
  typesPerDie,
} from '../formula';
import { chanceOf } from '../sides';
import { sumOf } from '../sum';
import { LIMITS, type NotationError } from './errors';
import { formatNotation, formatTerm } from './format';

/** Why a formula cannot be rolled, if it cannot. */
export function checkFormula(formula: Formula): NotationError | undefined {
  const dice = diceTermsOf(formula.terms);
  const bodiesPerDie = dice.map((term) => countBodies(typesPerDie(term)));
  const bodies =
    formula.repeat * sumOf(dice.map(({ count }, index) => count * bodiesPerDie[index]!));
  if (!(bodies > 0)) return { kind: 'empty' };
  if (bodies > MAX_BODIES)
    return { kind: 'too-many', withPairs: bodiesPerDie.some((each) => each > 1) };
  if (new Set(dice.flatMap(({ label }) => label ?? [])).size > DIE_COLORS.length)
    return { kind: 'too-many-groups' };
  // A formula is stored as its notation, which must be readable again.
  if (formatNotation(formula).length > LIMITS.length) return { kind: 'too-long' };
  return checkTerms(formula.terms);
}

function checkTerms(terms: readonly Term[]): NotationError | undefined {
  return terms
    .map((term) => {
      if (term.kind === 'number') return undefined;
      return (
        checkSelection(term) ??
        (term.kind === 'dice' ? checkThrows(term) : checkTerms(term.sums.flat()))
      );
    })
    .find(Boolean);
}

function checkSelection(term: DiceTerm | BracesTerm): NotationError | undefined {
  const { keep, drop } = term;
  const choices = choicesIn(term);
  const isBad =
    (keep && (keep.count < 1 || keep.count > choices)) ||
    (drop && (drop.count < 1 || drop.count >= choices));
  return isBad ? { kind: 'bad-selection', text: formatTerm(term) } : undefined;
}

function checkThrows(term: DiceTerm): NotationError | undefined {
  const { sides, explode, reroll, spareTens } = term;
  const stops =
    (1 - chanceOf(sides, explode?.on)) *
    (1 - chanceOf(sides, reroll?.once ? undefined : reroll?.on));
  if (stops === 0) return { kind: 'endless', text: formatTerm(term) };
  // At worst, every spare tens die must make a value that stops too.
  return Math.round(1 / stops ** (1 + (spareTens?.count ?? 0))) > LIMITS.meanThrows
    ? { kind: 'too-slow', text: formatTerm(term) }
    : undefined;
}
