import { readFileSync } from 'node:fs';
import type { CanvasKit, Font } from 'canvaskit-wasm';

/** Ink is measured in whole pixels, so it is measured large. */
const MEASURING_SIZE = 250;

/** The numerals' typeface, sized so that a 1 is `digitHeight` tall. */
export function numeralFont(kit: CanvasKit, digitHeight: number): Font {
  const file = new Uint8Array(readFileSync('assets/fonts/BreeSerif-Regular.ttf'));
  const font = new kit.Font(kit.Typeface.MakeTypefaceFromData(file.buffer), MEASURING_SIZE);
  font.setHinting(kit.FontHinting.None);
  font.setSubpixel(true);
  font.setLinearMetrics(true);
  font.setSize((digitHeight * MEASURING_SIZE) / -inkOf(font, '1').top);
  return font;
}

/** Where a character's ink is, from the point at which it is drawn. */
export function inkOf(font: Font, character: string) {
  const [left = 0, top = 0, right = 0] = font.getGlyphBounds(font.getGlyphIDs(character));
  return { character, left, top, width: right - left };
}
