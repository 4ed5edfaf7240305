import { MAX_ASPECT, MIN_ASPECT } from './floor';
import { PHONE_ASPECT } from './rollDice';
import { mixed, repeated } from './testing/handfuls';
import { measureEndings, measureFlight } from './testing/quality';

// Small seeded samples of what bench/quality.ts measures in full.

const CASES = [
  { name: '1 mixed', handful: mixed(1), rolls: 400, median: 1.6, p99: 2.5 },
  { name: '5 mixed', handful: mixed(5), rolls: 250, median: 1.6, p99: 2.5 },
  { name: '10 mixed', handful: mixed(10), rolls: 60, median: 2, p99: 4 },
  { name: '30 mixed', handful: mixed(30), rolls: 15, median: 2, p99: 4 },
  { name: '30 coins', handful: repeated(30, 'd2'), rolls: 15, median: 2, p99: 4 },
  { name: '30d4', handful: repeated(30, 'd4'), rolls: 15, median: 2, p99: 4 },
  { name: '30d20', handful: repeated(30, 'd20'), rolls: 15, median: 2, p99: 4 },
  { name: '15d100', handful: repeated(30, 'tens', 'units'), rolls: 15, median: 2, p99: 4 },
];

describe.each(CASES)('$name', ({ handful, rolls, median, p99 }) => {
  test.each([MIN_ASPECT, MAX_ASPECT])('settle soon, flat and apart at aspect %f', (aspect) => {
    const found = measureEndings({ handful, aspect, rolls, seed: 1 });
    expect(found).toMatchObject({ capped: 0, cocked: 0, escaped: 0, stacked: 0 });
    expect(found.median).toBeLessThanOrEqual(median);
    expect(found.p99).toBeLessThanOrEqual(p99);
    expect(found.overlap).toBeLessThanOrEqual(0.02);
  });

  test('stay inside the tray and out of each other in flight', () => {
    const series = { handful, aspect: PHONE_ASPECT, rolls: Math.ceil(rolls / 15), seed: 2 };
    const { escaped, overlap } = measureFlight(series);
    expect(escaped).toBe(0);
    expect(overlap).toBeLessThanOrEqual(0.15);
  });
});
