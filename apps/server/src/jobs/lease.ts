import { randomUUID } from 'node:crypto';
import { instantOf, MINUTE_MS } from '@arts-events/domain/time';
import type { Context } from '../context';

/**
 * Runs `work` unless some process is already doing the work of that name, and answers undefined if
 * one is. Another may have just finished it, so `work` should check that it is still due.
 *
 * The lease is renewed while the work lasts, and lapses if its process dies. That is a matter of
 * real time, whatever the server's clock is set to.
 */
export async function withLease<Result>(
  { db, log }: Pick<Context, 'db' | 'log'>,
  name: string,
  work: () => Promise<Result>,
  lengthMs = MINUTE_MS,
): Promise<Result | undefined> {
  const holder = randomUUID();
  const term = () => ({ holder, expires_at: instantOf(Date.now() + lengthMs) });
  const claimed = await db
    .insertInto('leases')
    .values({ name, ...term() })
    .onConflict((held) =>
      held
        .column('name')
        .doUpdateSet(term())
        .where('leases.expires_at', '<=', instantOf(Date.now())),
    )
    .returning('name')
    .executeTakeFirst();
  if (!claimed) return undefined;

  const warn = (err: unknown) => log.warn({ err }, 'A lease could not be updated');
  const renew = () =>
    void db.updateTable('leases').set(term()).where('holder', '=', holder).execute().catch(warn);
  const renewal = setInterval(renew, lengthMs / 3).unref();
  try {
    return await work();
  } finally {
    clearInterval(renewal);
    await db.deleteFrom('leases').where('holder', '=', holder).execute().catch(warn);
  }
}
