import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
// Defines the registry that the picture view signs in to.
import '@shopify/react-native-skia/lib/module/specs/NativeSkiaModule.web';
import {
  SkiaPictureView,
  type SkiaPictureViewHandle,
} from '@shopify/react-native-skia/lib/module/views/SkiaPictureView.web';
// Skia's own loader takes the full build, whose animation player costs 260 kB more on the wire.
import initCanvasKit from 'canvaskit-wasm';
import { type ComponentType, useEffect, useRef, useState } from 'react';
import { plugShaderLeak } from '../render/canvasKitLeak';
import type { FrameLoop, TrayCanvasProps } from './command';
import { type FrameHost, startFrameLoop } from './frameLoop';

interface Props extends TrayCanvasProps {
  /** Whether the browser has taken the WebGL context away, as it may when memory is short. */
  lost: boolean;
  onLostChange(lost: boolean): void;
}

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

/** Starts CanvasKit and returns a canvas that draws with it, on the page's only thread. */
export async function loadCanvas(wasm: Blob): Promise<ComponentType<Props>> {
  const address = URL.createObjectURL(wasm);
  const canvasKit = await initCanvasKit({ locateFile: () => address });
  URL.revokeObjectURL(address);
  plugShaderLeak(canvasKit);
  // The picture view looks for it here.
  Object.assign(globalThis, { CanvasKit: canvasKit });
  // The package declares its API twice, and the two copies' enums do not mix.
  const Skia = JsiSkApi(canvasKit) as unknown as FrameHost['Skia'];
  return (props) => <CanvasKitCanvas {...props} Skia={Skia} />;
}

function CanvasKitCanvas({
  Skia,
  onReport,
  onLoop,
  lost,
  onLostChange,
}: Props & Pick<FrameHost, 'Skia'>) {
  const frame = useRef<HTMLDivElement>(null);
  const view = useRef<SkiaPictureViewHandle>(null);
  const [loop, setLoop] = useState<FrameLoop>();

  useEffect(() => {
    const canvas = frame.current?.querySelector('canvas');
    if (!canvas) return;
    function onReady() {
      // The view declares its sRGB pixels to be Display P3, which oversaturates every colour.
      const gl = canvas?.getContext('webgl2') ?? canvas?.getContext('webgl');
      if (gl) gl.drawingBufferColorSpace = 'srgb';
      onLostChange(false);
    }
    onReady();
    const listening = new AbortController();
    canvas.addEventListener('webglcontextlost', () => onLostChange(true), listening);
    canvas.addEventListener('webglcontextrestored', onReady, listening);
    return () => listening.abort();
  }, [onLostChange]);

  // The loop holds nothing on the GPU, so it outlasts a lost context.
  useEffect(() => {
    const started = startFrameLoop({
      Skia,
      present: (picture) => view.current?.setPicture(picture),
      // As on a phone, a report arrives after its frame, never in the middle of it.
      report: (report) => queueMicrotask(() => onReport(report)),
      requestFrame: (callback) => requestAnimationFrame(callback),
    });
    setLoop(started);
    return started.stop;
  }, [Skia, onReport]);

  useEffect(() => {
    if (lost) return;
    onLoop(loop);
    return () => onLoop(undefined);
  }, [loop, lost, onLoop]);

  return (
    <div
      ref={frame}
      // Chromium paints a lost canvas white.
      style={{ ...FILL, visibility: lost ? 'hidden' : undefined }}
      aria-hidden
      // A long press would open the browser's menu for the canvas.
      onContextMenu={(event) => event.preventDefault()}
    >
      <SkiaPictureView ref={view} style={FILL} />
    </div>
  );
}
