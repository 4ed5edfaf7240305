import { z } from 'zod/v3';
import { totalOf } from '../dice/result';
import { type Roll, TRIGGERS } from '../dice/roll';
import type { Format } from '../storage/format';
import { idSchema, nameSchema, resultsSchema, storedObject } from '../storage/schemas';

export const MAX_ROLLS = 50;

export interface StoredHistory {
  /** Newest first. */
  rolls: Roll[];
}

/** What is known of a roll from the moment that it starts. */
export const rollStartSchema = storedObject({
  id: idSchema,
  createdAt: z.string().datetime({ offset: true }),
  trigger: z.enum(TRIGGERS),
  skinId: idSchema,
  name: nameSchema.optional(),
  held: resultsSchema.optional(),
});

const rollSchema = rollStartSchema
  .extend({ results: resultsSchema, total: z.number() })
  .refine((roll) => roll.total === totalOf(roll.results));

export const HISTORY_FORMAT: Format<StoredHistory> = {
  key: 'history',
  migrations: [],
  schema: storedObject({
    rolls: z.array(rollSchema).transform((rolls) => rolls.slice(0, MAX_ROLLS)),
  }),
  initial: { rolls: [] },
};
