import type { HtmlRecipe } from '../html-recipe';

export const afiSilver: HtmlRecipe = {
  id: 'afi-silver',
  marker: 'td[date] .single_movie',
  cards: 'td[date] .single_movie_wrapper',
  title: '.movie-detail',
  when: [{ within: 'td', attribute: 'date' }, '.movie_shows span'],
  image: '.single_movie_hover img',
  description: '.single_movie_hover p',
};
