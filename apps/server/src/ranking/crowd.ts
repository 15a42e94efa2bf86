import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Database } from '../db/database';

export type CrowdCounts = Map<string, { likes: number; dislikes: number }>;

const EVENTS_AT_ONCE = 100;

/** Everyone's likes and dislikes by event id, counted in slices so that requests go on between. */
export async function countReactions(db: Database): Promise<CrowdCounts> {
  const counts: CrowdCounts = new Map();
  for (let after: string | undefined = ''; after !== undefined; await yieldToRequests()) {
    const rows = await countAfter(db, after);
    for (const { event_id, likes, dislikes } of rows) counts.set(event_id, { likes, dislikes });
    after = rows[EVENTS_AT_ONCE - 1]?.event_id;
  }
  return counts;
}

function countAfter(db: Database, eventId: string) {
  return db
    .selectFrom('reactions')
    .select(({ fn }) => [
      'event_id',
      fn.countAll<number>().filterWhere('kind', '=', 'like').as('likes'),
      fn.countAll<number>().filterWhere('kind', '=', 'dislike').as('dislikes'),
    ])
    .where('event_id', '>', eventId)
    .groupBy('event_id')
    .orderBy('event_id')
    .limit(EVENTS_AT_ONCE)
    .execute();
}
