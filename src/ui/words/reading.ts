import { type Formula, type Term, choicesIn, isPlainSum, signOf } from '../../dice/formula';
import type { Note } from '../../dice/notes';
import type { Reading } from '../../dice/readings';
import { D66, typeWith } from '../../dice/sides';
import { sumOf } from '../../dice/sum';
import { describeComparison } from './formula';

export const signed = (number: number): string => (number < 0 ? `−${-number}` : `+${number}`);

/** A repeated roll's numbers are sorted from the highest. */
export function formatReading({ values }: Pick<Reading, 'values'>): string {
  return [...values].sort((a, b) => b - a).join(', ');
}

/** A few words to stand over the number: `Higher +7`, `Hits on 5+`. */
export function labelReading({ formula, withHeld }: Omit<Reading, 'values'>): string {
  if (formula.repeat > 1) return `${formula.repeat} rolls`;
  const name = nameRule(formula);
  return !withHeld ? name : name ? `${name}, with held` : 'With held';
}

function nameRule({ terms }: Formula): string {
  const names = [...new Set(terms.flatMap((term) => nameTerm(term) ?? []))];
  const bonus = sumOf(
    terms.map((term) => (term.kind === 'number' ? signOf(term) * term.value : 0)),
  );
  const besides = terms.flatMap((term) =>
    term.kind === 'dice' && !nameTerm(term) && (term.negative || names.length > 0)
      ? `${term.negative ? '−' : '+'}${term.count > 1 ? term.count : ''}d${term.sides}`
      : [],
  );
  if (terms.some(({ kind }) => kind === 'number')) besides.push(signed(bonus));
  if (terms.every(isPlainSum)) return '';
  return [names.length > 0 ? names.join(' + ') : 'Sum', ...besides].join(' ');
}

function nameTerm(term: Term): string | undefined {
  if (term.kind === 'number') return undefined;
  const { keep, drop, hit, fail } = term;
  if (hit) return `${fail ? 'Net hits' : 'Hits'} on ${describeComparison(hit)}`;
  if (keep) {
    const stem = keep.end === 'highest' ? 'High' : 'Low';
    return keep.count > 1
      ? `${stem}est ${keep.count}`
      : choicesIn(term) === 2
        ? `${stem}er`
        : `${stem}est`;
  }
  if (drop) return `Drop ${drop.end}${drop.count > 1 ? ` ${drop.count}` : ''}`;
  if (term.kind === 'braces') return undefined;
  if (term.spareTens) return term.spareTens.end === 'lowest' ? 'Bonus die' : 'Penalty die';
  if (term.sides === 'F') return 'Fate';
  if (typeWith(term.sides)) return undefined;
  return term.count > 1 || term.sides === D66
    ? `${term.count}d${term.sides}`
    : `1 to ${term.sides.toLocaleString()}`;
}

const HOW_MANY = [
  'No',
  'One',
  'Two',
  'Three',
  'Four',
  'Five',
  'Six',
  'Seven',
  'Eight',
  'Nine',
  'Ten',
];

export function describeNote(note: Note): string {
  switch (note.kind) {
    case 'natural':
      return `Natural ${note.value}`;
    case 'high':
      return `High ${note.value}`;
    case 'low':
      return `Low ${note.value}`;
    case 'best-three':
      return `Best three ${note.value}`;
    case 'ones':
      return `${HOW_MANY[note.count] ?? `${note.count} ×`} ${note.count === 1 ? '1' : '1s'}`;
    case 'alike':
      return note.count === 2 ? `Double ${note.value}` : `${HOW_MANY[note.count]} ${note.value}s`;
    case 'contest': {
      const wins = note.wins.filter(({ count }) => count > 0);
      const pairs = note.ties + sumOf(wins.map(({ count }) => count));
      if (pairs === 1) return wins[0] ? `${wins[0].label} is higher` : 'Tied';
      const ties = note.ties > 0 ? [`${note.ties} tied`] : [];
      return [...wins.map(({ label, count }) => `${label} wins ${count}`), ...ties].join(', ');
    }
  }
}
