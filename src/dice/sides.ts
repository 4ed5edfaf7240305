import { type Comparison, matches } from './comparison';
import { DIE_TYPES, type DieType, sidesOf } from './dieType';
import { sumOf } from './sum';

/** What follows the d in notation: a range from 1, a Fate die, or 66 for two d6 read as digits. */
export type Sides = number | 'F';

export const MAX_SIDES = 1_000_000;

export const D66 = 66;

const TYPES = new Map<Sides, DieType>(DIE_TYPES.map((type) => [sidesOf(type), type]));

const FIRST_DIGITS = DIE_TYPES.map(sidesOf).filter((sides) => sides < 100);

/** The die type that has these sides, if there is one. Any other die is read from those types. */
export function typeWith(sides: Sides): DieType | undefined {
  return TYPES.get(sides);
}

/** The physical dice that one die is read from: a first digit, then a d10 for each further one. */
export function typesFor(sides: Sides): DieType[] {
  const type = typeWith(sides);
  if (type) return [type];
  if (sides === 'F') return ['d6'];
  if (sides === D66) return ['d6', 'd6'];
  let d10s = 0;
  while (20 * 10 ** d10s < sides) d10s++;
  const outcomes = (first: number) => first * 10 ** d10s;
  const wasted = (first: number) => (outcomes(first) % sides) / outcomes(first);
  const first = FIRST_DIGITS.reduce((best, each) => (wasted(each) < wasted(best) ? each : best));
  return [typeWith(first)!, ...Array<DieType>(d10s).fill('d10')];
}

/**
 * The value of one die, given a face of each of its physical dice. As on a d100, each die's highest
 * face is the digit 0, and all zeros is the highest number. Equal runs of those numbers make each
 * value. The numbers left over give none, and the dice must be thrown again.
 */
export function readFaces(sides: Sides, faces: readonly number[]): number | undefined {
  if (typeWith(sides)) return faces[0];
  if (sides === 'F') return Math.ceil(faces[0]! / 2) - 2;
  if (sides === D66) return 10 * faces[0]! + faces[1]!;
  const bases = typesFor(sides).map(sidesOf);
  const outcomes = bases.reduce((product, base) => product * base);
  const number = bases.reduce((sum, base, index) => sum * base + (faces[index]! % base), 0);
  const value = Math.ceil((number || outcomes) / Math.floor(outcomes / sides));
  return value <= sides ? value : undefined;
}

/** How likely a throw is to give one of the numbers left over. */
export function chanceOfNoValue(sides: Sides): number {
  if (sides === 'F' || sides === D66) return 0;
  const outcomes = typesFor(sides).reduce((product, type) => product * sidesOf(type), 1);
  return (outcomes % sides) / outcomes;
}

export function rangeOf(sides: Sides): { lowest: number; highest: number } {
  if (sides === 'F') return { lowest: -1, highest: 1 };
  return { lowest: sides === D66 ? 11 : 1, highest: sides };
}

/** How likely one die is to match. */
export function chanceOf(sides: Sides, comparison: Comparison | undefined): number {
  if (!comparison) return 0;
  const { value } = comparison;
  const runs =
    sides === D66
      ? [1, 2, 3, 4, 5, 6].map((tens) => ({ lowest: 10 * tens + 1, highest: 10 * tens + 6 }))
      : [rangeOf(sides)];
  const shares = runs.map(({ lowest, highest }) => {
    const length = highest - lowest + 1;
    const under = (limit: number) => Math.min(length, Math.max(0, limit - lowest));
    // All the values below the compared one fare alike, and so do all those above it.
    const counts = [under(value), under(value + 1) - under(value), length - under(value + 1)];
    return sumOf(counts.filter((_, index) => matches(value + index - 1, comparison))) / length;
  });
  return sumOf(shares) / runs.length;
}
