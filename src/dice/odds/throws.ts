import { sidesOf } from '../dieType';
import { type DiceTerm, typesPerDie } from '../formula';
import { MAX_THROWS, valueOf } from '../readDie';
import { D66, chanceOfNoValue, rangeOf } from '../sides';
import { type Batch, addBatch, batchOf } from './batch';
import { type Distribution, IMPOSSIBLE, blank, caseOf, mix } from './distribution';
import { type Work, inChunks } from './work';

/** Explosions are followed until one more is this unlikely. That is far past the cut, so the tail is right up to it. */
const NEGLIGIBLE = 1e-18;

const STEPS_TO_READ_A_THROW = 100;

/**
 * The values that `dice` of a term's dice give, as `readDie` reads them: each die's own, and an extra
 * one for each plain explosion. They ignore `MAX_THROWS`, and `overrun` is the chance that this matters.
 */
export function* throwDice(
  term: DiceTerm,
  dice: number,
): Work<{ batches: Batch[]; overrun: number }> {
  const { explode, reroll } = term;
  const thrown = yield* oneThrow(term);
  const exploded = yield* caseOf(thrown, explode?.on, true);
  const stopped = yield* caseOf(thrown, explode?.on, false);
  const replacement = yield* caseOf(thrown, reroll?.once ? undefined : reroll?.on, false);

  /** The chance that a value is re-rolled, and what it ends as either way. */
  function* rerolled(first: Distribution): Work<{ chance: number; value: Distribution }> {
    if (!reroll) return { chance: 0, value: first };
    const { chance } = yield* caseOf(first, reroll.on, true);
    const standing = yield* caseOf(first, reroll.on, false);
    return { chance, value: yield* mix([standing, { chance, of: replacement.of }]) };
  }

  const explosions = (among: number) => countExplosions(among, exploded.chance, stopped.chance);
  const own = yield* rerolled(
    explode?.compound
      ? yield* addBatch(stopped.of, { value: exploded.of, count: explosions(1) })
      : stopped.of,
  );
  const extra = yield* rerolled(explode?.compound ? IMPOSSIBLE : exploded.of);
  const batches = [batchOf(own.value, dice)];
  if (extra.value !== IMPOSSIBLE) batches.push({ value: extra.value, count: explosions(dice) });

  // After each throw, how likely a die is to need a fresh value, or a re-roll of either kind of value.
  let [fresh, ofExtra, ofOwn] = [1, 0, 0];
  const read = 1 - chanceOfNoValue(term.sides);
  const replaced = read * replacement.chance;
  for (let throws = 0; throws < MAX_THROWS; throws++) {
    const exploding = fresh * read * exploded.chance;
    ofOwn = ofOwn * (1 - replaced) + fresh * read * stopped.chance * own.chance;
    fresh = fresh * (1 - read) + exploding * (1 - extra.chance) + ofExtra * replaced;
    ofExtra = ofExtra * (1 - replaced) + exploding * extra.chance;
  }
  return { batches, overrun: dice * (fresh + ofExtra + ofOwn) };
}

/** Every value in a die's range is equally likely, but for a d66 and a d100 with spare tens. */
function* oneThrow(term: DiceTerm): Work<Distribution> {
  const { lowest, highest } = rangeOf(term.sides);
  const { chances } = blank(lowest, highest);
  if (term.sides !== D66 && !term.spareTens) {
    yield* inChunks(chances.length, 1, (from, to) => chances.fill(1 / chances.length, from, to));
    return { lowest, chances };
  }
  const bases = typesPerDie(term).map(sidesOf);
  const outcomes = bases.reduce((product, base) => product * base);
  yield* inChunks(outcomes, STEPS_TO_READ_A_THROW, (from, to) => {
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
