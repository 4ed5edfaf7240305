import type { Flourish } from '../../render/scene';
import type { Skin } from '../../skins/skins';
import type { Cue, Report } from '../tray';

/** A die to mark with the flourish for a natural 20 (`max`) or a natural 1 (`min`). */
export interface Highlight {
  dieId: string;
  kind: Flourish['kind'];
}

export interface Look {
  /** The view's size in points. */
  width: number;
  height: number;
  pixelRatio: number;
  skin: Skin;
  reduceMotion: boolean;
}

/** All that crosses from the JS thread to the frame loop. Only `Report`s come back. */
export type Command =
  | { type: 'look'; look: Look }
  | { type: 'cue'; cue: Cue }
  | { type: 'highlight'; highlights: readonly Highlight[] }
  | { type: 'press'; dieId: string | undefined };

/** The JS thread's end of a running frame loop. */
export interface FrameLoop {
  send(command: Command): void;
  stop(): void;
}

export interface TrayCanvasProps {
  onReport(report: Report): void;
  /** Called with the frame loop while the canvas can draw, and with nothing when it cannot. */
  onLoop(loop: FrameLoop | undefined): void;
}
