import { CATEGORY_LABELS } from '@arts-events/domain/display';
import type { DateRange, Filter, Neighborhood } from '@arts-events/domain/records';

export const RANGE_LABELS: Record<DateRange, string> = {
  today: 'Today',
  weekend: 'This weekend',
  week: 'Next 7 days',
  month: 'Next 30 days',
};

/** "Film +2" */
const firstAndCount = ([first, ...rest]: string[]) =>
  rest.length > 0 ? `${first} +${rest.length}` : first;

/** A few words for each part of a filter that is set. */
export function filterLabels(filter: Filter, neighborhoods: Neighborhood[]) {
  const nameOf = (id: string) => neighborhoods.find((one) => one.id === id)?.name ?? id;
  return {
    categories: firstAndCount(filter.categories.map((category) => CATEGORY_LABELS[category])),
    dates: filter.dateRange ? RANGE_LABELS[filter.dateRange] : undefined,
    price: filter.freeOnly ? 'Free' : undefined,
    neighborhoods: firstAndCount(filter.neighborhoodIds.map(nameOf)),
  };
}

export const describeFilter = (filter: Filter, neighborhoods: Neighborhood[]): string =>
  Object.values(filterLabels(filter, neighborhoods)).filter(Boolean).join(' · ') || 'Everything';
