import { existsSync } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { OperatorError } from '../errors';
import { assertExists, type DatabaseLocation } from './database';

/** Copies the database as of one moment, while others go on writing. `target` appears only whole. */
export async function backUp(location: DatabaseLocation, target: string): Promise<void> {
  if ('url' in location)
    throw new OperatorError('DATABASE_URL is set. Back PostgreSQL up with pg_dump.');
  assertExists(location);
  if (existsSync(target)) throw new OperatorError(`${target} already exists. Choose a new name.`);

  await mkdir(dirname(target), { recursive: true });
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
