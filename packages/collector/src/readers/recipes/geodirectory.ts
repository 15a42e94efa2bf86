import { valuesAt } from '../json-path';
import type { JsonRecipe } from '../json-recipe';
import { pageAfterFull } from './paging';

/** The WordPress plugin behind Visit Montgomery. Each date of an event is a row of its own. */
export const geoDirectory: JsonRecipe = {
  id: 'geodirectory',
  request: { address: /\/geodir\/v2\/events/, query: () => ({ per_page: '50' }) },
  items: '',
  marker: 'start_datetime.raw',
  title: 'title.rendered',
  start: ['start_datetime.raw'],
  end: 'end_datetime.raw',
  isAllDay: 'all_day=1|all_day=true',
  uid: 'schedule_id|id',
  url: 'link',
  image: 'featured_image.src',
  description: 'content.rendered',
  genres: 'post_category.name',
  place: 'place|venue',
  address: ['street', 'city'],
  lat: 'latitude',
  lon: 'longitude',
  next: (data, url) => pageAfterFull(url, valuesAt(data, 'id').length, 'per_page'),
};
