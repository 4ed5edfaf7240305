import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';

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

/** Runs a suite on an empty PostgreSQL database of its own, or lists it as not run. */
export function describePostgres(title, suite) {
  if (!postgresUrl) {
    const notRun = `NOT RUN without TEST_DATABASE_URL: ${title} on PostgreSQL`;
    process.stderr.write(`${notRun}\n`);
    return test.todo(notRun);
  }
  describe(`${title} on PostgreSQL`, () => {
    const name = `merchant_${randomUUID().replaceAll('-', '')}`;
    const url = new URL(postgresUrl);
    url.pathname = name;
    beforeAll(() => asPostgresAdmin(`create database ${name}`));
    afterAll(() => asPostgresAdmin(`drop database ${name} with (force)`));
    // Nested, so that the suite closes its connections before the database is dropped.
    describe('', () => suite(url.href));
  });
}

/** Runs a suite on SQLite and on PostgreSQL, handing it an empty database's location. */
export function describeEachDatabase(title, suite) {
  describe(`${title} on SQLite`, () => {
    const folder = join(tmpdir(), `merchant-${randomUUID()}`);
    afterAll(() => rmSync(folder, { recursive: true, force: true }));
    describe('', () => suite(join(folder, 'merchant.sqlite')));
  });
  describePostgres(title, suite);
}
