import { readFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { administer } from '../../testing/database';

const dumpFor = (database) =>
  readFileSync(new URL(`../fixtures/first-release.${database}.sql`, import.meta.url), 'utf8');

/** Fills an empty location with the first release's tables and rows, using none of today's code. */
export async function writeFirstRelease({ url, file }) {
  if (url) await administer(dumpFor('postgres'), url);
  else new Sqlite(file).exec(dumpFor('sqlite')).close();
}
