import { z } from 'zod/v3';
import { DIE_COLORS } from '../dice/dieColor';
import { fitsOnTable, sidesOf } from '../dice/dieType';
import type { TableDie } from '../dice/tableDie';
import type { SetReference } from '../sets/sets';
import type { Format } from '../storage/format';
import {
  dieTypeSchema,
  fieldsOf,
  idSchema,
  nameSchema,
  notationSchema,
  soundEntries,
  soundFields,
  storedObject,
} from '../storage/schemas';
import { type UnfinishedRoll, unfinishedRollSchema } from './unfinishedRoll';

/** It refers to the set that the dice were laid out from, until a die is added or removed. */
export interface TableContents extends SetReference {
  dice: TableDie[];
  /** The formula that the dice were laid out for. Their `term`s refer to it. */
  notation?: string;
  rolling?: UnfinishedRoll;
}

const dieSchema = storedObject({
  id: idSchema,
  type: dieTypeSchema,
  addedAt: z.number(),
  value: z.number().int().min(1).optional(),
  earlier: z.array(z.number().int().min(1)).optional(),
  term: z.number().int().min(0).optional(),
  color: z.enum(DIE_COLORS).optional(),
  held: z.boolean().optional(),
}).refine(({ type, value, earlier = [], held }) =>
  value === undefined ? !held : Math.max(value, ...earlier) <= sidesOf(type),
);

function canShareTable(dice: readonly TableDie[]): boolean {
  const ids = new Set(dice.map(({ id }) => id));
  return ids.size === dice.length && fitsOnTable(dice.map(({ type }) => type));
}

/** A roll throws loose dice of this table, and every die that it leaves alone shows a face. */
function canFinishRoll({ dice, rolling }: TableContents): boolean {
  if (!rolling) return true;
  const thrown = dice.filter(
    (die) =>
      !die.held && rolling.inAir.dice.some(({ id, type }) => id === die.id && type === die.type),
  );
  return (
    thrown.length === rolling.inAir.dice.length &&
    dice.every((die) => die.value || thrown.includes(die))
  );
}

const besideDice = storedObject({
  setId: idSchema.optional(),
  name: nameSchema.optional(),
  notation: notationSchema.optional(),
  rolling: unfinishedRollSchema.optional(),
});

export const TABLE_FORMAT: Format<TableContents> = {
  key: 'table',
  migrations: [],
  schema: besideDice
    .extend({ dice: z.array(dieSchema).refine(canShareTable) })
    .refine(canFinishRoll),
  initial: { dice: [] },
  salvage(data) {
    const dice = soundEntries(fieldsOf(data).dice, dieSchema).reduce<TableDie[]>(
      (kept, die) => (canShareTable([...kept, die]) ? [...kept, die] : kept),
      [],
    );
    const contents = { ...soundFields(data, besideDice), dice };
    return canFinishRoll(contents) ? contents : { ...contents, rolling: undefined };
  },
};
