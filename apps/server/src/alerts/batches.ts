import { setImmediate as yieldToRequests } from 'node:timers/promises';

const USERS_PER_BATCH = 50;

/** Small batches with a pause between them, since this work shares its thread with requests. */
export async function forEachBatch(
  users: { id: string }[],
  work: (userIds: string[]) => Promise<void>,
): Promise<void> {
  for (let at = 0; at < users.length; at += USERS_PER_BATCH) {
    await work(users.slice(at, at + USERS_PER_BATCH).map(({ id }) => id));
    await yieldToRequests();
  }
}
