import { type Kysely, type Migration, Migrator } from 'kysely';
import { OperatorError } from '../errors';
import * as events from './migrations/0001-events';
import * as accounts from './migrations/0002-accounts';
import * as taste from './migrations/0003-taste';
import * as leases from './migrations/0004-leases';
import * as receipts from './migrations/0005-receipts';
import type { Tables } from './schema';

/** Listed by hand, since a bundle has no folder to read. A released migration never changes. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-events': events,
  '0002-accounts': accounts,
  '0003-taste': taste,
  '0004-leases': leases,
  '0005-receipts': receipts,
};

/** Pending migrations run in one transaction, and a second process waits for the first. */
export async function migrate(db: Kysely<Tables>): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return;
  const unknown = /previously executed migration (\S+) is missing/.exec(String(error));
  if (!unknown) throw error;
  throw new OperatorError(
    `This database was written by a newer version of arts-events (it has ${unknown[1]}). ` +
      'Upgrade, or restore a backup.',
  );
}
