import { isDropped } from '../evaluate';
import type { Extreme, Selection } from '../formula';
import type { Batch } from './batches';
import { type Case, type Distribution, certain, highestOf, mix } from './distribution';
import { type Work, expectSteps } from './work';

export interface RankedBatch extends Batch {
  /** The rules that keep or drop among its values, and perhaps among other batches' too. Outermost first. */
  rules: Selection[];
  /** What a value adds to the result if no rule drops it. */
  score(value: number): number;
}

/** All that the rest of the ranking needs to know about the values ranked so far. */
interface Progress {
  /** By batch, how many values are still to be ranked. */
  left: number[];
  /** By rule, how many have been, up to the most that the rule tells apart. */
  ranked: number[];
}

/** The chances of its `scores` add up to the chance of the state. */
interface State extends Progress {
  scores: Distribution;
}

type Move = Progress & Case;

/** That each value left in a batch is `value` with this chance, and otherwise comes later. */
interface Turn {
  batch: number;
  value: number;
  chance: number;
  later: number;
}

const STEPS_PER_MOVE = 200;
const MOST_CASES = 200;

/**
 * The total score of the values that are kept. It goes through the possible values from one end to
 * the other, and at each asks how many of a batch's values are that one. So values are met in
 * order of rank, and the many ways of making the same progress go on as one.
 */
export function* scoreRanked(batches: readonly RankedBatch[]): Work<Distribution> {
  const rules = [...new Set(batches.flatMap((batch) => batch.rules))];
  const outermost = rules[0]!;
  const { end } = (outermost.keep ?? outermost.drop)!;
  const extremesOf = ({ keep, drop }: Selection) => [keep ?? [], drop ?? []].flat();
  const mostRanked = rules.map((rule) =>
    Math.max(...extremesOf(rule).map((each) => (each.end === end ? each.count : 0))),
  );
  const rulesOf = batches.map((batch) => batch.rules.map((rule) => rules.indexOf(rule)));

  let states: State[] = [
    { left: batches.map(() => 0), ranked: rules.map(() => 0), scores: certain(0) },
  ];
  let finished: Case[] = [];

  /** Takes every move from every state. `again` is how many turns like this one will follow. */
  function* advance(
    movesFrom: (state: State) => Iterable<Move>,
    again = 0,
    growth = 1,
  ): Work<void> {
    const alike = new Map<string, Move[]>();
    let steps = 0;
    for (const state of states) {
      for (const move of movesFrom(state)) {
        if (move.ranked[0]! >= (outermost.keep?.count ?? Infinity)) finished.push(move);
        else {
          const key = String.fromCharCode(...move.left, ...move.ranked);
          if (!alike.get(key)?.push(move)) alike.set(key, [move]);
        }
        if (finished.length > MOST_CASES) finished = [{ chance: 1, of: yield* mix(finished) }];
        steps += STEPS_PER_MOVE + growth * (move.of.chances.length - 1);
        yield STEPS_PER_MOVE;
      }
      yield* expectSteps(again * steps);
    }
    states = [];
    for (const moves of alike.values()) {
      const { left, ranked } = moves[0]!;
      states.push({ left, ranked, scores: yield* mix(moves) });
    }
  }

  function* count({ left, ranked, scores }: State, batch: number): Iterable<Move> {
    const { lowest, chances } = batches[batch]!.count;
    for (const [at, chance] of chances.entries())
      yield { left: replaced(left, batch, lowest + at), ranked, chance, of: scores };
  }

  function* rank(state: State, { batch, value, chance, later }: Turn): Iterable<Move> {
    const score = batches[batch]!.score(value);
    const all = state.left[batch]!;
    const ranked = state.ranked.slice();
    const leftUnder = rulesOf[batch]!.map((rule) =>
      state.left.reduce((sum, left, each) => (rulesOf[each]!.includes(rule) ? sum + left : sum), 0),
    );
    let shift = 0;
    for (let taken = 0, ways = 1; taken <= all; ways *= (all - taken) / ++taken) {
      const likelihood = ways * chance ** taken * later ** (all - taken);
      if (likelihood > 0) {
        const left = replaced(state.left, batch, all - taken);
        yield { left, ranked: ranked.slice(), chance: likelihood, of: state.scores, shift };
      }
      let isKept = true;
      for (const [at, rule] of rulesOf[batch]!.entries()) {
        const behind = leftUnder[at]! - taken - 1;
        const rankFrom = { lowest: behind, highest: behind };
        rankFrom[end] = ranked[rule]!;
        if (isDropped(rankFrom, rules[rule]!)) isKept = false;
        if (ranked[rule]! < mostRanked[rule]!) ranked[rule]!++;
      }
      if (isKept) shift += score;
    }
  }

  // Each possible count makes a state of its own, so a batch is counted as late as can be: at its
  // first turn, unless a rule counts from the far end and must know how many values are behind.
  const counted = new Set<number>();
  function* countOnce(batch: number): Work<void> {
    if (!counted.has(batch)) yield* advance((state) => count(state, batch));
    counted.add(batch);
  }
  for (const [batch, each] of batches.entries())
    if (each.rules.flatMap(extremesOf).some((one) => one.end !== end)) yield* countOnce(batch);

  const turns = yield* turnsOf(batches, end);
  let last = 0;
  for (const [at, turn] of turns.entries()) {
    yield* countOnce(turn.batch);
    // Until a batch has had its last turn, the states get no fewer and their scores widen steadily.
    while (last < at || turns[last]!.later > 0) last++;
    yield* advance((state) => rank(state, turn), last - at, (at + last) / (2 * at + 2));
  }
  return yield* mix([...finished, ...states.map(({ scores }) => ({ chance: 1, of: scores }))]);
}

function replaced(numbers: readonly number[], index: number, number: number): number[] {
  const copy = numbers.slice();
  copy[index] = number;
  return copy;
}

/** Every value that each batch can give, from this end. Of equal values, the first written ranks lowest. */
function* turnsOf(batches: readonly Batch[], end: Extreme['end']): Work<Turn[]> {
  yield* expectSteps(
    3 * STEPS_PER_MOVE * batches.reduce((sum, { value }) => sum + value.chances.length, 0),
  );
  // Starting from the far end, the chance of coming later is a running sum.
  const way = end === 'highest' ? 1 : -1;
  const cursors = batches.map(({ value: of }, batch) => ({
    batch,
    of,
    value: way > 0 ? of.lowest : highestOf(of),
    passed: 0,
  }));
  if (way < 0) cursors.reverse();
  const turns: Turn[] = [];
  while (cursors.length > 0) {
    const next = cursors.reduce((best, each) =>
      way * each.value < way * best.value ? each : best,
    );
    const { batch, of, value, passed } = next;
    const chance = of.chances[value - of.lowest];
    if (chance === undefined) cursors.splice(cursors.indexOf(next), 1);
    else if (chance > 0) {
      next.passed += chance;
      turns.push({ batch, value, chance: chance / next.passed, later: passed / next.passed });
    }
    next.value += way;
    yield 5 * cursors.length;
  }
  return turns.reverse();
}
