import { foldText } from '@arts-events/domain/text';
import { dateAt } from '@arts-events/domain/time';
import type { CheerioAPI } from 'cheerio';
import { settlePhrases } from '../../dates/date-text';
import { isDayFirstIn } from '../../dates/phrase';
import type { Listing } from '../../listing';
import type { ReadContext, Reading } from '../reader';
import { completeDays } from './calendar';
import { chooseLists } from './choose';
import { detailsOf, indexOrnaments } from './details';
import { flatten, type TextLine } from './flatten';
import { joinFragments } from './fragments';
import { type Line, readLine } from './line';
import { nextPageOf } from './next-page';
import { withoutSideSections } from './sections';
import { whenOf } from './when';

export function linesOf(text: TextLine[], { now, timeZone }: ReadContext): Line[] {
  const isDayFirst = isDayFirstIn(timeZone);
  const lines = text.map((line, source) => readLine({ ...line, source }, isDayFirst));
  return completeDays(joinFragments(withoutSideSections(lines), isDayFirst), dateAt(now, timeZone));
}

/** Pages repeat entries, in a carousel or for small screens. The copy in the main list is kept. */
function withoutRepeats(listings: Listing[]): Listing[] {
  const seen = new Set<string>();
  return listings.filter(({ title, startsAt, timePrecision, endsAt, isStartUnknown }) => {
    const key = `${foldText(title)} ${+(isStartUnknown && endsAt ? endsAt : startsAt)} ${timePrecision}`;
    return !seen.has(key) && seen.add(key);
  });
}

/** Reads a page that has no event markup, by finding its repeated titles and the dates beside them. */
export function readPlainPage(
  $: CheerioAPI,
  url: string,
  context: ReadContext,
): Omit<Reading, 'reader'> {
  const flat = flatten($.root().children().toArray());
  const lines = linesOf(flat.lines, context);
  const page = { url, ornaments: indexOrnaments(flat.ornaments) };
  const listings = chooseLists(lines).flatMap((entries) => {
    const whens = entries.map((entry) => whenOf(lines, entry));
    const timings = settlePhrases(
      whens.map(({ phrase }) => phrase),
      context,
    );
    return entries.flatMap((entry, at) => {
      const { text, line } = entry.title;
      const isCut = (line.isDate || line.isTime) && !whens[at]?.isInTitle && line.box.heading > 0;
      const timing = timings[at];
      return timing
        ? [{ title: isCut ? line.text : text, ...timing, ...detailsOf(lines, entry, page) }]
        : [];
    });
  });
  const nextUrl = listings.length > 0 ? nextPageOf($, url) : undefined;
  return { listings: withoutRepeats(listings), nextUrl, problems: [] };
}
