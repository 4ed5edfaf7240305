import { MAX_STORED_NAME } from '../storage/schemas';
import { charactersOf, shortened } from '../ui/words/characters';

/** Of a set or a bag, in what a person sees as characters. */
export const MAX_NAME_LENGTH = 40;

/** A name is one line with single spaces. One with nothing to see is no name. */
export function cleanName(text: string): string | undefined {
  return /[^\s\u00AD\u200B-\u200F\u2060]/.test(text) ? text.replace(/\s+/g, ' ').trim() : undefined;
}

/** Text too long to store, such as a letter under hundreds of accents, counts every mark. */
export function lengthOf(name = ''): number {
  return name.length > MAX_STORED_NAME ? name.length : charactersOf(name).length;
}

export const isTooLong = (name: string | undefined): boolean => lengthOf(name) > MAX_NAME_LENGTH;

/** The name cut to length, with a number after it if it is taken. */
export function freeName(wanted: string, taken: readonly (string | undefined)[]): string {
  for (let number = 1; ; number++) {
    const suffix = number > 1 ? ` ${number}` : '';
    const stem = wanted.slice(0, MAX_STORED_NAME - suffix.length);
    const name = shortened(stem, MAX_NAME_LENGTH - suffix.length) + suffix;
    if (!taken.includes(name)) return name;
  }
}
