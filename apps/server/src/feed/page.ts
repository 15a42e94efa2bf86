import type { FeedResponse } from '@arts-events/domain/api';
import { arrangeDays, type FeedDay, type FeedView } from '@arts-events/domain/feed/arrange';
import { boundsOf } from '@arts-events/domain/filters';
import type { CalendarDate } from '@arts-events/domain/records';
import { addDays } from '@arts-events/domain/time';
import type { Outlook } from '../catalog/outlook';

export interface PageRange {
  from: CalendarDate;
  dayCount: number;
}

export interface FeedPage extends Pick<FeedResponse, 'today' | 'nextFrom' | 'catalogEnds'> {
  days: FeedDay[];
}

const laterOf = (a: CalendarDate, b: CalendarDate) => (a > b ? a : b);

export function pageOf(
  { snapshot, today }: Outlook,
  { from, dayCount }: PageRange,
  view: FeedView,
): FeedPage {
  const range = view.filter.dateRange && boundsOf(view.filter.dateRange, today);
  const next = snapshot.firstDateFrom(laterOf(addDays(from, dayCount), today));
  const { lastDate } = snapshot;
  return {
    today,
    nextFrom: next && (!range || next <= range.last) ? next : null,
    catalogEnds: lastDate && lastDate >= today ? lastDate : null,
    days: arrangeDays(snapshot.days(from, dayCount), view),
  };
}
