import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import { OperatorError } from '../errors';
import type { DatabaseLocation } from './database';

/** Copies the database as of one moment, while others go on writing. `target` appears only whole. */
export async function backUp(location: DatabaseLocation, target: string): Promise<void> {
  if ('url' in location)
    throw new OperatorError('DATABASE_URL is set. Back PostgreSQL up with pg_dump.');
  if (!existsSync(location.file))
    throw new OperatorError(`There is no database at ${location.file}.`);
  if (existsSync(target)) throw new OperatorError(`${target} already exists. Choose a new name.`);

  const partial = `${target}.partial`;
  // It holds everyone's records, so only its owner may read it.
  const copy = await open(partial, 'w', 0o600);
  const database = new Sqlite(location.file);
  try {
    database.prepare('vacuum into ?').run(partial);
    await copy.sync();
    await rename(partial, target);
  } finally {
    database.close();
    await copy.close();
    await rm(partial, { force: true });
  }
}
