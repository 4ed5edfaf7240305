import type { DieType } from './dieType';
import { sumOf } from './sum';

export interface DieResult {
  type: DieType;
  value: number;
  tens?: number;
  units?: number;
}

/**
 * A body's label is the number printed where it is read: 0–9 on a d10 and on the units die,
 * 0–90 on the tens die, and 1 to the number of sides on the rest.
 */
function resultOf(type: DieType, nextLabel: () => number): DieResult {
  if (type === 'd100') {
    const tens = nextLabel();
    const units = nextLabel();
    return { type, value: tens + units || 100, tens, units };
  }
  const label = nextLabel();
  return { type, value: type === 'd10' ? label || 10 : label };
}

/** Turns one label per body, in the order of `types.flatMap(bodyKindsOf)`, into one result per die. */
export function resultsOf(types: readonly DieType[], labels: readonly number[]): DieResult[] {
  let next = 0;
  const nextLabel = () => {
    const label = labels[next++];
    if (label === undefined) throw new RangeError('There are fewer labels than bodies');
    return label;
  };
  return types.map((type) => resultOf(type, nextLabel));
}

/** The labels that a die's bodies show for a result: the inverse of `resultsOf`. */
export function labelsOf({ type, value }: DieResult): number[] {
  if (type === 'd100') return [(value - (value % 10)) % 100, value % 10];
  return [type === 'd10' ? value % 10 : value];
}

export function totalOf(results: readonly DieResult[]): number {
  return sumOf(results.map(({ value }) => value));
}

/** The result of a die that shows `value`. */
export function resultShowing(type: DieType, value: number): DieResult {
  const labels = labelsOf({ type, value });
  return resultOf(type, () => labels.shift() ?? 0);
}
