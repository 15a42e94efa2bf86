import type { HtmlRecipe } from '../html-recipe';

/** I.M.P.'s rooms: 9:30 Club, The Anthem, and the design that the Lincoln and The Atlantis share. */
export const imp: HtmlRecipe[] = [
  {
    id: 'imp',
    marker: 'article.list-view-item .doors',
    cards: 'article.list-view-item:has(.dates)',
    title: '.event-name',
    when: ['.dates', '.doors'],
    performers: '.supports',
    description: '.event-summary',
    status: '.ticket-price',
  },
  {
    id: 'imp',
    marker: '.event .event__content .event__date',
    cards: '.event:has(.event__date)',
    title: 'h3',
    when: ['.event__date', { select: '.event__content p', pattern: /(Doors:[^<]+)/ }],
    performers: 'h4',
    status: '.event__tickets',
  },
  {
    id: 'imp',
    marker: '.event-list-item .list-item-content .item-date',
    cards: '.event-list-item',
    title: '.item-title',
    when: ['.item-date', '.item-subtitle, .item-time'],
    performers: '.item-supporting',
    description: '.item-info',
    status: '.list-item-cta',
  },
];
