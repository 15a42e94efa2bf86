import type { HtmlRecipe } from '../html-recipe';

/** The WordPress plugin of venues that sell through Etix. */
export const rockhouse: HtmlRecipe = {
  id: 'rockhouse',
  marker: '.eventWrapper .singleEventDate',
  cards: '.eventWrapper',
  title: '.rhp-event__title--list, h2',
  when: ['.singleEventDate', '.eventDoorStartDate, .rhp-event__time-text--list'],
  price: '.eventCost',
  place: '.rhpVenueContent',
  status: '.eventCTA, .rhp-event-cta',
  next: { select: 'a.next', attribute: 'href' },
};
