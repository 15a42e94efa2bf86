import type { JsonRecipe } from '../json-recipe';

export const communico: JsonRecipe = {
  id: 'communico',
  request: {
    address: /\/eeventcaldata/,
    query: (date) => ({
      event_type: '0',
      req: JSON.stringify({ private: false, date, days: 30, locations: [], ages: [], types: [] }),
    }),
  },
  items: '',
  marker: 'raw_start_time|event_start',
  title: 'title',
  start: ['raw_start_time|event_start'],
  end: 'raw_end_time|event_end',
  uid: 'id',
  url: 'url',
  description: 'long_description|description',
  genres: 'tagsArray',
  place: 'location',
  isOnline: 'event_type=ONLINE',
};
