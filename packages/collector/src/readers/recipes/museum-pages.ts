import type { HtmlRecipe } from '../html-recipe';

const linkOf = (select: string) => ({ select, attribute: 'href' });
const PAGER = linkOf('a.c-pager__link--next');

export const MUSEUM_PAGES: HtmlRecipe[] = [
  {
    id: 'air-and-space',
    marker: 'article.c-image-teaser time[datetime]',
    cards: 'article.c-image-teaser:has(time)',
    title: '.c-image-teaser__title',
    start: { select: 'time:first-of-type', attribute: 'datetime' },
    end: { select: 'time + time', attribute: 'datetime' },
    when: ['time'],
    genres: '.l-media__content > p.font-accent',
    place: '.c-list li:not(:has(time))',
    next: PAGER,
  },
  {
    id: 'american-history',
    marker: '.c-card--teaser .c-card__end-date',
    cards: '.c-card--teaser',
    title: '.c-card__title',
    when: ['.c-card__end-date'],
    link: '.c-card__title a',
    place: '.c-card__location',
    next: PAGER,
  },
  {
    id: 'natural-history',
    marker: 'a.event-teaser .event-teaser__date',
    cards: 'a.event-teaser',
    title: '.event-teaser__title',
    when: ['.event-teaser__date'],
    // Other values are rooms, under names that do not read as rooms.
    place: { select: '.event-teaser__location', pattern: /^\s*(online|virtual)/i },
  },
  {
    id: 'african-american-history',
    marker: '.teaser--event .teaser__date',
    cards: '.teaser--event',
    title: '.teaser__title',
    when: ['.teaser__date'],
    link: '.teaser__title a',
  },
  {
    id: 'asian-art',
    marker: '.card-set .event-search__date',
    cards: '.card-set li:has(.event-search__date)',
    title: { select: '.card__title a', pattern: /^(.+?)(?:<span[^>]*>.*)?$/ },
    when: ['.event-search__date'],
    link: '.card__title a',
    genres: '.event-search__topic',
    next: linkOf('a.next.page-numbers'),
  },
  {
    id: 'phillips',
    marker: '.card time.card__date ~ .card__title',
    cards: '.card:has(time.card__date)',
    title: '.card__title',
    when: [{ select: 'time.card__date', attribute: 'datetime' }],
    link: '.card__title-link',
    genres: '.card__banner',
    price: 'hr + p',
    next: linkOf('a[rel=next]'),
  },
  {
    id: 'spy-museum',
    marker: '.event_item .event_date_month',
    cards: '.event_item',
    title: '.event_title',
    when: ['.event_date_month', '.event_date_day', '.event_time'],
    link: 'a.event_title_link',
    description: '.event_description',
  },
];
