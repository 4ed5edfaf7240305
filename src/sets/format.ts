import { z } from 'zod/v3';
import { type Formula, isPlain, plainFormula, typesOf } from '../dice/formula';
import { formatNotation } from '../dice/notation/format';
import { parseNotation } from '../dice/notation/parse';
import type { Format } from '../storage/format';
import {
  fieldsOf,
  handfulSchema,
  idSchema,
  nameSchema,
  notationSchema,
  soundEntries,
  storedObject,
} from '../storage/schemas';

export const MAX_RECENT = 5;

/** `notation` is there when it says more than `dice` does. */
const formulaSchema = storedObject({ dice: handfulSchema, notation: notationSchema.optional() });

const setSchema = formulaSchema.extend({ id: idSchema, name: nameSchema });

const recentSchema = z.union([handfulSchema, formulaSchema]);

export type StoredFormula = z.infer<typeof recentSchema>;

export type StoredSet = z.infer<typeof setSchema>;

export interface StoredSets {
  saved: StoredSet[];
  /** Newest first. */
  recent: StoredFormula[];
}

export const SETS_FORMAT: Format<StoredSets> = {
  key: 'sets',
  migrations: [],
  schema: storedObject({
    saved: z.array(setSchema),
    recent: z.array(recentSchema).max(MAX_RECENT),
  }),
  initial: { saved: [], recent: [] },
  salvage: (data) => ({
    ...fieldsOf(data),
    saved: soundEntries(fieldsOf(data).saved, setSchema),
    recent: soundEntries(fieldsOf(data).recent, recentSchema).slice(0, MAX_RECENT),
  }),
};

export function toStored(formula: Formula) {
  return {
    dice: typesOf(formula),
    notation: isPlain(formula) ? undefined : formatNotation(formula),
  };
}

export function fromStored(stored: StoredFormula): Formula {
  if (Array.isArray(stored)) return plainFormula(stored);
  return (stored.notation && parseNotation(stored.notation).formula) || plainFormula(stored.dice);
}
