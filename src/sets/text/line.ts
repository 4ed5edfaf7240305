import type { NotationError } from '../../dice/notation/errors';
import { formatNotation } from '../../dice/notation/format';
import { parseNotation } from '../../dice/notation/parse';
import { cleanName, isTooLong } from '../names';
import type { NewSet } from '../sets';

export type LineError = NotationError | { kind: 'long-line' | 'long-name' | 'many-columns' };

export type ReadLine = { set: NewSet; error?: never } | { set?: never; error: LineError };

/** Longer than any line that the app writes. */
export const MAX_LINE_LENGTH = 1000;

const BULLET = /^(([-–—*+>]+|\d{1,3}[.)]|\[[ x]\])\s+|[•◦▪▫‣⁃·●○■□☐✓\uF0B7]\s*|-(?![\d({]|d\d))+/i;

/** As a spreadsheet quotes a cell: a quotation mark inside is doubled. */
const QUOTED_NAME = /^"((?:[^"]|"")*)"\s*[:\t,;](.*)$/;

/** The last one that is not inside a label. */
const COLON = /^(.*)[:：](?![^[]*\])(.*)$/;

const DIE = /(\d*d(\d|%|f\b)|\d+[wtkкд]\d)/.source;

/** One that dice follow, and so no part of a comparison. */
const EQUALS = new RegExp(`^(.*?)=( ?[({]?${DIE}.*)$`, 'i');

/** The first dice, with any count, number, sign or bracket that leads up to them. */
const NOTATION_START = new RegExp(`(^|[\\s=,;|])(\\d+( ?[+(x×#] ?|-)|[({"\`] ?|-)*${DIE}`, 'i');

export const hasDice = (text: string): boolean => new RegExp(`(^|[^a-z])${DIE}`, 'i').test(text);

/** Whether the line says plainly where its name ends. */
export const hasSeparator = (line: string): boolean => line.includes('\t') || COLON.test(line);

export const undecorated = (line: string): string =>
  line.replace(/\*\*(.+?)\*\*/g, '$1').replace(BULLET, '');

/** `Name: notation`. A name that would not be read back as it is goes in quotation marks. */
export function writeLine({ name, formula }: NewSet): string {
  const notation = formatNotation(formula);
  const plain = name ? `${name}: ${notation}` : notation;
  const { set } = readLine(plain);
  return set &&
    set.name === name &&
    formatNotation(set.formula) === notation &&
    !/^[#"]/.test(plain)
    ? plain
    : `"${(name ?? '').replace(/"/g, '""')}": ${notation}`;
}

export function readLine(line: string): ReadLine {
  if (line.length > MAX_LINE_LENGTH) return { error: { kind: 'long-line' } };
  const quoted = QUOTED_NAME.exec(line);
  if (quoted) return setFrom(quoted[1]!.replace(/""/g, '"'), quoted[2]!);
  const [left = '', right = '', ...more] = columnsOf(undecorated(line));
  if (more.length > 0) return { error: { kind: 'many-columns' } };
  const read = setFrom(left, right);
  if (read.set || hasDice(right)) return read;
  return hasDice(left) && right.trim() ? setFrom(right, left) : read;
}

function setFrom(written: string, notation: string): ReadLine {
  const name = cleanName(written);
  const { formula, error } = parseNotation(notation.trim());
  if (error) return { error };
  return isTooLong(name) ? { error: { kind: 'long-name' } } : { set: { name, formula } };
}

function columnsOf(line: string): string[] {
  const cells = line.split(line[0] === '|' ? '|' : /:? *\t/).filter((cell) => cell.trim());
  if (cells.length > 1) return cells;
  const text = cells[0]?.trim() ?? '';
  const parts = COLON.exec(text) ?? EQUALS.exec(text);
  if (parts) return parts.slice(1, 3);
  const start = NOTATION_START.exec(text);
  const name = text.slice(0, start?.index ?? 0);
  // Numbers and signs alone are the start of the notation, as in 5 - 1d4.
  if (!start || /^([-+\d\s({x×#]*|[/!]r(oll)?)$/i.test(name)) return ['', text];
  return [name.replace(/[-–—=→,;|\s]+$/, ''), text.slice(start.index + start[1]!.length)];
}
