import type { Report } from '../../messages';
import type { Command, FrameLoop } from '../loop';
import type { FromWorker, Status } from './messages';
import TrayWorker from './trayWorker?worker';

/**
 * Runs a frame loop in a worker, where loading CanvasKit and compiling shaders hold up no control.
 * A canvas can be handed over only once, so each loop needs a new one.
 */
export function startLoopInWorker(
  canvas: HTMLCanvasElement,
  onStatus: (status: Status) => void,
  onReport: (report: Report) => void,
): FrameLoop {
  const worker = new TrayWorker();
  worker.onmessage = ({ data }: MessageEvent<FromWorker>) =>
    data.type === 'status' ? onStatus(data.status) : onReport(data);
  worker.onerror = () => {
    worker.terminate();
    onStatus('failed');
  };
  const offscreen = canvas.transferControlToOffscreen();
  worker.postMessage({ canvas: offscreen }, [offscreen]);
  return {
    send: (command: Command) => worker.postMessage(command),
    stop: () => worker.terminate(),
  };
}
