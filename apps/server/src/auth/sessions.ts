import type { Instant, User } from '@arts-events/domain/records';
import { DAY_MS, instantOf, msOf } from '@arts-events/domain/time';
import { activeUsers, USER_FIELDS } from '../account/users';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { digestOf } from './secrets';

const IDLE_LIMIT_MS = 365 * DAY_MS;
/** Use is noted no more often than this, so that reading stays free of writes. */
const NOTE_USE_EVERY_MS = 7 * DAY_MS;

export interface Session {
  tokenHash: string;
  usedAt: Instant;
}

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

export async function findSession(
  db: Database,
  token: string,
): Promise<{ user: User; session: Session } | undefined> {
  const tokenHash = digestOf(token);
  const row = await activeUsers(db)
    .innerJoin('sessions', 'sessions.user_id', 'users.id')
    .where('sessions.token_hash', '=', tokenHash)
    .select(USER_FIELDS)
    .select(({ fn }) => fn.coalesce('sessions.used_at', 'sessions.created_at').as('usedAt'))
    .executeTakeFirst();
  if (!row) return undefined;
  const { usedAt, ...user } = row;
  return { user, session: { tokenHash, usedAt } };
}

export async function findSessionUser(db: Database, token: string): Promise<User | undefined> {
  return (await findSession(db, token))?.user;
}

export function noteUse({ db, clock, tasks }: Context, { tokenHash, usedAt }: Session): void {
  const now = clock();
  if (+now - msOf(usedAt) < NOTE_USE_EVERY_MS) return;
  void tasks.start('session', () =>
    db
      .updateTable('sessions')
      .set({ used_at: instantOf(now) })
      .where('token_hash', '=', tokenHash)
      .execute(),
  );
}

export async function endIdleSessions(db: Database, now: Date): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where(({ fn }) => fn.coalesce('used_at', 'created_at'), '<', instantOf(+now - IDLE_LIMIT_MS))
    .execute();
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
