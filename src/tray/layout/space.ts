import { countBodies } from '../../dice/dieType';
import type { TableDie } from '../../dice/tableDie';
import { type Floor, floorFor } from '../../throw/floor';
import { footprintOf } from './footprint';
import { type PlacedDie, type Space, place } from './layout';
import { placeRows, wrap } from './rows';

/** The strip of the shelf that its divider is drawn on. */
const DIVIDER = 0.25;
/** Deep enough for the longest die, the d4, which reaches 0.66 from its centre. */
const SHELF_ROW = 1.45;
const SHELF_GAP = 0.18;

/**
 * Sizes the floor and the shelf for `dice`, so that together they fill a view of `aspect` and the
 * floor stays under the dice that are `lying` on it. Lays those `forShelf` on the shelf.
 */
export function fitSpace(
  dice: readonly TableDie[],
  forShelf: readonly TableDie[],
  lying: readonly PlacedDie[],
  aspect: number,
): { space: Space; shelved: PlacedDie[] } {
  const forFloor = dice.filter((die) => !forShelf.includes(die));
  const ideal = floorFor(countBodies(forFloor.map(({ type }) => type)), aspect);
  const least = union(ideal, footprintOf(lying));
  const ratio = ideal.halfWidth / ideal.halfDepth;
  const cells = forShelf.map((die) => ({
    die,
    width: 2 * footprintOf([place(die, 0, 0)]).halfWidth + SHELF_GAP,
  }));

  // A deeper shelf makes the tray wider too, so it holds more dice in each row.
  for (let rowCount = 0; ; rowCount++) {
    const halfWidth = Math.max(
      least.halfWidth,
      ratio * (least.halfDepth + shelfDepthFor(rowCount) / 2),
    );
    const rows = wrap(cells, 2 * halfWidth - SHELF_GAP);
    if (rows.length > rowCount) continue;
    const shelfDepth = shelfDepthFor(rows.length);
    const halfDepth = Math.max(least.halfDepth, halfWidth / ratio - shelfDepth / 2);
    return {
      space: { halfWidth, halfDepth, shelfDepth },
      shelved: placeRows(rows, halfDepth + (DIVIDER + shelfDepth) / 2, SHELF_ROW),
    };
  }
}

function shelfDepthFor(rowCount: number): number {
  return rowCount === 0 ? 0 : DIVIDER + rowCount * SHELF_ROW;
}

function union(a: Floor, b: Floor): Floor {
  return {
    halfWidth: Math.max(a.halfWidth, b.halfWidth),
    halfDepth: Math.max(a.halfDepth, b.halfDepth),
  };
}
