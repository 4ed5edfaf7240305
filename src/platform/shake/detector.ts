/** Total acceleration, gravity included, in g. */
export const SHAKE_THRESHOLDS = { low: 2.7, medium: 2.2, high: 1.8 } as const;

export type ShakeSensitivity = keyof typeof SHAKE_THRESHOLDS;

/**
 * Time above the threshold that makes a shake: 100 ms, less the rounding of a browser's clock. It is
 * known only to one sample, since a knock that much shorter can give the very same samples.
 * Interpolating the crossings would lengthen a hard knock and shorten a gentle push.
 */
const FIRE_MS = 99;

/** A hand reverses several times a second. A dip this short pauses the count; a longer one resets it. */
const DIP_MS = 120;

const COOLDOWN_MS = 1000;

/** The lull that ends a shake, so that one long shake is one roll. */
const QUIET_MS = 500;

/** A sample counts until the next, but for no longer than this: a stalled thread is not a long push. */
const LONGEST_SAMPLE_MS = 40;

/**
 * Returns a function that takes each sample and says whether it completes a shake. Of a run of
 * samples under the threshold, all but the first may be left out.
 */
export function createShakeDetector(sensitivity: ShakeSensitivity) {
  const threshold = SHAKE_THRESHOLDS[sensitivity];
  let wasAbove = false;
  let previousAt = -Infinity;
  let aboveUntil = -Infinity;
  let countedMs = 0;
  let firedAt = -Infinity;
  let armed = true;

  return (g: number, timeMs: number): boolean => {
    if (wasAbove) {
      const heldMs = Math.min(timeMs - previousAt, LONGEST_SAMPLE_MS);
      countedMs += heldMs;
      aboveUntil = previousAt + heldMs;
    }
    wasAbove = g > threshold;
    previousAt = timeMs;

    const lullMs = timeMs - aboveUntil;
    if (lullMs > DIP_MS) countedMs = 0;
    if (lullMs >= QUIET_MS && timeMs - firedAt >= COOLDOWN_MS) armed = true;
    if (!armed || countedMs < FIRE_MS) return false;

    armed = false;
    firedAt = timeMs;
    return true;
  };
}
