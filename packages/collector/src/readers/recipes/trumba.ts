import { textsAt } from '../json-path';
import type { JsonRecipe } from '../json-recipe';

const custom = (label: string) => `customFields.label=${label}.value`;

const FULL_ANSWER = 200;

/** A full answer may have been cut short, so the next one starts on its last day. */
function afterFullAnswer(data: unknown, url: URL): string | undefined {
  const starts = textsAt(data, 'startDateTime');
  const lastDay = starts.at(-1)?.slice(0, 10).replaceAll('-', '') ?? '';
  if (starts.length < FULL_ANSWER || lastDay <= (url.searchParams.get('startdate') ?? ''))
    return undefined;
  url.searchParams.set('startdate', lastDay);
  return url.href;
}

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
  next: afterFullAnswer,
};
