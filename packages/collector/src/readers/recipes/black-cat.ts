import type { HtmlRecipe } from '../html-recipe';

export const blackCat: HtmlRecipe = {
  id: 'black-cat',
  marker: '#main-calendar .show-details',
  cards: '#main-calendar .show',
  title: '.headline',
  when: ['.date', '.show-text'],
  image: '.band-photo-sm img',
  description: '.support',
  status: '.show-text',
  soldOut: 'img[src*="sold"]',
};
