import type { Database } from '../db/database';

/**
 * Keeps calendar links and alert history when one event is merged into another. Where a person has
 * the same row for both, the surviving event's is kept.
 */
export async function moveAccountRows(db: Database, fromId: string, toId: string): Promise<void> {
  await db
    .deleteFrom('calendar_links')
    .where('event_id', '=', fromId)
    .where(({ eb, refTuple, selectFrom }) =>
      eb(
        refTuple('user_id', 'installation_id', 'occurrence_at'),
        'in',
        selectFrom('calendar_links')
          .where('event_id', '=', toId)
          .select(['user_id', 'installation_id', 'occurrence_at'])
          .$asTuple('user_id', 'installation_id', 'occurrence_at'),
      ),
    )
    .execute();
  for (const table of ['match_scores', 'sent_notifications'] as const) {
    const haveSurvivor = db.selectFrom(table).select('user_id').where('event_id', '=', toId);
    await db
      .deleteFrom(table)
      .where('event_id', '=', fromId)
      .where('user_id', 'in', haveSurvivor)
      .execute();
  }
  for (const table of ['calendar_links', 'match_scores', 'sent_notifications'] as const) {
    await db.updateTable(table).set({ event_id: toId }).where('event_id', '=', fromId).execute();
  }
}
