import type { SkCanvas, SkRuntimeEffect } from '@shopify/react-native-skia';
import type { DieColor } from '../dice/dieColor';
import type { BodyKind } from '../dice/dieType';
import type { Skin } from '../skins/skins';
import { TINTS } from '../skins/tints';
import { createBodyMotion } from '../throw/bodyMotion';
import { modelOf } from '../throw/dieModel';
import { type Brush, effectOf, fill } from './brush';
import type { Camera } from './camera';
import type { Placement } from './placement';
import { LAMP, linearColor } from './shaders/common';
import { STATE_UNIFORMS, dieShader } from './shaders/die';
import { SHADOW, SHADOW_FRINGE } from './shaders/shadow';
import { POSE_UNIFORMS } from './shaders/slabs';
import { printUniforms, slabUniforms } from './solid';

/** A fast die is blurred over half of a 60 Hz frame, as on film, so that it does not strobe. */
const SHUTTER_SECONDS = 1 / 120;

/** The eye can follow a die up to this speed, in widths a second. Only the excess is blurred. */
const SHARP_SPEED = 7;

const AT_REST = createBodyMotion();

/** What draws one kind of body in one skin and colour. Each die rewrites the pose, motion and box. */
export interface BodyShaders {
  dieEffect: SkRuntimeEffect;
  dieUniforms: number[];
  shadowEffect: SkRuntimeEffect;
  shadowUniforms: number[];
  /** Half the side of the square that the shadow fits in, in units of the die. */
  shadowReach: number;
  box: { x: number; y: number; width: number; height: number };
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
    dieUniforms: [
      ...shared,
      ...printUniforms(kind, skin.pips ?? false),
      ...palette,
      ...Array<number>(STATE_UNIFORMS).fill(0),
    ],
    shadowEffect: effectOf(brush, SHADOW),
    shadowUniforms: [...shared, shadowReach],
    shadowReach,
    box: { x: 0, y: 0, width: 0, height: 0 },
  };
}

export function drawShadow(
  brush: Brush,
  canvas: SkCanvas,
  shaders: BodyShaders,
  placement: Placement,
  camera: Camera,
): void {
  const { shadowUniforms: uniforms, box } = shaders;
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
  for (let index = 0; index < 9; index++) uniforms[7 + index] = turn[index]!;
  uniforms[uniforms.length - STATE_UNIFORMS] = dimmed ? 1 : 0;
  writeMotion(shaders, placement);
  fill(brush, canvas, shaders.box, shaders.dieEffect.makeShaderWithChildren(uniforms, brush.atlas));
}

/** Sets the motion's uniforms, and a box with room for the blur. */
function writeMotion({ dieUniforms: uniforms, box }: BodyShaders, placement: Placement): void {
  const { vx, vy, wx, wy, wz, settled } = placement.motion ?? AT_REST;
  // A die's surface is about half a width from its centre.
  const speed = Math.sqrt(vx * vx + vy * vy + (wx * wx + wy * wy + wz * wz) / 4);
  const open = speed > SHARP_SPEED ? SHUTTER_SECONDS * (1 - SHARP_SPEED / speed) : 0;
  const at = uniforms.length - STATE_UNIFORMS + 1;
  uniforms[at] = vx * open;
  uniforms[at + 1] = vy * open;
  uniforms[at + 2] = wx * open;
  uniforms[at + 3] = wy * open;
  uniforms[at + 4] = wz * open;
  uniforms[at + 5] = settled;
  const { x, y, width, height } = placement.box;
  const across = Math.abs(vx) * open * placement.zoom;
  const along = Math.abs(vy) * open * placement.zoom;
  box.x = x - across / 2;
  box.y = y - along / 2;
  box.width = width + across;
  box.height = height + along;
}
