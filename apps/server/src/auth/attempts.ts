import { HOUR_MS, instantOf, MINUTE_MS } from '@arts-events/domain/time';
import type { Database } from '../db/database';
import { digestOf } from './secrets';

/** A route's limit for each network address, which each process counts for itself. */
export const STRICT_RATE_LIMIT = { rateLimit: { max: 30, timeWindow: MINUTE_MS } };

export const SIGN_IN_WINDOW_MS = 15 * MINUTE_MS;

interface Limit {
  purpose: string;
  max: number;
  windowMs: number;
}

/**
 * Counts a try for this email and says whether it is allowed. It is counted in the database, and
 * before the password is checked, so that the limit holds across processes and parallel guesses.
 */
async function takeAttempt(
  db: Database,
  email: string,
  { purpose, max, windowMs }: Limit,
  now: Date,
): Promise<boolean> {
  const key = { email_hash: digestOf(email), purpose };
  await db
    .deleteFrom('auth_attempts')
    .where((eb) => eb.and(key))
    .where('expires_at', '<=', instantOf(now))
    .execute();
  const { attempt_count } = await db
    .insertInto('auth_attempts')
    .values({ ...key, attempt_count: 1, expires_at: instantOf(+now + windowMs) })
    .onConflict((conflict) =>
      conflict
        .columns(['email_hash', 'purpose'])
        .doUpdateSet((eb) => ({ attempt_count: eb('auth_attempts.attempt_count', '+', 1) })),
    )
    .returning('attempt_count')
    .executeTakeFirstOrThrow();
  return attempt_count <= max;
}

/** One address gets only a share of an account's tries, so that it cannot lock the owner out. */
export async function takeSignInAttempt(db: Database, email: string, address: string, now: Date) {
  const take = (purpose: string, max: number) =>
    takeAttempt(db, email, { purpose, max, windowMs: SIGN_IN_WINDOW_MS }, now);
  return (await take(`sign-in ${digestOf(`${email} ${address}`)}`, 10)) && take('sign-in', 50);
}

export const takeResetAttempt = (db: Database, email: string, now: Date) =>
  takeAttempt(db, email, { purpose: 'reset', max: 3, windowMs: HOUR_MS }, now);

export async function forgetAttempts(db: Database, email: string): Promise<void> {
  await db.deleteFrom('auth_attempts').where('email_hash', '=', digestOf(email)).execute();
}
