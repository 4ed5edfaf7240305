import { type Section, isTallied, sectionsOf, tallyOf } from '../../dice/breakdown';
import type { DieColor } from '../../dice/dieColor';
import type { JudgedDie } from '../../dice/evaluate';
import type { DieResult } from '../../dice/result';
import type { RollEvaluation } from '../../dice/roll';
import { typeWith } from '../../dice/sides';
import { signed } from './reading';

/** The shapes that the tray draws on coloured dice. */
export const SYMBOLS: Record<DieColor, string> = {
  blue: '●',
  yellow: '▲',
  purple: '■',
  green: '◆',
  orange: '▼',
  white: '★',
  black: '✚',
  red: '✕',
};

/** One value in a breakdown, which stands for several dice in a tally. No line breaks inside it. */
export interface Entry {
  /** The title of the section, on its first entry. */
  title: string;
  color?: DieColor;
  dice: JudgedDie[];
  isTally?: boolean;
  /** What follows it: a comma, or the end of its section. */
  separator: string;
}

/** The tens die as it is printed: `00` to `90`. */
export function formatTens(tens: number): string {
  return String(tens).padStart(2, '0');
}

const formatFace = ({ value, tens, units }: DieResult) =>
  tens === undefined ? String(value) : `${formatTens(tens)}+${units}`;

/** The number alone. */
export function formatNumber({ term, value }: JudgedDie): string {
  return term.sides === 'F' && value !== 0 ? signed(value) : String(value);
}

/** `14`, `6!`, or with the faces that it was read from: `47 (40+7)`, `11 (8!+3)`, `+1 (5)`. */
export function formatDie(die: JudgedDie): string {
  const { term, results, exploded } = die;
  const isOwnFace = typeWith(term.sides) !== undefined && term.sides !== 100;
  if (isOwnFace && results.length > 1)
    return `${die.value} (${results.map(formatFace).join('!+')})`;
  const number = formatNumber(die) + (exploded ? '!' : '');
  const faces = results.map((face) => {
    if (face.type !== 'd10' || results.length === 1) return formatFace(face);
    // As a digit, a d10 is what is printed on it.
    return term.spareTens ? `spare ${formatTens((face.value % 10) * 10)}` : face.value % 10;
  });
  return isOwnFace ? number : `${number} (${faces.join(', ')})`;
}

/** The faces that a die showed before its result, or nothing. */
export function formatReplaced({ replaced }: JudgedDie): string {
  return replaced.map(({ value }) => value).join(', ');
}

export function colorOf(section: Section): DieColor | undefined {
  return section.kind === 'group' ? section.group.color : undefined;
}

export function titleOf(section: Section): string {
  if (section.kind === 'sides') return `${section.negative ? '−' : ''}d${section.sides}`;
  if (section.kind === 'repetition') return `#${section.number}: ${section.value}`;
  const { label, color, dice, subtotal, bonus } = section.group;
  if (!color) return `${label} ${bonus}`;
  const name = `${SYMBOLS[color]} ${label}`;
  if (bonus !== 0) return `${name} ${subtotal}${signed(bonus)} = ${subtotal + bonus}`;
  if (dice[0]?.term.hit) return `${name} ${subtotal} ${subtotal === 1 ? 'hit' : 'hits'}`;
  return dice.length > 1 ? `${name} ${subtotal}` : name;
}

/** A roll's dice, without the held ones. Where `mayTally`, many of one kind are listed by face. */
export function entriesOf(evaluation: RollEvaluation, mayTally = false): Entry[] {
  const entries = sectionsOf(evaluation).flatMap((section): Entry[] => {
    const color = colorOf(section);
    if (section.dice.length === 0) return [{ title: titleOf(section), dice: [], separator: ' · ' }];
    const thrown = section.dice.filter(({ slots }) => !evaluation.held.includes(slots[0]!));
    const isTally = mayTally && isTallied(thrown);
    const listed = isTally ? tallyOf(thrown) : thrown.map((die) => [die]);
    const [open, close] = section.kind === 'repetition' ? [' (', ')'] : [': ', ''];
    return listed.map((dice, index) => ({
      title: index === 0 ? titleOf(section) + open : '',
      color,
      dice,
      isTally,
      separator: index < listed.length - 1 ? ', ' : `${close} · `,
    }));
  });
  return entries.map((entry, index) =>
    index < entries.length - 1
      ? entry
      : { ...entry, separator: entry.separator.replace(' · ', '') },
  );
}

/** `d20: 14 · d6: 3, 5`, as plain text that says in words what the screen strikes out. */
export function formatBreakdown(evaluation: RollEvaluation): string {
  return entriesOf(evaluation)
    .map(({ title, dice: [die], separator }) => {
      if (!die) return title + separator;
      const was = die.replaced.length > 0 ? ` (was ${formatReplaced(die)})` : '';
      return title + formatDie(die) + was + (die.dropped ? ' (dropped)' : '') + separator;
    })
    .join('');
}
