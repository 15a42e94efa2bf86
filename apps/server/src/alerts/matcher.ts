import { type AlertMatch, isAlertable, strongMatches } from '@arts-events/domain/alerts';
import type { EventSummary } from '@arts-events/domain/records';
import type { Context } from '../context';
import { loadPeople } from '../ranking/people';

export interface Matcher {
  /** Those that are still worth an alert to someone, as they stand now. */
  alertable(eventIds: string[]): EventSummary[];
  /** Reads these people's taste as it stands now. */
  read(userIds: string[]): Promise<(userId: string, events: EventSummary[]) => AlertMatch[]>;
}

/** Deciding, sending and delivering all ask this, so each sees what changed since the last. */
export async function openMatcher({ db, catalog, clock }: Context): Promise<Matcher> {
  await catalog.refresh();
  const outlook = await catalog.outlook();
  const { snapshot } = outlook;
  return {
    alertable: (eventIds) =>
      [...new Set(eventIds.flatMap((id) => snapshot.event(id) ?? []))].filter((event) =>
        isAlertable(event, clock()),
      ),
    async read(userIds) {
      const people = await loadPeople(db, snapshot, userIds);
      return (userId, events) => {
        const person = people.get(userId);
        if (!person) return [];
        const reader = { ranking: outlook.rank(person.taste), places: person.preferences };
        return strongMatches(events, reader, snapshot.places.neighborhoodOf);
      };
    },
  };
}
