import type { CheerioAPI } from 'cheerio';
import { readDateList } from '../../dates/date-text';
import type { ReadContext, Reading } from '../reader';

/** Reads a page that has no event markup. */
export function readPlainPage(
  $: CheerioAPI,
  url: string,
  context: ReadContext,
): Omit<Reading, 'reader'> {
  const cards = $('article')
    .toArray()
    .map((card) => $(card));
  const timings = readDateList(
    cards.map((card) => card.find('time').text()),
    context,
  );
  const listings = cards.flatMap((card, at) => {
    const [title, timing] = [card.find('h2, h3').first().text().trim(), timings[at]];
    return title && timing ? [{ title, url, ...timing }] : [];
  });
  return { listings, problems: [] };
}
