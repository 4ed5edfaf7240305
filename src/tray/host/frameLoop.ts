import type { Skia as SkiaApi, SkPicture } from '@shopify/react-native-skia';
import { createRenderer, disposeRenderer, drawScene, warmUp } from '../../render/renderer';
import { createDirector } from '../animation/animator';
import type { Report } from '../tray';
import type { Command, FrameLoop, Look } from './command';

/** What the frame loop needs of the runtime that it runs on. */
export interface FrameHost {
  Skia: typeof SkiaApi;
  /** Puts a picture on the screen. It stays valid until the next one. */
  present(picture: SkPicture, look: Look): void;
  report(report: Report): void;
  requestFrame(callback: (milliseconds: number) => void): void;
}

/** The first frame of a run has no earlier one to be timed from. */
const FIRST_FRAME_SECONDS = 1 / 60;
/** After a longer stall the motion goes on from where it was, so that a roll is still seen. */
const LONGEST_FRAME_SECONDS = 0.25;

/** Draws a frame after each command and for as long as anything moves, and otherwise none. */
export function startFrameLoop({ Skia, present, report, requestFrame }: FrameHost): FrameLoop {
  const director = createDirector(report);
  const renderer = createRenderer(Skia);
  const recorder = Skia.PictureRecorder();
  let look: Look | undefined;
  let picture: SkPicture | undefined;
  let warmSkinId: string | undefined;
  let lastFrameAt: number | undefined;
  let requested = false;
  let stopped = false;

  function send(command: Command) {
    const animated = !look?.reduceMotion;
    if (command.type === 'look') {
      look = command.look;
    } else if (command.type === 'cue') {
      const { cue } = command;
      director.cue(cue.type === 'move' && !animated ? { ...cue, type: 'cut' } : cue);
    } else if (command.type === 'highlight') {
      director.highlight(animated ? command.highlights : []);
    } else {
      director.press(animated ? command.dieId : undefined);
    }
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
    const moving = director.advance(Math.min(seconds, LONGEST_FRAME_SECONDS));
    lastFrameAt = moving ? now : undefined;
    if (moving) wake();
    if (look && look.width > 0 && look.height > 0) draw(look);
  }

  function draw(current: Look) {
    const { width, height, pixelRatio, skin } = current;
    const canvas = recorder.beginRecording();
    // Shaders are compiled in the second picture: after the first paint, before the first roll.
    if (picture && warmSkinId !== skin.id) {
      warmUp(renderer, canvas, skin);
      warmSkinId = skin.id;
    }
    if (!picture) wake();
    drawScene(renderer, canvas, { width, height, pixelRatio, skin, ...director.action() });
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
