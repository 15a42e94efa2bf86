/** What the rest of the server reads of the collected events. */
import type { EventWrite } from '@arts-events/collector/merge/plan';
import type { ArtsEvent, Instant } from '@arts-events/domain/records';
import { lastDateOf } from '@arts-events/domain/schedule';
import type { Database } from '../db/database';
import { inBatches } from './batches';

export const parseEvent = (row: { record: string }) => JSON.parse(row.record) as ArtsEvent;

/** One cheap read, which differs whenever any event does. */
export async function readRevision(db: Database): Promise<number> {
  const row = await db.selectFrom('publication').select('revision').executeTakeFirstOrThrow();
  return row.revision;
}

export async function raiseRevision(transaction: Database): Promise<number> {
  const { revision } = await transaction
    .updateTable('publication')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision;
}

/** Events of any date and status, keyed by the id asked for. A merged id gives its successor. */
export async function findEvents(db: Database, ids: string[]): Promise<Map<string, ArtsEvent>> {
  const found = new Map<string, ArtsEvent>();
  for (const batch of inBatches(ids)) {
    const rows = await db
      .selectFrom('events')
      .select(['id', 'record'])
      .where('id', 'in', batch)
      .unionAll(
        db
          .selectFrom('event_aliases')
          .innerJoin('events', 'events.id', 'event_aliases.event_id')
          .select(['event_aliases.id', 'record'])
          .where('event_aliases.id', 'in', batch),
      )
      .execute();
    for (const row of rows) found.set(row.id, parseEvent(row));
  }
  return found;
}

/** Must run in the transaction that raised the revision to `revision`. */
export async function writeEvents(db: Database, writes: EventWrite[], revision: number) {
  if (writes.length === 0) return;
  await db
    .insertInto('events')
    .values(
      writes.map(({ event, anchors, image, announcedAt }) => ({
        id: event.id,
        revision,
        last_date: lastDateOf(event),
        announced_at: announcedAt,
        record: JSON.stringify(event),
        anchors: JSON.stringify(anchors),
        image: image && JSON.stringify(image),
      })),
    )
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        revision,
        last_date: ref('excluded.last_date'),
        record: ref('excluded.record'),
        anchors: ref('excluded.anchors'),
        image: ref('excluded.image'),
      })),
    )
    .execute();
}

/** Adds or replaces finished events without collecting them, for tests and benchmarks. */
export async function saveEvents(
  db: Database,
  events: ArtsEvent[],
  { announcedAt = null }: { announcedAt?: Instant | null } = {},
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const revision = await raiseRevision(transaction);
    for (const batch of inBatches(events)) {
      const writes = batch.map((event) => ({
        event,
        anchors: [],
        image: null,
        announcedAt,
        mergedIds: [],
      }));
      await writeEvents(transaction, writes, revision);
    }
  });
}

/** The WebP picture behind `/images/{name}`. A name's picture never changes. */
export async function readImage(db: Database, name: string): Promise<Buffer | null> {
  const row = await db
    .selectFrom('images')
    .select('bytes')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.bytes ?? null;
}
