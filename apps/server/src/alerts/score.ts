import { MAX_DAILY_CAP } from '@arts-events/domain/schemas';
import { DAY_MS, instantOf } from '@arts-events/domain/time';
import { inBatches } from '../collection/batches';
import type { Context } from '../context';
import { forEachBatch } from './batches';
import { readMatches } from './matcher';
import { recipients } from './push-tokens';
import { releaseTo } from './release';
import type { AlertSender } from './sender';

/** After a longer outage, an announcement is no longer news. */
const NEWS_LIFETIME_MS = 2 * DAY_MS;

/**
 * Holds each person's best matches among the new events, as many as any cap could admit. Events are
 * marked as scored last, so a run that is cut short is repeated, which changes nothing.
 */
export async function scoreAnnouncements(context: Context, sender: AlertSender): Promise<void> {
  const { db, clock } = context;
  const announced = await db
    .selectFrom('events')
    .select('id as event_id')
    .where('announced_at', '>', instantOf(+clock() - NEWS_LIFETIME_MS))
    .where('id', 'not in', db.selectFrom('scored_announcements').select('event_id'))
    .execute();
  if (announced.length === 0) return;

  await context.catalog.refresh();
  const eventIds = announced.map((row) => row.event_id);
  // In id order, each batch reads and writes neighboring pages of the users' indexes.
  await forEachBatch(await recipients(db).orderBy('users.id').execute(), async (userIds) => {
    const matchesOf = await readMatches(context, userIds);
    const held = { computed_at: instantOf(clock()), is_held: 1 };
    const rows = userIds.flatMap((userId) =>
      matchesOf(userId, eventIds)
        .slice(0, MAX_DAILY_CAP)
        .map(({ event, match }) => ({
          user_id: userId,
          event_id: event.id,
          score: match.score,
          ...held,
        })),
    );
    for (const batch of inBatches(rows)) {
      await db
        .insertInto('match_scores')
        .values(batch)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    // Sent while these rankings are at hand, since making them is most of the cost.
    if (rows.length > 0) await releaseTo(context, sender, userIds, async () => matchesOf);
  });
  for (const batch of inBatches(announced)) {
    await db
      .insertInto('scored_announcements')
      .values(batch)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}
