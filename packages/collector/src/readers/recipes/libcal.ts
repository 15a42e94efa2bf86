import { valuesAt } from '../json-path';
import type { JsonRecipe } from '../json-recipe';
import { pageAfterFull } from './paging';

/** LibCal's iCalendar feed stops at 500 events, which at a large library are all in the past. */
export const libCal: JsonRecipe = {
  id: 'libcal',
  request: {
    address: /\/ajax\/calendar\/list/,
    // A real date asks for that day alone.
    query: () => ({ date: '0000-00-00', perpage: '100', page: '1' }),
    headers: () => ({ 'X-Requested-With': 'XMLHttpRequest' }),
  },
  items: 'results',
  marker: 'startdt',
  emptyMarker: 'total_results=0',
  title: 'title',
  start: ['startdt'],
  end: 'enddt',
  isAllDay: 'all_day',
  uid: 'id',
  url: 'url',
  image: 'featured_image',
  description: 'description|shortdesc',
  genres: 'categories_arr.name',
  place: 'campus|location',
  isOnline: 'online_event',
  next: (data, url) => pageAfterFull(url, valuesAt(data, 'results').length, 'perpage'),
};
