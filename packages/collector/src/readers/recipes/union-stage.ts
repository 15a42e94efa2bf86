import type { HtmlRecipe } from '../html-recipe';

const shared = {
  id: 'union-stage',
  hidden: '.w-condition-invisible',
  title: '.show-card-header',
  performers: '.info-header .dark-caps',
  place: '.show-info .truncate',
  status: '.message-tag',
  soldOut: '.event-tag.sold-out:not(.w-condition-invisible)',
};
const TIMES = '.show-info:has(.text-gap) > div';

export const unionStage: HtmlRecipe[] = [
  {
    ...shared,
    marker: '.show-template .text-gap',
    cards: 'html',
    isDetail: true,
    when: [
      { select: 'meta[name=description]', attribute: 'content', pattern: /^(.+?\d{4})/ },
      TIMES,
    ],
    image: '.uui-blogpost03_image-wrapper img',
    description: '.about-copy',
  },
  {
    ...shared,
    marker: '.show-item .show-card-link',
    cards: '.show-item',
    when: ['.date-tag > div', TIMES],
    link: 'a.show-card-link',
    image: '.show-image-wrapper img',
    next: { select: 'a.w-pagination-next', attribute: 'href' },
  },
];
