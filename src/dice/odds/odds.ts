import { evaluate } from '../evaluate';
import { type Formula, type Term, diceTermsOf } from '../formula';
import type { Faces } from '../readDie';
import { distributionOf } from './terms';
import { type Work, inChunks, withinLimits } from './work';

/** `chances[i]` is the probability that the reading is `lowest + i`. The first and last are above 0. */
export interface Odds {
  lowest: number;
  chances: readonly number[];
}

/** The most that is cut from an end that explosions could push further. */
const TAIL = 1e-10;

/**
 * `held` is by slot: a held die's faces, and empty or missing for a die that will be thrown. A
 * repeated formula gives the odds of one repetition, with nothing held. Yields often, so that a
 * caller can spread the work over frames. Returns undefined past the limits in docs/odds.md.
 */
export function* workOutOdds(
  formula: Formula,
  held: readonly Faces[] = [],
): Generator<void, Odds | undefined> {
  return yield* withinLimits(oddsOfSum(formula.terms, formula.repeat > 1 ? [] : held));
}

/** The same, in one go. */
export function oddsOf(formula: Formula, held?: readonly Faces[]): Odds | undefined {
  const work = workOutOdds(formula, held);
  for (;;) {
    const next = work.next();
    if (next.done) return next.value;
  }
}

export function meanOf({ lowest, chances }: Odds): number {
  return lowest + chances.reduce((sum, chance, index) => sum + chance * index, 0);
}

export function chanceOfAtLeast({ lowest, chances }: Odds, reading: number): number {
  if (reading <= lowest) return 1;
  let sum = 0;
  for (let at = chances.length - 1; at >= reading - lowest; at--) sum += chances[at]!;
  return Math.min(1, sum);
}

function* oddsOfSum(terms: Term[], held: readonly Faces[]): Work<Odds> {
  const whole = yield* distributionOf(terms, evaluate({ repeat: 1, terms }, held).dice);
  const { length } = whole.chances;

  /** How many readings at one end have at `most` this chance between them. */
  function* countTail(from: number, way: number, most: number): Work<number> {
    let count = 0;
    for (let sum = 0; (sum += whole.chances[from + way * count]!) <= most; count++) yield 1;
    return count;
  }
  const below = yield* countTail(0, 1, terms.some(mayExplodeDownwards) ? TAIL : 0);
  const above = yield* countTail(length - 1, -1, terms.some(explodes) ? TAIL : 0);

  const chances: number[] = [];
  yield* inChunks(length - below - above, 8, (from, to) => {
    for (let at = from; at < to; at++) {
      const chance = whole.chances[below + at]!;
      // Rounding can take a certain reading just past 1.
      chances[at] = chance < 1 ? chance : 1;
    }
  });
  return { lowest: whole.lowest + below, chances };
}

function explodes(term: Term): boolean {
  return diceTermsOf([term]).some(({ explode }) => explode);
}

/** False only if an explosion is sure not to lower the term. */
function mayExplodeDownwards(term: Term): boolean {
  if (!explodes(term)) return false;
  if (term.kind !== 'dice' || term.negative || term.hit) return true;
  return term.sides === 'F' || term.keep?.end === 'lowest';
}
