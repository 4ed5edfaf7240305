import { readFileSync } from 'node:fs';
import { Skia, pointsWhere, rasterise } from './raster';

const GRID = 16;

/** The least share of a shape that must coincide with a digit for it to be read as that digit. */
const LIKENESS = 0.66;

const font = Skia.Font(
  Skia.Typeface.MakeFreeTypeFaceFromData(
    Skia.Data.fromBytes(readFileSync('assets/fonts/BreeSerif-Regular.ttf')),
  ),
  100,
);

/** The digits as the font draws them, with no atlas or shader, and mirror images as decoys. */
const TEMPLATES = [...'0123456789'].flatMap((digit) => {
  const picture = rasterise(100, 120, (canvas) =>
    canvas.drawText(digit, 10, 100, Skia.Paint(), font),
  );
  const points = pointsWhere(picture, (pixel) => pixel[3] > 127);
  const mirrored = {
    text: `mirrored ${digit}`,
    cells: gridOf(points.map(({ x, y }) => ({ x: -x, y }))),
  };
  return [{ text: digit, cells: gridOf(points) }, ...('08'.includes(digit) ? [] : [mirrored])];
});

/** Reads upright ink as digits from left to right, then `_` for a line under them. */
export function readInk(points) {
  const shapes = blotsOf(points).map((blot) => ({ blot, ...boxOf(blot) }));
  const isLine = ({ width, height }) => width > 2.5 * height;
  const digits = shapes.filter((shape) => !isLine(shape)).sort((a, b) => a.left - b.left);
  const lines = shapes.filter(isLine).map(({ top }) => (top > digits[0].top ? '_' : '‾'));
  return [...digits.map(({ blot }) => readDigit(blot)), ...lines].join('');
}

/** Groups of points that touch. Specks are left out. */
export function blotsOf(points) {
  const left = new Map(points.map((point) => [`${point.x} ${point.y}`, point]));
  const blots = [];
  for (const [key, first] of left) {
    left.delete(key);
    const blot = [first];
    for (const { x, y } of blot) {
      for (const next of [`${x - 1} ${y}`, `${x + 1} ${y}`, `${x} ${y - 1}`, `${x} ${y + 1}`]) {
        if (left.has(next)) blot.push(left.get(next));
        left.delete(next);
      }
    }
    if (blot.length > 4) blots.push(blot);
  }
  return blots;
}

function readDigit(blot) {
  const cells = gridOf(blot);
  const total = (other, pick) => cells.reduce((sum, cell, at) => sum + pick(cell, other[at]), 0);
  const [best] = TEMPLATES.map(({ text, cells: other }) => ({
    text,
    likeness: total(other, Math.min) / total(other, Math.max),
  })).sort((a, b) => b.likeness - a.likeness);
  return best.likeness >= LIKENESS ? best.text : '?';
}

function boxOf(points) {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return { left, top, width: Math.max(...xs) + 1 - left, height: Math.max(...ys) + 1 - top };
}

/** How much of each cell is inked, when the shape is stretched to fill a square grid. */
function gridOf(points) {
  const { left, top, width, height } = boxOf(points);
  const cells = Array(GRID * GRID).fill(0);
  const quarters = [0.125, 0.375, 0.625, 0.875];
  for (const { x, y } of points) {
    for (const across of quarters) {
      for (const down of quarters) {
        const column = Math.floor(((x + across - left) * GRID) / width);
        const row = Math.floor(((y + down - top) * GRID) / height);
        cells[row * GRID + column] += 1 / (width * height);
      }
    }
  }
  return cells;
}
