/** What is stored of each source: its listings, its health and what is remembered of its feed. */
import type { Health } from '@arts-events/collector/health/health';
import type { Checked, Stored } from '@arts-events/collector/source/check-source';
import type { SourceState } from '@arts-events/collector/source/state';
import { parseTracked } from '@arts-events/collector/source/tracked';
import type { Database } from '../db/database';
import { inBatches } from './batches';

export type SourceSummary = Pick<SourceState, 'entryDigest' | 'health'>;
type FeedMemory = Omit<SourceState, keyof SourceSummary>;

const summaryOf = (row: { entry_digest: string; health: string }): SourceSummary => ({
  entryDigest: row.entry_digest,
  health: JSON.parse(row.health) as Health,
});

/** Of the sources that have been checked, or of those among `ids`. */
export async function readSummaries(
  db: Database,
  ids?: string[],
): Promise<Map<string, SourceSummary>> {
  if (ids?.length === 0) return new Map();
  const all = db.selectFrom('sources').select(['id', 'entry_digest', 'health']);
  const rows = await (ids ? all.where('id', 'in', ids) : all).execute();
  return new Map(rows.map((row) => [row.id, summaryOf(row)]));
}

export async function readSourceState(db: Database, id: string): Promise<SourceState | null> {
  const row = await db.selectFrom('sources').selectAll().where('id', '=', id).executeTakeFirst();
  return row ? { ...summaryOf(row), ...(JSON.parse(row.feed) as FeedMemory) } : null;
}

export const readListingRows = (db: Database, sourceId: string) =>
  db.selectFrom('listings').select(['id', 'record']).where('source_id', '=', sourceId).execute();

/** Tells the next publication that there is something to do. */
export const markInputChanged = (db: Database) =>
  db
    .updateTable('publication')
    .set((eb) => ({ input_version: eb('input_version', '+', 1) }))
    .execute();

/** Hands `check` what is stored of a source, and stores what it changed, all or nothing. */
export async function updateSource(
  db: Database,
  id: string,
  check: (stored: Stored) => Promise<Checked | null>,
): Promise<Checked | null> {
  const rows = await readListingRows(db, id);
  const state = await readSourceState(db, id);
  const checked = await check({ state, tracked: rows.map(({ record }) => parseTracked(record)) });
  if (!checked) return null;

  const before = new Map(rows.map((row) => [row.id, row.record]));
  const after = new Map(checked.tracked.map((one) => [one.id, JSON.stringify(one)]));
  const staleIds = [...before.keys()].filter((key) => before.get(key) !== after.get(key));
  const added = [...after]
    .filter(([key, record]) => record !== before.get(key))
    .map(([key, record]) => ({ source_id: id, id: key, record }));
  const { entryDigest, health, ...feed } = checked.state;
  const row = {
    entry_digest: entryDigest,
    health: JSON.stringify(health),
    feed: JSON.stringify(feed),
  };

  await db.transaction().execute(async (transaction) => {
    for (const ids of inBatches(staleIds)) {
      await transaction
        .deleteFrom('listings')
        .where('source_id', '=', id)
        .where('id', 'in', ids)
        .execute();
    }
    for (const batch of inBatches(added))
      await transaction.insertInto('listings').values(batch).execute();
    await transaction
      .insertInto('sources')
      .values({ id, ...row })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
      .execute();
    if (staleIds.length + added.length > 0) await markInputChanged(transaction);
  });
  return checked;
}
