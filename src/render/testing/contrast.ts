import { CHALK, closeUp, pointsWhere } from './raster';
import { stillLife } from './stillLife';

/** WCAG's relative luminance. */
function luminance(pixel) {
  const [red, green, blue] = [...pixel].map((byte) => {
    const value = byte / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const REACH = 0.36;
const STEPS = [-2, -1, 0, 1, 2];

function draw(die, skin, color) {
  const scene = stillLife([die], 400, 2.3, skin);
  scene.bodies[0].color = color;
  return closeUp(scene, REACH);
}

/** Where a die's upward numeral is, and the bare face within two pixels of it. */
export function numeralOf(die, pips) {
  const stencil = draw(die, { ...CHALK, id: `chalk ${pips}`, pips });
  const ink = pointsWhere(stencil, ([red, , , alpha]) => red > 215 && alpha === 255);
  const near = new Set(
    ink.flatMap(({ x, y }) => STEPS.flatMap((i) => STEPS.map((j) => `${x + i} ${y + j}`))),
  );
  const bare = pointsWhere(stencil, ([red, , , alpha]) => red < 25 && alpha === 255);
  return { die, ink, surround: bare.filter(({ x, y }) => near.has(`${x} ${y}`)) };
}

/** WCAG's contrast ratio with the ink's median that nine tenths of the surround reach. */
export function contrastOf({ die, ink, surround }, skin, color) {
  const picture = draw(die, skin, color);
  const levels = (points) => points.map(({ x, y }) => luminance(picture.at(x, y)) + 0.05);
  const inkLevel = quantile(levels(ink), 0.5);
  const ratios = levels(surround).map((level) => Math.max(level / inkLevel, inkLevel / level));
  return quantile(ratios, 0.1);
}

function quantile(values, share) {
  return values.sort((a, b) => a - b)[Math.floor(share * values.length)];
}
