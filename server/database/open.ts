import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { CamelCasePlugin, Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import { Pool } from 'pg';
import { migrations } from './migrations';
import type { Database } from './schema';

function postgres(connectionString: string) {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // A dropped connection fails its query and is replaced, but with no listener it would end the process.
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
  // Mapped pages are read with no system call, which keeps a large file as quick as a small one.
  database.pragma(`mmap_size = ${2 ** 31}`);

  // Kysely prepares a statement for every query, which costs more than running it.
  const statements = new Map<string, Sqlite.Statement>();
  function prepare(sql: string) {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }
  return new SqliteDialect({ database: { prepare, close: () => database.close() } });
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
