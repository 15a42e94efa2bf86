import { execFile } from 'node:child_process';
import { locationOf, openDatabase } from '../../db/database';
import { COMMAND_FILE } from '../../paths';
import { parseEvent } from '../store';

/** Runs `arts-events` on the embedded database. The promise also carries the `child`. */
export function runCommand(args, env = {}) {
  const { promise, resolve } = withResolver();
  const options = { env: { ...process.env, DATABASE_URL: '', ...env }, maxBuffer: 1e8 };
  const child = execFile(
    process.execPath,
    [COMMAND_FILE, ...args],
    options,
    (error, stdout, stderr) =>
      resolve({ code: error ? (error.code ?? error.signal) : 0, stdout, stderr }),
  );
  return Object.assign(promise, { child });
}

function withResolver() {
  let resolve;
  const promise = new Promise((given) => (resolve = given));
  return { promise, resolve };
}

export async function readFolder(dataDir) {
  const db = await openDatabase(locationOf({ dataDir, databaseUrl: null }));
  const rows = await db.selectFrom('events').select('record').orderBy('id').execute();
  const publication = await db.selectFrom('publication').selectAll().executeTakeFirst();
  await db.destroy();
  return { events: rows.map(parseEvent), publication };
}
