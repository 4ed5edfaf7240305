import type { CanvasKit, SkPicture } from 'canvaskit-wasm';
import type { Look } from '../command';

type Size = Pick<Look, 'width' | 'height' | 'pixelRatio'>;

/** Lasts as long as its canvas's WebGL context does. */
export interface Screen {
  show(picture: SkPicture, size: Size): void;
  close(): void;
}

/** Shaders smooth their own outlines, and nothing is clipped or tested for depth. */
const CONTEXT = { antialias: 0, depth: 0 };

/** Returns nothing where there is no WebGL. */
export function openScreen(kit: CanvasKit, canvas: OffscreenCanvas): Screen | undefined {
  const handle = kit.GetWebGLContext(canvas, CONTEXT);
  const context = handle > 0 && kit.MakeWebGLContext(handle);
  if (!context) return undefined;

  const gl = canvas.getContext('webgl2') ?? canvas.getContext('webgl');
  const createSurface = () =>
    kit.MakeOnScreenGLSurface(context, canvas.width, canvas.height, kit.ColorSpace.SRGB)!;
  let surface = createSurface();

  return {
    show(picture, { width, height, pixelRatio }) {
      // A loss is announced only a moment after it happens.
      if (gl?.isContextLost()) return;
      const [across, down] = [Math.ceil(width * pixelRatio), Math.ceil(height * pixelRatio)];
      if (canvas.width !== across || canvas.height !== down) {
        surface.delete();
        Object.assign(canvas, { width: across, height: down });
        surface = createSurface();
      }
      const target = surface.getCanvas();
      target.clear(kit.TRANSPARENT);
      target.save();
      target.scale(across / width, down / height);
      target.drawPicture(picture);
      target.restore();
      surface.flush();
    },
    close() {
      surface.delete();
      context.releaseResourcesAndAbandonContext();
      context.delete();
      kit.deleteContext(handle);
    },
  };
}
