import { sidesOf } from '../dieType';
import { type DiceTerm, typesPerDie } from '../formula';
import { MAX_THROWS, valueOf } from '../readDie';
import { D66, chanceOfNoValue, rangeOf } from '../sides';
import {
  type Distribution,
  IMPOSSIBLE,
  add,
  blank,
  caseOf,
  certain,
  expectSpan,
  highestOf,
  mix,
} from './distribution';
import { type Work, inChunks } from './work';

/** Independent values that all have one distribution. Explosions leave their number to chance too. */
export interface Batch {
  value: Distribution;
  count: Distribution;
}

/** Explosions are followed until one more is this unlikely, which is far past what is shown. */
const NEGLIGIBLE = 1e-18;

export const batchOfOne = (value: Distribution): Batch => ({ value, count: certain(1) });

/** The sum of `start` and all of a batch's values. The possible counts share their additions, by Horner's rule. */
export function* addBatch(start: Distribution, { value, count }: Batch): Work<Distribution> {
  expectSpan(start.chances.length + highestOf(count) * (value.chances.length - 1));
  let sum = IMPOSSIBLE;
  for (let left = highestOf(count); left >= 0; left--) {
    const chance = count.chances[left - count.lowest];
    if (chance)
      sum = yield* mix([
        { chance: 1, of: sum },
        { chance, of: start },
      ]);
    if (left > 0) sum = yield* add(sum, value);
  }
  return sum;
}

/**
 * The values that `dice` of a term's dice give, as `readDie` reads them: each die's last value, and
 * the values that exploded. They ignore `MAX_THROWS`, and `overrun` is the chance that this matters.
 */
export function* throwDice(
  term: DiceTerm,
  dice: number,
): Work<{ batches: Batch[]; overrun: number }> {
  const { explode, reroll } = term;
  const thrown = yield* oneThrow(term);
  const exploded = yield* caseOf(thrown, explode?.on, true);
  const last = yield* caseOf(thrown, explode?.on, false);
  const replacement = yield* caseOf(thrown, reroll?.once ? undefined : reroll?.on, false);

  function* rerolled(first: Distribution): Work<{ chance: number; value: Distribution }> {
    if (!reroll) return { chance: 0, value: first };
    const { chance } = yield* caseOf(first, reroll.on, true);
    const standing = yield* caseOf(first, reroll.on, false);
    return { chance, value: yield* mix([standing, { chance, of: replacement.of }]) };
  }

  const explosions = (among: number) => countExplosions(among, exploded.chance, last.chance);
  const own = yield* rerolled(
    explode?.compound
      ? yield* addBatch(last.of, { value: exploded.of, count: explosions(1) })
      : last.of,
  );
  const extra = yield* rerolled(explode?.compound ? IMPOSSIBLE : exploded.of);
  const batches = [{ value: own.value, count: certain(dice) }];
  if (extra.value !== IMPOSSIBLE) batches.push({ value: extra.value, count: explosions(dice) });

  // After each throw, how likely a die is to need a new value, or a re-roll of either kind of value.
  let [fresh, ofExtra, ofOwn] = [1, 0, 0];
  const read = 1 - chanceOfNoValue(term.sides);
  const replaced = read * replacement.chance;
  for (let throws = 0; throws < MAX_THROWS; throws++) {
    const exploding = fresh * read * exploded.chance;
    ofOwn = ofOwn * (1 - replaced) + fresh * read * last.chance * own.chance;
    fresh = fresh * (1 - read) + exploding * (1 - extra.chance) + ofExtra * replaced;
    ofExtra = ofExtra * (1 - replaced) + exploding * extra.chance;
  }
  return { batches, overrun: dice * (fresh + ofExtra + ofOwn) };
}

function* oneThrow(term: DiceTerm): Work<Distribution> {
  const { lowest, highest } = rangeOf(term.sides);
  const { chances } = blank(lowest, highest);
  const bases = typesPerDie(term).map(sidesOf);
  const isUniform = term.sides !== D66 && !term.spareTens;
  const outcomes = isUniform ? chances.length : bases.reduce((product, base) => product * base);
  yield* inChunks(outcomes, isUniform ? 1 : 200, (from, to) => {
    if (isUniform) return void chances.fill(1 / outcomes, from, to);
    for (let outcome = from; outcome < to; outcome++) {
      let place = outcomes;
      const faces = bases.map((base) => 1 + (Math.floor(outcome / (place /= base)) % base));
      chances[valueOf(term, faces)! - lowest]! += 1 / outcomes;
    }
  });
  return { lowest, chances };
}

/** How many throws explode before all the dice have stopped: a negative binomial distribution. */
function countExplosions(dice: number, explodes: number, stops: number): Distribution {
  const mean = (dice * explodes) / stops;
  const chances: number[] = [];
  let chance = stops ** dice;
  for (let count = 0; count <= mean || chance > NEGLIGIBLE; count++) {
    chances.push(chance);
    chance *= (explodes * (dice + count)) / (count + 1);
  }
  return { lowest: 0, chances: new Float64Array(chances) };
}
