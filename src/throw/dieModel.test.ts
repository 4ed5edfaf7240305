import { fromAxisAngle, multiply, rotate } from '../physics/quaternion';
import { dot, vec3 } from '../physics/vector';
import { modelOf, readLabel, restingPose } from './dieModel';

const from = (first, count, stride = 1) =>
  Array.from({ length: count }, (_, index) => first + index * stride);

const KINDS = [
  { kind: 'd2', numbers: from(1, 2), sum: 3 },
  { kind: 'd4', numbers: from(1, 4) },
  { kind: 'd6', numbers: from(1, 6), sum: 7 },
  { kind: 'd8', numbers: from(1, 8), sum: 9 },
  { kind: 'd10', numbers: from(0, 10), sum: 9 },
  { kind: 'd12', numbers: from(1, 12), sum: 13 },
  { kind: 'd20', numbers: from(1, 20), sum: 21 },
  { kind: 'tens', numbers: from(0, 10, 10), sum: 90 },
  { kind: 'units', numbers: from(0, 10), sum: 9 },
];

test.each(KINDS)('a $kind has each of its numbers in a place of its own', ({ kind, numbers }) => {
  const { labels } = modelOf(kind);
  expect(labels.map(({ label }) => label)).toEqual(numbers);
  expect(new Set(labels.map(({ index }) => index)).size).toBe(numbers.length);
});

test.each(KINDS.filter(({ sum }) => sum))(
  'opposite faces of a $kind make $sum',
  ({ kind, sum }) => {
    const { labels } = modelOf(kind);
    for (const { label, direction } of labels) {
      const opposite = labels.find((other) => dot(direction, other.direction) < -0.999);
      expect(label + opposite.label).toBe(sum);
    }
  },
);

test.each(KINDS)('a $kind laid down lies on a face, upright, and reads as laid', ({ kind }) => {
  const { labels, polyhedron } = modelOf(kind);
  for (const { label, upright } of labels) {
    const { position, orientation } = restingPose(kind, label, 1, 2, 0);
    const heights = polyhedron.vertices.map((each) => position.z + rotate(orientation, each).z);
    expect(Math.min(...heights)).toBeCloseTo(0, 9);
    expect(heights.filter((height) => height < 1e-9).length).toBeGreaterThanOrEqual(3);
    expect(rotate(orientation, upright).y).toBeCloseTo(1, 9);
    expect(readLabel(kind, orientation)).toEqual({ label, tilt: expect.closeTo(0, 3) });
  }
});

function tipped(kind, label, degrees) {
  const tip = fromAxisAngle(vec3(1, 0, 0), (degrees * Math.PI) / 180);
  return readLabel(kind, multiply(tip, restingPose(kind, label, 0, 0, 0).orientation));
}

test('a d4 reads its apex, and its tilt is that of the face below', () => {
  expect(tipped('d4', 3, 25)).toEqual({ label: 3, tilt: expect.closeTo(25) });
});

test('a coin on its rim is cocked, and still reads one of its caps', () => {
  expect(tipped('d2', 1, 89)).toEqual({ label: 1, tilt: expect.closeTo(89) });
  expect(tipped('d2', 1, 91)).toEqual({ label: 2, tilt: expect.closeTo(89) });
});

test('a number that is not on the die is refused', () => {
  expect(() => restingPose('d10', 10, 0, 0, 0)).toThrow('A d10 has no 10 on it');
});
