import { fromAxisAngle, multiply, rotate } from '../physics/quaternion';
import { vec3 } from '../physics/vector';
import { modelOf, restingPose } from './dieModel';
import { advance, secondsSinceKnock, startPlayback } from './playback';
import { finishSimulation, startSimulation, stepSimulation } from './simulation';
import { CAP_SECONDS, NUDGE } from './tuning';

const FLOOR = { halfWidth: 2.4, halfDepth: 2.8 };

/** A die tipped about the x axis and set down with its lowest corner at height `base`. */
function set(kind, { x = 0, y = 0, degrees = 0, base = 0 } = {}) {
  const { labels, polyhedron } = modelOf(kind);
  const tip = fromAxisAngle(vec3(1, 0, 0), (degrees * Math.PI) / 180);
  const orientation = multiply(tip, restingPose(kind, labels[0].label, 0, 0, 0).orientation);
  const z = base - Math.min(...polyhedron.vertices.map((each) => rotate(orientation, each).z));
  const release = { position: vec3(x, y, z), orientation, velocity: vec3(), spin: vec3() };
  return { kind, release, numbering: 0 };
}

function againstFarWall(body) {
  const { position, orientation } = body.release;
  const ys = modelOf(body.kind).polyhedron.vertices.map((each) => rotate(orientation, each).y);
  position.y = FLOOR.halfDepth - Math.max(...ys);
  return body;
}

function settle(bodies, floor = FLOOR) {
  const thrown = { floor, bodies };
  const simulation = startSimulation(thrown);
  const outcome = finishSimulation(simulation, thrown);
  return { ...outcome, nudges: simulation.watches.map(({ nudges }) => nudges) };
}

test.each([
  ['a d12 all but balanced against a wall', [againstFarWall(set('d12', { degrees: -35 }))]],
  ['a coin on its rim', [set('d2', { degrees: 90 })]],
  ['a d6 balanced on an edge', [set('d6', { degrees: 45 })]],
  ['a d6 that hides another', [set('d6', { base: 0.8 }), set('d6')]],
  ['a d20 standing on a coin', [set('d20', { base: 0.16 }), set('d2')]],
  ['a coin lying across another', [set('d2', { y: 0.3, base: 0.16 }), set('d2')]],
])('%s is nudged flat onto the felt', (_name, bodies) => {
  const { nudges, tilts, poses, capped } = settle(bodies);
  expect(nudges[0]).toBeGreaterThan(0);
  expect(capped).toBe(false);
  expect(Math.max(...tilts)).toBeLessThan(2);
  bodies.forEach(({ kind }, index) =>
    expect(poses[index].position.z).toBeCloseTo(modelOf(kind).shape.innerRadius, 2),
  );
});

test.each([
  ['d2', 65],
  ['d6', -30],
  ['d8', -20],
])('a %s that leans on a wall at %i° slides down by itself', (kind, degrees) => {
  const { nudges, tilts } = settle([againstFarWall(set(kind, { degrees }))]);
  expect(nudges).toEqual([0]);
  expect(tilts[0]).toBeLessThan(2);
});

test('one knock, which is heard, frees every stuck die at once and leaves the others', () => {
  const bodies = [
    set('d2', { x: -1.5, degrees: 90 }),
    set('d6', { degrees: 45 }),
    set('d8', { x: 1.5 }),
  ];
  const playback = startPlayback({ floor: FLOOR, bodies });
  while (secondsSinceKnock(playback) === Infinity && !playback.done) advance(playback, 1 / 240);
  expect(secondsSinceKnock(playback)).toBeLessThan(1 / 60);
  expect(playback.simulation.watches.map(({ nudges }) => nudges)).toEqual([1, 1, 0]);
  expect(playback.impacts.slice(0, playback.impactCount)).toContainEqual(
    expect.objectContaining({ surface: 'wall' }),
  );
});

test('dice that lie flat are left alone, even against a wall and each other', () => {
  const { nudges, seconds } = settle([set('d6'), set('d6', { x: 0.8 }), againstFarWall(set('d8'))]);
  expect(nudges).toEqual([0, 0, 0]);
  expect(seconds).toBeLessThan(0.6);
});

describe('with no free felt to go to', () => {
  const floor = { halfWidth: 0.6, halfDepth: 0.6 };
  const bodies = [set('d6', { base: 0.8 }), set('d6')];

  test('nudging stops in time for the dice to be down, and they are read as they stand', () => {
    const { nudges, seconds, labels, poses } = settle(bodies, floor);
    expect(nudges[0]).toBeGreaterThan(NUDGE.lowHops);
    expect(seconds).toBeLessThanOrEqual(CAP_SECONDS);
    expect(labels).toHaveLength(2);
    expect(poses[0].position.z).toBeCloseTo(1.2, 1);
  });

  test('a throw that never goes quiet ends at the cap', () => {
    const thrown = { floor, bodies };
    const simulation = startSimulation(thrown);
    while (simulation.state === 'rolling') {
      simulation.world.bodies[0].wz = 5;
      stepSimulation(simulation);
    }
    expect(finishSimulation(simulation, thrown)).toMatchObject({ capped: true, seconds: 4 });
  });
});
