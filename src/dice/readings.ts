import type { DieType } from './dieType';
import { type DieResult, totalOf } from './result';

/** A d20's highest or lowest face. */
export function naturalOf(die: { type: DieType; value?: number }): 'max' | 'min' | undefined {
  if (die.type !== 'd20') return undefined;
  return die.value === 20 ? 'max' : die.value === 1 ? 'min' : undefined;
}

/** Something that players read from a roll besides its sum. */
export interface Reading {
  kind: 'high' | 'low' | 'best-three' | 'natural';
  value: number;
}

export function readingsOf({
  results,
  held,
}: {
  results: DieResult[];
  held?: DieResult[];
}): Reading[] {
  const readings: Reading[] = [];
  const d20s = results.filter(({ type }) => type === 'd20').map(({ value }) => value);
  if (d20s.length === 2) {
    readings.push(
      { kind: 'high', value: Math.max(...d20s) },
      { kind: 'low', value: Math.min(...d20s) },
    );
  }

  // Four d6 beside held dice are a second throw in a five-dice game, not an ability score.
  if (!held && results.length === 4 && results.every(({ type }) => type === 'd6')) {
    const lowest = Math.min(...results.map(({ value }) => value));
    readings.push({ kind: 'best-three', value: totalOf(results) - lowest });
  }

  for (const value of [20, 1]) if (d20s.includes(value)) readings.push({ kind: 'natural', value });
  return readings;
}
