import type { BodyKind } from '../../dice/dieType';

/** A player's set, with a second d6. */
const SET: BodyKind[] = ['d20', 'd6', 'd8', 'd4', 'd12', 'd10', 'd2', 'tens', 'units', 'd6'];

/** The bodies of each throw in a series. */
export type Handful = (roll: number) => BodyKind[];

/** Takes `count` bodies from the set, starting one further on at each roll. */
export function mixed(count: number): Handful {
  return (roll) => Array.from({ length: count }, (_, index) => SET[(roll + index) % SET.length]!);
}

/** Repeats `kinds` until there are `count` bodies. */
export function repeated(count: number, ...kinds: BodyKind[]): Handful {
  return () => Array.from({ length: count }, (_, index) => kinds[index % kinds.length]!);
}
