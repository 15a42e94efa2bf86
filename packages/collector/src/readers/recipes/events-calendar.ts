import type { JsonRecipe } from '../json-recipe';

export const eventsCalendar: JsonRecipe = {
  id: 'events-calendar',
  request: {
    address: /\/tribe\/events\/v1\/events/,
    query: (today) => ({ per_page: '50', start_date: today }),
  },
  items: 'events',
  marker: 'all_day=true|all_day=false|utc_start_date',
  emptyMarker: 'total_pages=0',
  title: 'title',
  // Its UTC times and zone names can disagree with the local time that visitors see.
  start: ['start_date'],
  end: 'end_date',
  isAllDay: 'all_day',
  uid: 'id',
  url: 'url',
  image: 'image.url',
  description: 'description|excerpt',
  price: 'cost',
  // Categories and tags both: a county's calendar may name the building only in a tag.
  genres: '*.name',
  place: 'venue.venue',
  address: ['venue.address', 'venue.city', 'venue.state|venue.stateprovince|venue.province'],
  lat: 'venue.geo_lat',
  lon: 'venue.geo_lng',
  isOnline: 'is_virtual',
  next: 'next_rest_url',
};
