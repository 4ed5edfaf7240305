import type { Skia as SkiaApi, SkPicture } from '@shopify/react-native-skia';
import { createRenderer, disposeRenderer, drawScene, warmUp } from '../../render/renderer';
import { createAnimator } from '../animation/animator';
import type { Report } from '../messages';
import type { Command, FrameLoop, ViewOptions } from './loop';

/** What the frame loop needs of the runtime that it runs on. */
export interface FrameHost {
  Skia: typeof SkiaApi;
  /** Puts a picture on the screen. It stays valid until the next one. */
  present(picture: SkPicture, options: ViewOptions): void;
  report(report: Report): void;
  requestFrame(callback: (milliseconds: number) => void): void;
}

/** The first frame of a run has no earlier one to be timed from. */
const FIRST_FRAME_SECONDS = 1 / 60;
/** After a longer stall the motion goes on from where it was, so that a roll is still seen. */
const LONGEST_FRAME_SECONDS = 0.25;

/** Draws a frame after each command and for as long as anything moves, and otherwise none. */
export function startFrameLoop({ Skia, present, report, requestFrame }: FrameHost): FrameLoop {
  const animator = createAnimator(report);
  const renderer = createRenderer(Skia);
  const recorder = Skia.PictureRecorder();
  let options: ViewOptions | undefined;
  let picture: SkPicture | undefined;
  let warmSkinId: string | undefined;
  let lastFrameAt: number | undefined;
  let requested = false;
  let stopped = false;

  function send(command: Command) {
    const animated = !options?.reduceMotion;
    if (command.type === 'options') options = command.options;
    else if (command.type === 'throw') animator.update(command);
    else if (command.type === 'layout')
      animator.update(animated ? command : { ...command, animated });
    else if (command.type === 'highlight') animator.highlight(animated ? command.highlights : []);
    else if (command.type === 'mark') animator.mark(command.marks);
    else animator.press(animated ? command.dieId : undefined);
    wake();
  }

  function wake() {
    if (requested) return;
    requested = true;
    requestFrame(frame);
  }

  function frame(now: number) {
    if (stopped) return;
    requested = false;
    const seconds = lastFrameAt === undefined ? FIRST_FRAME_SECONDS : (now - lastFrameAt) / 1000;
    const moving = animator.advance(Math.min(seconds, LONGEST_FRAME_SECONDS));
    lastFrameAt = moving ? now : undefined;
    if (moving) wake();
    if (options && options.width > 0 && options.height > 0) draw(options);
  }

  function draw(current: ViewOptions) {
    const { width, height, pixelRatio, skin } = current;
    const canvas = recorder.beginRecording();
    // Shaders are compiled in the second picture: after the first paint, before the first roll.
    if (picture && warmSkinId !== skin.id) {
      warmUp(renderer, canvas, skin);
      warmSkinId = skin.id;
    }
    if (!picture) wake();
    drawScene(renderer, canvas, { width, height, pixelRatio, skin, ...animator.current() });
    const replaced = picture;
    picture = recorder.finishRecordingAsPicture();
    present(picture, current);
    replaced?.dispose();
  }

  function stop() {
    stopped = true;
    picture?.dispose();
    recorder.dispose();
    disposeRenderer(renderer);
  }

  return { send, stop };
}
