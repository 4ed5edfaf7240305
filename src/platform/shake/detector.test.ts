import fc from 'fast-check';
import { createShakeDetector, SHAKE_THRESHOLDS } from './detector';
import { aboveAndNext, AXES, during, push, sample, shake, together } from './testing/waveforms';

const SENSITIVITIES = Object.keys(SHAKE_THRESHOLDS);
const PHASES = Array.from({ length: 40 }, (_, index) => (index + 0.5) / 40);
const sensorsAt = (...rates) => rates.flatMap((rate) => PHASES.map((phase) => ({ rate, phase })));
const SENSORS = sensorsAt(50, 60, 100);

function firings(readings, sensitivity = 'medium') {
  const isShake = createShakeDetector(sensitivity);
  return readings.filter(({ g, timeMs }) => isShake(g, timeMs)).map(({ timeMs }) => timeMs);
}

/** The distinct numbers of shakes that the sensors find in a waveform. */
const counts = (waveform, sensitivity?, seconds?, sensors = SENSORS) => [
  ...new Set(
    sensors.map((sensor) => firings(sample(waveform, { ...sensor, seconds }), sensitivity).length),
  ),
];

describe.each(SENSITIVITIES)('at %s sensitivity', (sensitivity) => {
  const threshold = { low: 2.7, medium: 2.2, high: 1.8 }[sensitivity];

  test.each([3, 4, 5, 6].flatMap((hertz) => Object.keys(AXES).map((axis) => [hertz, axis])))(
    'a %i Hz shake along %s fires once',
    (hertz, axis) => {
      const waveform = during(200, 700, shake({ hertz, axis: AXES[axis] }));
      expect(counts(waveform, sensitivity)).toEqual([1]);
    },
  );

  test('a steady 100 ms push fires just above the threshold, and never just under it', () => {
    expect(counts(during(200, 100, push(threshold + 0.01)), sensitivity)).toEqual([1]);
    expect(counts(during(200, 2000, push(threshold - 0.01)), sensitivity)).toEqual([0]);
  });

  test.each([5, 20, 50, 80])('a %i ms knock never fires, however hard', (ms) => {
    expect(counts(during(200, ms, push(12)), sensitivity)).toEqual([0]);
  });

  test.each([50, 60, 62.5, 100, 104, 200])('at %d Hz, 100 ms is judged to one sample', (rate) => {
    const countsOf = (ms, g) => counts(during(200, ms, push(g)), sensitivity, 2, sensorsAt(rate));
    expect(countsOf(99 - 1000 / rate, 12)).toEqual([0]);
    expect(countsOf(99 + 1000 / rate, threshold + 0.01)).toEqual([1]);
  });

  test('walking never fires', () => {
    const bob = shake({ hertz: 2, g: 0.6, axis: AXES.z });
    const sway = shake({ hertz: 1, g: 0.3 });
    const heelStrikes = (ms) => (ms % 500 < 40 ? [0.5, 0, 1.8] : [0, 0, 0]);
    expect(counts(together(bob, sway, heelStrikes), sensitivity, 20)).toEqual([0]);
  });

  test('setting the phone down, with a bounce, never fires', () => {
    const waveform = together(
      during(200, 300, push(0.6)),
      during(500, 30, push(6)),
      during(580, 20, push(3)),
    );
    expect(counts(waveform, sensitivity)).toEqual([0]);
  });

  test('one long shake is one roll', () => {
    expect(counts(during(200, 6000, shake()), sensitivity, 8)).toEqual([1]);
  });
});

test.each([
  [50, 81],
  [60, 84],
  [100, 91],
])('at %i Hz, a %i ms knock can give the very readings of a 100 ms push', (rate, ms) => {
  const readingsOf = (length) => sample(during(200, length, push(3)), { rate, phase: 0.01 });
  expect(readingsOf(ms)).toEqual(readingsOf(100));
});

test("at a phone's 100 Hz, a 90 ms knock never fires", () => {
  expect(counts(during(200, 90, push(12)), 'medium', 1, sensorsAt(100))).toEqual([0]);
});

test('a dip of up to 120 ms pauses the count, and a longer one resets it', () => {
  const twoPushes = (dip) => together(during(200, 60, push(3)), during(260 + dip, 60, push(3)));
  expect(firings(sample(twoPushes(120)))).toEqual([420]);
  expect(firings(sample(twoPushes(130)))).toEqual([]);
});

test('the cooldown runs for a second from the trigger', () => {
  const againAt = (ms) => together(during(0, 110, push(3)), during(ms, 150, push(3)));
  expect(firings(sample(againAt(900)))).toEqual([100]);
  expect(firings(sample(againAt(1100)))).toEqual([100, 1200]);
});

test('after a long shake, only a quiet spell re-arms it', () => {
  const pausingFor = (ms) => together(during(0, 2000, shake()), during(2000 + ms, 600, shake()));
  expect(counts(pausingFor(250), 'medium', 4)).toEqual([1]);
  expect(counts(pausingFor(600), 'medium', 4)).toEqual([2]);
});

test('a knock followed by a stall is not a long push', () => {
  const readings = [
    { g: 5, timeMs: 0 },
    { g: 5, timeMs: 900 },
    { g: 1, timeMs: 1800 },
  ];
  expect(firings(readings)).toEqual([]);
});

test("a phone, which skips quiet readings, fires exactly when a browser's full stream does", () => {
  const spell = fc.tuple(fc.constantFrom(1, 1, 2, 2.5, 4), fc.integer({ min: 1, max: 70 }));
  fc.assert(
    fc.property(
      fc.array(spell, { size: 'medium' }),
      fc.constantFrom(...SENSITIVITIES),
      (spells, sensitivity) => {
        const readings = spells
          .flatMap(([g, length]) => Array(length).fill(g))
          .map((g, index) => ({ g, timeMs: index * 10 }));
        const sparse = aboveAndNext(readings, SHAKE_THRESHOLDS[sensitivity]);
        expect(firings(sparse, sensitivity)).toEqual(firings(readings, sensitivity));
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
