import type { JsonRecipe } from '../json-recipe';

/** The partner API. Venue pages are read from their schema.org markup. */
export const dice: JsonRecipe = {
  id: 'dice',
  items: 'data',
  marker: 'date_end',
  title: 'name',
  start: ['date'],
  uid: 'id',
  url: 'url',
  image: 'images',
  description: 'description',
  status: 'status',
  isSoldOut: 'sold_out',
  performers: 'artists',
  place: 'venue',
  address: ['address'],
  next: 'links.next',
};
