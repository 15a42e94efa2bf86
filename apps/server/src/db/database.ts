import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { Kysely } from 'kysely';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import type { Tables } from './schema';
import { sqliteDialect } from './sqlite';

/** A connection or an open transaction. Inside a transaction, query only through it. */
export type Database = Kysely<Tables>;

/** PostgreSQL's address, or SQLite's file. The file may be `:memory:`. */
export type DatabaseLocation = { url: string } | { file: string };

export function locationOf(settings: Pick<Settings, 'databaseUrl' | 'dataDir'>): DatabaseLocation {
  const { databaseUrl, dataDir } = settings;
  return databaseUrl ? { url: databaseUrl } : { file: join(dataDir, 'arts-events.db') };
}

/** Connects, and brings the tables up to date. */
export async function openDatabase(location: DatabaseLocation): Promise<Database> {
  if ('file' in location) mkdirSync(dirname(location.file), { recursive: true, mode: 0o700 });
  const dialect = 'url' in location ? postgresDialect(location.url) : sqliteDialect(location.file);
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
