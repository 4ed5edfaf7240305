import type { DieType } from './dieType';
import { type DieResult, totalOf } from './result';

/** A d20's highest or lowest face. */
export function naturalOf(die: { type: DieType; value?: number }): 'max' | 'min' | undefined {
  if (die.type !== 'd20') return undefined;
  return die.value === 20 ? 'max' : die.value === 1 ? 'min' : undefined;
}

/** What players read from a roll besides its sum, as one line. Empty when there is nothing. */
export function formatReadings(roll: { results: DieResult[]; held?: DieResult[] }): string {
  const { results, held } = roll;
  const readings: string[] = [];
  const d20s = results.filter(({ type }) => type === 'd20').map(({ value }) => value);
  if (d20s.length === 2) readings.push(`High ${Math.max(...d20s)}`, `Low ${Math.min(...d20s)}`);

  // Four d6 beside held dice are a re-throw in a game like Yahtzee, not an ability score.
  if (!held && results.length === 4 && results.every(({ type }) => type === 'd6')) {
    const lowest = Math.min(...results.map(({ value }) => value));
    readings.push(`Best three ${totalOf(results) - lowest}`);
  }

  const naturals = results.map(naturalOf);
  if (naturals.includes('max')) readings.push('Natural 20');
  if (naturals.includes('min')) readings.push('Natural 1');
  return readings.join(' · ');
}
