import { addDays, dateAt } from '@arts-events/domain/time';
import { inBatches } from '../collection/batches';
import { raiseRevision } from '../collection/store';
import type { Database } from '../db/database';

const KEPT_DAYS = 90;

/** A reaction goes on teaching, and a calendar link is shown, however old its event is. */
async function readUnwantedIds(db: Database, now: Date): Promise<string[]> {
  const rows = await db
    .selectFrom('events')
    .select('id')
    .where('last_date', '<', addDays(dateAt(now), -KEPT_DAYS))
    .except(db.selectFrom('reactions').select('event_id as id'))
    .except(db.selectFrom('calendar_links').select('event_id as id'))
    .except(
      db
        .selectFrom('event_aliases')
        .innerJoin('reactions', 'reactions.event_id', 'event_aliases.id')
        .select('event_aliases.event_id as id'),
    )
    .execute();
  return rows.map(({ id }) => id);
}

const TABLES_BY_EVENT = [
  'event_aliases',
  'scored_announcements',
  'match_scores',
  'sent_notifications',
] as const;

/** Deletes the events that are long over and that nobody has marked, with their alert history. */
export async function forgetOldEvents(db: Database, now: Date): Promise<void> {
  for (const ids of inBatches(await readUnwantedIds(db, now))) {
    await db.transaction().execute(async (transaction) => {
      await raiseRevision(transaction);
      for (const table of TABLES_BY_EVENT) {
        await transaction.deleteFrom(table).where('event_id', 'in', ids).execute();
      }
      await transaction.deleteFrom('events').where('id', 'in', ids).execute();
    });
  }
}
