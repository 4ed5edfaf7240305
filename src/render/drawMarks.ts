import type { SkCanvas } from '@shopify/react-native-skia';
import { type Brush, effectOf, fill } from './brush';
import { PAIR_LETTERS, cellOf } from './glyphs';
import type { Placement } from './placement';
import type { Flourish } from './scene';
import { FLOURISH, FLOURISH_REACH } from './shaders/flourish';
import { TAG } from './shaders/tag';

/** A tag's radius in units of its die, and the least that can be read, in points. */
const TAG_RADIUS = 0.17;
const MIN_TAG_RADIUS = 7;

const FIRST_LETTER = cellOf(PAIR_LETTERS[0]!);

export function drawFlourish(
  brush: Brush,
  canvas: SkCanvas,
  { kind, progress }: Flourish,
  { viewX, viewY, zoom }: Placement,
  pixelRatio: number,
): void {
  const uniforms = [viewX, viewY, zoom, 1 / (zoom * pixelRatio), progress, kind === 'max' ? 1 : 0];
  const shader = effectOf(brush, FLOURISH).makeShader(uniforms);
  fill(brush, canvas, squareAround(viewX, viewY, FLOURISH_REACH * zoom), shader);
}

/** The tag hangs at the die's lower right, clear of the upward numeral and inside the die's box. */
export function drawTag(
  brush: Brush,
  canvas: SkCanvas,
  pair: number,
  { box, zoom, scale }: Placement,
  pixelRatio: number,
): void {
  const radius = Math.max(TAG_RADIUS * zoom, MIN_TAG_RADIUS * scale);
  const x = box.x + box.width - radius;
  const y = box.y + box.height - radius;
  const uniforms = [x, y, radius, 1 / pixelRatio, FIRST_LETTER + pair, pair];
  const shader = effectOf(brush, TAG).makeShaderWithChildren(uniforms, brush.atlas);
  fill(brush, canvas, squareAround(x, y, radius), shader);
}

function squareAround(x: number, y: number, reach: number) {
  return { x: x - reach, y: y - reach, width: 2 * reach, height: 2 * reach };
}
