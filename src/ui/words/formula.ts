import type { Comparison } from '../../dice/comparison';
import {
  type DiceTerm,
  type Extreme,
  type Formula,
  type Selection,
  type Term,
  isPlain,
} from '../../dice/formula';
import { formatNotation, formatTypes } from '../../dice/notation/format';
import { D66, type Sides, typeWith, typesFor } from '../../dice/sides';

/** `5+`, `2 or less`. A strict comparison is given by the first value that meets it. */
export function describeComparison({ operator, value }: Comparison, orMore = '+'): string {
  return {
    '<': `${value - 1} or less`,
    '<=': `${value} or less`,
    '=': `${value}`,
    '<>': `all but ${value}`,
    '>=': `${value}${orMore}`,
    '>': `${value + 1}${orMore}`,
  }[operator];
}

const spelt = (comparison: Comparison) => describeComparison(comparison, ' or more');

/** A sentence that says all that a formula does, for someone who cannot read its notation. */
export function describeFormula(formula: Formula): string {
  if (isPlain(formula)) return `Rolls ${formatNotation(formula).replace(/\+/g, ' + ')}`;
  return `Rolls ${formula.repeat > 1 ? `${formula.repeat} times, with a result each: ` : ''}${describeSum(formula.terms)}`;
}

function describeSum(terms: readonly Term[]): string {
  return terms
    .map(
      (term, index) => (term.negative ? 'minus ' : index > 0 ? 'plus ' : '') + describeTerm(term),
    )
    .join(', ');
}

function describeTerm(term: Term): string {
  if (term.kind === 'braces') {
    return [
      term.sums.map((sum) => `(${describeSum(sum)})`).join(' and '),
      ...describeSelection(term),
    ].join(', ');
  }
  const label = term.label === undefined ? '' : ` labelled “${term.label}”`;
  if (term.kind === 'number') return term.value + label;
  return [
    `${term.count}d${term.sides}${describeSides(term.sides)}${label}`,
    ...describeThrows(term),
    ...describeSelection(term),
  ].join(', ');
}

function describeSides(sides: Sides): string {
  if (typeWith(sides)) return '';
  if (sides === 'F') return ' (Fate dice: −1, 0 or +1, read from d6s)';
  if (sides === D66) return ' (two d6 as tens and units)';
  return ` (1 to ${sides.toLocaleString()}, read from ${formatTypes(typesFor(sides))})`;
}

function describeThrows({ explode, reroll, spareTens }: DiceTerm): string[] {
  return [
    spareTens &&
      `with ${spareTens.count > 1 ? 'two spare tens dice' : 'a spare tens die'}, taking the ${spareTens.end}`,
    explode && `exploding on ${spelt(explode.on)}${explode.compound ? ' into the same die' : ''}`,
    reroll && `re-rolling ${spelt(reroll.on)} ${reroll.once ? 'once' : 'every time'}`,
  ].filter((phrase) => phrase !== undefined);
}

function describeSelection({ keep, drop, hit, fail }: Selection): string[] {
  const which = ({ end, count }: Extreme) => (count > 1 ? `the ${end} ${count}` : `the ${end}`);
  return [
    keep && `keeping ${which(keep)}`,
    drop && `dropping ${which(drop)}`,
    hit && `counting hits on ${spelt(hit)}`,
    fail && `less one for each ${spelt(fail)}`,
  ].filter((phrase) => phrase !== undefined);
}
