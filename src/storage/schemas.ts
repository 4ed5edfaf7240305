import { z } from 'zod/v3';
import { DIE_TYPES, type DieType, fitsOnTable, sidesOf } from '../dice/dieType';
import { type DieResult, resultShowing } from '../dice/result';

/** In UTF-16 units: room for 40 of the longest emoji. */
export const MAX_STORED_NAME = 600;

/** An object that keeps the fields that it does not know, which a newer release may have added. */
export function storedObject<Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape> {
  return z.object(shape).passthrough() as z.ZodObject<Shape>;
}

export const idSchema = z.string().min(1).max(100);

export const nameSchema = z.string().min(1).max(MAX_STORED_NAME);

/** A formula is stored as its notation. What this release cannot read is kept, and has no effect. */
export const notationSchema = z.string().min(1);

export const dieTypeSchema = z.enum(DIE_TYPES);

/** Full bags have 30,000 dice, and a schema for each would slow the launch. */
export const handfulSchema = z.custom<DieType[]>(
  (list) =>
    Array.isArray(list) &&
    list.length > 0 &&
    list.every((type) => DIE_TYPES.includes(type)) &&
    fitsOnTable(list),
);

function isPossible(stored: Partial<DieResult> | null): boolean {
  const { type, value = 0, tens, units } = stored ?? {};
  if (!type || !DIE_TYPES.includes(type)) return false;
  if (!Number.isInteger(value) || value < 1 || value > sidesOf(type)) return false;
  const shown = resultShowing(type, value);
  return tens === shown.tens && units === shown.units;
}

/** A full History has 1,500 results, and a schema for each would take most of the time to open it. */
export const resultsSchema = z.custom<DieResult[]>(
  (list) => Array.isArray(list) && list.length > 0 && list.every(isPossible),
);

export const resultSchema = z.custom<DieResult>(isPossible);

/** The entries of a damaged list that are still sound. */
export function soundEntries<T>(list: unknown, schema: z.ZodType<T, z.ZodTypeDef, unknown>): T[] {
  if (!Array.isArray(list)) return [];
  return list.flatMap((entry) => {
    const parsed = schema.safeParse(entry);
    return parsed.success ? [parsed.data] : [];
  });
}

/** The fields of a damaged object, or none when it is no object. */
export function fieldsOf(data: unknown): Record<string, unknown> {
  return z.record(z.unknown()).catch({}).parse(data);
}

/** A damaged object without the fields that fail `schema`, in which every field is optional. */
export function soundFields<T>(data: unknown, schema: z.ZodType<T, z.ZodTypeDef, unknown>): T {
  const sound = Object.entries(fieldsOf(data)).filter(
    ([name, value]) => schema.safeParse({ [name]: value }).success,
  );
  return schema.parse(Object.fromEntries(sound));
}
