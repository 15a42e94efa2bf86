import { REGION_ZONE } from '@arts-events/domain/time';
import type { CatalogVenue, Source } from '../catalog/catalog';
import { discoverFeed } from '../discover/discover';
import { isLoopback } from '../fetch/guard';
import { failedAs, type FetchError } from '../fetch/network';
import { UnreadableError } from '../readers/reader';
import { type FeedReading, type PageReader, readFeed } from './pages';
import type { Feed } from './state';

/** A block or an outage says nothing of where the listings are, so neither starts a search. */
const hasMoved = (error: unknown) => failedAs(error, 'gone') || error instanceof UnreadableError;

const isEmpty = ({ pages }: FeedReading) => pages.every(({ listings }) => listings.length === 0);

function websiteOf(source: Source, venues: CatalogVenue[]): string | undefined {
  if (source.evidence === 'discovered') return source.url;
  if (isLoopback(source.url)) return new URL('/', source.url).href;
  return venues.find((venue) => venue.id === source.homeVenueId)?.sourceUrl;
}

async function discover(website: string, reader: PageReader): Promise<Feed | null> {
  // Fetched here so that a site which is down or refuses us is reported as that.
  const home = await reader.fetch({ url: website });
  let refusal: FetchError | undefined;
  async function get(url: string, headers?: Record<string, string>) {
    try {
      return url === website ? home : await reader.fetch({ url, headers });
    } catch (error) {
      if (failedAs(error, 'blocked', 'busy')) refusal ??= error;
      throw error;
    }
  }
  const found = await discoverFeed(website, get, { now: home.fetchedAt, timeZone: REGION_ZONE });
  // A search carries on past a refused page, but if it finds nothing, that refusal is the reason.
  if (!found && refusal) throw refusal;
  return found;
}

/** Reads the catalog's feed, or else the one found before, or else looks for one on the website. */
export async function findAndReadFeed(
  source: Source,
  discovered: Feed | null,
  venues: CatalogVenue[],
  reader: PageReader,
): Promise<FeedReading> {
  const isKnown = source.evidence !== 'discovered';
  const listed = isKnown ? { url: source.url, reader: source.reader } : null;
  let empty: FeedReading | undefined;
  let failure: unknown;
  for (const feed of [listed, discovered]) {
    if (!feed) continue;
    try {
      const reading = await readFeed(feed, reader);
      if (feed === listed || !isEmpty(reading)) return reading;
      empty = reading;
    } catch (error) {
      if (!hasMoved(error)) throw error;
      failure ??= error;
    }
  }

  const website = websiteOf(source, venues);
  try {
    const found = website ? await discover(website, reader) : null;
    if (!found) throw new UnreadableError(`No listings were found on ${website}`);
    return await readFeed(found, reader);
  } catch (error) {
    if (empty) return empty;
    throw isKnown ? failure : error;
  }
}
