import { DIE_TYPES, type DieType, MAX_BODIES, bodyKindsOf } from './dieType';

export type ParsedNotation = { ok: true; types: DieType[] } | { ok: false; error: string };

const MAX_NOTATION_LENGTH = 200;

const TERM = /^(\d*)\s*d\s*(\d+|%)$/;
const EXAMPLE = 'Write dice like 2d6+1d20';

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
    return refuse(`Notation can be at most ${MAX_NOTATION_LENGTH} characters long`);
  }
  const clean = text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
  if (clean === '') return refuse(`There are no dice here. ${EXAMPLE}`);
  if (/[-−–]/.test(clean)) return refuse('Nothing can be subtracted: the total is the plain sum');

  const groups: { type: DieType; count: number }[] = [];
  // A space after a complete die separates terms as a plus does.
  const terms = clean.replace(/(d ?(?:\d+|%)) (?=[\dd])/g, '$1+').split(/[+,]/);
  for (const term of terms.map((each) => each.trim())) {
    if (term === '') return refuse(`A die is missing beside a plus or comma. ${EXAMPLE}`);
    if (/^\d+$/.test(term) && terms.length > 1) {
      return refuse(`+${term} is a modifier, and the total is the plain sum of the dice`);
    }
    const [, count = '', sides] = TERM.exec(term) ?? [];
    if (sides === undefined) return refuse(`“${term}” is not dice notation. ${EXAMPLE}`);
    const name = sides === '%' ? 'd100' : `d${sides}`;
    const type = DIE_TYPES.find((each) => each === name);
    if (!type) return refuse(`There is no ${name}. The dice are ${DIE_TYPES.join(', ')}`);
    if (count !== '' && Number(count) === 0) return refuse(`“${term}” has no dice in it`);
    groups.push({ type, count: count === '' ? 1 : Number(count) });
  }

  const bodies = groups.reduce((sum, { type, count }) => sum + count * bodyKindsOf(type).length, 0);
  if (bodies > MAX_BODIES) {
    const note = groups.some(({ type }) => type === 'd100') ? ', and a d100 counts as 2' : '';
    return refuse(`Too many dice: the table holds ${MAX_BODIES}${note}`);
  }
  return { ok: true, types: groups.flatMap(({ type, count }) => Array<DieType>(count).fill(type)) };
}

function refuse(error: string): ParsedNotation {
  return { ok: false, error };
}
