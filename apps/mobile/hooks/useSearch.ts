import type { SearchResponse } from '@arts-events/domain/api';
import { createEventSearch } from '@arts-events/domain/search';
import { createSelector } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useState } from 'react';
import { selectVenues } from '../store/catalog';
import { useAppSelector } from '../store/hooks';
import { selectUpcomingEvents } from '../store/ranking';
import { remoteApi } from '../store/remote';

const TYPING_PAUSE_MS = 250;

const { useSearchQuery } = remoteApi.injectEndpoints({
  endpoints: (build) => ({
    search: build.query<SearchResponse, string>({
      query: (q) => ({ path: '/search', query: { q } }),
    }),
  }),
});

const selectCacheSearch = createSelector([selectUpcomingEvents, selectVenues], (events, venues) =>
  events.length > 0 ? createEventSearch(events, venues) : null,
);

/** Asks the server, which knows every date, and falls back on the cached 14 days. */
export function useSearch(text: string) {
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQuery(text), text ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);

  const { data, error, refetch } = useSearchQuery(query || skipToken);
  const isOnline = useAppSelector((state) => state.connection.isOnline);
  const isFromCache = query !== '' && (!isOnline || error !== undefined);
  // The index is built only when it is needed.
  const cacheSearch = useAppSelector((state) => (isFromCache ? selectCacheSearch(state) : null));
  const cached = useMemo(() => cacheSearch?.search(query), [cacheSearch, query]);

  return {
    results: isFromCache ? cached : query ? data : undefined,
    isFromCache,
    error,
    retry: () => void refetch(),
  };
}
