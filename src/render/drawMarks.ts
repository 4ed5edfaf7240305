import type { SkCanvas } from '@shopify/react-native-skia';
import { type Brush, effectOf, fill, squareAround } from './brush';
import type { Placement } from './placement';
import type { Flourish } from './scene';
import { FLOURISH, FLOURISH_REACH } from './shaders/flourish';
import { RING, RING_REACH } from './shaders/ring';

/** Bare felt between a held die's farthest corner and its ring, in units of the die. */
const RING_GAP = 0.04;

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
