import type { Camera } from './camera';
import type { Placement } from './placement';

/** Working storage, kept so that a frame allocates nothing. */
export interface DrawOrder {
  /** Indices of placements, back to front. */
  sorted: number[];
  /** Bit j of entry i is set when placement j must be drawn before i. Thirty dice fit in 32 bits. */
  behind: number[];
  /** Whether the eye was on the outer side of the plane that `widestGap` last chose. */
  eyeOutside: boolean;
}

export function createDrawOrder(): DrawOrder {
  return { sorted: [], behind: [], eyeOutside: false };
}

/**
 * Orders dice back to front. Centres alone get it wrong when a coin leans on a taller die, so each
 * pair that overlaps in the view is settled by a plane between the two: the die on the eye's side
 * of that plane cannot be hidden by the other.
 */
export function sortBackToFront(
  order: DrawOrder,
  placements: Placement[],
  count: number,
  camera: Camera,
): void {
  const { sorted, behind } = order;
  for (let i = 0; i < count; i++) {
    const a = placements[i]!;
    const { x, y, width, height } = a.box;
    const right = x + width;
    const bottom = y + height;
    behind[i] = 0;
    for (let j = 0; j < i; j++) {
      const { box } = placements[j]!;
      if (box.x > right || box.y > bottom || box.x + box.width < x || box.y + box.height < y)
        continue;
      if (isInFront(order, a, placements[j]!, camera)) behind[i]! |= 1 << (j & 31);
      else behind[j]! |= 1 << (i & 31);
    }
    sorted[i] = i;
  }
  // Each place takes a die that waits for no other. In a cycle there is none, and any will do.
  let drawn = 0;
  for (let place = 0; place < count; place++) {
    let next = place;
    while (next < count - 1 && behind[sorted[next]!]! & ~drawn) next++;
    const chosen = sorted[next]!;
    sorted[next] = sorted[place]!;
    sorted[place] = chosen;
    drawn |= 1 << (chosen & 31);
  }
}

function isInFront(order: DrawOrder, a: Placement, b: Placement, camera: Camera): boolean {
  const x = b.x - a.x;
  const y = b.y - a.y;
  const z = b.z - a.z;
  const apart = x * x + y * y + z * z;
  const radiusA = a.polyhedron.radius * a.scale;
  const radiusB = b.polyhedron.radius * b.scale;
  if (apart > (radiusA + radiusB) * (radiusA + radiusB)) {
    // The bounding spheres are apart, so the plane square to the line of centres divides them.
    const eyeAlong = (camera.eyeX - a.x) * x + (camera.eyeY - a.y) * y + (camera.eyeZ - a.z) * z;
    return eyeAlong < (apart * radiusA) / (radiusA + radiusB);
  }
  const gapFromA = widestGap(order, a, b, camera);
  const aInFront = !order.eyeOutside;
  if (gapFromA >= 0) return aInFront;
  return widestGap(order, b, a, camera) > gapFromA ? order.eyeOutside : aInFront;
}

/** How far `other` is clear of the face of `own` that it clears best. Negative if it clears none. */
function widestGap(order: DrawOrder, own: Placement, other: Placement, camera: Camera): number {
  const { faces } = own.polyhedron;
  const { vertices } = other.polyhedron;
  const inradius = other.polyhedron.faces[0]!.distance * other.scale;
  const { turn } = own;
  const back = other.turn;
  const toX = other.x - own.x;
  const toY = other.y - own.y;
  const toZ = other.z - own.z;
  const localX = turn[0]! * toX + turn[1]! * toY + turn[2]! * toZ;
  const localY = turn[3]! * toX + turn[4]! * toY + turn[5]! * toZ;
  const localZ = turn[6]! * toX + turn[7]! * toY + turn[8]! * toZ;
  // Deeper than this, a face is no guide to the order.
  let widest = -inradius;
  order.eyeOutside = other.z > own.z;
  for (let face = 0; face < faces.length; face++) {
    const { normal, distance } = faces[face]!;
    const centreGap =
      normal.x * localX + normal.y * localY + normal.z * localZ - distance * own.scale;
    if (centreGap - inradius <= widest) continue;
    const x = turn[0]! * normal.x + turn[3]! * normal.y + turn[6]! * normal.z;
    const y = turn[1]! * normal.x + turn[4]! * normal.y + turn[7]! * normal.z;
    const z = turn[2]! * normal.x + turn[5]! * normal.y + turn[8]! * normal.z;
    const otherX = back[0]! * x + back[1]! * y + back[2]! * z;
    const otherY = back[3]! * x + back[4]! * y + back[5]! * z;
    const otherZ = back[6]! * x + back[7]! * y + back[8]! * z;
    let deepest = 0;
    for (let index = 0; index < vertices.length; index++) {
      const vertex = vertices[index]!;
      const along = vertex.x * otherX + vertex.y * otherY + vertex.z * otherZ;
      if (along < deepest) deepest = along;
    }
    const gap = centreGap + deepest * other.scale;
    if (gap <= widest) continue;
    widest = gap;
    const eyeAlong =
      (camera.eyeX - own.x) * x + (camera.eyeY - own.y) * y + (camera.eyeZ - own.z) * z;
    order.eyeOutside = eyeAlong > distance * own.scale;
  }
  return widest;
}
