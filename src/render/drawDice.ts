import type { SkCanvas, SkRuntimeEffect } from '@shopify/react-native-skia';
import type { DieColor } from '../dice/dieColor';
import type { BodyKind } from '../dice/dieType';
import type { Skin } from '../skins/skins';
import { TINTS } from '../skins/tints';
import { modelOf } from '../throw/dieModel';
import { type Brush, effectOf, fill } from './brush';
import type { Camera } from './camera';
import type { Placement } from './placement';
import { LAMP, linearColor } from './shaders/common';
import { dieShader } from './shaders/die';
import { SHADOW, SHADOW_FRINGE } from './shaders/shadow';
import { POSE_UNIFORMS } from './shaders/slabs';
import { printUniforms, slabUniforms } from './solid';

/** What draws one kind of body in one skin and colour. The start of each list is rewritten for each die. */
export interface BodyShaders {
  dieEffect: SkRuntimeEffect;
  dieUniforms: number[];
  shadowEffect: SkRuntimeEffect;
  shadowUniforms: number[];
  /** Half the side of the square that the shadow fits in, in units of the die. */
  shadowReach: number;
  shadowBox: { x: number; y: number; width: number; height: number };
}

export function createBodyShaders(
  brush: Brush,
  kind: BodyKind,
  skin: Skin,
  color?: DieColor,
): BodyShaders {
  const { body, pip, edge, vein } = color ? TINTS[color] : skin.palette;
  const palette = [body, pip, edge, vein].flatMap(linearColor);
  const shared = [...Array<number>(POSE_UNIFORMS).fill(0), ...slabUniforms(kind)];
  const shadowReach = modelOf(kind).polyhedron.radius + SHADOW_FRINGE;
  return {
    dieEffect: effectOf(brush, dieShader(kind === 'd2' ? 'coin' : 'polyhedron', skin.material)),
    dieUniforms: [...shared, ...printUniforms(kind, skin.pips ?? false), ...palette, 0],
    shadowEffect: effectOf(brush, SHADOW),
    shadowUniforms: [...shared, shadowReach],
    shadowReach,
    shadowBox: { x: 0, y: 0, width: 0, height: 0 },
  };
}

export function drawShadow(
  brush: Brush,
  canvas: SkCanvas,
  shaders: BodyShaders,
  placement: Placement,
  camera: Camera,
): void {
  const { shadowUniforms: uniforms, shadowBox: box } = shaders;
  const { z, scale, turn } = placement;
  const x = camera.originX + (placement.x - camera.eyeX) * camera.zoom;
  const y = camera.originY - (placement.y - camera.eyeY) * camera.zoom;
  uniforms[0] = x;
  uniforms[1] = y;
  uniforms[2] = camera.zoom * scale;
  uniforms[6] = z / scale;
  for (let index = 0; index < 9; index++) uniforms[7 + index] = turn[index]!;
  const reach = shaders.shadowReach * camera.zoom * scale;
  const slant = (z * camera.zoom) / LAMP.z;
  box.x = x - LAMP.x * slant - reach;
  box.y = y + LAMP.y * slant - reach;
  box.width = box.height = 2 * reach;
  fill(brush, canvas, box, shaders.shadowEffect.makeShader(uniforms));
}

export function drawDie(
  brush: Brush,
  canvas: SkCanvas,
  shaders: BodyShaders,
  placement: Placement,
  camera: Camera,
  pixelRatio: number,
  dimmed = false,
): void {
  const uniforms = shaders.dieUniforms;
  const { zoom, scale, turn } = placement;
  uniforms[0] = placement.viewX;
  uniforms[1] = placement.viewY;
  uniforms[2] = zoom;
  uniforms[3] = 1 / (zoom * pixelRatio);
  uniforms[4] = (camera.eyeX - placement.x) / scale;
  uniforms[5] = (camera.eyeY - placement.y) / scale;
  uniforms[6] = (camera.eyeZ - placement.z) / scale;
  uniforms[uniforms.length - 1] = dimmed ? 1 : 0;
  for (let index = 0; index < 9; index++) uniforms[7 + index] = turn[index]!;
  fill(
    brush,
    canvas,
    placement.box,
    shaders.dieEffect.makeShaderWithChildren(uniforms, brush.atlas),
  );
}
