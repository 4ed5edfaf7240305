import { type Handful, dieColorsOf } from '../dice/handful';
import { naturalsOf } from '../dice/notes';
import type { Highlight, Marks } from '../tray/animation/animator';
import type { LastRoll } from './lastRoll';

/** How the tray should draw each die. A die is dropped only while its roll is on show. */
export function marksOf({ formula, dice }: Handful, shown: LastRoll | undefined): Marks {
  const colors = dieColorsOf(formula);
  const marks: Marks = Object.fromEntries(
    dice.map(({ id, held }, slot) => [id, { held, color: colors[slot] }]),
  );
  // A die that exploded shows its last value, which comes last here too.
  for (const { slots, dropped } of shown ? shown.evaluation.dice : []) {
    for (const slot of slots) marks[dice[slot]!.id]!.dropped = dropped;
  }
  return marks;
}

export function highlightsOf(shown: LastRoll | undefined): Highlight[] {
  if (!shown) return [];
  return naturalsOf(shown.evaluation).map(({ slots, value }) => ({
    dieId: shown.dice[slots[0]!]!.id,
    kind: value === 20 ? 'max' : 'min',
  }));
}
