import type { SearchResponse } from '@arts-events/domain/api';
import { eventsFitting } from '@arts-events/domain/feed/fitting';
import type { Filter } from '@arts-events/domain/records';
import { createEventSearch } from '@arts-events/domain/search';
import { createSelector } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useState } from 'react';
import { selectNeighborhoodOf, selectVenues } from '../store/catalog';
import { selectNow } from '../store/clock';
import { useAppSelector } from '../store/hooks';
import { selectUpcomingEvents } from '../store/ranking';
import { remoteApi } from '../store/remote';

const TYPING_PAUSE_MS = 250;

const { useSearchQuery } = remoteApi.injectEndpoints({
  endpoints: (build) => ({
    search: build.query<SearchResponse, { q: string; filter: Filter }>({
      query: ({ q, filter: { categories, neighborhoodIds, freeOnly, dateRange } }) => ({
        path: '/search',
        query: {
          q,
          categories: categories.join(),
          neighborhoods: neighborhoodIds.join(),
          freeOnly: String(freeOnly),
          ...(dateRange && { dateRange }),
        },
      }),
    }),
  }),
});

const selectCacheSearch = createSelector([selectUpcomingEvents, selectVenues], (events, venues) =>
  events.length > 0 ? createEventSearch(events, venues) : null,
);

/** Asks the server, which knows every date, and falls back on the cached 14 days. */
export function useSearch(text: string, filter: Filter) {
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQuery(text), text ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);

  const { data, error, refetch } = useSearchQuery(query ? { q: query, filter } : skipToken);
  const isOnline = useAppSelector((state) => state.connection.isOnline);
  const isFromCache = query !== '' && (!isOnline || error !== undefined);
  // The index is built only when it is needed.
  const cacheSearch = useAppSelector((state) => (isFromCache ? selectCacheSearch(state) : null));
  const now = useAppSelector(selectNow);
  const neighborhoodOf = useAppSelector(selectNeighborhoodOf);
  const cached = useMemo(
    () => cacheSearch?.search(query, (hits) => eventsFitting(hits, filter, now, neighborhoodOf)),
    [cacheSearch, query, filter, now, neighborhoodOf],
  );

  return {
    results: isFromCache ? cached : query ? data : undefined,
    isFromCache,
    error,
    retry: () => void refetch(),
  };
}
