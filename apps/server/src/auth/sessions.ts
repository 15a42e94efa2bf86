import type { User } from '@arts-events/domain/records';
import { instantOf } from '@arts-events/domain/time';
import { activeUsers, USER_FIELDS } from '../account/users';
import type { Database } from '../db/database';
import { digestOf } from './secrets';

export async function saveSession(
  db: Database,
  userId: string,
  token: string,
  now: Date,
): Promise<void> {
  await db
    .insertInto('sessions')
    .values({ token_hash: digestOf(token), user_id: userId, created_at: instantOf(now) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function findSessionUser(db: Database, token: string): Promise<User | undefined> {
  return activeUsers(db)
    .innerJoin('sessions', 'sessions.user_id', 'users.id')
    .where('sessions.token_hash', '=', digestOf(token))
    .select(USER_FIELDS)
    .executeTakeFirst();
}

export async function revokeSession(db: Database, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', digestOf(token)).execute();
}

/** Ends every session, and everything that could still become one. */
export async function revokeAllAccess(db: Database, userId: string): Promise<void> {
  for (const table of ['sessions', 'auth_codes', 'password_resets'] as const) {
    await db.deleteFrom(table).where('user_id', '=', userId).execute();
  }
}
