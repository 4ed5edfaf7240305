import { existsSync, mkdirSync, statfsSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql, SqliteDialect } from 'kysely';
import type { Engine } from './engine';

/** Room for a few purchases. */
const LEAST_FREE_BYTES = 128 * 1024;

/** The copy is of one instant, whatever is written meanwhile. */
function copy(from: string, to: string): void {
  mkdirSync(dirname(to), { recursive: true });
  const source = new Sqlite(from, { readonly: true });
  try {
    source.prepare('select count(*) from orders').get();
    source.prepare('vacuum into ?').run(to);
  } finally {
    source.close();
  }
}

export function sqliteAt(path: string): Engine {
  return {
    place: resolve(path),

    isAbsent: () => !existsSync(path),

    connect() {
      mkdirSync(dirname(path), { recursive: true });
      const database = new Sqlite(path);
      database.pragma('journal_mode = WAL');
      // The provider never repeats an acknowledged webhook, so each write must outlast a power cut.
      database.pragma('synchronous = FULL');
      // Each write goes on into the main file, so that file is whole without the log beside it.
      database.pragma('wal_autocheckpoint = 1');
      database.pragma('secure_delete = ON');
      // Mapped pages are read with no system call, which keeps a large file as quick as a small one.
      database.pragma(`mmap_size = ${2 ** 31}`);

      // Kysely prepares a statement for every query, which costs more than running it.
      const statements = new Map<string, Sqlite.Statement>();
      function prepare(text: string) {
        const statement = statements.get(text) ?? database.prepare(text);
        statements.set(text, statement);
        return statement;
      }
      return new SqliteDialect({ database: { prepare, close: () => database.close() } });
    },

    // Kysely uses no transaction on SQLite. After a failure, closing the connection rolls back.
    async migrateWhole(db, migrate) {
      await sql`begin immediate`.execute(db);
      await migrate();
      await sql`commit`.execute(db);
    },

    // SQLite reuses its log, so a few writes still succeed once the disk is full.
    checkRoom() {
      const { bavail, bsize } = statfsSync(dirname(path));
      if (bavail * bsize < LEAST_FREE_BYTES) throw new Error("The database's disk is full");
    },

    backUp: async (file) => copy(path, file),

    async restore(file) {
      const log = `${path}-wal`;
      if (existsSync(log))
        throw new Error(`Move ${log} away first: it belongs to the old database`);
      copy(file, path);
    },
  };
}
