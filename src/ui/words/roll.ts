import { type Reading, readingsOf } from '../../dice/readings';
import { type Roll, combinedTotal } from '../../dice/roll';
import { formatBreakdown } from './breakdown';

const READING_NAMES: Record<Reading['kind'], string> = {
  high: 'High',
  low: 'Low',
  'best-three': 'Best three',
  natural: 'Natural',
};

/** One line, which is empty when the roll has no reading. */
export function formatReadings(roll: Roll): string {
  return readingsOf(roll)
    .map(({ kind, value }) => `${READING_NAMES[kind]} ${value}`)
    .join(' · ');
}

/** The whole result in words, for a screen reader or to share: `Total 22. d20: 14 · d6: 3, 5` */
export function describeRoll(roll: Roll): string {
  return [
    `Total ${roll.total}`,
    formatBreakdown(roll.results),
    formatReadings(roll),
    roll.held && `${combinedTotal(roll)} with held ${formatBreakdown(roll.held)}`,
  ]
    .filter(Boolean)
    .join('. ');
}
