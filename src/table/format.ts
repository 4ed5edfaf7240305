import { z } from 'zod/v3';
import { fitsOnTable, sidesOf } from '../dice/dieType';
import type { TableDie } from '../dice/tableDie';
import type { Format } from '../storage/persisted';
import { dieTypeSchema, fieldsOf, idSchema, nameSchema, soundEntries } from '../storage/schemas';

export interface TableContents {
  dice: TableDie[];
  /** The saved set that the dice were laid out from, until a die is added or removed. */
  name?: string;
}

const dieSchema = z
  .object({
    id: idSchema,
    type: dieTypeSchema,
    addedAt: z.number(),
    value: z.number().int().min(1).optional(),
    held: z.boolean().optional(),
  })
  .refine(({ type, value, held }) => (value === undefined ? !held : value <= sidesOf(type)));

function canShareTable(dice: readonly TableDie[]): boolean {
  const ids = new Set(dice.map(({ id }) => id));
  return ids.size === dice.length && fitsOnTable(dice.map(({ type }) => type));
}

export const TABLE_FORMAT: Format<TableContents> = {
  key: 'table',
  version: 1,
  schema: z.object({ dice: z.array(dieSchema).refine(canShareTable), name: nameSchema.optional() }),
  initial: { dice: [] },
  salvage: (data) => ({
    dice: soundEntries(fieldsOf(data).dice, dieSchema).reduce<TableDie[]>(
      (kept, die) => (canShareTable([...kept, die]) ? [...kept, die] : kept),
      [],
    ),
  }),
};
