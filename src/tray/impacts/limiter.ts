const HITS_PER_WINDOW = 12;
const WINDOW_MS = 1000;

/**
 * First come, first served would spend all twelve on the first clatter and then fall silent. So a
 * hit must wait after the last one: in proportion to how much of the allowance is gone, and twice
 * as long when faint as when full. Twelve full hits then span 140 × (0 + 1 + … + 11) / 12 = 770 ms,
 * and faint ones level off near seven a second, which leaves room for strong ones.
 */
const LONGEST_WAIT_MS = 140;

/** Until this many are spent, no wait is longer than this, so a lone die's last ticks are heard. */
const EARLY_HITS = 8;
const EARLY_WAIT_MS = 95;

/** A hit this many times stronger than the last does not wait: its absence would be heard. */
const STANDS_OUT = 1.5;

/** Returns a function that says whether a hit of `strength` (0 to 1) is played, and counts it. */
export function createLimiter() {
  let playedAt: number[] = [];
  let lastStrength = 0;

  return (strength: number, timeMs: number): boolean => {
    playedAt = playedAt.filter((at) => timeMs - at <= WINDOW_MS);
    const spent = playedAt.length / HITS_PER_WINDOW;
    if (spent >= 1) return false;

    const waitedMs = timeMs - (playedAt.at(-1) ?? -Infinity);
    const fullWaitMs = LONGEST_WAIT_MS * spent * (2 - strength);
    const waitMs = playedAt.length < EARLY_HITS ? Math.min(fullWaitMs, EARLY_WAIT_MS) : fullWaitMs;
    if (waitedMs < waitMs && strength < lastStrength * STANDS_OUT) return false;

    playedAt.push(timeMs);
    lastStrength = strength;
    return true;
  };
}
