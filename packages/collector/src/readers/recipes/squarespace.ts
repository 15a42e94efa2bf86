import type { HtmlRecipe } from '../html-recipe';
import type { JsonRecipe } from '../json-recipe';

const EXPORT = { select: '.eventlist-meta-export-google', attribute: 'href' };

export const squarespace: HtmlRecipe = {
  id: 'squarespace',
  marker: '.eventlist-event',
  cards: '.eventlist-event',
  title: '.eventlist-title',
  start: { ...EXPORT, pattern: /dates=(\w+)/ },
  end: { ...EXPORT, pattern: /dates=\w+\/(\w+)/ },
  when: ['time.event-date, .event-time-12hr-start, .event-time-localized-start'],
  link: '.eventlist-title a',
  description: '.eventlist-excerpt, .eventlist-description',
  genres: '.eventlist-cats a',
  place: { select: '.eventlist-meta-address', pattern: /^([^<]+)/ },
};

/** The map pin is left out: it is in New York unless the site's owner moved it. */
export const squarespaceJson: JsonRecipe = {
  id: 'squarespace',
  items: 'upcoming|items|recordType=12',
  marker: 'startDate',
  emptyMarker: 'collection.typeName=events',
  title: 'title',
  start: ['startDate'],
  end: 'endDate',
  uid: 'id',
  url: 'fullUrl',
  image: 'assetUrl',
  description: 'excerpt|body',
  genres: 'categories',
  place: 'location.addressTitle',
  address: ['location.addressLine1', 'location.addressLine2'],
};
