import { rotate } from '../../physics/quaternion';
import { modelOf } from '../../throw/dieModel';
import type { Floor } from '../../throw/floor';
import { type PlacedDie, bodiesOf } from './layout';

/** The smallest floor that has every corner of `dice` over it. */
export function footprintOf(dice: readonly PlacedDie[]): Floor {
  let [halfWidth, halfDepth] = [0, 0];
  for (const { kind, pose } of bodiesOf(dice)) {
    for (const vertex of modelOf(kind).polyhedron.vertices) {
      const corner = rotate(pose.orientation, vertex);
      halfWidth = Math.max(halfWidth, Math.abs(pose.position.x + corner.x));
      halfDepth = Math.max(halfDepth, Math.abs(pose.position.y + corner.y));
    }
  }
  return { halfWidth, halfDepth };
}

export function liesWithin(dice: readonly PlacedDie[], floor: Floor): boolean {
  const { halfWidth, halfDepth } = footprintOf(dice);
  return halfWidth <= floor.halfWidth && halfDepth <= floor.halfDepth;
}
