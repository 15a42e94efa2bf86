import type { PushToken } from '@arts-events/domain/records';
import { sql } from 'kysely';
import { digestOf } from '../auth/secrets';
import type { Database } from '../db/database';

/** Two accounts on one phone have an outbox each, so that neither can reach the other's. */
export const pushTokenId = (userId: string, token: string): string =>
  digestOf(`${userId} ${token}`);

export async function savePushToken(
  db: Database,
  { userId, token, platform, updatedAt }: PushToken,
): Promise<void> {
  const columns = { platform, updated_at: updatedAt };
  await db
    .insertInto('push_tokens')
    .values({ id: pushTokenId(userId, token), user_id: userId, token, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
}

export async function deletePushToken(db: Database, userId: string, token: string): Promise<void> {
  await db.deleteFrom('push_tokens').where('id', '=', pushTokenId(userId, token)).execute();
}

/** The people who have a device to alert and have not turned alerts off. */
export const recipients = (db: Database) =>
  db
    .selectFrom('users')
    // Not `activeUsers`: given "is null", SQLite walks that index through every user for each batch.
    .where(({ fn }) => fn.coalesce('users.deletion_requested_at', sql.lit('')), '=', '')
    .leftJoin('notification_prefs', 'notification_prefs.user_id', 'users.id')
    .where((eb) => eb('enabled', 'is', null).or('enabled', '=', 1))
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('push_tokens')
          .select('push_tokens.id')
          .whereRef('push_tokens.user_id', '=', 'users.id'),
      ),
    )
    .select('users.id');
