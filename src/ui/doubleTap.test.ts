import { DOUBLE_TAP_MS, createTapFilter } from './doubleTap';

/** Which of these `[milliseconds, x, counts]` taps are acted on. */
function accepted(...taps) {
  const accept = createTapFilter();
  return taps.map(([time, x = 0, counts]) => accept({ x, y: 0, time }, counts));
}

test('a double tap is one tap, even from a finger that drifts', () => {
  expect(accepted([0], [250, 15])).toEqual([true, false]);
});

test('a quick tap on the next control is a tap of its own', () => {
  expect(accepted([0], [80, 44], [160, 0])).toEqual([true, true, true]);
});

test('tapping without a pause does not lock a control for good', () => {
  expect(accepted([0], [DOUBLE_TAP_MS / 2], [DOUBLE_TAP_MS])).toEqual([true, false, true]);
});

test('a die button counts every tap, but not one that was meant for what covered it', () => {
  expect(accepted([0, 0, true], [60, 0, true], [120])).toEqual([true, true, false]);
  expect(accepted([0], [60, 0, true])).toEqual([true, false]);
});
