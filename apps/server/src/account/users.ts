import { randomUUID } from 'node:crypto';
import type { User } from '@arts-events/domain/records';
import { instantOf } from '@arts-events/domain/time';
import { randomSecret } from '../auth/secrets';
import type { Database } from '../db/database';

/** Accounts that are waiting to be erased are gone as far as anything else is concerned. */
export const activeUsers = (db: Database) =>
  db.selectFrom('users').where('users.deletion_requested_at', 'is', null);

export const USER_FIELDS = [
  'users.id',
  'users.auth_subject as authSubject',
  'users.email',
  'users.created_at as createdAt',
  'users.deletion_requested_at as deletionRequestedAt',
] as const;

/** Answers undefined if the email already has an account. */
export function createUser(
  db: Database,
  { email, passwordHash }: { email: string; passwordHash: string },
  now: Date,
): Promise<User | undefined> {
  return db
    .insertInto('users')
    .values({
      id: randomUUID(),
      auth_subject: randomSecret(16),
      email,
      password_hash: passwordHash,
      created_at: instantOf(now),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning(USER_FIELDS)
    .executeTakeFirst();
}

export function findCredentials(db: Database, email: string) {
  return activeUsers(db)
    .where('email', '=', email)
    .select(['id as userId', 'password_hash as passwordHash'])
    .executeTakeFirst();
}
