import { z } from 'zod/v3';
import type { Formula } from '../dice/formula';
import { formatNotation } from '../dice/notation/format';
import { type Roll, evaluationOf } from '../dice/roll';
import type { Format } from '../storage/format';
import { Persisted, type Saver } from '../storage/persisted';
import { fieldsOf, notationSchema, soundEntries, storedObject } from '../storage/schemas';

/** Past this many different rolls in a game, the one made longest ago is forgotten. */
export const MAX_RUNS = 100;

/** A roll that has given more different results than this is counted no further. */
export const MAX_RESULTS = 1000;

/** How often each reading has come up. */
export type Counts = Readonly<Record<number, number>>;

const isCount = ([reading, count]: [string, unknown]) =>
  /^-?\d{1,12}$/.test(reading) && Number.isSafeInteger(count) && Number(count) > 0;

const runSchema = storedObject({
  notation: notationSchema,
  since: z.string().datetime({ offset: true }),
  counts: z.custom<Counts>((counts) => counts && Object.entries(counts).every(isCount)),
});

/** Every result of one roll in the present game. */
export type Run = z.infer<typeof runSchema>;

/** The latest to be rolled is first. */
const FORMAT: Format<{ runs: Run[] }> = {
  key: 'luck',
  migrations: [],
  schema: storedObject({ runs: z.array(runSchema) }),
  initial: { runs: [] },
  salvage: (data) => ({ ...fieldsOf(data), runs: soundEntries(fieldsOf(data).runs, runSchema) }),
};

/** Each result of a repeated roll has the odds of a single one, so they are counted together. */
export const singleNotation = (formula: Formula): string =>
  formatNotation({ ...formula, repeat: 1 });

/** Tonight's luck: what each roll has given since the player last started a new game. */
export class LuckStore {
  private readonly stored: Persisted<{ runs: Run[] }>;

  constructor(saver: Saver) {
    this.stored = new Persisted(saver, FORMAT);
  }

  runOf(formula: Formula): Run | undefined {
    const notation = singleNotation(formula);
    return this.stored.value.runs.find((run) => run.notation === notation);
  }

  /** Counts a roll once, however often it is reported. */
  record(roll: Roll): void {
    const { formula, values } = evaluationOf(roll);
    const notation = singleNotation(formula);
    this.stored.update((luck) => {
      const before = luck.runs.find((run) => run.notation === notation);
      const counts = { ...before?.counts };
      if (Object.keys(counts).length > MAX_RESULTS) return luck;
      for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
      const run = { notation, since: roll.createdAt, ...before, counts };
      const others = luck.runs.filter((each) => each !== before);
      return { ...luck, runs: [run, ...others].slice(0, MAX_RUNS) };
    }, roll.id);
  }

  /** Returns false, and keeps the counts, if that cannot be saved. */
  startNewGame(): boolean {
    return this.stored.updateIfSaved((luck) => ({ ...luck, runs: [] }));
  }
}
