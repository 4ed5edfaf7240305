import type { Comparison } from '../comparison';
import type { BracesTerm, DiceTerm, Extreme, Selection } from '../formula';
import { rangeOf } from '../sides';
import { LIMITS, refuse } from './errors';
import type { Scanner } from './scanner';

type Rules = Partial<Pick<DiceTerm, keyof Selection | 'explode' | 'reroll' | 'spareTens'>>;

const OPERATORS: Record<string, Comparison['operator']> = {
  '<': '<',
  '<=': '<=',
  '=<': '<=',
  '≤': '<=',
  '=': '=',
  '<>': '<>',
  '>=': '>=',
  '=>': '>=',
  '≥': '>=',
  '>': '>',
};

/** Reads the rules that follow dice or braces, in any order, into the term. */
export function parseRules(scanner: Scanner, term: DiceTerm | BracesTerm, dieLetter = 'd'): void {
  for (;;) {
    // After a space, the die letter and a number start the next dice: `d20 d6`, or `k20 k6`.
    if (scanner.isAtSpace && scanner.sees(new RegExp(`^[d${dieLetter}] ?[\\d%f]`, 'i'))) return;
    const start = scanner.position;
    const rule =
      selection(scanner, term) ?? (term.kind === 'dice' ? throwRule(scanner, term) : undefined);
    if (!rule) return;
    if (Object.keys(rule).some((name) => name in term))
      refuse({ kind: 'repeated-rule', text: scanner.since(start) });
    Object.assign(term, rule);
  }
}

function selection(scanner: Scanner, { hit }: Selection): Rules | undefined {
  if (scanner.take(/^(keep|k(?=[hl]?(?![a-z])))/i)) return { keep: extreme(scanner, 'highest') };
  if (scanner.take(/^(drop|d(?=[hl](?![a-z])|\d))/i)) return { drop: extreme(scanner, 'lowest') };
  if (hit && scanner.take(/^f(?= ?[<>=≤≥]{0,2} ?-?\d)/i)) return { fail: comparisonOr(scanner, 1) };
  const target = comparison(scanner);
  return target && { hit: target };
}

function throwRule(scanner: Scanner, { sides }: DiceTerm): Rules | undefined {
  const { lowest, highest } = rangeOf(sides);
  const explode = scanner.take(/^!!?/);
  if (explode)
    return { explode: { compound: explode[0] === '!!', on: comparisonOr(scanner, highest) } };
  const reroll = scanner.take(/^r(o)?(?=$|[\s\d<>=≤≥!+\-−,)}[]|[kd][hl]?\d|[kd][hl]\b)/i);
  if (reroll) return { reroll: { once: Boolean(reroll[1]), on: comparisonOr(scanner, lowest) } };
  const spare =
    sides === 100 && scanner.take(/^(?:(bonus)|penalty)(?: ?([12])(?![\dd]))?(?: dic?e)?/i);
  if (spare)
    return { spareTens: { end: spare[1] ? 'lowest' : 'highest', count: Number(spare[2] ?? 1) } };
  return undefined;
}

function extreme(scanner: Scanner, usual: Extreme['end']): Extreme {
  const word = scanner.take(/^(?:the )?(?:(highest|best|h)|lowest|worst|l)(?![a-z])/i);
  // After a space, a number may be the count of the next dice.
  const count = scanner.take(scanner.isAtSpace ? /^\d+(?!\d| ?d ?\d)/i : /^\d+/);
  return {
    end: !word ? usual : word[1] ? 'highest' : 'lowest',
    count: count ? limited(count[0]) : 1,
  };
}

function comparison(scanner: Scanner): Comparison | undefined {
  const match = scanner.take(/^([<>]=|=[<>]|<>|[<>=≤≥]) ?(-?\d+)/);
  return match ? { operator: OPERATORS[match[1]!]!, value: limited(match[2]!) } : undefined;
}

/** A number straight after a rule, as in `r1`, means that face alone. */
function comparisonOr(scanner: Scanner, face: number): Comparison {
  const bare = scanner.isAtSpace ? null : scanner.take(/^\d+/);
  return (!bare && comparison(scanner)) || { operator: '=', value: bare ? limited(bare[0]) : face };
}

export function limited(digits: string): number {
  const value = Number(digits.replace(/,/g, ''));
  return Math.abs(value) <= LIMITS.number ? value || 0 : refuse({ kind: 'large-number' });
}
