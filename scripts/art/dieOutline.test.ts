import shipped from '../../assets/dieOutlines.json';
import { DIE_TYPES } from '../../src/dice/dieType';
import { allOutlines, outlineOf } from './dieOutline';

test('the drawings that ship are those of the solids (`npm run art` redraws them)', () => {
  expect(shipped).toEqual(allOutlines());
});

test('each die has a drawing of its own', () => {
  expect(new Set(DIE_TYPES.map((type) => outlineOf(type).silhouette)).size).toBe(DIE_TYPES.length);
});

test.each([
  ['d4', 4, 1],
  ['d6', 6, 3],
  ['d12', 10, 10],
  ['d20', 6, 12],
])('the %s has %i corners in outline and %i edges inside it', (type, corners, edges) => {
  const { silhouette, facets } = outlineOf(type);
  expect(silhouette.match(/[ML]/g)).toHaveLength(corners);
  expect(facets.match(/M/g)).toHaveLength(edges);
});

test.each(DIE_TYPES)('the %s leaves room in its box for a stroke', (type) => {
  const { silhouette, facets } = outlineOf(type);
  const points = [...`${silhouette}${facets}`.matchAll(/[ML](\S+) ([^MLZa]+)/g)];
  const coordinates = points.flatMap(([, x, y]) => [Number(x), Number(y)]);
  expect(Math.min(...coordinates)).toBeGreaterThanOrEqual(1);
  expect(Math.max(...coordinates)).toBeLessThanOrEqual(47);
});
