import type { Timing } from '../dates/date-text';
import type { ListedPlace, Listing } from '../listing';
import { htmlToText, inlineText } from './html-text';
import type { Findings } from './page';

/** A listing as its source writes it: any text may hold HTML, and links may be relative. */
export interface Entry {
  title?: string;
  timing: Timing | null;
  uid?: string;
  url?: string;
  image?: string;
  description?: string;
  price?: string;
  /** Words or a code, such as "Sold out" or "EventCancelled". */
  status?: string;
  genres?: string[];
  performers?: string[];
  place?: string;
  placeId?: string;
  address?: string;
  lat?: string;
  lon?: string;
  isFree?: boolean;
  isOnline?: boolean;
  isCancelled?: boolean;
  isSoldOut?: boolean;
}

export function absoluteUrl(link: string | undefined, base: string): string | undefined {
  if (!link?.trim() || link.startsWith('#') || !URL.canParse(link, base)) return undefined;
  const url = new URL(link, base);
  return /^https?:$/.test(url.protocol) ? url.href : undefined;
}

const line = (html = '') => inlineText(html) || undefined;
const coordinate = (text?: string) => (Number.isFinite(Number(text)) && Number(text)) || undefined;

function lines(texts: string[] = []): string[] | undefined {
  const distinct = [...new Set(texts.map(inlineText).filter(Boolean))];
  return distinct.length ? distinct : undefined;
}

function withoutGaps<T extends object>(fields: T): T {
  for (const [key, value] of Object.entries(fields)) {
    if (value === undefined) Reflect.deleteProperty(fields, key);
  }
  return fields;
}

function placeOf(entry: Entry): ListedPlace | undefined {
  const place = withoutGaps({
    name: line(entry.place),
    address: line(entry.address),
    lat: coordinate(entry.lat),
    lon: coordinate(entry.lon),
    externalId: entry.placeId,
  });
  return Object.keys(place).length ? place : undefined;
}

/** Everything but the title and the dates, in plain text. */
export function detailsOf(entry: Entry, base: string): Partial<Listing> {
  const status = entry.status ?? '';
  const place = placeOf(entry);
  const isOnline = entry.isOnline || /^(online|virtual|zoom)( event)?$/i.test(place?.name ?? '');
  return withoutGaps({
    uid: entry.uid,
    url: absoluteUrl(entry.url, base),
    imageUrl: absoluteUrl(entry.image, base),
    description: htmlToText(entry.description ?? '') || undefined,
    priceText: line(entry.price),
    genres: lines(entry.genres),
    performers: lines(entry.performers),
    place,
    isFree: entry.isFree || undefined,
    isOnline: isOnline || undefined,
    isCancelled: entry.isCancelled || /cancel|postponed/i.test(status) || undefined,
    isSoldOut: entry.isSoldOut || /sold.?out/i.test(status) || undefined,
  });
}

export function findingsOf(entries: Entry[], base: string, nextUrl?: string): Findings {
  const findings: Findings = { listings: [], problems: [], nextUrl: absoluteUrl(nextUrl, base) };
  for (const entry of entries) {
    const title = line(entry.title);
    if (!title)
      findings.problems.push(`An entry has no title (${entry.uid ?? entry.url ?? base}).`);
    else if (!entry.timing) findings.problems.push(`"${title}" has no date that can be read.`);
    else findings.listings.push({ title, ...withoutGaps(entry.timing), ...detailsOf(entry, base) });
  }
  return findings;
}
