import type { JsonRecipe } from '../json-recipe';

const custom = (label: string) => `customFields.label=${label}.value`;

export const trumba: JsonRecipe = {
  id: 'trumba',
  request: {
    address: /trumba\.com\/calendars\/[^?]+\.json/,
    query: (today) => ({ startdate: today.replaceAll('-', ''), days: '90' }),
  },
  items: '',
  marker: 'startDateTime',
  title: 'title',
  start: ['startDateTime'],
  end: 'endDateTime',
  isAllDay: 'allDay',
  uid: 'eventID',
  url: 'permaLinkUrl',
  image: 'eventImage.url',
  description: 'description',
  price: custom('Cost'),
  genres: `${custom('Categories')}|${custom('Event Type')}`,
  place: `${custom('Venue')}|location`,
  isOnline: 'locationType=Online',
  isCancelled: 'canceled',
  isSoldOut: 'reservationFull',
};
