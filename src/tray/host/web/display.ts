import type { CanvasKit, SkPicture } from 'canvaskit-wasm';
import type { ViewOptions } from '../loop';

type Size = Pick<ViewOptions, 'width' | 'height' | 'pixelRatio'>;

/** Lasts as long as its canvas's WebGL context does. */
export interface Display {
  show(picture: SkPicture, size: Size): void;
  close(): void;
}

/** Shaders smooth their own outlines, and nothing is clipped or tested for depth. */
const CONTEXT = { antialias: false, depth: false, stencil: true };

/** Firefox throws when a worker asks twice for a context, so later callers are handed this one. */
export function claimContext(canvas: OffscreenCanvas): WebGL2RenderingContext | null {
  const gl = canvas.getContext('webgl2', CONTEXT);
  Object.assign(canvas, { getContext: () => gl });
  return gl;
}

/** Returns nothing if Skia cannot draw with this context. */
export function openDisplay(
  kit: CanvasKit,
  canvas: OffscreenCanvas,
  gl: WebGL2RenderingContext,
): Display | undefined {
  const handle = kit.GetWebGLContext(canvas);
  const context = kit.MakeWebGLContext(handle);
  if (!context) return undefined;

  const createSurface = () =>
    kit.MakeOnScreenGLSurface(context, canvas.width, canvas.height, kit.ColorSpace.SRGB)!;
  let surface = createSurface();

  return {
    show(picture, { width, height, pixelRatio }) {
      // A loss is announced only a moment after it happens.
      if (gl.isContextLost()) return;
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
