import type { CalendarDate, Choices, DateRange, EventSummary, Filter } from './records';
import { addDays, weekdayOf, zonedInstant } from './time';

export const NO_FILTER: Filter = {
  categories: [],
  neighborhoodIds: [],
  freeOnly: false,
  dateRange: null,
};

export const NO_CHOICES: Choices = {
  categories: [],
  neighborhoodIds: [],
  followedVenueIds: [],
  avoidedVenueIds: [],
};

export function isEmptyFilter({
  categories,
  neighborhoodIds,
  freeOnly,
  dateRange,
}: Filter): boolean {
  return categories.length + neighborhoodIds.length === 0 && !freeOnly && dateRange === null;
}

export interface RangeBounds {
  first: CalendarDate;
  last: CalendarDate;
  /** A timed showing that starts before this is outside the range. */
  fromMs: number;
}

const RANGE_DAYS = { today: 1, week: 7, month: 30 };

/** A weekend is Friday 5 PM through Sunday, the current one included. */
export function boundsOf(range: DateRange, today: CalendarDate): RangeBounds {
  if (range !== 'weekend') {
    return { first: today, last: addDays(today, RANGE_DAYS[range] - 1), fromMs: -Infinity };
  }
  const sunday = addDays(today, (7 - weekdayOf(today)) % 7);
  const friday = addDays(sunday, -2);
  return { first: friday, last: sunday, fromMs: +zonedInstant(friday, '17:00') };
}

export type NeighborhoodOf = (venueId: string) => string | undefined;

/**
 * Tests everything but dates. A filter's neighborhoods replace the ones chosen in Places, and a
 * followed venue shows wherever it is, unless the filter names neighborhoods.
 */
export function eventFilter(
  filter: Filter,
  places: Pick<Choices, 'neighborhoodIds' | 'followedVenueIds'>,
  neighborhoodOf: NeighborhoodOf,
): (event: Pick<EventSummary, 'venueId' | 'category' | 'isFree'>) => boolean {
  const isOverridden = filter.neighborhoodIds.length > 0;
  const neighborhoods = new Set(isOverridden ? filter.neighborhoodIds : places.neighborhoodIds);
  const followed = new Set(isOverridden ? [] : places.followedVenueIds);
  return ({ venueId, category, isFree }) =>
    (isFree || !filter.freeOnly) &&
    (filter.categories.length === 0 || filter.categories.includes(category)) &&
    (neighborhoods.size === 0 ||
      followed.has(venueId) ||
      neighborhoods.has(neighborhoodOf(venueId) ?? ''));
}
