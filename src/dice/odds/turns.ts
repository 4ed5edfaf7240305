import type { Extreme } from '../formula';
import { type Case, type Distribution, certain, highestOf, mix } from './distribution';
import { type Work, inChunks } from './work';

/** Each of a batch's values that is not yet ranked is `value` with this `chance`, or else comes `later`. */
export interface Turn {
  batch: number;
  value: number;
  chance: number;
  later: number;
}

/** A turn for every value that each batch can give, from this end. Of equal values, the first batch's rank lowest. */
export function* turnsOf(values: readonly Distribution[], end: Extreme['end']): Work<Turn[]> {
  // The list is made backwards, so that the chance of coming later is a running sum.
  const way = end === 'highest' ? 1 : -1;
  const cursors = values.map((of, batch) => {
    return { batch, of, value: way > 0 ? of.lowest : highestOf(of), passed: 0 };
  });
  if (way < 0) cursors.reverse();
  const turns: Turn[] = [];
  while (cursors.length > 0) {
    const next = cursors.reduce((best, each) =>
      way * (each.value - best.value) < 0 ? each : best,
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

/** The score of one of a batch's values that is sure to be ranked in one of these turns. */
export function* scoresOver(
  turns: readonly Turn[],
  batch: number,
  score: (value: number) => number,
): Work<Distribution> {
  const cases: Case[] = [];
  let unranked = 1;
  yield* inChunks(turns.length, 10, (from, to) => {
    for (const turn of turns.slice(from, to)) {
      if (turn.batch !== batch) continue;
      cases.push({ chance: unranked * turn.chance, of: certain(score(turn.value)) });
      unranked *= turn.later;
    }
  });
  return yield* mix(cases);
}
