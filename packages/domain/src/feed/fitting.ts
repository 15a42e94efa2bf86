import { boundsOf, eventFilter, type NeighborhoodOf, NO_CHOICES } from '../filters';
import type { EventSummary, Filter } from '../records';
import { dateAt, daysBetween, type Moment } from '../time';
import { arrangeDays } from './arrange';
import { scheduleDays } from './days';

/** The events that a feed with this filter would show on some day, in the order given. */
export function eventsFitting(
  events: EventSummary[],
  filter: Filter,
  now: Moment,
  neighborhoodOf: NeighborhoodOf,
): EventSummary[] {
  if (!filter.dateRange) return events.filter(eventFilter(filter, NO_CHOICES, neighborhoodOf));
  const { first, last } = boundsOf(filter.dateRange, dateAt(now));
  const view = { now, filter, neighborhoodOf, places: NO_CHOICES, ranking: null };
  const days = arrangeDays(scheduleDays(events, first, daysBetween(first, last) + 1), view);
  const kept = new Set(
    days.flatMap((day) => [...day.events, ...day.runningNow]).map(({ event }) => event),
  );
  return events.filter((event) => kept.has(event));
}
