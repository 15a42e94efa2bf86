import type { HtmlRecipe } from '../html-recipe';

/** Filmbot home pages, as at Suns Cinema: the chosen day's times follow each film's card. */
export const filmbot: HtmlRecipe = {
  id: 'filmbot',
  marker: '#now-playing .show, .show .show__date',
  cards: '#now-playing .show, .show:has(.show__date)',
  title: 'h2, .show__title',
  when: [
    '.show__date',
    { within: '[data-type=now-playing]', select: 'a[data-selected=true]', attribute: 'data-date' },
    '+ .showtimes .showtime',
  ],
  description: '.show__description',
  soldOut: '+ .showtimes:has(.sold-out):not(:has(.showtime:not(.sold-out)))',
};
