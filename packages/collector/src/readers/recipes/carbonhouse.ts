import type { HtmlRecipe } from '../html-recipe';

export const carbonhouse: HtmlRecipe = {
  id: 'carbonhouse',
  marker: '.eventItem .date',
  cards: '.eventItem',
  title: '.title',
  when: ['.date', '.time'],
  performers: '.tagline',
  place: '.location',
  status: '.buttons',
};
