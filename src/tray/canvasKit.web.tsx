import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
// Defines the registry that the picture view signs in to.
import '@shopify/react-native-skia/lib/module/specs/NativeSkiaModule.web';
import {
  SkiaPictureView,
  type SkiaPictureViewHandle,
} from '@shopify/react-native-skia/lib/module/views/SkiaPictureView.web';
// Skia's own loader takes the full build, whose animation player costs 260 kB more on the wire.
import initCanvasKit from 'canvaskit-wasm';
import { type ComponentType, useEffect, useRef } from 'react';
import { plugShaderLeak } from '../render/canvasKitLeak';
import type { TrayCanvasProps } from './command';
import { type FrameHost, startFrameLoop } from './frameLoop';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

/** Downloads CanvasKit and returns a canvas that draws with it, on the page's only thread. */
export async function loadCanvas(wasmUrl: string): Promise<ComponentType<TrayCanvasProps>> {
  const CanvasKit = await initCanvasKit({ locateFile: () => wasmUrl });
  plugShaderLeak(CanvasKit);
  // The picture view looks for it here.
  Object.assign(globalThis, { CanvasKit });
  // The package declares its API twice, and the two copies' enums do not mix.
  const Skia = JsiSkApi(CanvasKit) as unknown as FrameHost['Skia'];

  return function CanvasKitCanvas({ onReport, onLoop }: TrayCanvasProps) {
    const frame = useRef<HTMLDivElement>(null);
    const view = useRef<SkiaPictureViewHandle>(null);

    useEffect(() => {
      const canvas = frame.current?.querySelector('canvas');
      if (!canvas) return;
      // The view declares its sRGB pixels to be Display P3, which oversaturates every colour.
      const declareSrgb = () => {
        const gl = canvas.getContext('webgl2') ?? canvas.getContext('webgl');
        if (gl) gl.drawingBufferColorSpace = 'srgb';
        view.current?.redraw();
      };
      declareSrgb();
      canvas.addEventListener('webglcontextrestored', declareSrgb);
      return () => canvas.removeEventListener('webglcontextrestored', declareSrgb);
    }, []);

    useEffect(() => {
      // Pictures hold nothing on the GPU, so a roll goes on while the WebGL context is lost, and
      // the view draws the latest one when the browser restores it.
      const loop = startFrameLoop({
        Skia,
        present: (picture) => view.current?.setPicture(picture),
        // As on a phone, a report arrives after its frame, never in the middle of it.
        report: (report) => queueMicrotask(() => onReport(report)),
        requestFrame: (callback) => requestAnimationFrame(callback),
      });
      onLoop(loop);
      return () => {
        onLoop(undefined);
        loop.stop();
      };
    }, [onReport, onLoop]);

    return (
      // A long press would open the browser's menu for the canvas.
      <div ref={frame} style={FILL} aria-hidden onContextMenu={(event) => event.preventDefault()}>
        <SkiaPictureView ref={view} style={FILL} />
      </div>
    );
  };
}
