import { matches } from './comparison';
import { type DiceTerm, typesPerDie } from './formula';
import { type DieResult, resultShowing } from './result';
import { readFaces } from './sides';
import { sumOf } from './sum';

/** Every face that one physical die has shown in a roll, oldest first. */
export type Faces = readonly number[];

/** One value that a term works with. A die gives one, and another for each plain explosion. */
export interface DieValue {
  value: number;
  /** The faces that it was read from. */
  results: DieResult[];
  /** Faces that were thrown before those and count for nothing. */
  replaced: DieResult[];
  exploded: boolean;
}

/** A die that has been thrown this often in one roll neither explodes nor is re-rolled again. */
export const MAX_THROWS = 200;

/**
 * Follows one of a term's dice through its throws: first its explosions, then its re-rolls. `faces`
 * has an entry for each physical die that it is read from. A rule that asks for more throws than
 * there have been leaves the values as they stand, and the die `unfinished`.
 */
export function readDie(
  term: DiceTerm,
  faces: readonly Faces[],
): { values: DieValue[]; unfinished: boolean } {
  const { explode, reroll } = term;
  const types = typesPerDie(term);
  const throws = Math.min(...faces.map(({ length }) => length));
  let used = 0;
  let unfinished = false;

  function next(): DieValue | undefined {
    const replaced: DieResult[] = [];
    while (used < throws) {
      const shown = faces.map((each) => each[used]!);
      used++;
      const results = types.map((type, index) => resultShowing(type, shown[index]!));
      const value = valueOf(term, shown);
      if (value !== undefined) return { value, results, replaced, exploded: false };
      replaced.push(...results);
    }
    unfinished = true;
    return undefined;
  }

  let values: DieValue[] = [];
  for (let last = next(); last; last = last.exploded ? next() : undefined) {
    last.exploded = used < MAX_THROWS && matches(last.value, explode?.on);
    values.push(last);
  }
  if (explode?.compound && values.length > 1) values = [compounded(values)];

  for (const die of values) {
    while (used < MAX_THROWS && matches(die.value, reroll?.on)) {
      const again = next();
      if (!again) break;
      die.replaced.push(...die.results, ...again.replaced);
      die.value = again.value;
      die.results = again.results;
      if (reroll?.once) break;
    }
  }

  // A held die's earlier throws may be from a rule that has since been lifted.
  if (used < throws)
    return readDie(
      term,
      faces.map((each) => each.slice(-1)),
    );
  return { values, unfinished };
}

/** What one throw of a die is worth, given a face of each of its physical dice. */
export function valueOf({ sides, spareTens }: DiceTerm, shown: number[]): number | undefined {
  if (!spareTens) return readFaces(sides, shown);
  const [own = 0, ...spares] = shown;
  const others = spares.map((spare) => (spare % 10) * 10 + (own % 10) || 100);
  return (spareTens.end === 'lowest' ? Math.min : Math.max)(own, ...others);
}

function compounded(values: DieValue[]): DieValue {
  return {
    value: sumOf(values.map(({ value }) => value)),
    results: values.flatMap(({ results }) => results),
    replaced: values.flatMap(({ replaced }) => replaced),
    exploded: true,
  };
}
