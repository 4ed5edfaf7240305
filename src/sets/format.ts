import { z } from 'zod/v3';
import type { DieType } from '../dice/dieType';
import type { Format } from '../storage/format';
import {
  fieldsOf,
  handfulSchema,
  idSchema,
  nameSchema,
  soundEntries,
  storedObject,
} from '../storage/schemas';

export const MAX_RECENT = 5;

const setSchema = storedObject({ id: idSchema, name: nameSchema, dice: handfulSchema });

export type SavedSet = z.infer<typeof setSchema>;

export interface StoredSets {
  saved: SavedSet[];
  /** Newest first. */
  recent: DieType[][];
}

export const SETS_FORMAT: Format<StoredSets> = {
  key: 'sets',
  migrations: [],
  schema: storedObject({
    saved: z.array(setSchema),
    recent: z.array(handfulSchema).max(MAX_RECENT),
  }),
  initial: { saved: [], recent: [] },
  salvage: (data) => ({
    ...fieldsOf(data),
    saved: soundEntries(fieldsOf(data).saved, setSchema),
    recent: soundEntries(fieldsOf(data).recent, handfulSchema).slice(0, MAX_RECENT),
  }),
};
