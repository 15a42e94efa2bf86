import { type JsonRecipe, numberedPages } from '../json-recipe';

/** The Plot theme's listings, as at DC9. */
export const plot: JsonRecipe = {
  id: 'plot',
  items: '',
  marker: 'doorsFormat',
  title: 'title',
  when: ['dateTime'],
  uid: 'id',
  url: 'permalink',
  image: 'image',
  description: 'description',
  price: 'fromPrice',
  status: 'ticket.text',
  performers: 'lineup.*.post_title',
  next: numberedPages('currentpage', 'maxPages'),
};
