import { bodyKindsOf, sidesOf } from '../../dice/dieType';
import type { TableDie } from '../../dice/tableDie';
import { placeInFreeSpot } from './freeSpot';
import type { Arrangement, PlacedDie, ShownDie } from './layout';
import { placeRows, wrap } from './rows';
import { fitSpace } from './space';

/** The side of the square that each body gets when dice are laid out tidily. */
const TIDY_CELL = 1.5;

/** What the table's dice must show. One with no value keeps its face, or starts on its highest. */
export function shownDice(dice: readonly TableDie[], before: Arrangement): ShownDie[] {
  return dice.map(({ id, type, value, held = false }) => ({
    id,
    type,
    held,
    value:
      value ??
      before.dice.find((die) => die.id === id && die.type === type)?.value ??
      sidesOf(type),
  }));
}

export function shows(arrangement: Arrangement, dice: readonly ShownDie[]): boolean {
  return (
    arrangement.dice.length === dice.length &&
    arrangement.dice.every((die, index) => isSame(die, dice[index]!))
  );
}

/** Dice that are unchanged stay exactly where they lie. The others go to free spots or the shelf. */
export function rearrange(
  before: Arrangement,
  dice: readonly ShownDie[],
  aspect: number,
): Arrangement {
  const lying = before.dice.filter((old) => !old.held && dice.some((die) => isSame(old, die)));
  if (lying.length === 0) return arrangeTidily(dice, aspect);
  const { space } = fitSpace(dice, lying, aspect);
  for (const die of dice) {
    if (!die.held && !lying.some(({ id }) => id === die.id)) {
      lying.push(placeInFreeSpot(die, lying, space));
    }
  }
  return arrangeAround(dice, lying, aspect);
}

/** A block of upright dice in the middle of the floor, in about the floor's own proportions. */
export function arrangeTidily(dice: readonly ShownDie[], aspect: number): Arrangement {
  const { space } = fitSpace(dice, [], aspect);
  const cells = dice
    .filter((die) => !die.held)
    .map((die) => ({ die, width: bodyKindsOf(die.type).length * TIDY_CELL }));
  const length = cells.reduce((sum, { width }) => sum + width, 0);
  const columns = Math.min(
    Math.ceil(Math.sqrt(((length / TIDY_CELL) * space.halfWidth) / space.halfDepth)),
    Math.floor((2 * space.halfWidth) / TIDY_CELL),
  );
  const rowWidth = length <= 2 * space.halfWidth ? length : columns * TIDY_CELL;
  return arrangeAround(dice, placeRows(wrap(cells, rowWidth), 0, TIDY_CELL), aspect);
}

/** Puts the dice that lie on the floor and those on the shelf back into table order. */
export function inTableOrder(dice: readonly ShownDie[], placed: readonly PlacedDie[]): PlacedDie[] {
  return dice.map(({ id }) => placed.find((die) => die.id === id)!);
}

function arrangeAround(
  dice: readonly ShownDie[],
  lying: readonly PlacedDie[],
  aspect: number,
): Arrangement {
  const { space, shelved } = fitSpace(dice, lying, aspect);
  return { space, dice: inTableOrder(dice, [...lying, ...shelved]) };
}

function isSame(a: ShownDie, b: ShownDie): boolean {
  return a.id === b.id && a.type === b.type && a.value === b.value && a.held === b.held;
}
