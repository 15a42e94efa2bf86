import type { CalendarLink } from '@arts-events/domain/records';
import type { Database } from '../db/database';
import { withUserLock } from '../db/user-lock';

/** Soonest first. */
export function listCalendarLinks(db: Database, userId: string): Promise<CalendarLink[]> {
  return db
    .selectFrom('calendar_links')
    .select([
      'id',
      'user_id as userId',
      'event_id as eventId',
      'installation_id as installationId',
      'device_event_id as deviceEventId',
      'occurrence_at as occurrenceAt',
    ])
    .where('user_id', '=', userId)
    .orderBy('occurrence_at')
    .orderBy('id')
    .execute();
}

/**
 * An installation has one link for an occurrence. The newer replaces the older, whose entry the
 * person must have deleted from the calendar for the app to offer adding it again.
 */
export function saveCalendarLink(db: Database, link: CalendarLink): Promise<void> {
  const occurrence = {
    event_id: link.eventId,
    installation_id: link.installationId,
    occurrence_at: link.occurrenceAt,
  };
  return withUserLock(db, link.userId, async (transaction) => {
    await transaction
      .deleteFrom('calendar_links')
      .where('user_id', '=', link.userId)
      .where((eb) => eb('id', '=', link.id).or(eb.and(occurrence)))
      .execute();
    await transaction
      .insertInto('calendar_links')
      .values({
        user_id: link.userId,
        id: link.id,
        device_event_id: link.deviceEventId,
        ...occurrence,
      })
      .execute();
  });
}

export async function deleteCalendarLink(db: Database, userId: string, id: string): Promise<void> {
  await db
    .deleteFrom('calendar_links')
    .where('user_id', '=', userId)
    .where('id', '=', id)
    .execute();
}
