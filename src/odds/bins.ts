import type { Odds } from '../dice/odds/odds';
import { sumOf } from '../dice/sum';
import type { Counts } from './luck';

/** A run of readings that a chart draws as one bar. */
export interface Bin {
  from: number;
  to: number;
  chance: number;
  /** How often they have come up. */
  count: number;
}

/** A roll with no more readings than this is charted from end to end. */
const SHOWN_WHOLE = 31;

/** Otherwise each end is cut where less than this remains, which is too little to see. */
const UNSEEN = 0.0005;

/** The least of 1, 2, 5, 10, 20… that covers `length` in at most `most` steps. */
export function roundStep(length: number, most: number): number {
  for (let power = 1; ; power *= 10) {
    const factor = [1, 2, 5].find((each) => each * power * most >= length);
    if (factor) return factor * power;
  }
}

/** How many readings at one end can be cut. `at` gives their chances from that end inwards. */
function unseenOf(at: (index: number) => number): number {
  let count = 0;
  for (let tail = at(0); tail < UNSEEN; tail += at(count)) count++;
  return count;
}

/** About `most` bins of one width, over the likely readings and all that are in `counts`. */
export function binsOf({ lowest, chances }: Odds, most: number, counts: Counts): Bin[] {
  const { length } = chances;
  const counted = Object.entries(counts)
    .map(([reading, count]) => ({ index: Number(reading) - lowest, count }))
    .filter(({ index }) => index >= 0 && index < length);
  const cut = (at: (index: number) => number) => (length > SHOWN_WHOLE ? unseenOf(at) : 0);
  const indexes = [
    cut((index) => chances[index]!),
    length - 1 - cut((index) => chances[length - 1 - index]!),
    ...counted.map(({ index }) => index),
  ];
  const [first, last] = [Math.min(...indexes), Math.max(...indexes)];
  const width = roundStep(last - first + 1, most);

  const bins: Bin[] = [];
  for (let start = first - (first % width); start <= last; start += width) {
    const end = Math.min(length, start + width);
    bins.push({
      from: lowest + start,
      to: lowest + end - 1,
      chance: sumOf(chances.slice(start, end)),
      count: sumOf(counted.map(({ index, count }) => (index >= start && index < end ? count : 0))),
    });
  }
  return bins;
}
