import type { HtmlRecipe } from '../html-recipe';

const inItem = (select: string) => ({ within: '.event-list-item', select });

/** The classic list: an act has one dated heading, or a group of times for each of its days. */
export const seatEngine: HtmlRecipe = {
  id: 'seatengine',
  marker: '.event-list-item .el-header',
  cards: '.event-times-group, .event-list-item:not(:has(.event-times-group))',
  title: inItem('.el-header'),
  when: ['h6', '.event-btn-inline'],
};
