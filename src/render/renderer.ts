import type { SkCanvas } from '@shopify/react-native-skia';
import type { DieColor } from '../dice/dieColor';
import type { BodyKind } from '../dice/dieType';
import type { Skin } from '../skins/skins';
import { type Brush, type SkiaApi, createBrush, disposeBrush, effectOf, fill } from './brush';
import { type Camera, RIM_WIDTH, fitCamera } from './camera';
import { type BodyShaders, createBodyShaders, drawDie, drawShadow } from './drawDice';
import { drawFlourish, drawRing } from './drawMarks';
import { type DrawOrder, createDrawOrder, sortBackToFront } from './drawOrder';
import { drawBadges, drawTags } from './drawTags';
import { drawFloor, drawRim } from './drawTray';
import { type Placement, placeBodies } from './placement';
import type { Scene } from './scene';
import { FLOURISH } from './shaders/flourish';
import { SHELF } from './shaders/tray';

/** Holds nothing that lives on the GPU, so it outlasts a lost graphics context. */
export interface Renderer {
  brush: Brush;
  /** The skin that `shaders` were made for. */
  skinId: string | null;
  shaders: Partial<Record<BodyKind, Partial<Record<DieColor | 'own', BodyShaders>>>>;
  placements: Placement[];
  order: DrawOrder;
}

export function createRenderer(skia: SkiaApi): Renderer {
  return {
    brush: createBrush(skia),
    skinId: null,
    shaders: {},
    placements: [],
    order: createDrawOrder(),
  };
}

/** Draws in points, and leaves the corners outside the rim clear. */
export function drawScene(renderer: Renderer, canvas: SkCanvas, scene: Scene): void {
  const { width, height } = scene;
  if (!(width > 2 * RIM_WIDTH && height > 2 * RIM_WIDTH)) return;
  const camera = fitCamera(width, height, scene.bounds);
  camera.originX += scene.jolt ?? 0;
  const count = placeBodies(scene, camera, renderer.placements);
  drawFloor(renderer.brush, canvas, scene, camera);
  drawUnderDice(renderer, canvas, scene, camera, count);
  drawRim(renderer.brush, canvas, scene, camera);
  drawDice(renderer, canvas, scene, camera, count);
}

/** The shadows, rings and flourishes of the renderer's first `count` placements. */
export function drawUnderDice(
  renderer: Renderer,
  canvas: SkCanvas,
  { bodies, skin, flourishes, pixelRatio }: Scene,
  camera: Camera,
  count: number,
): void {
  const { brush, placements } = renderer;
  for (let index = 0; index < count; index++) {
    const placement = placements[index]!;
    drawShadow(brush, canvas, shadersOf(renderer, placement.kind, skin), placement, camera);
    if (bodies[placement.body]!.ringed) drawRing(brush, canvas, placement, pixelRatio);
    for (let each = 0; each < flourishes.length; each++) {
      const flourish = flourishes[each]!;
      if (flourish.body === placement.body)
        drawFlourish(brush, canvas, flourish, placement, pixelRatio);
    }
  }
}

export function drawDice(
  renderer: Renderer,
  canvas: SkCanvas,
  scene: Scene,
  camera: Camera,
  count: number,
): void {
  const { brush, placements, order } = renderer;
  sortBackToFront(order, placements, count, camera);
  for (let place = 0; place < count; place++) {
    const placement = placements[order.sorted[place]!]!;
    const { color, dimmed } = scene.bodies[placement.body]!;
    const shaders = shadersOf(renderer, placement.kind, scene.skin, color);
    drawDie(brush, canvas, shaders, placement, camera, scene.pixelRatio, dimmed);
  }
  drawBadges(brush, canvas, scene, placements, count, camera);
  drawTags(brush, canvas, scene, placements, count, camera);
}

/**
 * Makes the GPU compile what a roll in `skin` may need, so that no roll stalls on it. Each shader
 * fills a speck under the rim, so call this before `drawScene` on the same canvas.
 */
export function warmUp(renderer: Renderer, canvas: SkCanvas, skin: Skin): void {
  const { brush } = renderer;
  const speck = { x: RIM_WIDTH, y: RIM_WIDTH, width: 1, height: 1 };
  const d20 = shadersOf(renderer, 'd20', skin);
  const ones = (count: number) => Array<number>(count).fill(1);
  for (const effect of [d20.dieEffect, shadersOf(renderer, 'd2', skin).dieEffect]) {
    fill(
      brush,
      canvas,
      speck,
      effect.makeShaderWithChildren(ones(effect.getUniformFloatCount()), brush.atlas),
    );
  }
  for (const effect of [d20.shadowEffect, effectOf(brush, FLOURISH), effectOf(brush, SHELF)]) {
    fill(brush, canvas, speck, effect.makeShader(ones(effect.getUniformFloatCount())));
  }
}

export function disposeRenderer(renderer: Renderer): void {
  disposeBrush(renderer.brush);
}

function shadersOf(renderer: Renderer, kind: BodyKind, skin: Skin, color?: DieColor): BodyShaders {
  if (renderer.skinId !== skin.id) {
    renderer.skinId = skin.id;
    renderer.shaders = {};
  }
  const byColor = (renderer.shaders[kind] ??= {});
  return (byColor[color ?? 'own'] ??= createBodyShaders(renderer.brush, kind, skin, color));
}
