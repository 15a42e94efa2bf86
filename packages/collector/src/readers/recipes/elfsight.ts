import type { JsonRecipe } from '../json-recipe';

/** Only the first date of a repeating event is read. */
export const elfsight: JsonRecipe = {
  id: 'elfsight',
  items: 'data.widgets.*.data.settings.events',
  marker: 'start.date',
  title: 'name',
  start: ['start.date', 'start.time'],
  isAllDay: 'isAllDay',
  uid: 'id',
  url: 'buttonLink.value',
  image: 'image.url',
  description: 'description',
};
