import { inlineText } from '../html-text';
import { isObject, parseJson, textAt, valuesAt } from '../json-path';
import type { JsonRecipe } from '../json-recipe';
import type { Page } from '../page';
import { monthAfter } from './paging';

function calendarOptions(page: Page): unknown {
  if (!page.text.includes('fullCalendarView')) return undefined;
  const settings = parseJson(page.$('script[data-drupal-selector=drupal-settings-json]').text());
  return { calendar: parseJson(textAt(settings, 'fullCalendarView.calendar_options') ?? '') };
}

/** The shop or hall is the title's last part: "Author — Book — at The Wharf". */
function withPlaces(data: unknown) {
  return valuesAt(data, 'calendar.events')
    .filter(isObject)
    .map((event) => {
      const billed = inlineText(textAt(event, 'title') ?? '');
      const [, title = billed, place] = /^(.+?) ?[—–-] at ([^—–]+)$/i.exec(billed) ?? [];
      return { ...event, title, place };
    });
}

export const politicsAndProse: JsonRecipe = {
  id: 'politics-and-prose',
  request: {
    address: /politics-prose\.com\/events\/calendar\/?$/,
    month: (today) => today.slice(0, 7).replace('-', '/'),
  },
  embedded: calendarOptions,
  reshape: withPlaces,
  items: '',
  marker: 'eid',
  title: 'title',
  start: ['start'],
  end: 'end',
  isAllDay: 'allDay',
  uid: 'eid',
  url: 'url',
  description: 'des',
  place: 'place',
  next: (_, url) => monthAfter(url),
};
