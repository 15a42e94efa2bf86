import { readFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { administer } from '../../testing/database';

const dumpFor = (database) =>
  readFileSync(new URL(`../fixtures/first-release.${database}.sql`, import.meta.url), 'utf8');

/**
 * Fills an empty location with the first release's tables and rows, using none of today's code,
 * and then runs any more SQL that is given.
 */
export async function writeFirstRelease({ url, file }, moreSql = '') {
  if (url) await administer(dumpFor('postgres') + moreSql, url);
  else new Sqlite(file).exec(dumpFor('sqlite') + moreSql).close();
}
