/** Where a finger was, in points with y down the screen, and when, in milliseconds. */
export interface Touch {
  x: number;
  y: number;
  time: number;
}

/** A second tap this soon after the first, and within this many points of it, is a double tap. */
export const DOUBLE_TAP_MS = 400;
export const DOUBLE_TAP_REACH = 28;

/**
 * Returns a function that says whether to act on a tap. The second half of a double tap is refused
 * by its time and place, whatever control has appeared there since. A control that `counts` taps,
 * like a die button, takes both halves, unless the first was on something else.
 */
export function createTapFilter() {
  let last: (Touch & { counts: boolean }) | undefined;
  return (touch: Touch, counts = false): boolean => {
    const isSecondHalf =
      last !== undefined &&
      touch.time - last.time < DOUBLE_TAP_MS &&
      Math.hypot(touch.x - last.x, touch.y - last.y) < DOUBLE_TAP_REACH;
    if (isSecondHalf && !(counts && last?.counts)) return false;
    last = { ...touch, counts };
    return true;
  };
}

/** Every control on every screen shares this one, since a double tap can span two screens. */
export const acceptTap = createTapFilter();
