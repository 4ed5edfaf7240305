import { CamelCasePlugin, Kysely, Migrator } from 'kysely';
import type { Engine } from './engine';
import { migrations } from './migrations';
import { postgresAt } from './postgres';
import type { Database } from './schema';
import { sqliteAt } from './sqlite';

export const POSTGRES_URL = /^postgres(ql)?:\/\//;

/** A location is a `postgres://` URL or an SQLite file's path. */
export function engineAt(location: string): Engine {
  return POSTGRES_URL.test(location) ? postgresAt(location) : sqliteAt(location);
}

export function connect(engine: Engine): Database {
  return new Kysely({ dialect: engine.connect(), plugins: [new CamelCasePlugin()] });
}

/** Whether the merchant's tables are there. It makes and changes nothing. */
export async function holdsShop(engine: Engine): Promise<boolean> {
  if (engine.isAbsent?.()) return false;
  try {
    const db = connect(engine);
    const tables = await db.introspection.getTables().finally(() => db.destroy());
    return tables.some(({ name }) => name === 'orders');
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`DATABASE_URL: Cannot read ${engine.place}: ${message || code}`, { cause });
  }
}

/** A mistaken location must not pass for a shop that has sold nothing. */
export async function requireShop(engine: Engine): Promise<void> {
  if (await holdsShop(engine)) return;
  throw new Error(
    `DATABASE_URL: There is no shop at ${engine.place}.\n` +
      'Check the setting and the working folder. For a new shop, run "npm run shop -- init".',
  );
}

/** Opens a database and brings its tables up to date. It makes a new one only with `create`. */
export async function openDatabase(location: string, { create = false } = {}): Promise<Database> {
  const engine = engineAt(location);
  if (!create) await requireShop(engine);
  const db = connect(engine);
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  try {
    await engine.migrateWhole(db, async () => {
      const { error } = await migrator.migrateToLatest();
      if (error) throw error;
    });
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
