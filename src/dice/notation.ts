import { DIE_TYPES, type DieType, MAX_BODIES, bodyKindsOf } from './dieType';

export type NotationError =
  | { kind: 'too-long' | 'empty' | 'subtraction' | 'missing-term' }
  | { kind: 'modifier' | 'not-notation' | 'unknown-die' | 'no-dice'; text: string }
  | { kind: 'too-many'; withD100: boolean };

export type ParsedNotation = { ok: true; types: DieType[] } | { ok: false; error: NotationError };

export const MAX_NOTATION_LENGTH = 200;

const TERM = /^(\d*)\s*d\s*(\d+|%)$/;

/** Smaller dice first: `2d6+1d20`. */
export function formatNotation(types: readonly DieType[]): string {
  return DIE_TYPES.map((type) => ({ type, count: types.filter((each) => each === type).length }))
    .filter(({ count }) => count > 0)
    .map(({ type, count }) => `${count}${type}`)
    .join('+');
}

/** Reads notation as people write it: `8D6`, `d20 + 2 d6`, `d%`, `2d6, d4`, `d20 d6`. */
export function parseNotation(text: string): ParsedNotation {
  if (text.length > MAX_NOTATION_LENGTH) {
    return refuse({ kind: 'too-long' });
  }
  const clean = text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
  if (clean === '') return refuse({ kind: 'empty' });
  if (/[-−–]/.test(clean)) return refuse({ kind: 'subtraction' });

  const groups: { type: DieType; count: number }[] = [];
  // A space after a complete die separates terms as a plus does.
  const terms = clean.replace(/(d ?(?:\d+|%)) (?=[\dd])/g, '$1+').split(/[+,]/);
  for (const term of terms.map((each) => each.trim())) {
    if (term === '') return refuse({ kind: 'missing-term' });
    if (/^\d+$/.test(term) && terms.length > 1) {
      return refuse({ kind: 'modifier', text: term });
    }
    const [, count = '', sides] = TERM.exec(term) ?? [];
    if (sides === undefined) return refuse({ kind: 'not-notation', text: term });
    const name = sides === '%' ? 'd100' : `d${sides}`;
    const type = DIE_TYPES.find((each) => each === name);
    if (!type) return refuse({ kind: 'unknown-die', text: name });
    if (count !== '' && Number(count) === 0) return refuse({ kind: 'no-dice', text: term });
    groups.push({ type, count: count === '' ? 1 : Number(count) });
  }

  const bodies = groups.reduce((sum, { type, count }) => sum + count * bodyKindsOf(type).length, 0);
  if (bodies > MAX_BODIES) {
    return refuse({ kind: 'too-many', withD100: groups.some(({ type }) => type === 'd100') });
  }
  return { ok: true, types: groups.flatMap(({ type, count }) => Array<DieType>(count).fill(type)) };
}

function refuse(error: NotationError): ParsedNotation {
  return { ok: false, error };
}
