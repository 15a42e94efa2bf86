import type { Catalog } from '@arts-events/collector/catalog/catalog';
import { loadCatalog } from '@arts-events/collector/catalog/load';
import type { Clock } from '@arts-events/domain/time';
import type { Logger } from 'pino';
import { LiveCatalog } from './catalog/live-catalog';
import { type Database, locationOf, openDatabase } from './db/database';
import { createTasks, type Tasks } from './jobs/tasks';
import { createLogger } from './logger';
import { clockOf, type Settings } from './settings';

export interface Addresses {
  /** What shared links start with. */
  publicUrl: string;
  /** Every origin that this server is known by, the public one first. */
  origins: string[];
}

/** What routes, jobs and commands are handed. It holds nothing that cannot be rebuilt. */
export interface Context {
  settings: Settings;
  db: Database;
  clock: Clock;
  log: Logger;
  /** The catalog folder: neighborhoods, venues and sources. */
  region: Catalog;
  /** The events, in memory. */
  catalog: LiveCatalog;
  tasks: Tasks;
  /** Replaced once the server listens and knows its port, so read it when it is needed. */
  addresses: Addresses;
}

type Parts = Pick<Context, 'db' | 'clock' | 'log' | 'region'>;

/** Opens whichever parts are not given. */
export async function openContext(
  settings: Settings,
  given: Partial<Parts> = {},
): Promise<Context> {
  const region = given.region ?? (await loadCatalog(settings.catalogDir, { checksReaders: false }));
  const db = given.db ?? (await openDatabase(locationOf(settings)));
  const clock = given.clock ?? clockOf(settings);
  const log = given.log ?? createLogger(settings.logLevel);
  const scheme = settings.certificate ? 'https' : 'http';
  const publicUrl = settings.publicUrl ?? `${scheme}://localhost:${settings.port}`;
  const parts = { db, clock, log, region, tasks: createTasks(log) };
  return {
    ...parts,
    settings,
    catalog: new LiveCatalog(parts),
    addresses: { publicUrl, origins: [publicUrl] },
  };
}

export async function closeContext({ tasks, db }: Context): Promise<void> {
  await tasks.settled();
  await db.destroy();
}

/** For a command that does its work and ends. */
export async function withContext<Result>(
  settings: Settings,
  work: (context: Context) => Promise<Result>,
  given: Partial<Parts> = {},
): Promise<Result> {
  const context = await openContext(settings, given);
  try {
    return await work(context);
  } finally {
    await closeContext(context);
  }
}
