import { sidesOf } from '../dieType';
import { evaluate } from '../evaluate';
import { typesOf } from '../formula';
import { sumOf } from '../sum';

/**
 * The chance of each reading, found by giving `evaluate` every face of every throw that it asks for.
 * Explosions and re-rolls never run out, so it follows the likeliest faces first, and stops after
 * about `mostTries` or when the chance that is still `unexplored` is below `enough`.
 */
export function enumerate(formula, held, mostTries, enough) {
  const sides = typesOf(formula).map(sidesOf);
  const chances = new Map();
  let waiting = [{ faces: sides.map((_, slot) => held[slot] ?? []), chance: 1 }];
  let tries = 0;

  function follow({ faces, chance }, least) {
    if (chance < least || tries >= mostTries) return void waiting.push({ faces, chance });
    tries++;
    const { values, unfinished } = evaluate(formula, faces);
    // Taking the slot with the fewest faces keeps the digits of one die in step.
    const [slot] = unfinished
      .filter((each) => !held[each]?.length)
      .sort((a, b) => faces[a].length - faces[b].length);
    if (slot === undefined)
      return void chances.set(values[0], (chances.get(values[0]) ?? 0) + chance);
    for (let face = 1; face <= sides[slot]; face++) {
      const more = faces.map((shown, each) => (each === slot ? [...shown, face] : shown));
      follow({ faces: more, chance: chance / sides[slot] }, least);
    }
  }

  for (let least = 1; ; least /= 2) {
    const unexplored = sumOf(waiting.map(({ chance }) => chance));
    if (unexplored < enough || tries >= mostTries) return { chances, unexplored };
    const next = waiting;
    waiting = [];
    for (const each of next) follow(each, least);
  }
}
