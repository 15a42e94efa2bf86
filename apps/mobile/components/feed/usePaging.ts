import type { FeedDay } from '@arts-events/domain/feed/arrange';
import { boundsOf } from '@arts-events/domain/filters';
import type { CalendarDate } from '@arts-events/domain/records';
import { useEffect } from 'react';
import { selectToday } from '../../store/clock';
import { selectActiveFilter } from '../../store/filters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadNextPage } from '../../store/load-feed';
import type { RootState } from '../../store/store';

const DAYS_AHEAD = 2;

/** Where the next page starts, unless the catalog or the filter's dates end before it. */
export function selectNextFrom(state: RootState): CalendarDate | null {
  const from = state.feed.pages.at(-1)?.nextFrom ?? null;
  const { dateRange } = selectActiveFilter(state);
  return from && dateRange && from > boundsOf(dateRange, selectToday(state)).last ? null : from;
}

/** Loads on as the last days come into view, also past pages that the filter leaves empty. */
export function usePaging(days: FeedDay[], visibleDates: CalendarDate[]): void {
  const dispatch = useAppDispatch();
  const nextFrom = useAppSelector(selectNextFrom);
  const isIdle = useAppSelector(({ feed }) => !feed.loading && !feed.failure);
  const isNearEnd =
    days.length === 0 || days.slice(-DAYS_AHEAD).some(({ date }) => visibleDates.includes(date));
  useEffect(() => {
    if (nextFrom && isIdle && isNearEnd) void dispatch(loadNextPage());
  }, [dispatch, nextFrom, isIdle, isNearEnd]);
}
