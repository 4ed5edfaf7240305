import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { PostgresDialect, type PostgresPoolClient } from 'kysely';
import { Pool, type PoolClient } from 'pg';
import type { Engine } from './engine';

/** How long either end waits before it takes the other for gone. */
const SILENCE_MS = 5000;

/** PostgreSQL plans a named statement once for each connection, and any other at every use. */
function nameOf(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

/** Kysely returns every connection to the pool. One whose query failed may be dead, so it is closed. */
function lend(client: PoolClient): PostgresPoolClient {
  let failed = false;
  async function query(text: string, values: unknown[]) {
    try {
      return await client.query({ text, values, name: values.length ? nameOf(text) : undefined });
    } catch (error) {
      failed = true;
      throw error;
    }
  }
  // Kysely's other form of `query` is for cursors, which are not set up.
  return { query, release: () => client.release(failed) } as unknown as PostgresPoolClient;
}

/** Runs one of PostgreSQL's own programs, with the password kept out of the list of processes. */
async function runTool(tool: string, connectionString: string, args: string[]): Promise<void> {
  const [, user, password, rest] = /^(.*?\/\/[^:/]*):([^/]*)(@.*)$/.exec(connectionString) ?? [];
  const url = password ? `${user}${rest}` : connectionString;
  const env = { ...process.env, ...(password && { PGPASSWORD: decodeURIComponent(password) }) };
  const common = ['--no-owner', '--no-privileges', '--no-password', `--dbname=${url}`];
  await promisify(execFile)(tool, [...common, ...args], { env }).catch(({ code, stderr }) => {
    throw new Error(code === 'ENOENT' ? `Install PostgreSQL's client, which has ${tool}` : stderr);
  });
}

export function postgresAt(connectionString: string): Engine {
  return {
    place: 'the PostgreSQL address given',

    connect() {
      const pool = new Pool({
        connectionString,
        connectionTimeoutMillis: SILENCE_MS,
        query_timeout: SILENCE_MS,
        // Otherwise an instance that is cut off keeps its locks from all the others.
        onConnect: (client) =>
          client.query(`set idle_in_transaction_session_timeout = ${SILENCE_MS}`),
      });
      // A dropped connection fails its query and is replaced, but with no listener it would end the process.
      pool.on('error', () => {});
      pool.on('connect', (client) => client.on('error', () => {}));
      return new PostgresDialect({
        pool: { connect: async () => lend(await pool.connect()), end: () => pool.end() },
      });
    },

    migrateWhole: (_, migrate) => migrate(),

    backUp: (file) => runTool('pg_dump', connectionString, ['--format=custom', `--file=${file}`]),

    restore: (file) => runTool('pg_restore', connectionString, ['--single-transaction', file]),
  };
}
