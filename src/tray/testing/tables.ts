import fc from 'fast-check';
import { DIE_TYPES, fitsOnTable, sidesOf } from '../../dice/dieType';
import { resultsOf } from '../../dice/result';
import { rotate } from '../../physics/quaternion';
import { add } from '../../physics/vector';
import { modelOf, readLabel } from '../../throw/dieModel';
import { bodiesOf, isOnShelf } from '../layout/layout';

/** Table dice with the IDs `${prefix}0`, `${prefix}1` and so on. */
export const tableOf = (types, prefix = 'die') =>
  types.map((type, index) => ({ id: `${prefix}${index}`, type, addedAt: index }));

export const many = (count, type) => Array(count).fill(type);

/** From a tall phone to a wide window, and beyond the floor's own limits both ways. */
export const anyAspect = fc.double({ min: 0.3, max: 3.5, noNaN: true });

/** Any table that could have been stored: rolled dice, some of them held. */
export const anyTable = fc
  .array(fc.tuple(fc.constantFrom(...DIE_TYPES), fc.nat(), fc.boolean()), {
    maxLength: 30,
    size: 'max',
  })
  .map((drawn) =>
    drawn
      .filter((_, index) => fitsOnTable(drawn.slice(0, index + 1).map(([type]) => type)))
      .map(([type, face, held], index) => ({
        id: `die${index}`,
        type,
        addedAt: index,
        value: 1 + (face % sidesOf(type)),
        held,
      })),
  );

/** The values that a player would read off the poses. */
export function valuesShown({ dice }) {
  const labels = bodiesOf(dice).map(({ kind, pose }) => readLabel(kind, pose.orientation).label);
  const types = dice.map(({ type }) => type);
  return resultsOf(types, labels).map(({ value }) => value);
}

export function cornersOf({ kind, pose }) {
  return modelOf(kind).polyhedron.vertices.map((vertex) =>
    add(pose.position, rotate(pose.orientation, vertex)),
  );
}

/** Whether some upright plane passes between two bodies, trying one every 5°. */
function areApart(a, b) {
  const [cornersA, cornersB] = [cornersOf(a), cornersOf(b)];
  return Array.from({ length: 72 }, (_, step) => (step * Math.PI) / 36).some((angle) => {
    const along = ({ x, y }) => x * Math.cos(angle) + y * Math.sin(angle);
    return Math.max(...cornersA.map(along)) < Math.min(...cornersB.map(along));
  });
}

/** The keys of bodies that reach off the floor, or off the shelf if they lie on it. */
export function strays({ dice, space: { halfWidth, halfDepth, shelfDepth } }, tolerance = 1e-9) {
  return bodiesOf(dice)
    .filter((body) => {
      const [near, far] = isOnShelf(body.pose, { halfDepth })
        ? [halfDepth + 0.25, halfDepth + shelfDepth]
        : [-halfDepth, halfDepth];
      return !cornersOf(body).every(
        ({ x, y }) =>
          Math.abs(x) <= halfWidth + tolerance && y >= near - tolerance && y <= far + tolerance,
      );
    })
    .map(({ key }) => key);
}

/** The pairs of bodies that overlap when seen from above, of which at least one `counts`. */
export function overlaps({ dice }, counts = () => true) {
  const bodies = bodiesOf(dice);
  return bodies.flatMap((a, index) =>
    bodies
      .slice(0, index)
      .filter((b) => (counts(a) || counts(b)) && !areApart(a, b))
      .map((b) => [a.key, b.key]),
  );
}
