import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { openDatabase } from '../db/database';

/** A PostgreSQL server on which tests may create and drop databases. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL || undefined;

export async function administer(statement, connectionString = TEST_DATABASE_URL) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function withDatabase(location, work) {
  const db = await openDatabase(location);
  return work(db).finally(() => db.destroy());
}

/** An empty place for a database that several connections can share. */
export async function createTestLocation() {
  if (!TEST_DATABASE_URL) {
    const directory = mkdtempSync(join(tmpdir(), 'arts-db-'));
    const remove = async () => rmSync(directory, { recursive: true, force: true });
    return { location: { file: join(directory, 'arts-events.db') }, remove };
  }
  const name = `arts_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href;
  return {
    location: { url },
    name,
    remove: () => administer(`drop database ${name} with (force)`),
  };
}

/** A migrated, empty database: in memory, or on PostgreSQL when TEST_DATABASE_URL is set. */
export async function createTestDatabase() {
  const place = TEST_DATABASE_URL ? await createTestLocation() : null;
  const db = await openDatabase(place?.location ?? { file: ':memory:' });
  return {
    db,
    async close() {
      await db.destroy();
      await place?.remove();
    },
  };
}
