import { DAY_MS } from '@arts-events/domain/time';
import { readDateText, type Timing } from '../../dates/date-text';
import { type Entry, findingsOf } from '../entry';
import { htmlToText, inlineText } from '../html-text';
import { type JsonObject, textAt, textsAt } from '../json-path';
import { durationMsOf, readTiming } from '../machine-time';
import type { Reader } from '../page';
import type { ReadContext } from '../reader';
import { jsonLdEvents, microdataEvents } from './items';

/** Eventbrite marks a series up as one span, from its first meeting to its last. */
function isSeries(event: JsonObject): boolean {
  const msAt = (path: string) => Date.parse(textAt(event, path) ?? '');
  const isEventbrite = /\/\/[^/]*eventbrite\./.test(textAt(event, 'url') ?? '');
  return isEventbrite && msAt('endDate') - msAt('startDate') > 6 * DAY_MS;
}

function timingOf(event: JsonObject, context: ReadContext): Timing | null {
  const start = textAt(event, 'startDate') ?? '';
  const end = isSeries(event) ? undefined : textAt(event, 'endDate');
  const isRange = end !== undefined && end !== start && start.length <= 10;
  const timing =
    readTiming(start, end, context.timeZone, isRange) ?? readDateText(inlineText(start), context);
  const lengthMs = durationMsOf(textAt(event, 'duration'));
  if (timing?.timePrecision !== 'exact' || timing.endsAt || !lengthMs) return timing;
  return { ...timing, endsAt: new Date(+timing.startsAt + lengthMs) };
}

function priceOf(event: JsonObject): string | undefined {
  const written = ['price', 'lowPrice', 'highPrice'].flatMap((name) =>
    textsAt(event, `offers.${name}`),
  );
  const amounts = written
    .flatMap((text) => text.replaceAll(',', '').match(/\d+(\.\d+)?/g) ?? [])
    .map(Number);
  if (!amounts.length) return written[0];
  const currency = textAt(event, 'offers.priceCurrency') ?? 'USD';
  const range = new Set([
    amounts.reduce((a, b) => Math.min(a, b)),
    amounts.reduce((a, b) => Math.max(a, b)),
  ]);
  return [...range]
    .map(
      (amount) =>
        `${currency === 'USD' ? '$' : `${currency} `}${amount.toFixed(amount % 1 ? 2 : 0)}`,
    )
    .join('–');
}

function entryOf(event: JsonObject, siteName: string | undefined, context: ReadContext): Entry {
  const availability = textsAt(event, 'offers.availability');
  const street = ['streetAddress', 'addressLocality', 'addressRegion'].flatMap(
    (part) => textAt(event, `location.address.${part}`) ?? [],
  );
  const name = inlineText(textAt(event, 'name|workPresented.name') ?? '');
  return {
    title: name.replace(/ [—–|-] ([^—–|]+)$/, (suffix, tail) => (tail === siteName ? '' : suffix)),
    timing: timingOf(event, context),
    url: textAt(event, 'url|offers.url'),
    image: textAt(event, 'image.url|image.contentUrl|image'),
    // WordPress escapes the description's HTML once more.
    description: htmlToText(textAt(event, 'description') ?? '').replaceAll('\\n', '\n'),
    price: priceOf(event),
    status: textAt(event, 'eventStatus.@id|eventStatus'),
    genres: [
      ...textsAt(event, 'genre'),
      ...textsAt(event, '@type').flatMap(
        (type) =>
          /^(Music|Comedy|Theater|Dance|Screening|Exhibition|Literary)Event$/.exec(type)?.[1] ?? [],
      ),
    ],
    performers: textsAt(event, 'performer.name'),
    place: textAt(event, 'location.name|location'),
    address: street.join(', ') || textAt(event, 'location.address'),
    lat: textAt(event, 'location.geo.latitude'),
    lon: textAt(event, 'location.geo.longitude'),
    isFree: /^true$/i.test(textAt(event, 'isAccessibleForFree') ?? ''),
    isOnline: /OnlineEvent/.test(textAt(event, 'eventAttendanceMode') ?? ''),
    isSoldOut: availability.length > 0 && availability.every((state) => state.includes('SoldOut')),
  };
}

/** JSON-LD, microdata and RDFa, as on Eventbrite, DICE, Veezi and SeatEngine pages. */
export const schemaOrg: Reader = {
  id: 'schema-org',
  read(page, context) {
    if (!page.isHtml) return null;
    const events = [...jsonLdEvents(page.$), ...microdataEvents(page.$)];
    if (!events.length) return null;
    const siteName = page.$('meta[property="og:site_name"]').attr('content');
    const distinct = new Map<string, Entry>();
    for (const entry of events.map((event) => entryOf(event, siteName, context))) {
      const key = `${entry.title} ${entry.timing?.startsAt.getTime()}`;
      if (!distinct.has(key)) distinct.set(key, entry);
    }
    const hasMore = page.text.includes('"has_next_future_page":true') || undefined;
    return { ...findingsOf([...distinct.values()], page.url), hasMore };
  },
};
