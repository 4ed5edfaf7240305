import type { CanvasKitInitOptions, CanvasKit } from 'canvaskit-wasm';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkia';
import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import type { SkiaApi } from '../../src/render/brush';
import { createRenderer, drawScene } from '../../src/render/renderer';
import { drawWithoutTray } from '../../src/render/testing/drawWithoutTray';
import type { Shot } from './studio';

declare const CanvasKitInit: (options?: CanvasKitInitOptions) => Promise<CanvasKit>;

declare global {
  interface Window {
    shoot(shot: Shot): Promise<string>;
  }
}

const ready = CanvasKitInit().then((kit) => {
  const element = document.createElement('canvas');
  const context = kit.MakeWebGLContext(kit.GetWebGLContext(element))!;
  // The package declares its API twice, and the two copies' enums do not mix.
  const renderer = createRenderer(JsiSkApi(kit) as unknown as SkiaApi);
  return { kit, element, context, renderer };
});

window.shoot = async ({ width, height, layers, background, type }) => {
  const { kit, element, context, renderer } = await ready;
  Object.assign(element, { width, height });
  const surface = new JsiSkSurface(
    kit,
    kit.MakeOnScreenGLSurface(context, width, height, kit.ColorSpace.SRGB)!,
  );
  const canvas = surface.getCanvas();
  canvas.clear(renderer.brush.skia.Color(background ?? 'transparent'));
  for (const { scene, x, y, tray } of layers) {
    canvas.save();
    canvas.translate(x, y);
    canvas.scale(scene.pixelRatio, scene.pixelRatio);
    (tray ? drawScene : drawWithoutTray)(renderer, canvas, scene);
    canvas.restore();
  }
  surface.flush();
  const url = element.toDataURL(type, 0.78);
  surface.dispose();
  return url.slice(url.indexOf(',') + 1);
};
