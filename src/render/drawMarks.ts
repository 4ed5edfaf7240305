import type { SkCanvas } from '@shopify/react-native-skia';
import { type Brush, effectOf, fill } from './brush';
import { PAIR_LETTERS, cellOf } from './glyphs';
import type { Placement } from './placement';
import type { Flourish, Scene } from './scene';
import { FLOURISH, FLOURISH_REACH } from './shaders/flourish';
import { TAG } from './shaders/tag';

/** A tag's radius in units of its die, and the least that can be read, in points. */
const TAG_RADIUS = 0.16;
const MIN_TAG_RADIUS = 5.5;

/** A tag keeps this far from its die's centre, in units of the die, to clear the upward numeral. */
const TAG_CLEARANCE = 0.3;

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

/** Tags each half of a d100. The halves are neighbours among the bodies, and share one shader. */
export function drawTags(
  brush: Brush,
  canvas: SkCanvas,
  { bodies, pixelRatio }: Scene,
  placements: Placement[],
  count: number,
): void {
  for (let index = 0; index < count; index++) {
    const { pair } = bodies[placements[index]!.body]!;
    if (pair === null) continue;
    const first = tagOf(placements[index]!);
    const paired = index + 1 < count && bodies[placements[index + 1]!.body]!.pair === pair;
    const second = paired ? tagOf(placements[++index]!) : first;
    const uniforms = [
      first.x,
      first.y,
      first.radius,
      second.x,
      second.y,
      second.radius,
      1 / pixelRatio,
      FIRST_LETTER + pair,
      pair,
    ];
    const shader = effectOf(brush, TAG).makeShaderWithChildren(uniforms, brush.atlas);
    fill(brush, canvas, squareAround(first.x, first.y, first.radius), shader);
    if (paired) canvas.drawRect(squareAround(second.x, second.y, second.radius), brush.paint);
  }
}

/** A tag hangs at its die's lower right. */
function tagOf({ viewX, viewY, zoom, scale }: Placement) {
  const radius = Math.max(TAG_RADIUS * zoom, MIN_TAG_RADIUS * scale);
  const offset = (TAG_CLEARANCE * zoom + radius) * Math.SQRT1_2;
  return { x: viewX + offset, y: viewY + offset, radius };
}

function squareAround(x: number, y: number, reach: number) {
  return { x: x - reach, y: y - reach, width: 2 * reach, height: 2 * reach };
}
