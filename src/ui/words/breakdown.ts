import { DIE_TYPES } from '../../dice/dieType';
import type { DieResult } from '../../dice/result';

/** The tens die as it is printed: `00` to `90`. */
export function formatTens(tens: number): string {
  return String(tens).padStart(2, '0');
}

/** `14`, or for a d100 `47 (40+7)`. */
export function formatValue({ value, tens, units }: DieResult): string {
  return tens === undefined ? String(value) : `${value} (${formatTens(tens)}+${units})`;
}

/** Dice of one type stay in the order that they were thrown. */
export function largestFirst(results: readonly DieResult[]): DieResult[][] {
  return [...DIE_TYPES]
    .reverse()
    .map((type) => results.filter((result) => result.type === type))
    .filter((group) => group.length > 0);
}

/** `d20: 14 · d6: 3, 5` */
export function formatBreakdown(results: readonly DieResult[]): string {
  return largestFirst(results)
    .map((group) => `${group[0]?.type}: ${group.map(formatValue).join(', ')}`)
    .join(' · ');
}
