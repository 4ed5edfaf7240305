import type { BodyKind } from '../dice/dieType';
import type { Polyhedron } from '../physics/polyhedron';
import { type Vec3, dot } from '../physics/vector';
import { type Label, modelOf } from '../throw/dieModel';
import { ATLAS, cellOf } from './glyphs';

/** The shaders see a die as the overlap of up to this many slabs, each between opposite faces. */
const SLABS = 12;

/** Lengths are in world units. */
interface Carving {
  /** The radius to which edges are rounded. */
  bevel: number;
  /** The height of a numeral with one digit. */
  digit: number;
  /** The height of a numeral with two. */
  digits?: number;
  /** How far a numeral sits from the foot of the face's normal, towards its own top. */
  lift?: number;
}

const D10: Carving = { bevel: 0.03, digit: 0.31, digits: 0.25, lift: -0.065 };

const CARVINGS: Record<BodyKind, Carving> = {
  d2: { bevel: 0.035, digit: 0.52 },
  d4: { bevel: 0.05, digit: 0.25, lift: 0.24 },
  d6: { bevel: 0.075, digit: 0.42 },
  d8: { bevel: 0.036, digit: 0.33, lift: 0.01 },
  d10: D10,
  d12: { bevel: 0.03, digit: 0.33, digits: 0.29 },
  d20: { bevel: 0.019, digit: 0.24, digits: 0.21, lift: -0.004 },
  tens: D10,
  units: D10,
};

/** Pips spread wider than the digit that they replace. */
const PIP_SCALE = 0.92;

/** A d4's corners are drawn blunt, at this share of their distance from the centre. */
const BLUNTING = 0.92;

interface Slab {
  normal: Vec3;
  /** The slab runs from `-back` to `front` along its normal. */
  front: number;
  back: number;
}

/** The `planes` and `halfWidths` uniforms of `shaders/slabs`. */
export function slabUniforms(kind: BodyKind): number[] {
  const slabs = slabsOf(modelOf(kind).polyhedron);
  return [
    ...padded(
      slabs.map(({ normal: n, front, back }) => [n.x, n.y, n.z, (back - front) / 2]),
      [0, 0, 0, 0],
    ),
    ...padded(
      slabs.map(({ front, back }) => [(front + back) / 2]),
      [1],
    ),
  ];
}

/** The uniforms that `shaders/die` adds to those, from `frontMarks` to `readsAtApex`. */
export function printUniforms(kind: BodyKind, pips: boolean): number[] {
  const model = modelOf(kind);
  const { bevel, digit, digits = digit, lift = 0 } = CARVINGS[kind];
  const dotted = pips && kind === 'd6';
  const labelToward = (normal: Vec3, side: number) =>
    model.labels.find(({ direction }) => side * dot(direction, normal) > 0.999);
  const cellFor = (label?: Label) => (label ? cellOf(glyphOf(kind, label.label, dotted)) : 0);
  const marks = slabsOf(model.polyhedron).map(({ normal }) => {
    const [front, back] = [labelToward(normal, 1), labelToward(normal, -1)];
    // A d4 has no label on a face. The one behind it is on the opposite corner, and points there.
    const top = front?.upright ?? back?.direction ?? normal;
    const backTop = front && back ? back.upright : top;
    return [
      [top.x, top.y, top.z, cellFor(front ?? back)],
      [backTop.x, backTop.y, backTop.z, cellFor(back)],
    ];
  });
  const texelsPerUnit = (height: number) => ATLAS.digitHeight / height;
  return [
    ...padded(
      marks.map(([front]) => front!),
      [0, 0, 0, 0],
    ),
    ...padded(
      marks.map(([, back]) => back!),
      [0, 0, 0, 0],
    ),
    texelsPerUnit(dotted ? digit * PIP_SCALE : digit),
    texelsPerUnit(digits),
    lift,
    bevel,
    kind === 'd4' ? 1 : 0,
  ];
}

function glyphOf(kind: BodyKind, label: number, pips: boolean): string {
  if (pips) return `${label}*`;
  return kind === 'tens' && label === 0 ? '00' : String(label);
}

function slabsOf({ faces, radius }: Polyhedron): Slab[] {
  return faces.flatMap(({ normal, distance }, index) => {
    const opposite = faces.findIndex((face) => dot(face.normal, normal) < -0.999);
    if (opposite >= 0 && opposite < index) return [];
    return [{ normal, front: distance, back: opposite < 0 ? radius * BLUNTING : distance }];
  });
}

function padded(rows: number[][], unused: number[]): number[] {
  return Array.from({ length: SLABS }, (_, slab) => rows[slab] ?? unused).flat();
}
