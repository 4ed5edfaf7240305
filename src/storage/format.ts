import { z } from 'zod/v3';

/** How one kind of data is stored, under a key of its own. */
export interface Format<T> {
  key: string;
  /** The first turns version 1 data into version 2, and so on. Their number sets the version. */
  migrations: readonly ((data: unknown) => unknown)[];
  /** Of the present version. It must let unknown fields through: a newer release may own them. */
  schema: z.ZodType<T, z.ZodTypeDef, unknown>;
  initial: T;
  /** Rescues the sound parts of data that fails the schema. Without it, `initial` is used. */
  salvage?: (data: unknown) => T;
}

const envelopeSchema = z
  .object({
    version: z.number().int().min(1).safe(),
    data: z.unknown(),
    /** How many changes the data has had, and the IDs of the latest. */
    revision: z.number().int().min(0).safe().catch(0),
    changes: z.array(z.string()).catch([]),
  })
  .passthrough();

/** A key's data, with what is stored around it. */
export interface Stored<T> {
  version: number;
  data: T;
  revision: number;
  changes: string[];
}

/** Several times the longest value that the app writes. Anything longer is damage. */
const MAX_STORED_LENGTH = 2_000_000;

export function nothingStored<T>({ migrations, initial }: Format<T>): Stored<T> {
  return { version: migrations.length + 1, data: initial, revision: 0, changes: [] };
}

/** Reads a key's text as the format's present version, and says what condition it was in. */
export function decode<T>(
  format: Format<T>,
  text: string,
): { stored: Stored<T>; condition: 'sound' | 'damaged' | 'newer' } {
  const nothing = nothingStored(format);
  try {
    const envelope = envelopeSchema.parse(JSON.parse(text));
    if (envelope.version > nothing.version) return { stored: nothing, condition: 'newer' };
    if (text.length > MAX_STORED_LENGTH) return { stored: nothing, condition: 'damaged' };
    const migrated = format.migrations
      .slice(envelope.version - 1)
      .reduce((data, migrate) => migrate(data), envelope.data);
    const parsed = format.schema.safeParse(migrated);
    const data = parsed.success ? parsed.data : (format.salvage?.(migrated) ?? format.initial);
    return {
      stored: { ...envelope, version: nothing.version, data },
      condition: parsed.success ? 'sound' : 'damaged',
    };
  } catch {
    return { stored: nothing, condition: 'damaged' };
  }
}
