import { parseJson, textAt } from '../json-path';
import type { JsonRecipe } from '../json-recipe';

export const wix: JsonRecipe = {
  id: 'wix',
  embedded: (page) =>
    page.text.includes('wix-warmup-data') && parseJson(page.$('#wix-warmup-data').text()),
  items: 'appsWarmupData.*.*.events.events|appsWarmupData.*.*.event.event',
  marker: 'scheduling',
  title: 'title',
  start: ['scheduling.config.startDate'],
  end: 'scheduling.config.endDate',
  uid: 'id',
  link: (item) => `/event-details/${textAt(item, 'slug')}`,
  image: 'mainImage.url',
  description: 'description',
  price: 'registration.ticketing.lowestPrice',
  isSoldOut: 'registration.ticketing.soldOut',
  isCancelled: 'status=3',
  place: 'location.name',
  address: ['location.address'],
  lat: 'location.coordinates.lat',
  lon: 'location.coordinates.lng',
};
