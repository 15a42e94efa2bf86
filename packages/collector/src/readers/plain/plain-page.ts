import { foldText } from '@arts-events/domain/text';
import { dateAt } from '@arts-events/domain/time';
import type { CheerioAPI } from 'cheerio';
import { settlePhrases } from '../../dates/date-text';
import { isDayFirstIn } from '../../dates/phrase';
import { groupBy } from '../../group-by';
import type { Listing } from '../../listing';
import type { ReadContext, Reading } from '../reader';
import { completeDays } from './calendar';
import { chooseLists } from './choose';
import { detailsOf, withoutHiddenBadges } from './details';
import { flatten, type TextLine } from './flatten';
import { joinFragments } from './fragments';
import { type Line, readLine, withRulesBesideDays } from './line';
import { nextPageOf } from './next-page';
import { withSeasonYears } from './seasons';
import { withoutSideSections } from './sections';
import { titleTextOf, whenOf } from './when';

function linesOf(text: TextLine[], { now, timeZone }: ReadContext): Line[] {
  const isDayFirst = isDayFirstIn(timeZone);
  const lines = text.map((line, source) => readLine({ ...line, source }, isDayFirst));
  const whole = joinFragments(withoutSideSections(lines), isDayFirst);
  return withRulesBesideDays(withSeasonYears(completeDays(whole, dateAt(now, timeZone))));
}

/** Pages repeat entries, in a carousel or for small screens, often without their times. */
function withoutRepeats(listings: Listing[], timeZone: string): Listing[] {
  const dayKey = (title: string, day: Date) => `${foldText(title)} ${dateAt(day, timeZone)}`;
  const timedDays = new Set(
    listings
      .filter(({ timePrecision }) => timePrecision === 'exact')
      .flatMap(({ title, startsAt, occurrences = [startsAt] }) =>
        occurrences.map((start) => dayKey(title, start)),
      ),
  );
  const seen = new Set<string>();
  return listings.filter(({ title, startsAt, endsAt, timePrecision }) => {
    if (timePrecision === 'unknown' && timedDays.has(dayKey(title, startsAt))) return false;
    const key = `${foldText(title)} ${+(timePrecision === 'all-day' && endsAt ? endsAt : startsAt)}`;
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
  const page = { url, ornaments: groupBy(flat.ornaments, ({ at }) => at) };
  const listings = chooseLists(lines).flatMap((entries) => {
    const phrases = entries.map((entry) => whenOf(lines, entry));
    const timings = settlePhrases(phrases, context);
    const list = entries.flatMap((entry, at) => {
      const [phrase, timing] = [phrases[at], timings[at]];
      return phrase && timing
        ? [{ title: titleTextOf(entry, phrase), ...timing, ...detailsOf(lines, entry, page) }]
        : [];
    });
    return withoutHiddenBadges(list);
  });
  const nextUrl = listings.length > 0 ? nextPageOf($, url) : undefined;
  return { listings: withoutRepeats(listings, context.timeZone), nextUrl, problems: [] };
}
