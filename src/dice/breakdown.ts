import type { Evaluation, JudgedDie } from './evaluate';
import { type Group, groupsOf } from './groups';
import { type Sides, rangeOf } from './sides';

/** Dice that are listed together: one repetition, one group, or the other dice of one kind. */
export type Section = { dice: JudgedDie[] } & (
  | { kind: 'repetition'; number: number; value: number }
  | { kind: 'group'; group: Group }
  | { kind: 'sides'; sides: Sides; negative: boolean }
);

/** More dice of one kind than this are shown as a tally by face. */
const MOST_SINGLE_DICE = 10;

const highestFirst = <Item extends { value: number }>(items: readonly Item[]) =>
  [...items].sort((a, b) => b.value - a.value);

/** Repetitions from the highest; or else the groups as written, then the other dice, larger first. */
export function sectionsOf(evaluation: Evaluation): Section[] {
  const { formula, values, dice } = evaluation;
  if (formula.repeat > 1) {
    return highestFirst(
      values.map((value, index) => ({
        kind: 'repetition' as const,
        number: index + 1,
        value,
        dice: dice.filter(({ repetition }) => repetition === index),
      })),
    );
  }
  const others = dice.filter(({ term }) => term.label === undefined);
  const kindOf = ({ term }: JudgedDie) => `${term.sides} ${Boolean(term.negative)}`;
  const kinds = [...new Set(others.map(kindOf))].map((kind) => {
    const alike = others.filter((die) => kindOf(die) === kind);
    const { sides, negative = false } = alike[0]!.term;
    return { kind: 'sides' as const, sides, negative, dice: alike };
  });
  return [
    ...groupsOf(evaluation).map((group): Section => ({
      kind: 'group',
      group,
      dice: highestFirst(group.dice),
    })),
    ...kinds.sort((a, b) => rangeOf(b.sides).highest - rangeOf(a.sides).highest),
  ];
}

export function isTallied(dice: readonly JudgedDie[]): boolean {
  return dice.length > MOST_SINGLE_DICE && dice.every(({ term }) => term.sides !== 100);
}

/** The dice that show each value, from the highest. Dropped dice are kept apart. */
export function tallyOf(dice: readonly JudgedDie[]): JudgedDie[][] {
  const faceOf = ({ value, dropped }: JudgedDie) => `${value} ${dropped}`;
  return [...new Set(highestFirst(dice).map(faceOf))].map((face) =>
    dice.filter((die) => faceOf(die) === face),
  );
}
