import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { CamelCasePlugin, Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import { Pool } from 'pg';
import { migrations } from './migrations';
import type { Database } from './schema';

function postgres(connectionString: string) {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // A dropped connection fails its query and is replaced, but unheard it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}

function sqlite(path: string) {
  mkdirSync(dirname(path), { recursive: true });
  const database = new Sqlite(path);
  database.pragma('journal_mode = WAL');
  // The provider never repeats an acknowledged webhook, so each write must outlast a power cut.
  database.pragma('synchronous = FULL');
  return new SqliteDialect({ database });
}

/** Opens a `postgres://` URL or an SQLite file's path, and brings its tables up to date. */
export async function openDatabase(location: string): Promise<Database> {
  const db: Database = new Kysely({
    dialect: /^postgres(ql)?:\/\//.test(location) ? postgres(location) : sqlite(location),
    plugins: [new CamelCasePlugin()],
  });
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
