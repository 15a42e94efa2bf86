import type { HtmlRecipe } from '../html-recipe';
import { monthAfter } from './paging';

/** It gives each production's company and its first and last day, but no curtain times. */
export const theatreWashington: HtmlRecipe = {
  id: 'theatre-washington',
  marker: '.node--type-production .subtitle time',
  cards: '.node--type-production',
  title: '.title',
  when: ['.subtitle'],
  description: '.summary',
  place: '.category',
  next: { select: 'a[rel=next]', attribute: 'href' },
};

const DAY_CELL = 'td[data-calendar-view-day]';
const inCell = (part: string) => ({ within: DAY_CELL, attribute: `data-calendar-view-${part}` });

export const clarice: HtmlRecipe = {
  id: 'clarice',
  marker: `${DAY_CELL} .event-calendar-item__title`,
  cards: `${DAY_CELL} .calendar-view-day__row`,
  title: '.event-calendar-item__title',
  when: [
    { parts: [inCell('month'), inCell('day'), inCell('year')], separator: '/' },
    '.event-result-card__date-time',
  ],
  link: '.event-calendar-item__title a',
  next: { select: '.pager__next a, .pager__item--next a', attribute: 'href' },
};

export const glenEcho: HtmlRecipe = {
  id: 'glen-echo',
  request: {
    address: /glenechopark\.org\/events-calendar\/?$/,
    month: (today) => today.slice(0, 7).replace('-', ''),
  },
  marker: '.calendar-box a[href*="/event-detail/"]',
  cards: '.calendar-box',
  title: 'strong a[href*="/event-detail/"]',
  // The `datetime` attribute is broken, and a card with no hours goes straight to its blurb.
  when: ['time:first-of-type', { select: 'div + p', pattern: /^\s*(\d[^|<]{0,30})/ }],
  link: 'a[href*="/event-detail/"]',
  more: monthAfter,
};

/** The Webflow grid of clubs that sell through Opendate. Each site numbers the same classes anew. */
export const opendate: HtmlRecipe = {
  id: 'opendate',
  marker: '.w-dyn-item[class*=uui-layout88_item] h3',
  cards: '.w-dyn-item[class*=uui-layout88_item]',
  hidden: '.w-condition-invisible',
  title: 'h3',
  when: [
    '[class^=event-month]',
    '[class^=event-day]',
    '.heading-date',
    '[class^=event-time], .heading-time',
  ],
  image: 'img:not(.event-tag)',
  performers: '.supports-line',
  genres: '.genre',
  soldOut: 'img.event-tag[src*="Sold" i]:not(.w-condition-invisible)',
};
