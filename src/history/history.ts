import { reaction } from 'mobx';
import { z } from 'zod/v3';
import { DIE_TYPES, MAX_BODIES, sidesOf } from '../dice/dieType';
import { type DieResult, resultShowing, totalOf } from '../dice/result';
import type { Roll } from '../dice/roll';
import type { Format, Persisted, Saver } from '../storage/persisted';
import { idSchema, nameSchema } from '../storage/schemas';

export const MAX_ROLLS = 50;

interface StoredHistory {
  /** Newest first. */
  rolls: Roll[];
  /** Goes up by one with each roll and by `MAX_ROLLS` with each clearing. */
  position: number;
}

function isPossible(stored: Partial<DieResult> | null): boolean {
  const { type, value = 0, tens, units } = stored ?? {};
  if (!type || !DIE_TYPES.includes(type)) return false;
  if (!Number.isInteger(value) || value < 1 || value > sidesOf(type)) return false;
  const shown = resultShowing(type, value);
  return tens === shown.tens && units === shown.units;
}

/** A full History has 1,500 results, and a schema for each would take most of the time to open it. */
const resultsSchema = z
  .custom<DieResult[]>(
    (list) =>
      Array.isArray(list) && list.length > 0 && list.length <= MAX_BODIES && list.every(isPossible),
  )
  .transform((list) => list.map(({ type, value }) => resultShowing(type, value)));

const rollSchema = z
  .object({
    id: idSchema,
    createdAt: z.string().datetime({ offset: true }),
    trigger: z.enum(['tap', 'shake']),
    results: resultsSchema,
    total: z.number(),
    skinId: idSchema,
    name: nameSchema.optional(),
    held: resultsSchema.optional(),
  })
  .refine((roll) => roll.total === totalOf(roll.results));

const FORMAT: Format<StoredHistory> = {
  key: 'history',
  version: 1,
  schema: z.object({
    rolls: z.array(rollSchema).transform((rolls) => rolls.slice(0, MAX_ROLLS)),
    position: z.number().int().min(0).safe().default(0),
  }),
  initial: { rolls: [], position: 0 },
};

export class HistoryStore {
  private readonly stored: Persisted<StoredHistory>;
  /** The rolls made here that should still be listed, with the position that each was given. */
  private own: { roll: Roll; position: number }[] = [];

  constructor(saver: Saver) {
    this.stored = saver.open(FORMAT);
    reaction(
      () => this.stored.value,
      () => this.restoreOverwritten(),
    );
  }

  get rolls(): readonly Roll[] {
    return this.stored.value.rolls;
  }

  record(roll: Roll): void {
    this.stored.update(({ rolls, position }) => {
      this.own.push({ roll, position });
      return { rolls: [roll, ...rolls].slice(0, MAX_ROLLS), position: position + 1 };
    });
  }

  clear(): void {
    this.stored.update(({ position }) => ({ rolls: [], position: position + MAX_ROLLS }));
  }

  /**
   * Browser storage has no lock, so when two tabs write in the same instant one write is lost.
   * A roll of ours that is missing, and was neither pushed off the end nor cleared, goes in again.
   */
  private restoreOverwritten(): void {
    const { rolls, position } = this.stored.value;
    const isListed = (roll: Roll) => rolls.some(({ id }) => id === roll.id);
    const recent = this.own.filter((entry) => position - entry.position < MAX_ROLLS);
    this.own = recent.filter(({ roll }) => isListed(roll));
    for (const { roll } of recent) if (!isListed(roll)) this.record(roll);
  }
}
