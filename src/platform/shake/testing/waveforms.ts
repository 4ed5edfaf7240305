/** A waveform gives the hand's acceleration [x, y, z] in g at a time in ms. Gravity lies along z. */

export const AXES = { x: [1, 0, 0], y: [0, 1, 0], z: [0, 0, 1] };

export const shake =
  ({ hertz = 4, g = 4, axis = AXES.x } = {}) =>
  (ms) =>
    axis.map((share) => share * g * Math.sin((2 * Math.PI * hertz * ms) / 1000));

/** Holds the total, gravity included, at `total` g. */
export const push = (total) => () => [0, 0, total - 1];

/** Plays `waveform` from `fromMs` for `lengthMs`. */
export const during = (fromMs, lengthMs, waveform) => (ms) =>
  ms >= fromMs && ms < fromMs + lengthMs ? waveform(ms - fromMs) : [0, 0, 0];

export const together =
  (...waveforms) =>
  (ms) =>
    waveforms.map((waveform) => waveform(ms)).reduce((a, b) => a.map((value, i) => value + b[i]));

/** What an accelerometer reports of a waveform. `phase` is the share of a sample that it starts late. */
export function sample(waveform, { rate = 100, seconds = 3, phase = 0 } = {}) {
  return Array.from({ length: rate * seconds }, (_, index) => {
    const timeMs = ((index + phase) * 1000) / rate;
    const [x, y, z] = waveform(timeMs);
    return { g: Math.hypot(x, y, z + 1), timeMs };
  });
}

/** The readings that the phones' native module passes on. */
export const aboveAndNext = (readings, threshold) =>
  readings.filter(({ g }, index) => g > threshold || readings[index - 1]?.g > threshold);
