import type { SkCanvas } from '@shopify/react-native-skia';
import { type Brush, effectOf, fill } from './brush';
import { type Camera, RIM_WIDTH, WALL_HEIGHT, project } from './camera';
import type { Scene } from './scene';
import { FELT, RAIL_WIDTH, RIM, SHELF, WALL_SHADOW } from './shaders/tray';

/** The felt, and the shelf on it. */
export function drawFloor(brush: Brush, canvas: SkCanvas, scene: Scene, camera: Camera): void {
  const { uniforms, railBottom } = measureTray(scene, camera);
  // The floor runs on a little way under the rim.
  const inset = RIM_WIDTH - 1;
  const floor = {
    x: inset + (scene.jolt ?? 0),
    y: inset,
    width: scene.width - 2 * inset,
    height: scene.height - 2 * inset,
  };
  fill(brush, canvas, floor, effectOf(brush, FELT).makeShader(uniforms));
  if (scene.shelfEdge === null) return;
  const height = Math.max(0, railBottom + WALL_SHADOW / 2 - inset);
  fill(brush, canvas, { ...floor, height }, effectOf(brush, SHELF).makeShader(uniforms));
}

/** Drawn as four strips, so that its costlier shader never runs over the open felt. */
export function drawRim(brush: Brush, canvas: SkCanvas, scene: Scene, camera: Camera): void {
  const { width, height } = scene;
  const { uniforms, footX, footY } = measureTray(scene, camera);
  const side = Math.min(footX + WALL_SHADOW, width / 2);
  const top = Math.min(footY + WALL_SHADOW, height / 2);
  const bottom = Math.max(height - RIM_WIDTH - WALL_SHADOW / 2, top);
  fill(
    brush,
    canvas,
    { x: 0, y: 0, width, height: top },
    effectOf(brush, RIM).makeShader(uniforms),
  );
  canvas.drawRect({ x: 0, y: top, width: side, height: bottom - top }, brush.paint);
  canvas.drawRect({ x: width - side, y: top, width: side, height: bottom - top }, brush.paint);
  canvas.drawRect({ x: 0, y: bottom, width, height: height - bottom }, brush.paint);
}

function measureTray({ width, height, pixelRatio, shelfEdge, jolt = 0 }: Scene, camera: Camera) {
  // The rim is at the walls' height, so their feet are nearer to the spot under the eye.
  const shrink = WALL_HEIGHT / camera.eyeZ;
  const footX = RIM_WIDTH + (camera.originX - RIM_WIDTH) * shrink;
  const footY = RIM_WIDTH + (camera.originY - RIM_WIDTH) * shrink;
  const railTop = project(camera, 0, (shelfEdge ?? 0) + RAIL_WIDTH, 0).y;
  const railBottom = railTop + RAIL_WIDTH * camera.zoom;
  const uniforms = [width, height, 1 / pixelRatio, footX, footY, railTop, railBottom, jolt];
  return { uniforms, footX, footY, railBottom };
}
