import { formatBreakdown } from './breakdown';
import { formatReadings } from './readings';
import { type DieResult, totalOf } from './result';

export type Trigger = 'tap' | 'shake';

export interface Roll {
  id: string;
  createdAt: string;
  trigger: Trigger;
  /** The thrown dice. */
  results: DieResult[];
  total: number;
  skinId: string;
  /** The saved set that was thrown. */
  name?: string;
  /** The dice that sat this throw out. They are no part of `total`. */
  held?: DieResult[];
}

export function combinedTotal({ total, held = [] }: Roll): number {
  return total + totalOf(held);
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
