import type { User } from '@arts-events/domain/records';
import { instantOf } from '@arts-events/domain/time';
import { sql, SqliteAdapter } from 'kysely';
import { forgetAttempts } from '../auth/attempts';
import { revokeAllAccess } from '../auth/sessions';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { withLease } from '../jobs/lease';
import type { Job } from '../jobs/scheduler';

/** Ends all access and frees the email at once. The job erases the rest. */
export function requestDeletion(db: Database, user: User, now: Date): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('users')
      .set({ deletion_requested_at: instantOf(now) })
      .where('id', '=', user.id)
      .execute();
    await revokeAllAccess(transaction, user.id);
    await forgetAttempts(transaction, user.email);
  });
}

/** Every row about a person cascades from their user row. */
async function eraseDeletedAccounts({ db, log }: Context): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('users')
    .where('deletion_requested_at', 'is not', null)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) return;
  // SQLite zeroes deleted rows in its file, but older copies of them stay in its write-ahead log.
  if (db.getExecutor().adapter instanceof SqliteAdapter) {
    await sql`pragma wal_checkpoint(truncate)`.execute(db);
  }
  log.info({ count: Number(numDeletedRows) }, 'Erased accounts');
}

async function eraseExpiredSignIns({ db, clock }: Context): Promise<void> {
  for (const table of ['auth_codes', 'password_resets', 'auth_attempts'] as const) {
    await db.deleteFrom(table).where('expires_at', '<=', instantOf(clock())).execute();
  }
}

export const erasureJob: Job = {
  name: 'erasure',
  schedule: '30 * * * * *',
  run: (context) =>
    withLease(context, 'erasure', async () => {
      await eraseExpiredSignIns(context);
      await eraseDeletedAccounts(context);
    }),
};
