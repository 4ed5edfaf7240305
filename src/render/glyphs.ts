/** The layout of the atlas in `assets/glyphs.json`, which `npm run art` makes from this list. */
export const ATLAS = {
  columns: 8,
  /** The side of one glyph's square, in texels. */
  cell: 80,
  /** The height of a digit, in texels. */
  digitHeight: 44,
  /** A texel holds its distance to the outline: 0 this far outside, and 1 this far inside. */
  spread: 6,
} as const;

/** One for each d100 that fits on the table. I and O would read as numbers. */
export const PAIR_LETTERS = [...'ABCDEFGHJKLMNPR'];

/** `3*` is three pips. Numerals of one digit come first, then those of two. */
export const GLYPHS = [
  ...Array.from({ length: 21 }, (_, number) => String(number)),
  ...['00', '30', '40', '50', '60', '70', '80', '90'],
  ...['1*', '2*', '3*', '4*', '5*', '6*'],
  ...PAIR_LETTERS,
];

export function cellOf(glyph: string): number {
  const cell = GLYPHS.indexOf(glyph);
  if (cell < 0) throw new RangeError(`The atlas has no "${glyph}"`);
  return cell;
}
