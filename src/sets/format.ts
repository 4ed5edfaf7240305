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

const setSchema = formulaSchema.extend({ id: idSchema, name: nameSchema.optional() });

const recentSchema = z.union([handfulSchema, formulaSchema]);

/** The bag that a player starts with has no name. `recent` is newest first. */
const bagSchema = storedObject({
  id: idSchema,
  name: nameSchema.optional(),
  saved: z.array(setSchema),
  recent: z.array(recentSchema).max(MAX_RECENT),
});

const schema = storedObject({ bags: z.array(bagSchema).min(1), inUse: idSchema });

export type StoredFormula = z.infer<typeof recentSchema>;

export type StoredSet = z.infer<typeof setSchema>;

export type Bag = z.infer<typeof bagSchema>;

export type StoredBags = z.infer<typeof schema>;

export const FIRST_BAG: Bag = { id: 'first', saved: [], recent: [] };

/** Version 1 was the contents of one bag. */
const intoFirstBag = (data: unknown) => ({
  bags: [{ ...fieldsOf(data), id: FIRST_BAG.id }],
  inUse: FIRST_BAG.id,
});

function salvageBag(fields: Record<string, unknown>, index: number): Bag {
  return {
    ...fields,
    id: idSchema.catch(`salvaged-${index}`).parse(fields.id),
    name: nameSchema.safeParse(fields.name).data,
    saved: soundEntries(fields.saved, setSchema),
    recent: soundEntries(fields.recent, recentSchema).slice(0, MAX_RECENT),
  };
}

export const SETS_FORMAT: Format<StoredBags> = {
  key: 'sets',
  migrations: [intoFirstBag],
  schema,
  initial: { bags: [FIRST_BAG], inUse: FIRST_BAG.id },
  salvage(data) {
    const fields = fieldsOf(data);
    const bags = soundEntries(fields.bags, z.record(z.unknown())).map(salvageBag);
    return {
      ...fields,
      bags: bags.length > 0 ? bags : [FIRST_BAG],
      inUse: idSchema.catch(FIRST_BAG.id).parse(fields.inUse),
    };
  },
};

export function toStored(formula: Formula) {
  return {
    dice: typesOf(formula),
    notation: isPlain(formula) ? undefined : formatNotation(formula),
  };
}

/** A set, or a recent handful, which has neither an ID nor a name. */
export interface Rollable {
  id?: string;
  name?: string;
  formula: Formula;
  notation: string;
}

const read = new WeakMap<StoredFormula, Rollable>();

/** What has not changed gives the same object again, so it is neither parsed nor rendered twice. */
export function fromStored(stored: StoredFormula | StoredSet): Rollable {
  if (!read.has(stored)) {
    const set: Partial<StoredSet> = Array.isArray(stored) ? { dice: stored } : stored;
    const { id, name, notation, dice = [] } = set;
    const formula = (notation && parseNotation(notation).formula) || plainFormula(dice);
    read.set(stored, { id, name, formula, notation: formatNotation(formula) });
  }
  return read.get(stored)!;
}
