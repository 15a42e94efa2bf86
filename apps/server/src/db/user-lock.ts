import { HttpError } from '../errors';
import type { Database } from './database';

/**
 * Holds these users until the transaction ends, against every process, and answers how many exist.
 * A write that changes nothing takes a row's lock on both databases.
 */
export async function lockUsers(transaction: Database, userIds: string[]): Promise<number> {
  const { numUpdatedRows } = await transaction
    .updateTable('users')
    .set((row) => ({ created_at: row.ref('created_at') }))
    .where('id', 'in', userIds)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

/** Runs `work` in a transaction that no other locked work for this user overlaps. */
export function withUserLock<Result>(
  db: Database,
  userId: string,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const lockedCount = await lockUsers(transaction, [userId]);
    if (lockedCount === 0) throw new HttpError(401, 'This account has been deleted.');
    return work(transaction);
  });
}
