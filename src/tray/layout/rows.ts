import type { TableDie } from '../../dice/tableDie';
import { type PlacedDie, place } from './layout';

/** A die, and how much of a row it takes, the gap to its neighbours included. */
interface Cell {
  die: TableDie;
  width: number;
}

/** Rounding must not push out a cell that fits exactly. */
const SLACK = 1e-9;

/** Breaks cells into rows as words are broken into lines. */
export function wrap(cells: readonly Cell[], rowWidth: number): Cell[][] {
  const rows: Cell[][] = [];
  for (const cell of cells) {
    const row = rows[rows.length - 1];
    if (row && widthOf(row) + cell.width <= rowWidth + SLACK) row.push(cell);
    else rows.push([cell]);
  }
  return rows;
}

/** Lays centred rows of upright dice, from the far side of a block centred on `middleY`. */
export function placeRows(rows: readonly Cell[][], middleY: number, pitch: number): PlacedDie[] {
  return rows.flatMap((row, index) => {
    const y = middleY + ((rows.length - 1) / 2 - index) * pitch;
    let edge = -widthOf(row) / 2;
    return row.map(({ die, width }) => {
      edge += width;
      return place(die, edge - width / 2, y);
    });
  });
}

function widthOf(row: readonly Cell[]): number {
  return row.reduce((sum, { width }) => sum + width, 0);
}
