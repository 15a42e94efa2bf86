import { addDays } from '@arts-events/domain/time';
import { type JsonRecipe, numberedPages } from '../json-recipe';

export const capitalBop: JsonRecipe = {
  id: 'capitalbop',
  request: {
    address: /\/capitalbop\/v1\/events/,
    query: (today) => ({ all: '1', start_date: today, end_date: addDays(today, 90) }),
  },
  items: 'events',
  marker: 'start_date_display',
  title: 'name',
  start: ['start_date', 'start_time'],
  uid: 'id',
  url: 'ticket_link.url|musicians_website.url',
  image: 'image',
  description: 'description',
  price: 'price',
  place: 'venue.name',
  address: ['venue_detail.address|venue_detail.geolocation.address'],
  lat: 'venue_detail.geolocation.lat',
  lon: 'venue_detail.geolocation.lng',
  next: numberedPages('page', 'max_pages'),
};
