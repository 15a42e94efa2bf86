import { existsSync, mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { type Dialect, Kysely } from 'kysely';
import { OperatorError } from '../errors';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import type { Tables } from './schema';
import { sqliteDialect } from './sqlite';

/** A connection or an open transaction. Inside a transaction, query only through it. */
export type Database = Kysely<Tables>;

/** PostgreSQL's address, or SQLite's file. The file may be `:memory:`. */
export type DatabaseLocation = { url: string } | { file: string };

export const embeddedFileOf = (dataDir: string): string => join(dataDir, 'arts-events.db');

export function locationOf(settings: Pick<Settings, 'databaseUrl' | 'dataDir'>): DatabaseLocation {
  const { databaseUrl, dataDir } = settings;
  return databaseUrl ? { url: databaseUrl } : { file: embeddedFileOf(dataDir) };
}

/** For a command that would otherwise make an empty database in a mistyped folder. */
export function assertExists(location: DatabaseLocation): void {
  if ('file' in location && !existsSync(location.file)) {
    throw new OperatorError(`There is no database at ${location.file}.`);
  }
}

async function connectAndMigrate(dialect: Dialect): Promise<Database> {
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** Connects, and brings the tables up to date. */
export async function openDatabase(location: DatabaseLocation): Promise<Database> {
  if ('file' in location) {
    mkdirSync(dirname(location.file), { recursive: true, mode: 0o700 });
    return connectAndMigrate(sqliteDialect(location.file));
  }
  const migrated = await connectAndMigrate(postgresDialect(location.url, { isPatient: true }));
  await migrated.destroy();
  return new Kysely<Tables>({ dialect: postgresDialect(location.url) });
}
