import type { EventDetails, EventSummary, Venue } from '@arts-events/domain/records';
import { selectAccount } from '../../store/account';
import { useAppSelector } from '../../store/hooks';
import { remoteApi } from '../../store/remote';
import type { RootState } from '../../store/store';

export interface ShownEvent {
  event: EventSummary;
  /** Missing while they load, and offline for an event beyond the cached days. */
  details: EventDetails | undefined;
  venue: Venue | undefined;
}

function findCached(state: RootState, id: string): EventSummary | undefined {
  for (const { events } of state.feed.pages) {
    const found = events.find((event) => event.id === id);
    if (found) return found;
  }
  const { reactions, calendarLinks } = selectAccount(state);
  return [...calendarLinks, ...reactions].find(({ eventId }) => eventId === id)?.event;
}

/** The cached event at once, then the server's, which knows of cancellations and merges. */
export function useEvent(id: string) {
  const { currentData: fresh, error, refetch } = remoteApi.useEventQuery(id);
  const event = useAppSelector((state) => findCached(state, id));
  const details = useAppSelector((state) => state.feed.details[id]);
  const venue = useAppSelector((state) => event && state.catalog.venues[event.venueId]);
  const shown: ShownEvent | undefined = fresh
    ? { ...fresh, details: fresh.event }
    : event && { event, details, venue };
  return { shown, error, retry: () => void refetch() };
}
