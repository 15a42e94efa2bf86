import type { Reaction } from '@arts-events/domain/records';
import type { Database } from '../db/database';

type ReactionKindRow = Pick<Reaction, 'eventId' | 'kind'>;

const oldestFirst = (db: Database) =>
  db.selectFrom('reactions').orderBy('created_at').orderBy('position');

export function readReactions(db: Database, userId: string): Promise<Reaction[]> {
  return oldestFirst(db)
    .select(['id', 'user_id as userId', 'event_id as eventId', 'kind', 'created_at as createdAt'])
    .where('user_id', '=', userId)
    .execute();
}

/** Only what the ranking reads, by user. */
export async function readReactionKindsOf(
  db: Database,
  userIds: readonly string[],
): Promise<Map<string, ReactionKindRow[]>> {
  const rows = await oldestFirst(db)
    .select(['user_id', 'event_id', 'kind'])
    .where('user_id', 'in', userIds)
    .execute();
  const byUser = new Map(userIds.map((id): [string, ReactionKindRow[]] => [id, []]));
  for (const row of rows) byUser.get(row.user_id)?.push({ eventId: row.event_id, kind: row.kind });
  return byUser;
}

export async function insertReaction(db: Database, reaction: Reaction): Promise<void> {
  const { id, userId, eventId, kind, createdAt } = reaction;
  const { last } = await db
    .selectFrom('reactions')
    .select(({ fn }) => fn.max<number | null>('position').as('last'))
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  const position = (last ?? 0) + 1;
  await db
    .insertInto('reactions')
    .values({ id, user_id: userId, event_id: eventId, kind, created_at: createdAt, position })
    .execute();
}

export async function deleteReactions(db: Database, userId: string, eventIds: string[]) {
  if (eventIds.length === 0) return;
  await db
    .deleteFrom('reactions')
    .where('user_id', '=', userId)
    .where('event_id', 'in', eventIds)
    .execute();
}
