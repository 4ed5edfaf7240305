import { CLASSIC } from '../../skins/skins';
import type { Impact } from '../../throw/impact';
import { seededRandom } from '../../throw/testing/seededRandom';
import type { Look } from '../host/command';
import { startFrameLoop } from '../host/frameLoop';
import { type Report, createStage } from '../tray';
import { countingSkia } from './countingSkia';

export const PHONE: Look = {
  width: 374,
  height: 440,
  pixelRatio: 3,
  skin: CLASSIC,
  reduceMotion: false,
};

/** A stage and a frame loop, wired as the tray wires them, on a display that is stepped by hand. */
export function createRig(seed: number, look = PHONE) {
  const { Skia, counts } = countingSkia();
  const heard: Impact[] = [];
  const stage = createStage({
    random: seededRandom(seed),
    onImpacts: (impacts) => heard.push(...impacts),
  });
  const display = { now: 0, pictures: 0 };
  const reports: Report[] = [];
  let requested: ((milliseconds: number) => void) | undefined;
  const loop = startFrameLoop({
    Skia,
    present: () => display.pictures++,
    report: (report) => reports.push(report),
    requestFrame: (callback) => (requested = callback),
  });
  loop.send({ type: 'look', look });
  stage.reshape(look.width / look.height);
  stage.attach((cue) => loop.send({ type: 'cue', cue }));

  /** Runs the frame that was asked for, and returns false if none was. */
  function frame(milliseconds = 1000 / 60): boolean {
    const callback = requested;
    requested = undefined;
    display.now += milliseconds;
    callback?.(display.now);
    return callback !== undefined;
  }

  function deliverReports(): void {
    for (const report of reports.splice(0)) stage.report(report);
  }

  /** Returns how many frames it took. */
  function runToRest(milliseconds?: number): number {
    let frames = 0;
    for (; frame(milliseconds); frames++) deliverReports();
    return frames;
  }

  return { stage, loop, counts, display, heard, frame, deliverReports, runToRest };
}
