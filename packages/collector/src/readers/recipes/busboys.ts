import { valuesAt } from '../json-path';
import type { JsonRecipe } from '../json-recipe';

const PAGE_SIZE = 50;
/** Weekly open mics fill the list for a year or more. */
const MOST_ROWS = 600;

function nextRows(data: unknown, url: URL): string | undefined {
  const offset = Number(url.searchParams.get('offset')) + PAGE_SIZE;
  url.searchParams.set('offset', String(offset));
  return valuesAt(data, 'Events').length >= PAGE_SIZE && offset < MOST_ROWS ? url.href : undefined;
}

export const busboys: JsonRecipe = {
  id: 'busboys',
  request: {
    address: /\/wp\/v2\/events\/more/,
    query: (today) => ({
      limit: String(PAGE_SIZE),
      offset: '0',
      date: `${today.slice(5)}-${today.slice(0, 4)}`,
    }),
  },
  items: 'Events',
  marker: 'ID',
  title: 'name',
  when: ['date'],
  uid: 'ID',
  url: 'url',
  image: 'thumbnail',
  price: 'price',
  genres: 'category',
  place: 'venue',
  next: nextRows,
};
