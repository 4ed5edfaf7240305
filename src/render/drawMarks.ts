import type { SkCanvas } from '@shopify/react-native-skia';
import { dot, vec3 } from '../physics/vector';
import { modelOf } from '../throw/dieModel';
import { type Brush, effectOf, fill } from './brush';
import { type Camera, project } from './camera';
import { PAIR_LETTERS, cellOf } from './glyphs';
import type { Placement } from './placement';
import type { Flourish, Scene } from './scene';
import { FLOURISH, FLOURISH_REACH } from './shaders/flourish';
import { RING, RING_REACH } from './shaders/ring';
import { TAG } from './shaders/tag';

/** A tag's radius in units of its die, and the least that can be read, in points. */
const TAG_RADIUS = 0.15;
const MIN_TAG_RADIUS = 5;

/** A tag starts this far from the middle of the top face, in units of the die: past the numeral. */
const TAG_CLEARANCE = 0.125;

/** Bare felt between a held die's farthest corner and its ring, in units of the die. */
const RING_GAP = 0.04;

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

export function drawRing(
  brush: Brush,
  canvas: SkCanvas,
  { viewX, viewY, zoom, polyhedron }: Placement,
  pixelRatio: number,
): void {
  const radius = (polyhedron.radius + RING_GAP) * zoom;
  const shader = effectOf(brush, RING).makeShader([
    viewX,
    viewY,
    radius,
    1 / (radius * pixelRatio),
  ]);
  fill(brush, canvas, squareAround(viewX, viewY, RING_REACH * radius), shader);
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
    const first = tagOf(placements[index]!, camera);
    const paired = index + 1 < count && bodies[placements[index + 1]!.body]!.pair === pair;
    const second = paired ? tagOf(placements[++index]!, camera) : first;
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

/** A tag lies on the blank tip of the top face, above the numeral, so it hides no die's number. */
function tagOf({ kind, x, y, z, turn, zoom, scale }: Placement, camera: Camera) {
  const [east, north, up] = [0, 1, 2].map((row) => vec3(turn[row], turn[row + 3], turn[row + 6]));
  const { labels, shape } = modelOf(kind);
  const { upright } = labels.reduce((top, each) =>
    dot(each.direction, up!) > dot(top.direction, up!) ? each : top,
  );
  const face = project(camera, x, y, z + shape.innerRadius * scale);
  const radius = Math.max(TAG_RADIUS * zoom, MIN_TAG_RADIUS * scale);
  const offset = TAG_CLEARANCE * zoom + radius;
  return {
    x: face.x + offset * dot(upright, east!),
    y: face.y - offset * dot(upright, north!),
    radius,
  };
}

function squareAround(x: number, y: number, reach: number) {
  return { x: x - reach, y: y - reach, width: 2 * reach, height: 2 * reach };
}
