import { DIE_TYPES, type DieType, bodyKindsOf } from '../../src/dice/dieType';
import { type Quat, fromAxisAngle, multiply, rotate } from '../../src/physics/quaternion';
import { type Vec3, vec3 } from '../../src/physics/vector';
import { modelOf, restingPose } from '../../src/throw/dieModel';

/** SVG paths to stroke, in a 48 × 48 box. */
export interface DieOutline {
  silhouette: string;
  facets: string;
}

interface Circle {
  x: number;
  y: number;
  radius: number;
}

const WHOLE: Circle = { x: 24, y: 24, radius: 21 };
const HALVES: Circle[] = [
  { x: 14.5, y: 16, radius: 13.5 },
  { x: 33.5, y: 32, radius: 13.5 },
];

/** Turns from the resting pose, in radians, for dice that are hard to tell from straight above. */
const VIEWS: Partial<Record<DieType, { heading: number; tip: number }>> = {
  d4: { heading: Math.PI + 0.35, tip: 0.95 },
  d6: { heading: Math.PI / 4, tip: 0.955 },
  d8: { heading: 0, tip: 0.32 },
  d10: { heading: 0, tip: 0.2 },
  d100: { heading: 0, tip: 0.2 },
};

/** The contents of `assets/dieOutlines.json`, which spare the app from building every solid at launch. */
export const allOutlines = () =>
  Object.fromEntries(DIE_TYPES.map((type) => [type, outlineOf(type)]));

/** A line drawing of a die for its button, projected from the solid that is rolled. */
export function outlineOf(type: DieType): DieOutline {
  if (type === 'd2') return { silhouette: circlePath(19), facets: circlePath(14) };
  const { heading = 0, tip = 0 } = VIEWS[type] ?? {};
  const drawings = bodyKindsOf(type).map((kind, index, kinds) => {
    const { labels, polyhedron } = modelOf(kind);
    const { orientation } = restingPose(kind, labels[0]!.label, 0, 0, heading);
    const view = multiply(fromAxisAngle(vec3(-1, 0, 0), tip), orientation);
    const corners = fitted(polyhedron.vertices, view, kinds.length > 1 ? HALVES[index]! : WHOLE);
    const isSeen = (face: number) => rotate(view, polyhedron.faces[face]!.normal).z > 0;
    const edgesWith = (seenFaces: number) =>
      polyhedron.edges
        .filter(({ faces }) => faces.filter(isSeen).length === seenFaces)
        .map(({ vertices }) => vertices);
    return {
      silhouette: `M${loopOf(edgesWith(1))
        .map((vertex) => corners[vertex])
        .join('L')}Z`,
      facets: edgesWith(2)
        .map(([from, to]) => `M${corners[from]}L${corners[to]}`)
        .join(''),
    };
  });
  return {
    silhouette: drawings.map(({ silhouette }) => silhouette).join(''),
    facets: drawings.map(({ facets }) => facets).join(''),
  };
}

/** Each corner as `x y`, with the drawing centred on the circle and as wide or tall as it. */
function fitted(vertices: Vec3[], view: Quat, { x, y, radius }: Circle): string[] {
  const turned = vertices.map((vertex) => rotate(view, vertex));
  const [across, along] = [spanOf(turned.map((v) => v.x)), spanOf(turned.map((v) => v.y))];
  const zoom = radius / Math.max(across.half, along.half);
  return turned.map((v) =>
    [x + (v.x - across.middle) * zoom, y - (v.y - along.middle) * zoom]
      .map((value) => value.toFixed(1))
      .join(' '),
  );
}

function spanOf(values: number[]) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return { middle: (low + high) / 2, half: (high - low) / 2 };
}

/** The vertices of a closed chain of edges, in order. */
function loopOf(edges: [number, number][]): number[] {
  const loop: number[] = [...edges[0]!];
  while (loop.length < edges.length) {
    const [previous, last] = loop.slice(-2);
    const next = edges.find((edge) => edge.includes(last!) && !edge.includes(previous!))!;
    loop.push(next[0] === last ? next[1] : next[0]);
  }
  return loop;
}

function circlePath(radius: number): string {
  const arc = (by: number) => `a${radius} ${radius} 0 1 0 ${by} 0`;
  return `M${WHOLE.x - radius} ${WHOLE.y}${arc(2 * radius)}${arc(-2 * radius)}Z`;
}
