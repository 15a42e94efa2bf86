import { randomUUID } from 'node:crypto';
import {
  type AlertSettings,
  capDayStart,
  fitUnderCap,
  isQuietAt,
} from '@arts-events/domain/alerts';
import { instantOf } from '@arts-events/domain/time';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { lockUsers } from '../db/user-lock';
import { forEachBatch } from './batches';
import { type MatchesOf, readMatches } from './matcher';
import { recipients } from './push-tokens';
import type { AlertSender } from './sender';
import { readAlertSettings } from './settings';

interface Release {
  userIds: string[];
  now: Date;
  settingsOf(userId: string): AlertSettings;
  recheck: MatchesOf;
}

const eventIdsOf = (rows: { user_id: string; event_id: string }[], userId: string) =>
  rows.filter((row) => row.user_id === userId).map((row) => row.event_id);

/** Takes everything held for these people, and answers what fits under their caps. */
async function takeHeld(transaction: Database, { userIds, now, settingsOf, recheck }: Release) {
  const held = await transaction
    .updateTable('match_scores')
    .set({ is_held: 0 })
    .where('is_held', '=', 1)
    .where('user_id', 'in', userIds)
    .returning(['user_id', 'event_id'])
    .execute();
  const sentToday = await transaction
    .selectFrom('sent_notifications')
    .select(['user_id', 'event_id'])
    .where('user_id', 'in', userIds)
    .where('sent_at', '>=', instantOf(capDayStart(now)))
    .execute();
  const reachable = await recipients(transaction).where('users.id', 'in', userIds).execute();
  return reachable.flatMap(({ id: userId }) => {
    const matches = recheck(userId, eventIdsOf(held, userId));
    return fitUnderCap(matches, settingsOf(userId), eventIdsOf(sentToday, userId).length).map(
      ({ event }) => ({
        id: randomUUID(),
        user_id: userId,
        event_id: event.id,
        sent_at: instantOf(now),
      }),
    );
  });
}

async function send(transaction: Database, release: Release, sender: AlertSender): Promise<void> {
  // This holds the cap even if a lease has lapsed.
  await lockUsers(transaction, release.userIds);
  const chosen = await takeHeld(transaction, release);
  if (chosen.length === 0) return;
  const recorded = await transaction
    .insertInto('sent_notifications')
    .values(chosen)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  if (recorded.length > 0)
    await sender.send(
      transaction,
      recorded.map(({ id }) => id),
    );
}

/** Outside a person's quiet hours, sends their best held matches and drops the rest. */
export async function releaseTo(
  { db, clock }: Context,
  sender: AlertSender,
  candidateIds: string[],
  read: (userIds: string[]) => Promise<MatchesOf>,
): Promise<void> {
  const now = clock();
  const settingsOf = await readAlertSettings(db, candidateIds);
  const userIds = candidateIds.filter((userId) => !isQuietAt(settingsOf(userId), now));
  if (userIds.length === 0) return;
  const release = { userIds, now, settingsOf, recheck: await read(userIds) };
  await db.transaction().execute((transaction) => send(transaction, release, sender));
}

export async function releaseHeldAlerts(context: Context, sender: AlertSender): Promise<void> {
  const waiting = await context.db
    .selectFrom('match_scores')
    .select('user_id as id')
    .distinct()
    .where('is_held', '=', 1)
    .orderBy('user_id')
    .execute();
  if (waiting.length === 0) return;

  await context.catalog.refresh();
  await forEachBatch(waiting, (batch) =>
    releaseTo(context, sender, batch, (userIds) => readMatches(context, userIds)),
  );
}
