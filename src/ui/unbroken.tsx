import type { ReactNode } from 'react';

const NO_BREAK_SPACE = '\u00A0';
const ZERO_WIDTH_SPACE = '\u200B';

/** The children of a `Text` whose lines may break after each piece, and nowhere inside one. */
export function unbroken(pieces: readonly string[]): ReactNode {
  return pieces.map((piece) => piece.replace(/ (?!$)/g, NO_BREAK_SPACE)).join(ZERO_WIDTH_SPACE);
}
