import { type Comparison, matches } from '../comparison';
import { type Work, expectSteps, giveUp, inChunks } from './work';

// No chance is ever subtracted from another, so the smallest keep their accuracy and 0 stays 0.

/** `chances[i]` is the probability of the value `lowest + i`. */
export interface Distribution {
  lowest: number;
  chances: Float64Array;
}

/** One of the cases that a distribution is made of: with this chance, a value `of` this, plus `shift`. */
export interface Case {
  chance: number;
  of: Distribution;
  shift?: number;
}

const MAX_SPAN = 1_000_000;

const STEPS_PER_MIX = 100;

const ONE = Float64Array.of(1);

export const IMPOSSIBLE: Distribution = { lowest: 0, chances: new Float64Array(0) };

export const certain = (value: number): Distribution => ({ lowest: value, chances: ONE });

export const highestOf = ({ lowest, chances }: Distribution) => lowest + chances.length - 1;

export function expectSpan(span: number): void {
  if (span > MAX_SPAN) giveUp();
}

/** Has room for these values, each with no chance yet. */
export function blank(lowest: number, highest: number): Distribution {
  expectSpan(highest - lowest + 1);
  return { lowest, chances: new Float64Array(highest - lowest + 1) };
}

export function* totalOf({ chances }: Distribution): Work<number> {
  let total = 0;
  yield* inChunks(chances.length, 1, (from, to) => {
    for (let at = from; at < to; at++) total += chances[at]!;
  });
  return total;
}

export function* negated(source: Distribution): Work<Distribution> {
  const { length } = source.chances;
  const result = blank(0 - highestOf(source), -source.lowest);
  yield* inChunks(length, 1, (from, to) => {
    for (let at = from; at < to; at++) result.chances[at] = source.chances[length - 1 - at]!;
  });
  return result;
}

export function* mix(cases: readonly Case[]): Work<Distribution> {
  const possible = cases.filter(({ chance, of }) => chance > 0 && of.chances.length > 0);
  if (possible.length === 0) return IMPOSSIBLE;
  let lowest = Infinity;
  let highest = -Infinity;
  for (const { of, shift = 0 } of possible) {
    lowest = Math.min(lowest, of.lowest + shift);
    highest = Math.max(highest, highestOf(of) + shift);
  }
  const result = blank(lowest, highest);
  for (const each of possible) yield* addCase(result, each);
  yield STEPS_PER_MIX;
  return result;
}

function addCase(result: Distribution, { chance, of, shift = 0 }: Case): Work<void> {
  const offset = of.lowest + shift - result.lowest;
  return inChunks(of.chances.length, 1, (from, to) => {
    const source = of.chances;
    const target = result.chances;
    for (let at = from; at < to; at++) target[at + offset]! += chance * source[at]!;
  });
}

/** The sum of two independent values. It is quickest when `b` has long runs of equal chances, as a die does. */
export function* add(a: Distribution, b: Distribution): Work<Distribution> {
  const starts: number[] = [];
  yield* inChunks(b.chances.length, 2, (from, to) => {
    const { chances } = b;
    for (let at = from; at < to; at++) if (chances[at] !== chances[at - 1]) starts.push(at);
  });
  if (starts.length > a.chances.length) return yield* add(b, a);
  yield* expectSteps(starts.filter((start) => b.chances[start]! > 0).length * a.chances.length);

  const result = blank(a.lowest + b.lowest, highestOf(a) + highestOf(b));
  let sums = a;
  for (const [run, start] of starts.entries()) {
    const chance = b.chances[start]!;
    if (chance === 0) continue;
    const length = (starts[run + 1] ?? b.chances.length) - start;
    if (highestOf(sums) !== highestOf(a) + length - 1) sums = yield* movingSums(a, length);
    yield* addCase(result, { chance, of: sums, shift: b.lowest + start });
  }
  return result;
}

/**
 * The sum of every `width` neighbouring chances. With the chances in blocks of that width, each sum
 * is the start of one block and the end of the block before, so two passes give them all.
 */
function* movingSums(source: Distribution, width: number): Work<Distribution> {
  if (width === 1) return source;
  const result = blank(source.lowest, highestOf(source) + width - 1);
  const { chances } = source;
  const { length } = chances;
  const sums = result.chances;
  let sum = 0;
  yield* inChunks(sums.length, 2, (from, to) => {
    for (let at = from; at < to; at++) {
      if (at % width === 0) sum = 0;
      if (at < length) sum += chances[at]!;
      sums[at] = sum;
    }
  });
  sum = 0;
  yield* inChunks(length, 2, (from, to) => {
    for (let at = length - 1 - from; at >= length - to; at--) {
      sum = at % width === 0 ? 0 : sum + chances[at]!;
      sums[at + width - 1]! += sum;
    }
  });
  return result;
}

/** Cuts a distribution into pieces, in each of which all values fare alike in these comparisons. */
export function piecesOf(
  { lowest, chances }: Distribution,
  ...comparisons: (Comparison | undefined)[]
): Distribution[] {
  const cuts = comparisons
    .flatMap((each) => (each ? [each.value - lowest, each.value - lowest + 1] : []))
    .filter((cut) => cut > 0)
    .sort((a, b) => a - b);
  return [0, ...cuts].map((from, index) => ({
    lowest: lowest + from,
    chances: chances.subarray(from, cuts[index]),
  }));
}

/** The case that a value matches, or else the case that it does not. */
export function* caseOf(
  source: Distribution,
  comparison: Comparison | undefined,
  isMatch: boolean,
): Work<Case> {
  if (!comparison) return isMatch ? { chance: 0, of: IMPOSSIBLE } : { chance: 1, of: source };
  const pieces = piecesOf(source, comparison).filter(
    ({ lowest }) => matches(lowest, comparison) === isMatch,
  );
  let chance = 0;
  for (const piece of pieces) chance += yield* totalOf(piece);
  return { chance, of: yield* mix(pieces.map((of) => ({ chance: 1 / chance, of }))) };
}
