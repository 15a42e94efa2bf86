import { type Clock, MINUTE_MS, REGION_ZONE } from '@arts-events/domain/time';
import { describeError, failedAs, type Fetch, type Fetched, siteOf } from '../fetch/network';
import { groupBy } from '../group-by';
import type { Listing } from '../listing';
import { readDetail } from '../readers/read';
import { BlockedError } from '../readers/reader';
import { checkListing, withoutBlanks } from './check-listing';
import type { TrackedListing } from './tracked';

/** What is left over is read at the next check. */
const TIME_LIMIT_MS = MINUTE_MS;
const MAX_FAILURES = 3;
/** A site whose first few pages give no price is not asked for the rest. */
const PRICE_SAMPLE_SIZE = 3;

interface DetailReader {
  fetch: Fetch;
  clock: Clock;
  /** The listing pages, whose site is the only one that is asked for details. */
  pageUrls: string[];
  /** Will the listing become an event? */
  isWanted(listing: Listing): boolean;
}

const lacksEssentials = (listing: Listing) =>
  !listing.description || listing.timePrecision === 'unknown';
const lacksDetail = (listing: Listing) =>
  lacksEssentials(listing) || (!listing.priceText && !listing.isFree);

function detailOf(response: Fetched, listing: Listing): Partial<Listing> {
  const context = { now: response.fetchedAt, timeZone: REGION_ZONE };
  const read = readDetail(response, listing, context);
  // A page's own description is often only the site's blurb, so the listing's is not given up for a price.
  const detail = withoutBlanks(lacksEssentials(listing) ? read : { priceText: read.priceText });
  const checked = checkListing({ ...listing, ...detail }, response.fetchedAt);
  return Object.fromEntries(Object.entries(checked).filter(([field]) => field in detail));
}

function pagesToRead(tracked: TrackedListing[], { pageUrls, isWanted }: DetailReader) {
  const sites = new Set(pageUrls.map(siteOf));
  const ownPageOf = ({ listing: { url = '' } }: TrackedListing) => {
    const page = url.replace(/#.*/s, '');
    return URL.canParse(page) && sites.has(siteOf(page)) && !pageUrls.includes(page) ? page : null;
  };
  const due = tracked
    .filter(
      (one) =>
        !one.isDetailCurrent && lacksDetail(one.listing) && ownPageOf(one) && isWanted(one.listing),
    )
    .sort((a, b) => +a.listing.startsAt - +b.listing.startsAt);
  return groupBy(due, ownPageOf);
}

/**
 * Fills in the listings that lack a description, a time or a price from their own pages, soonest first.
 * Answers the problems met, and the error if the site asked us to wait.
 */
export async function addDetails(tracked: TrackedListing[], reader: DetailReader) {
  const deadline = +reader.clock() + TIME_LIMIT_MS;
  const problems: string[] = [];
  let [failures, triedCount, hasPrices] = [0, 0, false];
  for (const [url, sharers] of pagesToRead(tracked, reader)) {
    const isForPrice = !sharers.some(({ listing }) => lacksEssentials(listing));
    if (isForPrice && !hasPrices && triedCount + failures >= PRICE_SAMPLE_SIZE) {
      for (const one of sharers) one.isDetailCurrent = true;
      continue;
    }
    if (failures === MAX_FAILURES || +reader.clock() > deadline) break;
    if (url === null) continue;
    try {
      const response = await reader.fetch({ url });
      for (const one of sharers) one.detail = detailOf(response, one.listing);
      hasPrices ||= sharers.some(({ detail }) => detail?.priceText);
      failures = 0;
    } catch (error) {
      if (failedAs(error, 'not-captured')) continue;
      problems.push(
        `The page of "${sharers[0]?.listing.title}" was not read: ${describeError(error)}`,
      );
      if (failedAs(error, 'busy')) return { problems, retryAt: error.retryAt };
      if (failedAs(error, 'blocked', 'unreachable') || error instanceof BlockedError) {
        failures += 1;
        continue;
      }
      // Asking again would get the same answer, so the page counts as read.
      for (const one of sharers) delete one.detail;
    }
    triedCount += 1;
    for (const one of sharers) one.isDetailCurrent = true;
  }
  return { problems, retryAt: null };
}
