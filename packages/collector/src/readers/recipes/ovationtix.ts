import type { JsonRecipe } from '../json-recipe';

export const ovationTix: JsonRecipe = {
  id: 'ovationtix',
  items: 'performancesByDateDisplay.*',
  marker: 'performanceId',
  emptyMarker: 'performancesByDateDisplay',
  title: 'productionName',
  // `performanceStart` is the wall-clock time encoded as if every venue were in the East.
  when: ['performanceDate', 'performanceTime'],
  uid: 'performanceId',
  image: 'productionLogoLink',
  description: 'productionDescription',
  isSoldOut: 'hasAvailableTickets=false.tixRemaining=0',
};
