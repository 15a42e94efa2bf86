import { randomUUID } from 'node:crypto';
import type { Instant } from '@arts-events/domain/records';
import { idSchema } from '@arts-events/domain/schemas';
import { DAY_MS, instantOf } from '@arts-events/domain/time';
import type { ExpressionBuilder } from 'kysely';
import { randomSecret } from '../auth/secrets';
import type { Database } from '../db/database';
import type { Tables } from '../db/schema';

const INVITE_LIFETIME_MS = 30 * DAY_MS;

export type InviteOutcome = 'accepted' | 'expired';

const isOpen = (token: string, now: Date) => (eb: ExpressionBuilder<Tables, 'invites'>) =>
  eb.and([
    eb('token', '=', token),
    eb('accepted_at', 'is', null),
    eb('created_at', '>', instantOf(+now - INVITE_LIFETIME_MS)),
  ]);

export async function createInvite(
  db: Database,
  inviterId: string,
  now: Date,
): Promise<{ token: string; expiresAt: Instant }> {
  const token = randomSecret(12);
  await db
    .insertInto('invites')
    .values({ id: randomUUID(), inviter_id: inviterId, token, created_at: instantOf(now) })
    .execute();
  return { token, expiresAt: instantOf(+now + INVITE_LIFETIME_MS) };
}

export async function isInviteOpen(db: Database, token: string, now: Date): Promise<boolean> {
  const open = await db.selectFrom('invites').select('id').where(isOpen(token, now)).execute();
  return open.length > 0;
}

/** One statement, so that of two friends who race for an invite only one gets it. */
export async function acceptInvite(
  db: Database,
  token: string,
  userId: string,
  now: Date,
): Promise<InviteOutcome> {
  if (!idSchema.isValidSync(token)) return 'expired';
  const { numUpdatedRows } = await db
    .updateTable('invites')
    .set({ accepted_by_user_id: userId, accepted_at: instantOf(now) })
    .where(isOpen(token, now))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0 ? 'accepted' : 'expired';
}

export async function countJoined(db: Database, inviterId: string): Promise<number> {
  const { count } = await db
    .selectFrom('invites')
    .where('inviter_id', '=', inviterId)
    .select(({ fn }) => fn.count<number>('accepted_at').as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
