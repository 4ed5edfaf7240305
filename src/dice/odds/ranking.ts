import { isDropped } from '../evaluate';
import type { Selection } from '../formula';
import { sumOf } from '../sum';
import { type Batch, addBatch } from './batch';
import { type Case, type Distribution, certain, mix } from './distribution';
import { type Turn, scoresOver, turnsOf } from './turns';
import { type Work, expectRepeats, expectSteps, giveUp } from './work';

export interface RankedBatch extends Batch {
  /** The rules that keep or drop among its values, outermost first. Batches may share a rule. */
  rules: Selection[];
  /** What a value adds to the result if no rule drops it. */
  score(value: number): number;
}

/** All that the rest of the ranking needs to know about the values ranked so far. */
interface Progress {
  /** By batch, how many values are still to be ranked. */
  left: number[];
  /** By rule, how many have been ranked, up to the most that the rule tells apart. */
  ranked: number[];
}

/** The chances of its `scores` add up to the chance of the state. */
interface State extends Progress {
  scores: Distribution;
}

/** One way to reach a state. */
type Move = Progress & Case;

// These were found by timing on Hermes.
const STEPS_PER_VALUE = 20;
const STEPS_PER_MOVE = 150;
const LEAST_STEPS_PER_TURN = 1500;
const MANY_STATES = 100;

// These bound the memory in use, and so the pauses for garbage collection.
const MAX_MOVES_PER_TURN = 10_000;
const MAX_FINISHED = 200;

const extremesOf = ({ keep, drop }: Selection) => [keep ?? [], drop ?? []].flat();

/**
 * The total score of the values that are kept. It goes through the possible values from one end to
 * the other, and at each asks how many of a batch's values are that one. So values are met in
 * order of rank, and all the ways of making the same progress go on as one state.
 */
export function* scoreRanked(batches: readonly RankedBatch[]): Work<Distribution> {
  const rules = [...new Set(batches.flatMap((batch) => batch.rules))];
  const rulesOf = batches.map((batch) => batch.rules.map((rule) => rules.indexOf(rule)));
  const { keep, drop } = rules[0]!;
  const { end } = (keep ?? drop)!;
  const mostRanked = rules.map((rule) =>
    Math.max(...extremesOf(rule).map((each) => (each.end === end ? each.count : 0))),
  );
  /** Once the outermost rule has all that it keeps, no later value matters. */
  const isFinished = (ranked: number[]) => keep !== undefined && ranked[0]! >= keep.count;

  let states: State[] = [
    { left: batches.map(() => 0), ranked: rules.map(() => 0), scores: certain(0) },
  ];
  let finished: Case[] = [];

  function* advance(batch: number, movesFrom: (state: State) => Move[]): Work<void> {
    const byProgress = new Map<string, Move[]>();
    let count = 0;
    for (const state of states) {
      const moves = movesFrom(state);
      for (const move of moves) {
        const key = String.fromCharCode(...move.left, ...move.ranked);
        const alike = isFinished(move.ranked) ? finished : byProgress.get(key);
        if (alike) alike.push(move);
        else byProgress.set(key, [move]);
      }
      count += moves.length;
      if (count > MAX_MOVES_PER_TURN) giveUp();
      yield STEPS_PER_MOVE * moves.length + STEPS_PER_VALUE * state.left[batch]!;
    }
    states = [];
    for (const moves of byProgress.values()) {
      const { left, ranked } = moves[0]!;
      states.push({ left, ranked, scores: yield* mix(moves) });
    }
  }

  /** A move for each number of the batch's values that may be this turn's: a binomial distribution. */
  function takeTurn(state: State, { batch, value, chance, later }: Turn): Move[] {
    const score = batches[batch]!.score(value);
    const all = state.left[batch]!;
    const ranked = state.ranked.slice();
    const leftByRule = rulesOf[batch]!.map((rule) =>
      sumOf(state.left.filter((_, each) => rulesOf[each]!.includes(rule))),
    );
    const moves: Move[] = [];
    let ways = 1;
    let likelihood = 0;
    let shift = 0;
    for (let taken = 0; taken <= all; taken++) {
      likelihood += ways * chance ** taken * later ** (all - taken);
      ways *= (all - taken) / (taken + 1);
      // Taking more than finishes the ranking changes nothing, so those make one move.
      if (isFinished(ranked) && taken < all) continue;
      if (likelihood > 0) {
        const left = replaced(state.left, batch, all - taken);
        moves.push({ left, ranked: ranked.slice(), chance: likelihood, of: state.scores, shift });
        likelihood = 0;
      }
      let isKept = true;
      for (let at = 0; at < leftByRule.length; at++) {
        const rule = rulesOf[batch]![at]!;
        const behind = leftByRule[at]! - taken - 1;
        const rankFrom = { lowest: behind, highest: behind };
        rankFrom[end] = ranked[rule]!;
        if (isDropped(rankFrom, rules[rule]!)) isKept = false;
        if (ranked[rule]! < mostRanked[rule]!) ranked[rule]!++;
      }
      if (isKept) shift += score;
    }
    return moves;
  }

  // Each possible count makes a state of its own, so a batch is counted as late as can be: at its
  // first turn, unless a rule counts from the far end and must know how many values are behind.
  const uncounted = new Set(batches.keys());
  function* countOnce(batch: number): Work<void> {
    if (!uncounted.delete(batch)) return;
    const { lowest, chances } = batches[batch]!.count;
    yield* advance(batch, ({ left, ranked, scores }) =>
      Array.from(chances, (chance, at) => {
        return { left: replaced(left, batch, lowest + at), ranked, chance, of: scores };
      }),
    );
  }
  for (const [batch, each] of batches.entries())
    if (each.rules.flatMap(extremesOf).some((one) => one.end !== end)) yield* countOnce(batch);

  // Once nothing more can be dropped, the values that are left can be added with no ranking. That
  // is the quicker way only when so many batches vary that their states would multiply.
  const mostStates = batches
    .filter(({ value }) => value.chances.length > 1)
    .reduce((product, { count }) => product * (count.lowest + 1), 1);
  const keepsTheRest = ({ ranked }: State) =>
    rules.every(({ keep, drop }, rule) => !keep && ranked[rule] === drop!.count);
  function* addTheRest({ left, scores }: State, rest: readonly Turn[]): Work<Case> {
    for (const [batch, { count, score }] of batches.entries()) {
      scores = yield* addBatch(scores, {
        value: yield* scoresOver(rest, batch, score),
        count: uncounted.has(batch) ? count : certain(left[batch]!),
      });
    }
    return { chance: 1, of: scores };
  }

  const values = batches.map(({ value }) => value);
  yield* expectSteps(LEAST_STEPS_PER_TURN * sumOf(values.map(({ chances }) => chances.length)));
  const turns = yield* turnsOf(values, end);
  let last = 0;
  for (const [at, turn] of turns.entries()) {
    yield* countOnce(turn.batch);
    const stepsBefore = yield 0;
    const finishedBefore = finished.length;
    yield* advance(turn.batch, (state) => takeTurn(state, turn));
    // Turns get no quicker until some batch has had its last. What they finish costs steps later.
    while (last < at || turns[last]!.later > 0) last++;
    const unmixed = sumOf(finished.slice(finishedBefore).map(({ of }) => of.chances.length));
    yield* expectRepeats(last - at, stepsBefore + unmixed);

    if (mostStates > MANY_STATES) {
      for (const state of states.filter(keepsTheRest)) {
        const steps = yield 0;
        finished.push(yield* addTheRest(state, turns.slice(at + 1)));
        yield* expectRepeats(last - at, steps);
      }
      states = states.filter((state) => !keepsTheRest(state));
    }
    if (states.length === 0) break;
    if (finished.length > MAX_FINISHED) finished = [{ chance: 1, of: yield* mix(finished) }];
  }
  return yield* mix([...finished, ...states.map(({ scores }) => ({ chance: 1, of: scores }))]);
}

function replaced(numbers: readonly number[], index: number, number: number): number[] {
  const copy = numbers.slice();
  copy[index] = number;
  return copy;
}
