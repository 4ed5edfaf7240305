import type { Camera } from './camera';
import type { Placement } from './placement';

/** Working storage, kept so that a frame allocates nothing. */
export interface DrawOrder {
  /** Indices of placements, back to front. */
  sorted: number[];
  /** For each placement, the sum of its overlaps with those that must still be drawn before it. */
  waits: number[];
  /** For each placement, those in front of it: index, overlap, index, overlap… */
  covers: number[][];
  coverLengths: number[];
  /** Whether the eye was on the outer side of the plane that `widestGap` last chose. */
  eyeOutside: boolean;
}

export function createDrawOrder(): DrawOrder {
  return { sorted: [], waits: [], covers: [], coverLengths: [], eyeOutside: false };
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
  const { sorted, waits, covers, coverLengths } = order;
  for (let i = 0; i < count; i++) {
    const a = placements[i]!;
    const { x, y, width, height } = a.box;
    const right = x + width;
    const bottom = y + height;
    sorted[i] = i;
    waits[i] = coverLengths[i] = 0;
    covers[i] ??= [];
    for (let j = 0; j < i; j++) {
      const { box } = placements[j]!;
      if (box.x > right || box.y > bottom || box.x + box.width < x || box.y + box.height < y)
        continue;
      const overlap = overlapInView(a, placements[j]!);
      if (overlap <= 0) continue;
      const front = isInFront(order, a, placements[j]!, camera) ? i : j;
      const back = i + j - front;
      covers[back]![coverLengths[back]!++] = front;
      covers[back]![coverLengths[back]!++] = overlap;
      waits[front]! += overlap;
    }
  }
  // Each place takes a die that waits for no other. Where dice cover each other in a ring there is
  // none, and the one with the least overlap gives way.
  for (let place = 0; place < count; place++) {
    let best = place;
    for (let next = place + 1; next < count && waits[sorted[best]!]! > 0; next++) {
      if (waits[sorted[next]!]! < waits[sorted[best]!]!) best = next;
    }
    const chosen = sorted[best]!;
    sorted[best] = sorted[place]!;
    sorted[place] = chosen;
    const cover = covers[chosen]!;
    for (let at = 0; at < coverLengths[chosen]!; at += 2) waits[cover[at]!]! -= cover[at + 1]!;
  }
}

/** How far two outlines overlap along the line between their centres, in whole points. */
function overlapInView(a: Placement, b: Placement): number {
  const x = b.viewX - a.viewX;
  const y = a.viewY - b.viewY;
  const apart = Math.sqrt(x * x + y * y);
  if (apart === 0) return 1;
  return Math.ceil((reachAlong(a, x, y) + reachAlong(b, -x, -y)) / apart - apart);
}

function reachAlong({ corners, polyhedron, zoom }: Placement, x: number, y: number): number {
  let reach = 0;
  for (let at = 2 * polyhedron.vertices.length - 2; at >= 0; at -= 2) {
    const along = corners[at]! * x + corners[at + 1]! * y;
    if (along > reach) reach = along;
  }
  return reach * zoom;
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

/** How far `other` clears the face of `own` that it clears best. Negative if it clears none. */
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
