/**
 * A calculation that yields the steps that it has just taken, and is told how many it has left. A
 * step is the time of one multiplication and addition in a loop. Counting steps, and not
 * milliseconds, makes every device refuse the same rolls.
 */
export type Work<Result> = Generator<number, Result, number>;

const MAX_STEPS = 100_000_000;
const STEPS_BETWEEN_PAUSES = 50_000;
const STEPS_PER_YIELD = 50;

class PastLimit extends Error {}

/** Ends the whole calculation with no result. */
export function giveUp(): never {
  throw new PastLimit();
}

/** Gives up now on work that would run out of steps later. */
export function* expectSteps(steps: number): Work<void> {
  const left = yield 0;
  if (steps > left) giveUp();
}

/** The same, for doing again this many `times` all that was done since `leftBefore` steps were left. */
export function* expectRepeats(times: number, leftBefore: number): Work<void> {
  const left = yield 0;
  yield* expectSteps(times * (leftBefore - left));
}

/** Loops from 0 to `length`, a part at a time. */
export function* inChunks(
  length: number,
  stepsEach: number,
  loop: (from: number, to: number) => void,
): Work<void> {
  const chunk = Math.ceil(STEPS_BETWEEN_PAUSES / stepsEach);
  for (let from = 0; from < length; from += chunk) {
    const to = Math.min(length, from + chunk);
    loop(from, to);
    yield stepsEach * (to - from);
  }
}

/** Does the work with a pause every few milliseconds. Past a limit, it gives nothing. */
export function* withinLimits<Result>(work: Work<Result>): Generator<void, Result | undefined> {
  let steps = 0;
  let pausedAt = 0;
  try {
    for (;;) {
      const next = work.next(MAX_STEPS - steps);
      if (next.done) return next.value;
      steps += next.value + STEPS_PER_YIELD;
      if (steps > MAX_STEPS) return undefined;
      if (steps - pausedAt < STEPS_BETWEEN_PAUSES) continue;
      pausedAt = steps;
      yield;
    }
  } catch (thrown) {
    if (thrown instanceof PastLimit) return undefined;
    throw thrown;
  }
}
