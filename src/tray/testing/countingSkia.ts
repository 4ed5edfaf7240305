import type { FrameHost } from '../host/frameLoop';

interface SkiaCounts {
  /** Every call that would cross into native code. */
  calls: number;
  /** Objects that have been made and not yet disposed of. */
  live: number;
}

/** The part of Skia that the tray uses. It draws nothing, and counts. */
export function countingSkia(): { Skia: FrameHost['Skia']; counts: SkiaCounts } {
  const counts = { calls: 0, live: 0 };
  const call = () => void counts.calls++;
  const dispose = () => {
    counts.calls++;
    counts.live--;
  };
  /** A function that makes one more object with these methods. */
  const maker = (methods: object = {}) => {
    const made = { ...methods, dispose };
    return () => {
      counts.calls++;
      counts.live++;
      return made;
    };
  };
  const canvas = { drawRect: call };
  const Skia = {
    Data: { fromBase64: maker() },
    Image: { MakeImageFromEncoded: maker({ makeShaderOptions: maker() }) },
    Paint: maker({ setAntiAlias: call, setShader: call }),
    PictureRecorder: maker({
      beginRecording: () => (call(), canvas),
      finishRecordingAsPicture: maker(),
    }),
    RuntimeEffect: {
      Make: maker({
        getUniformFloatCount: () => (call(), 0),
        makeShader: maker(),
        makeShaderWithChildren: maker(),
      }),
    },
  };
  return { Skia: Skia as unknown as FrameHost['Skia'], counts };
}
