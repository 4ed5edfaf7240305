import {
  type Distribution,
  IMPOSSIBLE,
  add,
  certain,
  expectSpan,
  highestOf,
  mix,
} from './distribution';
import { type Work, expectRepeats } from './work';

/** Independent values that all have one distribution. Explosions leave their number to chance too. */
export interface Batch {
  value: Distribution;
  count: Distribution;
}

export const batchOf = (value: Distribution, count = 1): Batch => ({
  value,
  count: certain(count),
});

/** The sum of `start` and all of a batch's values. The possible counts share their additions, by Horner's rule. */
export function* addBatch(start: Distribution, { value, count }: Batch): Work<Distribution> {
  expectSpan(start.chances.length + highestOf(count) * (value.chances.length - 1));
  let sum = IMPOSSIBLE;
  for (let left = highestOf(count); left >= 0; left--) {
    const stepsBefore = yield 0;
    const chance = count.chances[left - count.lowest];
    if (chance)
      sum = yield* mix([
        { chance: 1, of: sum },
        { chance, of: start },
      ]);
    if (left > 0) sum = yield* add(sum, value);
    yield* expectRepeats(left - 1, stepsBefore);
  }
  return sum;
}
