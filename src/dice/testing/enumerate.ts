import { sidesOf } from '../dieType';
import { evaluate } from '../evaluate';
import { typesOf } from '../formula';

/**
 * The chance of each reading, found by giving `evaluate` every face of every throw that it asks
 * for. A run of faces less likely than `least` is not followed, and its chance goes to `unexplored`.
 */
export function enumerate(formula, held = [], least = 0) {
  const sides = typesOf(formula).map(sidesOf);
  const faces = sides.map((_, slot) => [...(held[slot] ?? [])]);
  const chances = new Map();
  let unexplored = 0;

  function follow(chance) {
    const { values, unfinished } = evaluate(formula, faces);
    const slots = unfinished.filter((slot) => !held[slot]?.length);
    if (slots.length > 0) throwEach(slots, chance);
    else chances.set(values[0], (chances.get(values[0]) ?? 0) + chance);
  }

  function throwEach([slot, ...others], chance) {
    if (chance < least) return void (unexplored += chance);
    if (slot === undefined) return follow(chance);
    for (let face = 1; face <= sides[slot]; face++) {
      faces[slot].push(face);
      throwEach(others, chance / sides[slot]);
      faces[slot].pop();
    }
  }

  follow(1);
  return { chances, unexplored };
}
