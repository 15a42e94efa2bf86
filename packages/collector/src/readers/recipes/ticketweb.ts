import type { HtmlRecipe } from '../html-recipe';

const shared = {
  id: 'ticketweb',
  title: '.tw-name',
  link: '.tw-name a',
  price: '.tw-price',
  place: '.tw-venue-name',
  performers: '.tw-attractions span',
  status: '.tw-buy-tix-btn',
  when: [
    '.tw-day-of-week',
    '.tw-event-date',
    '.tw-event-door-time-complete, .tw-event-time-complete',
  ],
};

/** The calendar's pop-ups, which hold every show, and then the paged list. */
export const ticketWeb: HtmlRecipe[] = [
  { ...shared, marker: '.tw-cal-event-popup', cards: '.tw-cal-event-popup' },
  {
    ...shared,
    marker: '.tw-section .tw-name',
    cards: '.tw-section',
    next: { select: '.tw-paginate .next a', attribute: 'href' },
  },
];
