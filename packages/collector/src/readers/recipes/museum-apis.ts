import { addDays } from '@arts-events/domain/time';
import { textAt } from '../json-path';
import type { JsonRecipe } from '../json-recipe';

export const libraryOfCongress: JsonRecipe = {
  id: 'library-of-congress',
  request: {
    address: /loc\.gov\/events\//,
    query: (today) => ({ fo: 'json', c: '100', dates: `${today}/${addDays(today, 120)}` }),
  },
  items: 'content.results|results',
  marker: 'item.event_start_time_local',
  title: 'title',
  start: ['item.event_start_time_local|date'],
  url: 'url',
  image: 'image_url',
  description: 'description',
  genres: 'item.categories',
  place: 'item.campus',
  next: 'pagination.next',
};

/** Posts come newest first, so the first hundred hold what is still to come. */
export const womenInTheArts: JsonRecipe = {
  id: 'women-in-the-arts',
  request: { address: /nmwa\.org\/wp-json\/wp\/v2\/event/, query: () => ({ per_page: '100' }) },
  items: '',
  marker: 'acf.event_start_date',
  title: 'title.rendered',
  start: ['acf.event_start_date', 'acf.start_time'],
  uid: 'id',
  url: 'link',
  image: 'event_image|acf.featured_image_large.url',
  description: 'acf.subheading',
  isFree: 'acf.free_event',
};

export const holocaustMuseum: JsonRecipe = {
  id: 'holocaust-museum',
  items: 'data.c_eventStatus=live.c_isActive=true',
  marker: 'c_startDate',
  title: 'c_event_pubtitle|c_event_title',
  start: ['c_startDate'],
  end: 'c_endDate',
  uid: 'id|c_eventId',
  // The list is served from another host than the museum's pages.
  link: (item) => textAt(item, 'external_url') ?? 'https://www.ushmm.org/online-calendar',
  image: 'media_url',
  genres: 'c_event_category',
  place: 'c_locationName',
  address: ['location.c_address_city', 'location.state_abbr'],
  isOnline: 'type=online',
};
