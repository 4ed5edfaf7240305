import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';
import { connect, engineAt } from '../database/open';

const postgresUrl = process.env.TEST_DATABASE_URL;

export async function asPostgresAdmin(statement, values) {
  const client = new Client(postgresUrl);
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** A folder that is not made yet, and is gone after the suite. */
export function temporaryFolder() {
  const folder = join(tmpdir(), `merchant-${randomUUID()}`);
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

const emptySqlite = () => join(temporaryFolder(), 'merchant.sqlite');

function emptyPostgres() {
  const name = `merchant_${randomUUID().replaceAll('-', '')}`;
  beforeAll(() => asPostgresAdmin(`create database ${name}`));
  afterAll(() => asPostgresAdmin(`drop database ${name} with (force)`));
  return Object.assign(new URL(postgresUrl), { pathname: name }).href;
}

function describeOn(title, empty, suite) {
  describe(title, () => {
    const location = empty();
    // Nested, so that the suite closes its connections before the database is dropped.
    describe('', () => suite(location, empty));
  });
}

/** Runs a suite on an empty PostgreSQL database of its own, or lists it as not run. */
export function describePostgres(title, suite) {
  if (postgresUrl) return describeOn(`${title} on PostgreSQL`, emptyPostgres, suite);
  const notRun = `NOT RUN without TEST_DATABASE_URL: ${title} on PostgreSQL`;
  process.stderr.write(`${notRun}\n`);
  test.todo(notRun);
}

/** Runs a suite on both databases, handing it an empty one's location and a way to get more. */
export function describeEachDatabase(title, suite) {
  describeOn(`${title} on SQLite`, emptySqlite, suite);
  describePostgres(title, suite);
}

/** Runs `work` on a database as it is, with no migration. */
export function withDatabase(location, work) {
  const db = connect(engineAt(location));
  return work(db).finally(() => db.destroy());
}

/** Every table's rows, in a fixed order. */
export const rowsIn = (location) =>
  withDatabase(location, async (db) => {
    const tables = {};
    for (const { name } of await db.introspection.getTables()) {
      const rows = await db.selectFrom(name).selectAll().execute();
      tables[name] = rows.sort((a, b) => (JSON.stringify(a) < JSON.stringify(b) ? -1 : 1));
    }
    return tables;
  });
