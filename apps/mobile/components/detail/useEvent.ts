import type { EventDetails, EventSummary, Venue } from '@arts-events/domain/records';
import { useEffect } from 'react';
import { selectAccount } from '../../store/account';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { remoteApi } from '../../store/remote';
import type { RootState } from '../../store/store';
import { refreshAll } from '../../store/sync';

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
  const dispatch = useAppDispatch();
  const { currentData: fresh, error, refetch } = remoteApi.useEventQuery(id);
  const event = useAppSelector((state) => findCached(state, id));
  const details = useAppSelector((state) => state.feed.details[id]);
  const venue = useAppSelector((state) => event && state.catalog.venues[event.venueId]);

  // The phone still has its reaction and calendar entries under the id that the event had before.
  const isMerged = fresh !== undefined && fresh.event.id !== id;
  useEffect(() => void (isMerged && dispatch(refreshAll())), [dispatch, isMerged]);

  const shown: ShownEvent | undefined = fresh
    ? { ...fresh, details: fresh.event }
    : event && { event, details, venue };
  return { shown, error, retry: () => void refetch() };
}
