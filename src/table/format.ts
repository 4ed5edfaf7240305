import { z } from 'zod/v3';
import { fitsOnTable, sidesOf } from '../dice/dieType';
import type { TableDie } from '../dice/tableDie';
import type { SetReference } from '../sets/sets';
import type { Format } from '../storage/format';
import {
  dieTypeSchema,
  fieldsOf,
  idSchema,
  nameSchema,
  soundEntries,
  soundFields,
  storedObject,
} from '../storage/schemas';
import { type UnfinishedRoll, unfinishedRollSchema } from './unfinishedRoll';

/** It refers to the set that the dice were laid out from, until a die is added or removed. */
export interface TableContents extends SetReference {
  dice: TableDie[];
  rolling?: UnfinishedRoll;
}

const dieSchema = storedObject({
  id: idSchema,
  type: dieTypeSchema,
  addedAt: z.number(),
  value: z.number().int().min(1).optional(),
  held: z.boolean().optional(),
}).refine(({ type, value, held }) => (value === undefined ? !held : value <= sidesOf(type)));

function canShareTable(dice: readonly TableDie[]): boolean {
  const ids = new Set(dice.map(({ id }) => id));
  return ids.size === dice.length && fitsOnTable(dice.map(({ type }) => type));
}

const besideDice = storedObject({
  setId: idSchema.optional(),
  name: nameSchema.optional(),
  rolling: unfinishedRollSchema.optional(),
});

export const TABLE_FORMAT: Format<TableContents> = {
  key: 'table',
  migrations: [],
  schema: besideDice.extend({ dice: z.array(dieSchema).refine(canShareTable) }),
  initial: { dice: [] },
  salvage: (data) => ({
    ...soundFields(data, besideDice),
    dice: soundEntries(fieldsOf(data).dice, dieSchema).reduce<TableDie[]>(
      (kept, die) => (canShareTable([...kept, die]) ? [...kept, die] : kept),
      [],
    ),
  }),
};
