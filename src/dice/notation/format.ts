import type { Comparison } from '../comparison';
import { DIE_TYPES, type DieType } from '../dieType';
import {
  type DiceTerm,
  type Formula,
  type Selection,
  type Term,
  isPlain,
  typesOf,
} from '../formula';
import { rangeOf } from '../sides';

/** Smaller dice first: `2d6+1d20`. */
export function formatTypes(types: readonly DieType[]): string {
  return DIE_TYPES.map((type) => ({ type, count: types.filter((each) => each === type).length }))
    .filter(({ count }) => count > 0)
    .map(({ type, count }) => `${count}${type}`)
    .join('+');
}

/** The one way that the app writes a formula. Parsing it gives that formula back. */
export function formatNotation(formula: Formula): string {
  if (isPlain(formula)) return formatTypes(typesOf(formula));
  return (formula.repeat > 1 ? `${formula.repeat}x ` : '') + formatSum(formula.terms);
}

function formatSum(terms: readonly Term[]): string {
  return terms
    .map((term, index) => (term.negative ? '-' : index > 0 ? '+' : '') + formatTerm(term))
    .join('');
}

/** Without its sign. */
export function formatTerm(term: Term): string {
  if (term.kind === 'braces')
    return `{${term.sums.map(formatSum).join(', ')}}${formatSelection(term)}`;
  const label = term.label === undefined ? '' : `[${term.label}]`;
  return (term.kind === 'number' ? term.value : formatDice(term)) + label;
}

function formatDice(term: DiceTerm): string {
  const { count, sides, explode, reroll, spareTens, hit } = term;
  // A comparison straight after a bare `!` would be read as the explosion's own.
  const isBare =
    !hit && explode?.on.operator === '=' && explode.on.value === rangeOf(sides).highest;
  return [
    `${count}d${sides}`,
    explode && (explode.compound ? '!!' : '!') + (isBare ? '' : formatComparison(explode.on)),
    reroll && (reroll.once ? 'ro' : 'r') + formatComparison(reroll.on),
    formatSelection(term),
    spareTens &&
      (spareTens.end === 'lowest' ? ' bonus' : ' penalty') +
        (spareTens.count > 1 ? spareTens.count : ''),
  ].join('');
}

function formatSelection({ keep, drop, hit, fail }: Selection): string {
  return [
    keep && `k${keep.end[0]}${keep.count}`,
    drop && `d${drop.end[0]}${drop.count}`,
    hit && formatComparison(hit),
    fail && `f${formatComparison(fail)}`,
  ].join('');
}

function formatComparison({ operator, value }: Comparison): string {
  return operator + value;
}
