import type { HtmlRecipe } from '../html-recipe';

export const seeTickets: HtmlRecipe = {
  id: 'see-tickets',
  marker: '.seetickets-list-event-container',
  cards: '.seetickets-list-event-container',
  title: 'p.title, .event-title',
  when: ['p.date, .event-date', '.see-showtime'],
  price: '.price',
  genres: '.genre',
  place: { select: '.venue', pattern: /^\s*(?:at )?(.+)/ },
};
