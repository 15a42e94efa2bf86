import {
  type AlertMatch,
  type AlertReader,
  firstOfEachSeries,
  isAlertable,
  strongMatches,
} from '@arts-events/domain/alerts';
import type { Context } from '../context';
import { loadPeople } from '../ranking/people';

/** Those of the events that are worth an alert to this person, best first. */
export type MatchesOf = (userId: string, eventIds: string[]) => AlertMatch[];

/**
 * Reads these people's taste and the events as they stand now. Scoring, sending and delivering all
 * ask this, so each sees what changed since the last. Refresh the catalog first.
 */
export async function readMatches(
  { db, catalog, clock }: Context,
  userIds: string[],
): Promise<MatchesOf> {
  const outlook = await catalog.outlook();
  const { snapshot } = outlook;
  const now = clock();
  const readers = new Map<string, AlertReader>();
  for (const [userId, { taste, preferences }] of await loadPeople(db, snapshot, userIds)) {
    readers.set(userId, { ranking: outlook.rank(taste), places: preferences });
  }
  return (userId, eventIds) => {
    const reader = readers.get(userId);
    if (!reader) return [];
    const events = new Set(
      eventIds.map((id) => snapshot.event(id)).filter((event) => event !== undefined),
    );
    const matches = strongMatches([...events], reader, snapshot.places.neighborhoodOf);
    return firstOfEachSeries(matches.filter(({ event }) => isAlertable(event, now)));
  };
}
