import {
  type DiceTerm,
  type Formula,
  type Selection,
  type Term,
  diceTermsOf,
  mapDice,
  signOf,
  withoutBraces,
} from './formula';
import { rangeOf } from './sides';
import { sumOf } from './sum';

// The changes to a formula that a player can make with buttons, knowing no notation.

export type ReadingChoice = 'sum' | 'highest' | 'lowest' | 'drop-lowest';

const SELECTIONS: Record<ReadingChoice, Selection> = {
  sum: {},
  highest: { keep: { end: 'highest', count: 1 } },
  lowest: { keep: { end: 'lowest', count: 1 } },
  'drop-lowest': { drop: { end: 'lowest', count: 1 } },
};

const countOf = (dice: readonly DiceTerm[]) => sumOf(dice.map(({ count }) => count));
const highestOf = ({ sides }: DiceTerm) => rangeOf(sides).highest;
const isBonus = (term: Term) => term.kind === 'number' && term.label === undefined;

function withoutSelections(terms: readonly Term[]): Term[] {
  return mapDice(withoutBraces(terms), ({ keep, drop, hit, fail, ...rest }) => rest);
}

/** The dice to choose among: the largest if there are several, as with two d20 and a d4, or else all. */
function poolOf(terms: readonly Term[]): DiceTerm[] {
  const added = diceTermsOf(terms).filter(({ negative }) => !negative);
  const largest = added.filter((term) => highestOf(term) === Math.max(...added.map(highestOf)));
  return countOf(largest) > 1 ? largest : added;
}

/** The choices that suit these dice. */
export function choicesFor({ terms }: Formula): ReadingChoice[] {
  const count = countOf(poolOf(withoutSelections(terms)));
  if (count < 2) return ['sum'];
  return count === 2 ? ['sum', 'highest', 'lowest'] : ['sum', 'highest', 'lowest', 'drop-lowest'];
}

export function withChoice(formula: Formula, choice: ReadingChoice): Formula {
  const terms = withoutSelections(formula.terms);
  const pool = poolOf(terms);
  if (choice === 'sum' || !pool[0]) return { ...formula, terms };
  const whole = pool.length === 1 ? pool[0] : { kind: 'braces' as const, sums: [pool] };
  return {
    ...formula,
    terms: terms.flatMap((term): Term[] => {
      if (term === pool[0]) return [{ ...whole, ...SELECTIONS[choice] }];
      return pool.some((each) => each === term) ? [] : [term];
    }),
  };
}

/** The numbers that hits could be counted from. Games count hits on dice of one type, up to the d20. */
export function hitTargetsFor({ terms }: Formula): number[] {
  const [faces = 0, ...others] = new Set(diceTermsOf(terms).map(highestOf));
  return faces > 20 || others.length > 0
    ? []
    : Array.from({ length: faces - 1 }, (_, index) => index + 2);
}

export function withHits(formula: Formula, least: number): Formula {
  const hit = { operator: '>=', value: least } as const;
  return {
    ...formula,
    terms: mapDice(withoutSelections(formula.terms), (term) => ({ ...term, hit })),
  };
}

/** The number that the formula ends with. */
export function bonusOf({ terms }: Formula): number {
  const last = terms.findLast(isBonus);
  return last?.kind === 'number' ? signOf(last) * last.value : 0;
}

export function withBonus(formula: Formula, bonus: number): Formula {
  const terms = [...formula.terms];
  const found = terms.findLastIndex(isBonus);
  const term: Term = { kind: 'number', value: Math.abs(bonus), negative: bonus < 0 };
  terms.splice(found < 0 ? terms.length : found, 1, ...(bonus === 0 ? [] : [term]));
  return { ...formula, terms };
}

/** Whether a die on its highest face is thrown again, with both counting. */
export function withExplosions(formula: Formula, wanted: boolean): Formula {
  const terms = mapDice(formula.terms, (term) => ({
    ...term,
    explode: wanted
      ? { on: { operator: '=', value: highestOf(term) }, compound: false }
      : undefined,
  }));
  return { ...formula, terms };
}

/** Whether a die on its lowest face is thrown once more. */
export function withRerolls(formula: Formula, wanted: boolean): Formula {
  const terms = mapDice(formula.terms, (term) => ({
    ...term,
    reroll: wanted
      ? { on: { operator: '=', value: rangeOf(term.sides).lowest }, once: true }
      : undefined,
  }));
  return { ...formula, terms };
}
