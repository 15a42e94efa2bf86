import { HttpError } from '../errors';
import type { Database } from './database';

/**
 * Runs `work` in a transaction that no other locked work for this user overlaps, in any process.
 * A write that changes nothing takes the row's lock on both databases.
 */
export function withUserLock<Result>(
  db: Database,
  userId: string,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('users')
      .set((row) => ({ created_at: row.ref('created_at') }))
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw new HttpError(401, 'This account has been deleted.');
    return work(transaction);
  });
}
