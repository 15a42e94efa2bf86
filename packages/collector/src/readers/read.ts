import { dateAt } from '@arts-events/domain/time';
import type { Listing } from '../listing';
import { isNotFound, refusalOf } from './blocked';
import { detailsOf } from './entry';
import { type Findings, Page } from './page';
import { readPlainPage } from './plain/plain-page';
import {
  BlockedError,
  type ReadContext,
  type Reading,
  type SourceResponse,
  UnreadableError,
} from './reader';
import { READERS } from './registry';

const PLAIN = 'plain';
const MARKUP = 'schema-org';
const FEW_LISTINGS = 5;
const FEEDS = ['ical', 'rss'];

export const READER_IDS = [...new Set(READERS.map(({ id }) => id)), PLAIN];

/** Adds the date window and page size that a platform needs, unless the address has its own. */
export function firstRequest(
  address: string,
  readerId: string | null,
  context: ReadContext,
): { url: string; headers?: Record<string, string> } {
  const url = new URL(address.replace(/^webcal:/, 'https:'));
  const reader = READERS.find(
    ({ id, request }) => request && (id === readerId || request.address.test(url.href)),
  );
  const today = dateAt(context.now, context.timeZone);
  const query = reader?.request?.query?.(today) ?? {};
  if (reader?.request?.month && reader.request.address.test(url.href))
    url.pathname = `${url.pathname.replace(/\/$/, '')}/${reader.request.month(today)}`;
  for (const [name, value] of Object.entries(query)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, value);
  }
  return { url: url.href, headers: reader?.request?.headers?.(url) };
}

function readKnown(page: Page, context: ReadContext, readerId?: string | null): Reading | null {
  let empty: Reading | null = null;
  for (const reader of READERS.toSorted(
    (a, b) => Number(b.id === readerId) - Number(a.id === readerId),
  )) {
    const findings = reader.read(page, context);
    if (!findings) continue;
    const reading = { reader: reader.id, ...findings };
    if (findings.listings.length || FEEDS.includes(reader.id)) return reading;
    empty ??= reading;
  }
  return empty;
}

function throwIfRefused(page: Page): void {
  const refusal = refusalOf(page);
  if (refusal) throw new BlockedError(`The site answered "${refusal}" in place of its listings.`);
}

const countComing = ({ listings }: Findings, { now }: ReadContext) =>
  listings.filter(({ startsAt, endsAt }) => (endsAt ?? startsAt) >= now).length;

/** Markup that is stale, or covers little of the page, is filled in from what the page shows. */
function withPlainPage(marked: Reading, page: Page, context: ReadContext): Reading {
  const coming = countComing(marked, context);
  if (coming >= FEW_LISTINGS) return marked;
  const plain = readPlainPage(page.$, page.url, context);
  if (countComing(plain, context) < Math.max(FEW_LISTINGS, 3 * coming)) return marked;
  const key = ({ title, startsAt }: Listing) =>
    `${title.toLowerCase()} ${dateAt(startsAt, context.timeZone)}`;
  const known = new Set(marked.listings.map(key));
  const others = plain.listings.filter((listing) => !known.has(key(listing)));
  return { ...plain, reader: PLAIN, listings: [...marked.listings, ...others] };
}

function readPage(page: Page, context: ReadContext, readerId?: string | null): Reading {
  const known = readKnown(page, context, readerId);
  if (known?.listings.length)
    return known.reader === MARKUP ? withPlainPage(known, page, context) : known;
  if (known && (!page.isHtml || FEEDS.includes(known.reader))) return known;
  if (Array.isArray(page.json) && !page.json.length)
    return { reader: readerId ?? PLAIN, listings: [], problems: [] };
  if (!page.text.trim()) throw new UnreadableError(`The answer from ${page.url} is empty.`);
  if (!page.isHtml) throw new UnreadableError(`No reader knows the format of ${page.url}.`);
  throwIfRefused(page);
  if (isNotFound(page))
    return { reader: PLAIN, listings: [], problems: ['The page was not found.'] };
  const plain = readPlainPage(page.$, page.url, context);
  return known && !plain.listings.length ? known : { reader: PLAIN, ...plain };
}

/** Reads with the named reader if it fits, else with the first that does, else as a plain page. */
export function readResponse(
  response: SourceResponse,
  context: ReadContext,
  readerId?: string | null,
): Reading {
  try {
    return readPage(new Page(response), context, readerId);
  } catch (error) {
    if (error instanceof RangeError && error.message.includes('call stack'))
      throw new UnreadableError('The response is nested too deeply.');
    throw error;
  }
}

/** What an event's own page adds to its listing: from a recipe, schema.org markup or meta tags. */
export function readDetail(
  response: SourceResponse,
  listing: Listing,
  context: ReadContext,
): Partial<Listing> {
  const page = new Page(response);
  if (!page.isHtml) return {};
  const dayOf = ({ startsAt }: Listing) => dateAt(startsAt, context.timeZone);
  const found = readKnown(page, context)?.listings ?? [];
  if (!found.length) throwIfRefused(page);
  if (isNotFound(page)) return {};
  const meta = (name: string) =>
    page.$(`meta[property="${name}"], meta[name="${name}"]`).attr('content');
  const tags = detailsOf(
    {
      timing: null,
      description: meta('og:description') ?? meta('description'),
      image: meta('og:image'),
    },
    page.url,
  );
  // The page may also list other events, whose facts must not be taken for this one's.
  const own = found.length === 1 ? found : found.filter(({ title }) => title === listing.title);
  const sameDay = own.filter((one) => dayOf(one) === dayOf(listing));
  const { description, imageUrl, priceText } = { ...tags, ...(sameDay[0] ?? own[0]) };
  const timed = sameDay.length === 1 && !listing.occurrences ? sameDay[0] : undefined;
  return {
    ...(description && { description }),
    ...(imageUrl && { imageUrl }),
    ...(priceText && { priceText }),
    ...(timed?.timePrecision === 'exact' &&
      listing.timePrecision === 'unknown' && { startsAt: timed.startsAt, timePrecision: 'exact' }),
  };
}
