import { z } from 'zod/v3';
import { DIE_TYPES, type DieType, sidesOf } from '../dice/dieType';
import type { DieResult } from '../dice/result';
import type { Format } from '../storage/format';
import { Persisted, type Saver } from '../storage/persisted';
import { soundFields, storedObject } from '../storage/schemas';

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

const countSchema = z.number().int().min(0).max(1e12);

const schema = storedObject(
  Object.fromEntries(
    DIE_TYPES.map((type) => [type, z.array(countSchema).length(sidesOf(type)).optional()]),
  ),
);

const FORMAT: Format<Tallies> = {
  key: 'tallies',
  migrations: [],
  schema,
  initial: {},
  salvage: (data) => soundFields(data, schema),
};

const NO_COUNTS: Tallies = Object.fromEntries(DIE_TYPES.map((type) => [type, undefined]));

/** Lifetime counts of every die thrown on the table. */
export class TalliesStore {
  private readonly stored: Persisted<Tallies>;

  constructor(saver: Saver) {
    this.stored = new Persisted(saver, FORMAT);
  }

  get lifetime(): Tallies {
    return this.stored.value;
  }

  /** Counts a roll's faces once, however often it is reported. */
  record(rollId: string, faces: readonly DieResult[]): void {
    this.stored.update((tallies) => withResults(tallies, faces), rollId);
  }

  /** Returns false, and keeps the counts, if that cannot be saved. */
  reset(): boolean {
    return this.stored.updateIfSaved((tallies) => ({ ...tallies, ...NO_COUNTS }));
  }
}
