import { z } from 'zod/v3';
import { MAX_BODIES } from '../dice/dieType';
import { totalOf } from '../dice/result';
import { type Roll, TRIGGERS } from '../dice/roll';
import type { Format } from '../storage/format';
import {
  idSchema,
  nameSchema,
  notationSchema,
  resultsSchema,
  storedObject,
} from '../storage/schemas';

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
  rerolled: resultsSchema.optional(),
});

const isFaces = (faces: unknown) =>
  Array.isArray(faces) &&
  faces.length > 0 &&
  faces.every((face) => Number.isInteger(face) && face >= 1);

const workingsSchema = storedObject({
  notation: notationSchema,
  faces: z.custom<number[][]>((list) => Array.isArray(list) && list.every(isFaces)),
  held: z.array(z.number()),
});

const rollSchema = rollStartSchema
  .extend({
    results: resultsSchema,
    total: z.number(),
    held: resultsSchema.optional(),
    workings: workingsSchema.optional(),
  })
  .refine((roll) => roll.total === totalOf(roll.results))
  // Only explosions give more results than the table holds dice.
  .refine((roll) => roll.workings || roll.results.length + (roll.held?.length ?? 0) <= MAX_BODIES);

export const HISTORY_FORMAT: Format<StoredHistory> = {
  key: 'history',
  migrations: [],
  schema: storedObject({
    rolls: z.array(rollSchema).transform((rolls) => rolls.slice(0, MAX_ROLLS)),
  }),
  initial: { rolls: [] },
};
