import type { JsonRecipe } from '../json-recipe';

/** The organizer API. Organizer pages are read from their schema.org markup. */
export const eventbrite: JsonRecipe = {
  id: 'eventbrite',
  items: 'events',
  marker: 'start.utc',
  title: 'name.text',
  start: ['start.utc'],
  end: 'end.utc',
  uid: 'id',
  url: 'url',
  image: 'logo.url',
  description: 'summary|description.text',
  status: 'status',
  isFree: 'is_free',
  isOnline: 'online_event',
  place: 'venue.name',
  address: ['venue.address.localized_address_display'],
};
