import { z } from 'zod/v3';
import { DIE_TYPES, fitsOnTable } from '../dice/dieType';

export const MAX_NAME_LENGTH = 40;

export const idSchema = z.string().min(1).max(100);

export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);

export const dieTypeSchema = z.enum(DIE_TYPES);

export const handfulSchema = z.array(dieTypeSchema).min(1).refine(fitsOnTable);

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
