import type {
  SkCanvas,
  SkPaint,
  SkRect,
  SkRuntimeEffect,
  SkShader,
  Skia,
} from '@shopify/react-native-skia';
import glyphAtlas from '../../assets/glyphs.json';

export type SkiaApi = typeof Skia;

/** Skia's TileMode.Clamp, FilterMode.Linear and MipmapMode.None, which cannot be imported here. */
const CLAMP = 0;
const LINEAR = 1;
const NO_MIPMAPS = 0;

/** Everything in the tray is a rectangle filled by a shader. This owns what that takes. */
export interface Brush {
  skia: SkiaApi;
  paint: SkPaint;
  /** The glyph atlas, as the list of children of a shader that reads it. */
  atlas: SkShader[];
  /** Compiled on first use, and keyed by source. */
  effects: Map<string, SkRuntimeEffect>;
}

export function createBrush(skia: SkiaApi): Brush {
  const data = skia.Data.fromBase64(glyphAtlas.png);
  const image = skia.Image.MakeImageFromEncoded(data);
  if (!image) throw new Error('The glyph atlas could not be decoded');
  const atlas = image.makeShaderOptions(CLAMP, CLAMP, LINEAR, NO_MIPMAPS);
  image.dispose();
  data.dispose();
  const paint = skia.Paint();
  // Shaders smooth their own outlines. Smoothed rectangles would leave seams where they meet.
  paint.setAntiAlias(false);
  return { skia, paint, atlas: [atlas], effects: new Map() };
}

export function effectOf(brush: Brush, source: string): SkRuntimeEffect {
  const known = brush.effects.get(source);
  if (known) return known;
  const effect = brush.skia.RuntimeEffect.Make(source);
  if (!effect) throw new Error('A shader did not compile');
  brush.effects.set(source, effect);
  return effect;
}

/** Fills `rect` with `shader`, and disposes of the shader: the paint keeps its own reference. */
export function fill({ paint }: Brush, canvas: SkCanvas, rect: SkRect, shader: SkShader): void {
  paint.setShader(shader);
  canvas.drawRect(rect, paint);
  shader.dispose();
}

export function disposeBrush({ paint, atlas, effects }: Brush): void {
  for (const resource of [paint, ...atlas, ...effects.values()]) resource.dispose();
  effects.clear();
}

export function squareAround(x: number, y: number, reach: number) {
  return { x: x - reach, y: y - reach, width: 2 * reach, height: 2 * reach };
}
