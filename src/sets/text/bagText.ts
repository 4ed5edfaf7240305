import { diceTermsOf } from '../../dice/formula';
import { isDamage } from '../../dice/groups';
import { cleanName } from '../names';
import type { NewSet } from '../sets';
import { type ReadLine, hasDice, hasSeparator, readLine, undecorated, writeLine } from './line';

export const MAX_PASTED = { characters: 50_000, lines: 200 };

/** `number` counts from 1, empty lines included. */
export type PastedLine = ReadLine & { number: number; text: string };

export interface PastedBag {
  title?: string;
  lines: PastedLine[];
}

/** An empty line, a rule, or a table's or a code block's border. */
const FILLER = /^[-=_*|:`~\s\u200B]*$/;

const TITLE_MARK = /^#+\s+/;

/** A spreadsheet quotes a cell that has line breaks. They move to the row's end, so later lines keep their numbers. */
const QUOTED_ROW = /^"[^"]*"[\t,;].*/gm;

export function writeBag(title: string | undefined, sets: readonly NewSet[]): string {
  return [...(title ? [`# ${title}`] : []), ...sets.map(writeLine)].join('\n');
}

/** Reads a list of sets as people have it. Gives nothing for text that is past the limits. */
export function readBag(pasted: string): PastedBag | undefined {
  if (pasted.length > MAX_PASTED.characters) return undefined;
  const written = pasted
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(QUOTED_ROW, (row) => row.replace(/\n/g, ' ') + row.replace(/[^\n]/g, ''))
    .split('\n')
    .map((text, index) => ({ number: index + 1, text: text.trim() }))
    .filter(({ text }) => !FILLER.test(text));
  if (written.length > MAX_PASTED.lines) return undefined;

  const lines = written.map((line) => ({ ...line, ...readLine(line.text) }));
  const title = startsWithTitle(lines) ? titleIn(lines.shift()!.text) : undefined;
  if (lines[0] && namesColumns(lines[0].text)) lines.shift();
  return { title, lines };
}

function titleIn(text: string): string | undefined {
  return cleanName(
    TITLE_MARK.test(text) ? text.replace(TITLE_MARK, '') : undecorated(text).replace(/:$/, ''),
  );
}

const namesColumns = (text: string) =>
  /[\t|,;:] ?"?(dice|notation|rolls?|formula|damage)"?[\s|]*$/i.test(text) && !hasDice(text);

function startsWithTitle([first, ...others]: readonly PastedLine[]): boolean {
  if (!first) return false;
  const { text, set, number } = first;
  if (TITLE_MARK.test(text)) return true;
  if (!others[0] || namesColumns(text)) return false;
  if (undecorated(text).endsWith(':')) return true;
  // "Character: Thorin" is told from a faulty set by the gap under it.
  if (!set) return !hasDice(text) && (!hasSeparator(text) || others[0].number > number + 1);
  // "My d20 rolls" could be a d20 labelled "rolls", but it is not written like the sets under it.
  return (
    !hasSeparator(text) &&
    !text.includes('[') &&
    hasSeparator(others[0].text) &&
    diceTermsOf(set.formula.terms).some(({ label }) => label && !isDamage(label))
  );
}
