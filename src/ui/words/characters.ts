import { collectGraphemes } from 'unicode-segmenter/grapheme';

/** What a person sees as characters: a flag, a family emoji or an accented letter is one. */
export const charactersOf = (text: string): string[] => collectGraphemes(text);

/** At most `most` characters, the last of them an ellipsis if any were cut. */
export function shortened(text: string, most: number): string {
  const characters = charactersOf(text);
  return characters.length > most
    ? `${characters
        .slice(0, most - 1)
        .join('')
        .trimEnd()}…`
    : text;
}

/**
 * Breaks text that is longer than a line in two, between words or terms where it can. The second
 * part always fits, so whatever must be cut is in the middle and the end still shows.
 */
export function inTwoLines(text: string, lineLength: number): string[] {
  const characters = charactersOf(text);
  const { length } = characters;
  if (length <= lineLength) return [text];
  const [at = Math.max(length >> 1, length - lineLength)] = characters
    .flatMap((character, index) => (/[ +-]/.test(character) ? index + 1 : []))
    .filter((index) => index < length && length - index <= lineLength)
    .sort((a, b) => Math.abs(2 * a - length) - Math.abs(2 * b - length));
  return [characters.slice(0, at).join(''), characters.slice(at).join('')];
}
