import { textAt, valuesAt } from '../json-path';
import type { JsonRecipe } from '../json-recipe';

function nextMonth(data: unknown, url: URL): string | undefined {
  const [month, year] = [
    Number(url.searchParams.get('month')),
    Number(url.searchParams.get('year')),
  ];
  if (!month || !valuesAt(data, 'performancesByDateDisplay.*').length) return undefined;
  return `?month=${(month % 12) + 1}&year=${month === 12 ? year + 1 : year}`;
}

export const ovationTix: JsonRecipe = {
  id: 'ovationtix',
  request: {
    address: /api\.ovationtix\.com\/public\/calendar/,
    query: (today) => ({ month: String(Number(today.slice(5, 7))), year: today.slice(0, 4) }),
    headers: (url) => ({ clientId: /\((\d+)\)/.exec(url.pathname)?.[1] ?? '' }),
  },
  items: 'performancesByDateDisplay.*',
  marker: 'performanceId',
  emptyMarker: 'performancesByDateDisplay',
  title: 'productionName',
  // `performanceStart` is the wall-clock time encoded as if every venue were in the East.
  when: ['performanceDate', 'performanceTime'],
  uid: 'performanceId',
  link: (item, data) =>
    `https://ci.ovationtix.com/${textAt(data, 'clientId')}/production/${textAt(item, 'productionId')}`,
  next: nextMonth,
  image: 'productionLogoLink',
  description: 'productionDescription',
  isSoldOut: 'hasAvailableTickets=false.tixRemaining=0',
};
