import {
  type BracesTerm,
  type DiceTerm,
  type Formula,
  type Term,
  diceTermsOf,
  leavesOf,
  signOf,
} from '../formula';
import { MAX_SIDES, type Sides, rangeOf } from '../sides';
import { sumOf } from '../sum';
import { checkFormula } from './check';
import { LIMITS, type NotationError, Refusal, refuse } from './errors';
import { limited, parseRules } from './parseRules';
import { Scanner } from './scanner';

export type ParsedNotation =
  { formula: Formula; error?: never } | { formula?: never; error: NotationError };

/** A count, the die letter of English, German, Swedish, Polish or Russian, and the sides. */
const dicePattern = (number: string) =>
  new RegExp(`^(${number})? ?([dwtkкд]) ?(${number}|%|f)`, 'i');

/** Inside braces a comma separates sums, so it cannot also group thousands. */
const WITH_THOUSANDS = '\\d{1,3}(?:,\\d{3})+(?!\\d)|\\d+';
const OUTSIDE_BRACES = {
  dice: dicePattern(WITH_THOUSANDS),
  number: new RegExp(`^(${WITH_THOUSANDS})`),
  plus: /^((, ?)?(\+|&|(and|plus)\b)|,)/i,
};
const INSIDE_BRACES = { dice: dicePattern('\\d+'), number: /^\d+/, plus: /^(\+|&|(and|plus)\b)/i };

const MINUS = /^([-−–—]|minus\b)/i;
const ARITHMETIC = /^([*×/÷^%]|(x|times) ?\d|\.\d)/i;
const WORD = /^[a-zÀ-ÖØ-öø-\u1FFF\u3040-\uD7FF]+(['’][a-z]+)?/i;
const ADVANTAGE = /^(with )?(dis(adv(antage)?)?|adv(antage)?)\b/i;

/** Someone who writes one of these after dice means a rule, so it is never taken for a label. */
const RULE_WORD =
  /^(keep|drop|re-?roll(s|ing)?|re|explod(e|es|ing)|high(est|er)?|low(est|er)?|best|worst|half|halved|doubled?|twice|times|x|vs|versus|or|per|each|min|max|sort(ed)?|[b-z]|s[ad]|uo|c[sf]|ex|rr|dc|tn|mod|hits|success(es)?|penalty|crit(ical)?)$/i;

interface Context {
  scanner: Scanner;
  depth: number;
  patterns: typeof INSIDE_BRACES;
}

/** Reads notation as people write or paste it. What it cannot be sure of is an error. */
export function parseNotation(text: string): ParsedNotation {
  try {
    if (text.length > LIMITS.length) refuse({ kind: 'too-long' });
    const scanner = new Scanner(text);
    if (scanner.rest === '') refuse({ kind: 'empty' });
    const repeat = Number(scanner.take(/^(\d+) ?[x×#]/i)?.[1] ?? 1);
    const terms = sum({ scanner, depth: 0, patterns: OUTSIDE_BRACES });
    if (scanner.rest !== '') refuseRest(scanner);
    unifyLabels(terms);
    const error = checkFormula({ repeat, terms });
    return error ? { error } : { formula: { repeat, terms } };
  } catch (thrown) {
    if (thrown instanceof Refusal) return { error: thrown.error };
    throw thrown;
  }
}

function sum(context: Context): Term[] {
  const { scanner, patterns, depth } = context;
  if (depth > LIMITS.depth) refuse({ kind: 'too-deep' });
  const terms: Term[] = [];
  scanner.take(/^\+/);
  do {
    const subtracted = scanner.take(MINUS);
    const added = operand(context);
    if (subtracted) for (const term of added) term.negative = !term.negative || undefined;
    terms.push(...added);
    advantage(scanner, terms);
    label(context, added, terms);
    advantage(scanner, terms);
  } while (
    scanner.take(patterns.plus) ||
    scanner.sees(MINUS) ||
    (scanner.isAtSpace && scanner.sees(patterns.dice))
  );
  return terms;
}

/** Round brackets only group, so they give their terms and leave no trace. */
function operand(context: Context): Term[] {
  const { scanner, patterns, depth } = context;
  if (scanner.take(/^\(/)) return closed(scanner, ')', sum({ ...context, depth: depth + 1 }));
  if (patterns === INSIDE_BRACES && scanner.sees(/^\{/)) refuse({ kind: 'too-deep' });
  if (scanner.take(/^\{/)) return [braces({ scanner, depth: depth + 1, patterns: INSIDE_BRACES })];
  const dice = scanner.take(patterns.dice);
  if (dice) return [diceTerm(scanner, dice)];
  const number = scanner.take(patterns.number);
  if (number) {
    const value = limited(number[0]);
    return scanner.sees(/^\(/)
      ? afterAverage(value, operand(context))
      : [{ kind: 'number', value }];
  }
  if (scanner.sees(/^($|[+,)}])/)) refuse({ kind: 'missing-term' });
  const name = scanner.position > 0 && /^([@$]\{?|[<[])?[a-z][^+\-−,)]*/i.exec(scanner.rest);
  return name ? refuse({ kind: 'placeholder', text: name[0].trim() }) : refuseRest(scanner);
}

function diceTerm(
  scanner: Scanner,
  [text, count = '1', letter, written]: RegExpExecArray,
): DiceTerm {
  const term: DiceTerm = {
    kind: 'dice',
    count: Number(count.replace(/,/g, '')),
    sides: sidesFrom(written!),
  };
  if (term.count === 0) refuse({ kind: 'no-dice', text });
  parseRules(scanner, term, letter);
  return term;
}

function sidesFrom(written: string): Sides {
  if (/f/i.test(written)) return 'F';
  if (written === '%') return 100;
  const sides = /^00+$/.test(written) ? 10 ** written.length : Number(written.replace(/,/g, ''));
  return sides >= 2 && sides <= MAX_SIDES
    ? sides
    : refuse({ kind: 'unknown-die', text: `d${written}` });
}

function braces(context: Context): BracesTerm {
  const { scanner } = context;
  const term: BracesTerm = { kind: 'braces', sums: [] };
  do term.sums.push(sum(context));
  while (scanner.take(/^,/));
  parseRules(scanner, closed(scanner, '}', term));
  return term;
}

function closed<Inside>(scanner: Scanner, bracket: string, inside: Inside): Inside {
  if (scanner.rest === '') refuse({ kind: 'unclosed', text: bracket });
  return scanner.take(new RegExp(`^\\${bracket}`)) ? inside : refuseRest(scanner);
}

/** Books print `10 (2d6 + 3)`. A number that is not near the average may have been a multiplier. */
function afterAverage(printed: number, terms: Term[]): Term[] {
  const mean = sumOf(
    leavesOf(terms).map((term) => {
      if (term.kind === 'number') return signOf(term) * term.value;
      const { lowest, highest } = rangeOf(term.sides);
      return (signOf(term) * term.count * (lowest + highest)) / 2;
    }),
  );
  return Math.abs(printed - mean) <= Math.max(1, mean / 4)
    ? terms
    : refuse({ kind: 'arithmetic', text: `${printed} (…)` });
}

/** In `d20 + 1d4 + 5 adv`, the word belongs to the d20. With no d20, it goes to the last dice. */
function advantage(scanner: Scanner, terms: Term[]): void {
  const word = scanner.take(ADVANTAGE);
  if (!word) return;
  const dice = terms.filter((term) => term.kind === 'dice');
  const term = dice.findLast(({ sides }) => sides === 20) ?? dice.at(-1);
  const most = term?.sides === 20 ? 2 : 1;
  if (!term || term.count > most || term.keep || term.drop)
    refuse({ kind: 'misplaced-rule', text: word[2]! });
  term.count = 2;
  term.keep = { end: /^d/i.test(word[2]!) ? 'lowest' : 'highest', count: 1 };
}

/** A label goes on the dice just `added`. A bare word after a number goes on the dice before it. */
function label(context: Context, added: Term[], terms: Term[]): void {
  const bracketed = context.scanner.take(/^\[([^[\]]*)\]/)?.[1]?.trim();
  const text = bracketed ?? words(context);
  if (!text) return;
  if (text.length > LIMITS.labelLength) refuse({ kind: 'long-label' });
  const unlabelled = (some: Term[]) => diceTermsOf(some).filter((term) => term.label === undefined);
  const before = bracketed
    ? []
    : unlabelled(terms.filter(({ kind }) => kind !== 'number').slice(-1));
  const candidates =
    diceTermsOf(added).length > 0 ? [unlabelled(added)] : [before, leavesOf(added)];
  const targets =
    candidates.find(({ length }) => length > 0) ?? refuse({ kind: 'misplaced-rule', text });
  for (const term of targets) term.label = text;
}

function words({ scanner, patterns }: Context): string {
  const found: string[] = [];
  const stops = [patterns.plus, patterns.dice, MINUS, ARITHMETIC, ADVANTAGE];
  while (scanner.isAtSpace && !stops.some((pattern) => scanner.sees(pattern))) {
    const word = scanner.take(WORD)?.[0];
    if (!word) break;
    if (RULE_WORD.test(word)) refuse({ kind: 'unknown-rule', text: word });
    if (!/^(damage|dmg)$/i.test(word)) found.push(word);
  }
  return found.join(' ');
}

/** Labels that differ only in letter case are one group, spelt as it was first written. */
function unifyLabels(terms: Term[]): void {
  const labelled = leavesOf(terms).filter((term) => term.label !== undefined);
  for (const term of labelled) {
    term.label = labelled.find(
      (each) => each.label!.toLowerCase() === term.label!.toLowerCase(),
    )!.label;
  }
}

function refuseRest(scanner: Scanner): never {
  const text = scanner.rest;
  if (scanner.sees(ARITHMETIC)) refuse({ kind: 'arithmetic', text });
  if (scanner.sees(/^\[[^\]]*$/)) refuse({ kind: 'unclosed', text: ']' });
  if (scanner.position > 0 && scanner.sees(/^[\d({]/)) refuse({ kind: 'missing-sign', text });
  if (scanner.position > 0 && scanner.sees(/^([<>=≤≥!]|[kd][hl]|ro?[<>=\d]|f[<>=\d])/i))
    refuse({ kind: 'misplaced-rule', text });
  return refuse({ kind: 'not-notation', text });
}
