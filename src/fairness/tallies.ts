import { z } from 'zod/v3';
import { DIE_TYPES, type DieType, sidesOf } from '../dice/dieType';
import type { DieResult } from '../dice/result';
import type { Format, Persisted, Saver } from '../storage/persisted';
import { dieTypeSchema, fieldsOf } from '../storage/schemas';

/** Per die type, how often each value came up: the count of 1 first. */
export type Tallies = Partial<Record<DieType, number[]>>;

export function countsOf(tallies: Tallies, type: DieType): readonly number[] {
  return tallies[type] ?? Array<number>(sidesOf(type)).fill(0);
}

export function withResults(tallies: Tallies, results: readonly DieResult[]): Tallies {
  const next = { ...tallies };
  for (const { type, value } of results) {
    next[type] = countsOf(next, type).map((count, face) => count + Number(face === value - 1));
  }
  return next;
}

const schema = z
  .record(dieTypeSchema, z.array(z.number().int().min(0).max(1e12)))
  .refine((tallies) => DIE_TYPES.every((type) => countsOf(tallies, type).length === sidesOf(type)));

const FORMAT: Format<Tallies> = {
  key: 'tallies',
  version: 1,
  schema,
  initial: {},
  salvage: (data) =>
    Object.entries(fieldsOf(data)).reduce<Tallies>(
      (sound, [type, counts]) => ({ ...sound, ...schema.safeParse({ [type]: counts }).data }),
      {},
    ),
};

/** Lifetime counts of every die thrown on the table. */
export class TalliesStore {
  private readonly stored: Persisted<Tallies>;

  constructor(saver: Saver) {
    this.stored = saver.open(FORMAT);
  }

  get lifetime(): Tallies {
    return this.stored.value;
  }

  record(results: readonly DieResult[]): void {
    this.stored.update((tallies) => withResults(tallies, results));
  }

  reset(): void {
    this.stored.update(() => ({}));
  }
}
