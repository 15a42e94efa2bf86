import type { HtmlRecipe } from '../html-recipe';

const PAGE_SIZE = 12;

export const carbonhouse: HtmlRecipe = {
  id: 'carbonhouse',
  marker: '.eventItem .date',
  cards: '.eventItem',
  title: '.title',
  when: ['.date', '.time'],
  performers: '.tagline',
  place: '.location',
  status: '.buttons',
  more(url, cardCount) {
    const offset = Number(/events_ajax\/(\d+)/.exec(url.pathname)?.[1] ?? 0) + cardCount;
    return cardCount === PAGE_SIZE
      ? `/events/events_ajax/${offset}?per_page=${PAGE_SIZE}`
      : undefined;
  },
};
