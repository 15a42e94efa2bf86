import { parseJson } from '../json-path';
import type { JsonRecipe } from '../json-recipe';

/** The organizer API. */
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

/** Newer organizer pages, which have no schema.org markup. A series is dated at its next meeting. */
export const eventbriteOrganizer: JsonRecipe = {
  id: 'eventbrite',
  embedded: (page) =>
    page.text.includes('"upcomingEvents"') && parseJson(page.$('#__NEXT_DATA__').text()),
  items: 'props.pageProps.upcomingEvents.is_protected_event!=true',
  marker: 'start_time',
  title: 'name',
  start: ['start_date', 'start_time'],
  uid: 'id',
  url: 'url',
  image: 'image.url',
  description: 'summary',
  price: 'ticket_availability.minimum_ticket_price.major_value',
  isFree: 'ticket_availability.is_free',
  isSoldOut: 'ticket_availability.is_sold_out',
  isCancelled: 'is_cancelled',
  isOnline: 'is_online_event',
  place: 'primary_venue.name',
  address: ['address_1', 'city', 'region'].map((part) => `primary_venue.address.${part}`),
  hasMore: 'props.pageProps.hasMoreUpcoming',
};
