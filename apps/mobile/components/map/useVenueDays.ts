import type { MapResponse } from '@arts-events/domain/api';
import { arrangeDays, type FeedEntry } from '@arts-events/domain/feed/arrange';
import { scheduleDays } from '@arts-events/domain/feed/days';
import { NO_CHOICES, NO_FILTER } from '@arts-events/domain/filters';
import type { CalendarDate, EventSummary, Venue } from '@arts-events/domain/records';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useRanking } from '../../hooks/useRanking';
import { selectNeighborhoodOf } from '../../store/catalog';
import { selectNow } from '../../store/clock';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { refreshFeed } from '../../store/load-feed';
import { selectScheduledDays } from '../../store/ranking';
import { remoteApi } from '../../store/remote';
import type { MapPin } from './map-props';

export interface VenueDay extends MapPin {
  /** Best match first, then the running shows. */
  entries: FeedEntry[];
}

const { useMapEventsQuery } = remoteApi.injectEndpoints({
  endpoints: (build) => ({
    mapEvents: build.query<EventSummary[], CalendarDate>({
      query: (date) => ({ path: '/map', query: { date } }),
      transformResponse: ({ pins }: MapResponse) =>
        pins.flatMap(({ entries }) => entries.map(({ event }) => event)),
    }),
  }),
});

function groupByVenue(entries: FeedEntry[], venues: Record<string, Venue>): VenueDay[] {
  const days = new Map<string, VenueDay>();
  for (const entry of entries) {
    const venue = venues[entry.event.venueId];
    if (!venue) continue;
    const day = days.get(venue.id) ?? {
      venue,
      category: entry.event.category,
      eventCount: 0,
      entries: [],
    };
    day.eventCount = day.entries.push(entry);
    days.set(venue.id, day);
  }
  return [...days.values()];
}

/** From the cached feed, so that the map works offline. Only a day beyond it is asked for. */
function useScheduledDay(date: CalendarDate) {
  const dispatch = useAppDispatch();
  const cachedDays = useAppSelector(selectScheduledDays);
  const feedFailure = useAppSelector((state) => state.feed.failure);
  const cached = cachedDays.find((day) => day.date === date);
  const isBeyondCache = !cached && cachedDays.length > 0;
  const { currentData, error, refetch } = useMapEventsQuery(isBeyondCache ? date : skipToken);
  const fetched = useMemo(
    () => currentData && scheduleDays(currentData, date, 1)[0],
    [currentData, date],
  );
  return isBeyondCache
    ? { day: fetched, error, retry: () => void refetch() }
    : { day: cached, error: feedFailure, retry: () => void dispatch(refreshFeed()) };
}

/** One day's events by venue. `focused` was asked for by name, so no block leaves it out. */
export function useVenueDays(date: CalendarDate, focused: EventSummary | undefined) {
  const { day, error, retry } = useScheduledDay(date);
  const now = useAppSelector(selectNow);
  const venues = useAppSelector((state) => state.catalog.venues);
  const neighborhoodOf = useAppSelector(selectNeighborhoodOf);
  const ranking = useRanking();

  const venueDays = useMemo(() => {
    if (!day) return undefined;
    const view = { now, filter: NO_FILTER, places: NO_CHOICES, neighborhoodOf, ranking };
    const entriesOf = (...args: Parameters<typeof arrangeDays>) =>
      arrangeDays(...args).flatMap(({ events, runningNow }) => [...events, ...runningNow]);
    const asked = focused && ranking?.match(focused).exclusion !== 'hidden' ? [focused] : [];
    const first = entriesOf(scheduleDays(asked, day.date, 1), { ...view, ranking: null });
    const rest = entriesOf([day], view).filter(({ event }) => event.id !== focused?.id);
    return groupByVenue([...first, ...rest], venues);
  }, [day, now, neighborhoodOf, ranking, focused, venues]);

  return { venueDays, error, retry };
}
