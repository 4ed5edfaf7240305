import { spawnSync } from 'node:child_process';
import path from 'node:path';

const COMMAND = ['--import', 'tsx', path.join(__dirname, 'simulate.ts')];

const simulate = (...words) =>
  spawnSync(process.execPath, [...COMMAND, ...words], { encoding: 'utf8' });
const rollsOf = ({ stdout }) =>
  stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));

test('200 rolls of a d100 are each tens + units, from 1 to 100', () => {
  const rolls = rollsOf(simulate('1d100', '--rolls', '200', '--seed', '7'));
  expect(rolls).toHaveLength(200);
  for (const roll of rolls) {
    const { tens, units } = roll.results[0];
    const value = tens + units || 100;
    expect(roll).toEqual({
      total: value,
      reading: value,
      results: [{ type: 'd100', value, tens, units }],
      seconds: expect.any(Number),
      capped: false,
      tumbles: [expect.any(Number), expect.any(Number)],
      glides: [expect.any(Number), expect.any(Number)],
      tilts: [expect.any(Number), expect.any(Number)],
    });
    expect(value).toBeLessThanOrEqual(100);
  }
});

test('a rule gives a reading beside the total, and a repeat gives a list', () => {
  for (const { total, reading, results } of rollsOf(
    simulate('2x 2d20kh1+5', '--rolls', '20', '--seed', '1'),
  )) {
    const [a, b, c, d] = results.map(({ value }) => value);
    expect([total, reading]).toEqual([a + b + c + d, [Math.max(a, b) + 5, Math.max(c, d) + 5]]);
  }
});

test('every explosion is a throw, with its own tilt, tumble and glide', () => {
  const [{ results, tilts, tumbles, glides }] = rollsOf(simulate('30d6!', '--seed', '1'));
  expect(results.length).toBeGreaterThan(30);
  for (const list of [tilts, tumbles, glides]) expect(list).toHaveLength(results.length);
});

test('a seed repeats its rolls, however the notation is split into words', () => {
  const joined = simulate('2d6+1d20', '--rolls', '3', '--seed', '0');
  expect(rollsOf(joined)).toHaveLength(3);
  expect(simulate('--seed=0', '2', 'D6', '+', 'd20', '--rolls=3').stdout).toBe(joined.stdout);
});

test('without a seed, no two runs are alike', () => {
  expect(rollsOf(simulate('30d20'))).not.toEqual(rollsOf(simulate('30d20')));
});

test('--odds prints one line, in ascending order and without impossible readings', () => {
  expect(rollsOf(simulate('1d4r2-3', '--odds'))).toEqual([
    { odds: [-2, 0, 1].map((reading) => [reading, expect.closeTo(1 / 3, 12)]) },
  ]);
});

test.each([
  [[], /^Usage/],
  [['1d8 + MOD'], /placeholder/],
  [['15d100+d4'], /holds 30/],
  [['d6', '--rolls', '0'], /--rolls takes a whole number/],
  [['d6', '--seed', '1.5'], /--seed takes a whole number/],
  [['d6', '--rolls', '-3'], /--rolls/],
  [['5d1000000', '--odds'], /too many ways/],
  [['d6', '--odds', '--rolls', '5'], /--odds rolls no dice/],
  [['d6', '--loaded'], /--loaded/],
])('%j is refused in one line', (words, message) => {
  const { status, stdout, stderr } = simulate(...words);
  expect([status, stdout]).toEqual([1, '']);
  expect(stderr).toMatch(/^.+\n$/);
  expect(stderr).toMatch(message);
});

test('stops quietly when its reader has seen enough', () => {
  const script = 'set -o pipefail; "$@" d6 --rolls 1000000000 | head -1';
  const run = spawnSync('bash', ['-c', script, 'bash', process.execPath, ...COMMAND], {
    encoding: 'utf8',
  });
  expect([run.status, run.stderr]).toEqual([0, '']);
  expect(rollsOf(run)).toHaveLength(1);
});
