import chiSquareCdf from '@stdlib/stats-base-dists-chisquare-cdf';
import { oddsOf } from '../src/dice/odds/odds';
import { sumOf } from '../src/dice/sum';
import { formulaFrom } from '../src/dice/testing/formulas';
import { seededRandom } from '../src/throw/testing/seededRandom';
import { createUnseenRoller } from './rollUnseen';

const ROLLS = 600;
const LEAST_EXPECTED = 10;

function physicalReadings(notation) {
  const roll = createUnseenRoller(formulaFrom(notation), seededRandom(1));
  return Array.from({ length: ROLLS }, () => roll().reading);
}

/** The chance of a fit at least this bad. Rare readings share a bin with their neighbours. */
function fitP(readings, notation) {
  const { lowest, chances } = oddsOf(formulaFrom(notation));
  const bins = [{ seen: 0, expected: 0 }];
  let left = ROLLS;
  chances.forEach((chance, at) => {
    if (Math.min(bins.at(-1).expected, left) >= LEAST_EXPECTED) bins.push({ seen: 0, expected: 0 });
    bins.at(-1).seen += readings.filter((reading) => reading === lowest + at).length;
    bins.at(-1).expected += ROLLS * chance;
    left -= ROLLS * chance;
  });
  const statistic = sumOf(bins.map(({ seen, expected }) => (seen - expected) ** 2 / expected));
  return 1 - chiSquareCdf(statistic, bins.length - 1);
}

test.each([
  '4d6dl1',
  '3d6!kh2',
  '3d10!=10ro2>=8f=1',
  '{1d8!!, 1d6!!}kh1',
  '{1d8+1d6r1-1d4}kh2',
  'd100 bonus',
  'd13+1dF',
])('physical rolls of %s fit its odds', (notation) => {
  const readings = physicalReadings(notation);
  const { lowest, chances } = oddsOf(formulaFrom(notation));
  expect(readings.filter((reading) => !chances[reading - lowest])).toEqual([]);
  expect(fitP(readings, notation)).toBeGreaterThan(1e-4);
});

test('the check tells one kind of explosion from the other', () => {
  expect(fitP(physicalReadings('2d6!kh1'), '2d6!!kh1')).toBeLessThan(1e-9);
});
