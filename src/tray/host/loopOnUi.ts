import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import type { Report } from '../messages';
import type { Command, FrameLoop } from './loop';
import { Skia, SkiaViewApi } from './nativeSkia';
import { loops, startLoopFor } from './uiRuntime';

// In Bundle Mode a worklet's relative imports are loaded again on the UI runtime (see
// babel.config.js). Skia cannot be, because it sets itself up through React Native, so its two
// native objects travel as arguments.

function start(
  viewId: number,
  skia: typeof Skia,
  views: typeof SkiaViewApi,
  onReport: (report: Report) => void,
) {
  'worklet';
  startLoopFor(viewId, skia, views, (report) => scheduleOnRN(onReport, report));
}

function send(viewId: number, command: Command) {
  'worklet';
  loops.get(viewId)?.send(command);
}

function stop(viewId: number) {
  'worklet';
  loops.get(viewId)?.stop();
  loops.delete(viewId);
}

/** Runs a frame loop on the UI runtime, where a busy JS thread cannot make it stutter. */
export function startLoopOnUi(viewId: number, onReport: (report: Report) => void): FrameLoop {
  scheduleOnUI(start, viewId, Skia, SkiaViewApi, onReport);
  return {
    send: (command) => scheduleOnUI(send, viewId, command),
    stop: () => scheduleOnUI(stop, viewId),
  };
}
