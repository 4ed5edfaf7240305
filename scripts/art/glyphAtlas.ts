import { writeFileSync } from 'node:fs';
import type { Canvas, CanvasKit, Font } from 'canvaskit-wasm';
import { PNG } from 'pngjs';
import { ATLAS, GLYPHS } from '../../src/render/glyphs';
import { inkOf, numeralFont } from './lettering';

/** Glyphs are drawn this many times larger than the atlas, to find their outlines precisely. */
const OVERSAMPLE = 4;
const SIDE = ATLAS.cell * OVERSAMPLE;
const DIGIT = ATLAS.digitHeight * OVERSAMPLE;

/** Two digits are set tight and a little narrow, to fit a triangular face. */
const PAIR_SQUEEZE = 0.9;
const PAIR_GAP = 0.075 * DIGIT;

/** Which of a 3 × 3 grid's places are filled, for one to six pips. */
const PIPS = [[4], [2, 6], [2, 4, 6], [0, 2, 6, 8], [0, 2, 4, 6, 8], [0, 2, 3, 5, 6, 8]];

/** Writes every glyph's signed distance field into one grey PNG, wrapped in JSON for bundling. */
export function writeGlyphAtlas(kit: CanvasKit): void {
  const font = numeralFont(kit, DIGIT);
  const { columns, cell } = ATLAS;
  const atlas = new PNG({
    width: columns * cell,
    height: Math.ceil(GLYPHS.length / columns) * cell,
  });
  atlas.data = Buffer.alloc(atlas.width * atlas.height);
  const surface = kit.MakeSurface(SIDE, SIDE)!;
  GLYPHS.forEach((glyph, index) => {
    const canvas = surface.getCanvas();
    canvas.clear(kit.TRANSPARENT);
    drawGlyph(kit, canvas, font, glyph);
    const pixels = canvas.readPixels(0, 0, {
      width: SIDE,
      height: SIDE,
      alphaType: kit.AlphaType.Premul,
      colorSpace: kit.ColorSpace.SRGB,
      colorType: kit.ColorType.RGBA_8888,
    })!;
    const corner = Math.floor(index / columns) * cell * atlas.width + (index % columns) * cell;
    distanceField(pixels).forEach((row, y) => atlas.data.set(row, corner + y * atlas.width));
  });
  const png = PNG.sync.write(atlas, {
    colorType: 0,
    inputColorType: 0,
    inputHasAlpha: false,
    deflateStrategy: 0,
  });
  writeFileSync('assets/glyphs.json', `{\n  "png": "${png.toString('base64')}"\n}\n`);
}

function drawGlyph(kit: CanvasKit, canvas: Canvas, font: Font, glyph: string): void {
  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  const middle = SIDE / 2;
  const text = glyph.replace('*', '');
  if (glyph.endsWith('*')) {
    const [step, radius] = [0.53 * DIGIT, (text === '1' ? 0.3 : 0.195) * DIGIT];
    for (const place of PIPS[Number(text) - 1]!) {
      const [column, row] = [(place % 3) - 1, Math.floor(place / 3) - 1];
      canvas.drawCircle(middle + column * step, middle + row * step, radius, paint);
    }
    return;
  }
  font.setScaleX(text.length > 1 ? PAIR_SQUEEZE : 1);
  const inks = [...text].map((character) => inkOf(font, character));
  // Even a d6's 6 is marked, since it may lie upside down beside a die that has a 9.
  const underlined = text === '6' || text === '9';
  const baseline = middle + DIGIT * (underlined ? 0.37 : 0.5);
  let x = middle - inks.reduce((sum, ink) => sum + ink.width + PAIR_GAP, -PAIR_GAP) / 2;
  for (const { character, left, width } of inks) {
    canvas.drawText(character, x - left, baseline, paint, font);
    x += width + PAIR_GAP;
  }
  if (underlined) {
    const bar = kit.XYWHRect(
      middle - 0.32 * DIGIT,
      baseline + 0.1 * DIGIT,
      0.64 * DIGIT,
      0.12 * DIGIT,
    );
    canvas.drawRRect(kit.RRectXY(bar, 0.04 * DIGIT, 0.04 * DIGIT), paint);
  }
}

/** Rows of texels, each the distance to the nearest place where alpha crosses one half. */
function distanceField(pixels: ArrayLike<number>): number[][] {
  const inside = (x: number, y: number) => pixels[4 * (y * SIDE + x) + 3]! - 127.5;
  const outline: { x: number; y: number }[] = [];
  for (let y = 0; y < SIDE - 1; y++) {
    for (let x = 0; x < SIDE - 1; x++) {
      const [here, right, below] = [inside(x, y), inside(x + 1, y), inside(x, y + 1)];
      if (here * right < 0) outline.push({ x: x + here / (here - right), y });
      if (here * below < 0) outline.push({ x, y: y + here / (here - below) });
    }
  }
  const reach = ATLAS.spread * OVERSAMPLE;
  const centres = Array.from(
    { length: ATLAS.cell },
    (_, texel) => (texel + 0.5) * OVERSAMPLE - 0.5,
  );
  return centres.map((y) => {
    const nearRow = outline.filter((point) => Math.abs(point.y - y) < reach);
    return centres.map((x) => {
      const distance = Math.min(
        reach,
        ...nearRow.map((point) => Math.hypot(point.x - x, point.y - y)),
      );
      const [left, top] = [Math.floor(x), Math.floor(y)];
      const side =
        inside(left, top) +
        inside(left + 1, top) +
        inside(left, top + 1) +
        inside(left + 1, top + 1);
      return Math.round(127.5 * (1 + (Math.sign(side) * distance) / reach));
    });
  });
}
