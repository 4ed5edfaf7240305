// Runs the frame loop in a worker, as a phone runs it on its UI thread.
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkia';
import { JsiSkPicture } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkPicture';
// Skia's own loader takes the full build, whose animation player costs 260 kB more on the wire.
import initCanvasKit, { type CanvasKit } from 'canvaskit-wasm';
import wasmUrl from 'canvaskit-wasm/bin/canvaskit.wasm?url';
import { plugShaderLeak } from '../../../render/canvasKitLeak';
import type { Command } from '../loop';
import { type FrameHost, startFrameLoop } from '../frameLoop';
import type { FromWorker, Status } from './messages';
import { type Display, claimContext, openDisplay } from './display';

const post = (message: FromWorker) => postMessage(message);
const announce = (status: Status) => post({ type: 'status', status });

function start(kit: CanvasKit, canvas: OffscreenCanvas, gl: WebGL2RenderingContext) {
  plugShaderLeak(kit);
  // Parts of Skia's API options for it here.
  Object.assign(globalThis, { CanvasKit: kit });
  let display: Display | undefined;
  let hasDrawn = false;

  // The loop holds nothing on the GPU, so it outlasts a lost context.
  const loop = startFrameLoop({
    // The package declares its API twice, and the two copies' enums do not mix.
    Skia: JsiSkApi(kit) as unknown as FrameHost['Skia'],
    present(picture, options) {
      if (!display) return;
      display.show(JsiSkPicture.fromValue(picture), options);
      // The browser takes the picture when this frame's task ends.
      if (!hasDrawn) setTimeout(() => display && announce('drawn'));
      hasDrawn = true;
    },
    report: post,
    requestFrame: (callback) => requestAnimationFrame(callback),
  });
  onmessage = ({ data }: MessageEvent<Command>) => loop.send(data);

  function open() {
    display = openDisplay(kit, canvas, gl);
    hasDrawn = false;
    announce(display ? 'ready' : 'no-webgl');
  }
  canvas.addEventListener('webglcontextlost', (event) => {
    // This asks the browser to give the context back when it can.
    event.preventDefault();
    display?.close();
    display = undefined;
    announce('lost');
  });
  canvas.addEventListener('webglcontextrestored', open);
  open();
}

onmessage = async ({ data: { canvas } }: MessageEvent<{ canvas: OffscreenCanvas }>) => {
  const kit = await initCanvasKit({ locateFile: () => wasmUrl });
  const gl = claimContext(canvas);
  if (gl) start(kit, canvas, gl);
  else announce('no-webgl');
};

// CanvasKit leaves a failed download unhandled, even if its caller handles it.
onunhandledrejection = (event) => {
  event.preventDefault();
  console.error(event.reason);
  announce('failed');
};
