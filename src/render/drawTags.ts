import type { SkCanvas } from '@shopify/react-native-skia';
import { DIE_COLORS } from '../dice/dieColor';
import type { BodyKind } from '../dice/dieType';
import { dot, vec3 } from '../physics/vector';
import { modelOf } from '../throw/dieModel';
import { type Brush, effectOf, fill, squareAround } from './brush';
import { type Camera, project } from './camera';
import { PAIR_LETTERS, cellOf } from './glyphs';
import type { Placement } from './placement';
import type { Scene } from './scene';
import { BADGE } from './shaders/badge';
import { TAG } from './shaders/tag';

/** A disc's radius in units of its die, and the least that can be read, in points. */
const RADIUS = 0.15;
const MIN_RADIUS = 5;

/** How far from the middle of the top face a disc starts, in units of the die: past the numeral. */
const CLEARANCES: Record<BodyKind, number> = {
  d2: 0.3,
  d4: 0.36,
  d6: 0.385,
  d8: 0.27,
  d10: 0.16,
  d12: 0.27,
  d20: 0.23,
  tens: 0.125,
  units: 0.125,
};

/** A d10's numeral sits low on its face, so a disc under it must be farther out than one over it. */
const CLEARANCE_BELOW_D10 = 0.3;

const FIRST_LETTER = cellOf(PAIR_LETTERS[0]!);

export function drawBadges(
  brush: Brush,
  canvas: SkCanvas,
  { bodies, pixelRatio }: Scene,
  placements: Placement[],
  count: number,
  camera: Camera,
): void {
  for (let index = 0; index < count; index++) {
    const placement = placements[index]!;
    const { color, badged, dimmed, pair, kind } = bodies[placement.body]!;
    if (!color || !badged || dimmed) continue;
    const { x, y, radius } =
      pair === null
        ? discOf(placement, camera, kind === 'd6' ? Math.PI / 4 : 0)
        : discOf(placement, camera, Math.PI, CLEARANCE_BELOW_D10);
    const uniforms = [x, y, radius, 1 / (radius * pixelRatio), DIE_COLORS.indexOf(color)];
    fill(brush, canvas, squareAround(x, y, radius), effectOf(brush, BADGE).makeShader(uniforms));
  }
}

/** Tags each half of a d100. The halves are neighbours among the bodies, and share one shader. */
export function drawTags(
  brush: Brush,
  canvas: SkCanvas,
  { bodies, pixelRatio }: Scene,
  placements: Placement[],
  count: number,
  camera: Camera,
): void {
  for (let index = 0; index < count; index++) {
    const { pair } = bodies[placements[index]!.body]!;
    if (pair === null) continue;
    const first = discOf(placements[index]!, camera);
    const paired = index + 1 < count && bodies[placements[index + 1]!.body]!.pair === pair;
    const second = paired ? discOf(placements[++index]!, camera) : first;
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

/** A disc on the die itself, `angle` clockwise from the numeral's top, where it hides no result. */
function discOf(
  { kind, x, y, z, turn, zoom, scale }: Placement,
  camera: Camera,
  angle = 0,
  clearance = CLEARANCES[kind],
) {
  const [east, north, up] = [0, 1, 2].map((row) => vec3(turn[row], turn[row + 3], turn[row + 6]));
  const { labels, shape } = modelOf(kind);
  const { upright } = labels.reduce((top, each) =>
    dot(each.direction, up!) > dot(top.direction, up!) ? each : top,
  );
  const face = project(camera, x, y, z + shape.innerRadius * scale);
  const radius = Math.max(RADIUS * zoom, MIN_RADIUS * scale);
  const offset = clearance * zoom + radius;
  const bearing = Math.atan2(dot(upright, east!), dot(upright, north!)) + angle;
  return { x: face.x + offset * Math.sin(bearing), y: face.y - offset * Math.cos(bearing), radius };
}
