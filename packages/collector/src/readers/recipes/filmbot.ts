import type { HtmlRecipe } from '../html-recipe';
import { isObject, textAt, valuesAt } from '../json-path';
import type { JsonRecipe } from '../json-recipe';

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

export const filmbotJson: JsonRecipe = {
  id: 'filmbot',
  reshape(data) {
    const movies = new Map(valuesAt(data, 'movies').map((one) => [textAt(one, 'movie_id'), one]));
    return valuesAt(data, 'showtimes')
      .filter(isObject)
      .map((showtime) => ({ ...showtime, movie: movies.get(textAt(showtime, 'movie_id')) }));
  },
  items: '',
  marker: 'movie.movie_name',
  title: 'movie.movie_name',
  start: ['datetime'],
  url: 'purchase_url',
};
