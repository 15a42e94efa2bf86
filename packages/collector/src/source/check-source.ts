import { type Clock, dateAt, instantOf } from '@arts-events/domain/time';
import type { CatalogVenue, Source } from '../catalog/catalog';
import { describeError, failedAs, FetchError, type Network } from '../fetch/network';
import { afterFailure, afterSuccess, flagsOf, wasSound } from '../health/health';
import type { Listing } from '../listing';
import type { Preparer } from '../merge/prepare';
import { addDetails } from './details';
import { findAndReadFeed } from './find-feed';
import type { FeedReading, PageReader } from './pages';
import { entryDigestOf, type SourceState } from './state';
import { track } from './track';
import { endsBefore, fullListing, type TrackedListing } from './tracked';

export interface Collector {
  network: Network;
  clock: Clock;
  venues: CatalogVenue[];
  prepare: Preparer;
  /** Read every page again, even one that has not changed. */
  isRefresh: boolean;
}

export interface Stored {
  state: SourceState | null;
  tracked: TrackedListing[];
}

export interface Checked extends Stored {
  state: SourceState;
  parsedPageCount: number;
}

function pageReaderFor(
  source: Source,
  { state, tracked }: Stored,
  collector: Collector,
): PageReader {
  const byId = new Map(tracked.map(({ id, listing }) => [id, listing]));
  // An ailing source is read afresh, so that a repaired reader takes effect at once.
  const isReusable =
    !collector.isRefresh &&
    state?.entryDigest === entryDigestOf(source) &&
    state.health.flags.every((flag) => flag === 'partial');
  return {
    fetch: collector.network(source),
    now: collector.clock(),
    remembered: isReusable ? state.pages : [],
    listingsOf: (page) => page.listingIds.flatMap((id) => byId.get(id) ?? []),
  };
}

function willBePublished(listing: Listing, source: Source, prepare: Preparer): boolean {
  try {
    return prepare(listing, source) !== null;
  } catch {
    // Publishing meets the same error, and names the listing.
    return false;
  }
}

async function absorb(
  source: Source,
  { feed, pages, cutShort }: FeedReading,
  { state, tracked: previous }: Stored,
  collector: Collector,
): Promise<Checked> {
  const { clock, prepare } = collector;
  const today = dateAt(clock());
  const lastRead = { url: feed.url, reader: pages[0]?.memory.reader ?? null };
  const isSameFeed = state?.lastRead?.url === feed.url && state.lastRead.reader === lastRead.reader;
  const isCutAlike = cutShort !== null && pages.length === state?.pages.length;
  const { tracked, found, hasDropped } = track(previous, {
    listings: pages.flatMap((page) => page.listings),
    today,
    answeredOn: dateAt(pages[0]?.fetchedAt ?? clock()),
    isComplete: cutShort === null,
    isSameFeed,
    earlierCount: state?.pages.flatMap((page) => page.listingIds).length ?? 0,
    newsAt: isSameFeed && wasSound(state.health, isCutAlike) ? instantOf(clock()) : null,
  });

  const upcoming = [...found.values()].filter(({ listing }) => !endsBefore(listing, today));
  const parsedPageCount = pages.filter((page) => page.wasParsed).length;
  const details = await addDetails(upcoming, {
    fetch: collector.network(source),
    clock,
    pageUrls: [feed.url, ...pages.map(({ memory }) => memory.url)],
    isWanted: (listing) => willBePublished(listing, source, prepare),
  });

  const listings = upcoming.map(fullListing);
  const health = afterSuccess(clock(), {
    flags: flagsOf(listings, source, { hasDropped, isPartial: cutShort !== null }),
    listingCount: listings.length,
    problems: [
      ...(cutShort ? [`Page ${pages.length + 1} was not read: ${describeError(cutShort)}`] : []),
      ...pages.flatMap(({ memory }) => memory.problems),
      ...details.problems,
    ],
    retryAt: (cutShort instanceof FetchError ? cutShort.retryAt : null) ?? details.retryAt,
  });
  const isBelieved = !hasDropped && found.size > 0;
  const isListed = source.evidence !== 'discovered' && feed.url === source.url;
  return {
    tracked,
    parsedPageCount,
    state: {
      entryDigest: entryDigestOf(source),
      discovered: isListed ? null : feed,
      lastRead: isBelieved ? lastRead : (state?.lastRead ?? lastRead),
      health,
      pages: pages.map(({ memory, listings }) => ({
        ...memory,
        listingIds: listings.flatMap((listing) => found.get(listing)?.id ?? []),
      })),
    },
  };
}

/**
 * Checks one source and answers what should now be stored for it, or null if a replay has no
 * capture of it. A failure changes its health and nothing else.
 */
export async function checkSource(
  source: Source,
  stored: Stored,
  collector: Collector,
): Promise<Checked | null> {
  const { state } = stored;
  const entryDigest = entryDigestOf(source);
  const kept =
    state?.entryDigest === entryDigest ? state : { discovered: null, lastRead: null, pages: [] };
  try {
    const reader = pageReaderFor(source, stored, collector);
    const reading = await findAndReadFeed(source, kept.discovered, collector.venues, reader);
    return await absorb(source, reading, stored, collector);
  } catch (error) {
    if (failedAs(error, 'not-captured')) return null;
    const health = afterFailure(collector.clock(), error, state?.health);
    return { tracked: stored.tracked, parsedPageCount: 0, state: { ...kept, entryDigest, health } };
  }
}
