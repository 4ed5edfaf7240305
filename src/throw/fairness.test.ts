import { multiply } from '../physics/quaternion';
import { STEPS_PER_SECOND } from '../physics/tuning';
import { step } from '../physics/world';
import { modelOf, readLabel, restingPose } from './dieModel';
import { runThrow } from './playback';
import { uniformOrientation, wordsFrom } from './random';
import { worldAtRelease } from './simulation';
import { independenceP, uniformityP } from './testing/chiSquare';
import { mixed, repeated } from './testing/handfuls';
import { seededRandom } from './testing/seededRandom';
import { throwsOf } from './testing/series';

const SOLIDS = ['d2', 'd4', 'd6', 'd8', 'd10', 'd12', 'd20'];
const WEAKEST_FLICK = { x: 1e-6, y: 0 };

const numbersOf = (kind) => modelOf(kind).labels.map(({ label }) => label);
const tally = (kind, labels) =>
  numbersOf(kind).map((number) => labels.filter((label) => label === number).length);

function renumbered(thrown, numberingOf) {
  const bodies = thrown.bodies.map((body, at) => ({ ...body, numbering: numberingOf(body, at) }));
  return { ...thrown, bodies };
}

describe.each([...SOLIDS, 'tens', 'units'])('a %s', (kind) => {
  const { rotations } = modelOf(kind);
  const evenly = numbersOf(kind).map(() => rotations.length / numbersOf(kind).length);

  test('shows every number equally often over its numberings, however it ends up', () => {
    const next = wordsFrom(seededRandom(1));
    const flat = numbersOf(kind).map((label) => restingPose(kind, label, 0, 0, 1).orientation);
    const cocked = Array.from({ length: 20 }, () => uniformOrientation(next));
    for (const orientation of [...flat, ...cocked]) {
      const labels = rotations.map((g) => readLabel(kind, multiply(orientation, g)).label);
      expect(tally(kind, labels)).toEqual(evenly);
    }
  });

  test.each([
    ['an ordinary throw', undefined],
    ['the weakest flick', WEAKEST_FLICK],
  ])('does so in %s, and changes no other die', (_name, flick) => {
    const handful = () => [kind, ...mixed(4)(0)];
    const [thrown] = throwsOf({ handful, aspect: 1, rolls: 1, seed: 2, flick });
    const outcomes = rotations.map((_, g) =>
      runThrow(renumbered(thrown, (body, at) => (at === 0 ? g : body.numbering))),
    );
    const firsts = outcomes.map(({ labels }) => labels[0]);
    expect(tally(kind, firsts)).toEqual(evenly);
    const rest = ({ poses, seconds }) => [poses[0].position, poses.slice(1), seconds];
    for (const outcome of outcomes) expect(rest(outcome)).toEqual(rest(outcomes[0]));
  });
});

test('numberings are drawn evenly, and each die’s apart from its neighbour’s', () => {
  const series = { handful: repeated(2, 'd4'), aspect: 1, rolls: 3000, seed: 3 };
  const pairs = Array.from({ length: 12 }, () => Array(12).fill(0));
  for (const { bodies } of throwsOf(series)) pairs[bodies[0].numbering][bodies[1].numbering]++;
  expect(uniformityP(pairs.flat())).toBeGreaterThan(0.001);
  expect(independenceP(pairs)).toBeGreaterThan(0.001);
});

// A random numbering would hide even a solver that always left the same face up.
test.each(SOLIDS)('with the numbering fixed, the solver favours no face of a %s', (kind) => {
  const series = { handful: repeated(3, kind), aspect: 1, rolls: 500, seed: 4 };
  const labels = [...throwsOf(series)].flatMap(
    (thrown) => runThrow(renumbered(thrown, () => 0)).labels,
  );
  expect(uniformityP(tally(kind, labels))).toBeGreaterThan(0.001);
});

// A lean too slight for a small sample shows at once here. Over a whole throw, rounding would grow.
test.each(SOLIDS)('a %s turned onto itself bounces along the very same path', (kind) => {
  const pathEnd = (thrown, g) => {
    const [{ release, ...body }] = thrown.bodies;
    const turned = { ...release, orientation: multiply(release.orientation, g) };
    const world = worldAtRelease({ ...thrown, bodies: [{ ...body, release: turned }] });
    for (let steps = 0; steps < 0.4 * STEPS_PER_SECOND; steps++) step(world);
    return world.bodies[0];
  };
  for (const thrown of throwsOf({ handful: () => [kind], aspect: 1, rolls: 20, seed: 5 })) {
    const ends = modelOf(kind).rotations.map((g) => pathEnd(thrown, g));
    const apart = ends.map(({ x, y, z }) =>
      Math.hypot(x - ends[0].x, y - ends[0].y, z - ends[0].z),
    );
    expect(Math.max(...apart)).toBeLessThan(1e-6);
  }
});

test('the statistics notice a loaded die and a linked pair', () => {
  expect(uniformityP([130, 100, 100, 100, 100, 70])).toBeCloseTo(0.00295, 4);
  expect(
    independenceP([
      [60, 40],
      [40, 60],
    ]),
  ).toBeCloseTo(0.00468, 4);
});
