import { type JsonRecipe, numberedPages } from '../json-recipe';

const INSTANCE = 'event_instances.event_instance';

export const localist: JsonRecipe = {
  id: 'localist',
  request: { address: /\/api\/2\/events/, query: () => ({ days: '90', pp: '100' }) },
  items: 'events.event',
  marker: INSTANCE,
  title: 'title',
  start: [`${INSTANCE}.start`],
  end: `${INSTANCE}.end`,
  isAllDay: `${INSTANCE}.all_day`,
  uid: `${INSTANCE}.id`,
  url: 'localist_url',
  image: 'photo_url',
  description: 'description',
  price: 'ticket_cost',
  isFree: 'free',
  genres: 'filters.event_types.name',
  place: 'location_name',
  address: ['address'],
  lat: 'geo.latitude',
  lon: 'geo.longitude',
  isOnline: 'experience=virtual',
  next: numberedPages('page', 'page.total'),
};
