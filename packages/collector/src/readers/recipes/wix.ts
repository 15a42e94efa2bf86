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
  // An event that never had tickets also says `soldOut`, so only a priced one is believed.
  isSoldOut: 'registration.ticketing.soldOut=true.lowestPrice',
  hasMore: 'appsWarmupData.*.*.events.hasMore',
  isCancelled: 'status=3',
  place: 'location.name',
  address: ['location.address'],
  lat: 'location.coordinates.lat',
  lon: 'location.coordinates.lng',
};
