import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { Catalog, Source } from '@arts-events/collector/catalog/catalog';
import { digestOf } from '@arts-events/collector/digest';
import { describeError } from '@arts-events/collector/fetch/network';
import { draftEvents, type ImageSource } from '@arts-events/collector/merge/draft';
import { type Entry, entryOf } from '@arts-events/collector/merge/entry';
import { type EventWrite, planWrites, type Publication } from '@arts-events/collector/merge/plan';
import type { Preparer } from '@arts-events/collector/merge/prepare';
import { PAST_LISTING_DAYS, parseTracked } from '@arts-events/collector/source/tracked';
import { addDays, type Clock, dateAt } from '@arts-events/domain/time';
import { moveAccountRows } from '../account/move-event';
import type { Database } from '../db/database';
import { inBatches } from './batches';
import { readListingRows } from './sources';
import { parseEvent, writeEvents } from './store';

/** Between transactions, so that a waiting request gets the write lock. */
const BREATHER_MS = 5;

interface PublisherParts {
  db: Database;
  region: Catalog;
  clock: Clock;
  prepare: Preparer;
  report(line: string): void;
}

export const parseImage = (json: string) => JSON.parse(json) as ImageSource;

function catalogDigest({ venues, sources, corrections }: Catalog): string {
  const plainSources = sources.map((source) => ({
    ...source,
    skipTitles: String(source.skipTitles),
  }));
  return digestOf(JSON.stringify([venues, plainSources, corrections]));
}

async function readPublication({ db, region }: PublisherParts, now: Date): Promise<Publication> {
  const ids = await db.selectFrom('events').select('id').execute();
  const aliasRows = await db.selectFrom('event_aliases').select(['id', 'event_id']).execute();
  const aliases = new Map(aliasRows.map((row) => [row.id, row.event_id]));
  const corrections = region.corrections.map((one) => ({
    ...one,
    eventId: aliases.get(one.eventId) ?? one.eventId,
  }));
  const rows = await db
    .selectFrom('events')
    .select(['record', 'anchors', 'image'])
    // Events that were saved directly have no anchors, and are not the collector's to withdraw.
    .where('anchors', '!=', '[]')
    .where((eb) =>
      eb.or([
        eb('last_date', '>=', addDays(dateAt(now), -2 * PAST_LISTING_DAYS)),
        eb('image', 'is not', null),
        ...(corrections.length > 0
          ? [
              eb(
                'id',
                'in',
                corrections.map(({ eventId }) => eventId),
              ),
            ]
          : []),
      ]),
    )
    .execute();
  const images = await db
    .selectFrom('images')
    .select('name')
    .where('bytes', 'is not', null)
    .execute();
  return {
    now,
    corrections,
    takenIds: new Set([...ids.map(({ id }) => id), ...aliases.keys()]),
    storedImages: new Set(images.map(({ name }) => name)),
    published: rows.map((row) => ({
      event: parseEvent(row),
      anchors: JSON.parse(row.anchors) as string[],
      image: row.image ? parseImage(row.image) : null,
    })),
  };
}

async function mergeEvent(db: Database, fromId: string, toId: string, revision: number) {
  await db.deleteFrom('events').where('id', '=', fromId).execute();
  await db
    .updateTable('event_aliases')
    .set({ event_id: toId, revision })
    .where('event_id', '=', fromId)
    .execute();
  await db.insertInto('event_aliases').values({ id: fromId, event_id: toId, revision }).execute();
  // Reactions need no moving: they are read through the aliases.
  await moveAccountRows(db, fromId, toId);
}

/** Answers false, having written nothing, if someone else has written events since `revision`. */
function writeBatch(db: Database, writes: EventWrite[], revision: number): Promise<boolean> {
  return db.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('publication')
      .set({ revision: revision + 1 })
      .where('revision', '=', revision)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return false;
    await writeEvents(transaction, writes, revision + 1);
    for (const { event, mergedIds } of writes) {
      for (const id of mergedIds) await mergeEvent(transaction, id, event.id, revision + 1);
    }
    return true;
  });
}

/**
 * Makes the events from the stored listings. It needs no lock: each batch is whole in itself, a
 * publisher that is overtaken starts again, and one that is killed leaves the work still due.
 */
export class Publisher {
  /** By source and stored text, so that publishing twice in a run classifies once. */
  private readonly entries = new Map<string, Entry | null>();
  readonly writtenIds = new Set<string>();

  constructor(private readonly parts: PublisherParts) {}

  async publish({ isForced = false } = {}): Promise<void> {
    let isDone = false;
    while (!isDone) isDone = await this.attempt(isForced);
  }

  private async attempt(isForced: boolean): Promise<boolean> {
    const { db, region, clock } = this.parts;
    const now = clock();
    const state = await db.selectFrom('publication').selectAll().executeTakeFirstOrThrow();
    const madeFrom = `${state.input_version} ${catalogDigest(region)} ${dateAt(now)}`;
    if (madeFrom === state.made_from && !isForced) return true;

    const entries: Entry[][] = [];
    for (const source of region.sources) {
      const rows = await readListingRows(db, source.id);
      entries.push(rows.flatMap(({ record }) => this.entryFor(source, record) ?? []));
      // SQLite answers without yielding, and fetches and leases need their turn.
      await nextTurn();
    }
    const drafts = draftEvents(entries.flat(), region.venues, dateAt(now));
    let { revision } = state;
    for (const batch of inBatches(planWrites(drafts, await readPublication(this.parts, now)))) {
      if (!(await writeBatch(db, batch, revision))) return false;
      revision += 1;
      for (const { event } of batch) this.writtenIds.add(event.id);
      await sleep(BREATHER_MS);
    }
    const finished = await db
      .updateTable('publication')
      .set({ made_from: madeFrom })
      .where('revision', '=', revision)
      .executeTakeFirst();
    return finished.numUpdatedRows > 0n;
  }

  private entryFor(source: Source, record: string): Entry | null {
    const key = `${source.id} ${digestOf(record)}`;
    if (!this.entries.has(key)) {
      const tracked = parseTracked(record);
      try {
        this.entries.set(key, entryOf(tracked, source, this.parts.prepare));
      } catch (error) {
        this.entries.set(key, null);
        this.parts.report(
          `${source.id}: "${tracked.listing.title}" was left out: ${describeError(error)}`,
        );
      }
    }
    return this.entries.get(key) ?? null;
  }
}
