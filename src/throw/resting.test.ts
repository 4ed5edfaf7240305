import { quat } from '../physics/quaternion';
import { vec3 } from '../physics/vector';
import { restingPose } from './dieModel';
import { MAX_ASPECT, MIN_ASPECT } from './floor';
import { advance, outcomeOf, runThrow, startPlayback } from './playback';
import { POSE_SIZE, poseOf } from './pose';
import { PHONE_ASPECT } from './rollDice';
import { mixed } from './testing/handfuls';
import { measureEndings, measureFlight } from './testing/quality';
import { throwsOf } from './testing/series';

describe.each([
  [1, 29, 'scattered', 40],
  [1, 29, 'tidy', 100],
  [15, 15, 'scattered', 15],
  [15, 15, 'tidy', 15],
  [29, 1, 'scattered', 10],
  [29, 1, 'tidy', 10],
  [2, 3, 'scattered', 100],
  [2, 3, 'tidy', 100],
])('%i thrown among %i that lie %s', (thrownCount, count, layout, rolls) => {
  const handful = mixed(thrownCount + count);
  const series = { handful, resting: { count, layout }, aspect: PHONE_ASPECT, rolls, seed: 1 };

  test.each([MIN_ASPECT, MAX_ASPECT])('end flat on free felt at aspect %f', (aspect) => {
    const found = measureEndings({ ...series, aspect });
    expect(found).toMatchObject({ capped: 0, cocked: 0, stacked: 0, escaped: 0 });
    expect(found.overlap).toBeLessThanOrEqual(0.02);
  });

  test('keep out of the resting dice, from the pick-up on', () => {
    const { escaped, overlap } = measureFlight({ ...series, rolls: Math.ceil(rolls / 10) });
    expect(escaped).toBe(0);
    expect(overlap).toBeLessThanOrEqual(0.15);
  });

  test('move none of them, report none of them, and end the same after JSON', () => {
    const [thrown] = throwsOf(series);
    const playback = startPlayback(JSON.parse(JSON.stringify(thrown)));
    while (!playback.done) advance(playback, 1 / 50);
    const fixed = playback.simulation.world.row.filter((body) => body.fixed);
    expect(fixed.sort((a, b) => a.index - b.index).map(poseOf)).toEqual(
      playback.thrown.resting.map(({ pose }) => pose),
    );
    expect(playback.poses).toHaveLength(thrownCount * POSE_SIZE);
    expect(outcomeOf(playback).labels).toHaveLength(thrownCount);
    expect(outcomeOf(playback)).toEqual(runThrow(thrown));
  });
});

test('a die that is thrown at a resting one bounces back off it', () => {
  const position = vec3(-1, 0, 0.4);
  const release = { position, orientation: quat(), velocity: vec3(20, 0, 0), spin: vec3() };
  const alone = {
    floor: { halfWidth: 20, halfDepth: 20 },
    bodies: [{ kind: 'd6', release, numbering: 0 }],
  };
  const resting = [{ kind: 'd6', pose: restingPose('d6', 1, 0, 0, 0) }];
  expect(runThrow(alone).poses[0].position.x).toBeGreaterThan(0);
  expect(runThrow({ ...alone, resting }).poses[0].position.x).toBeLessThan(-0.8);
});
