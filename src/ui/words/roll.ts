import { notesOn } from '../../dice/notes';
import { readingOf } from '../../dice/readings';
import { type DieResult, totalOf } from '../../dice/result';
import { type Roll, evaluationOf } from '../../dice/roll';
import { formatBreakdown } from './breakdown';
import { describeNote, formatReading, labelReading } from './reading';

const formatResults = (results: DieResult[]) =>
  formatBreakdown(evaluationOf({ results, total: totalOf(results) }));

/** What there is to point out about a roll, a phrase each. */
export function remarksOn(roll: Roll): string[] {
  const { rerolled } = roll;
  const which = rerolled && (rerolled.length === 1 ? '1 die' : `${rerolled.length} dice`);
  return [
    ...(which ? [`Re-roll of ${which}`] : []),
    ...notesOn(evaluationOf(roll)).map(describeNote),
  ];
}

/** The whole result in words, for a screen reader or to share: `Total 22. d20: 14 · d6: 3, 5` */
export function describeRoll(roll: Roll): string {
  const reading = readingOf(roll);
  return [
    reading && `${labelReading(reading)}: ${formatReading(reading)}`,
    `Total ${roll.total}`,
    formatBreakdown(evaluationOf(roll)),
    remarksOn(roll).join(' · '),
    roll.held && `Held ${formatResults(roll.held)}`,
  ]
    .filter(Boolean)
    .join('. ');
}
