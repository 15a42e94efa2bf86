import type { JsonRecipe } from '../json-recipe';

const VENUE = '_embedded.venues';

export const ticketmaster: JsonRecipe = {
  id: 'ticketmaster',
  request: {
    address: /ticketmaster\.com\/discovery\//,
    query: () => ({ size: '200', sort: 'date,asc' }),
  },
  items: '_embedded.events',
  marker: 'dates.start',
  emptyMarker: 'page.totalElements=0',
  title: 'name',
  start: ['dates.start.localDate', 'dates.start.localTime'],
  uid: 'id',
  url: 'url',
  image: 'images.width=1024.url|images.url',
  description: 'info|pleaseNote',
  price: 'priceRanges.min',
  status: 'dates.status.code',
  genres: 'classifications.*.name',
  performers: '_embedded.attractions.name',
  place: `${VENUE}.name`,
  placeId: `${VENUE}.id`,
  address: [`${VENUE}.address.line1`, `${VENUE}.city.name`, `${VENUE}.state.stateCode`],
  lat: `${VENUE}.location.latitude`,
  lon: `${VENUE}.location.longitude`,
  next: '_links.next.href',
};
