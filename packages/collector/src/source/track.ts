import { isDeepStrictEqual } from 'node:util';
import type { CalendarDate, Instant } from '@arts-events/domain/records';
import { addDays } from '@arts-events/domain/time';
import { takeId } from '../digest';
import { isSharpDrop } from '../health/health';
import type { Listing } from '../listing';
import { recognize } from './recognize';
import { endsBefore, PAST_LISTING_DAYS, type TrackedListing } from './tracked';

export interface Check {
  listings: Listing[];
  today: CalendarDate;
  /** The day on which the source answered. In a replay it is the capture's. */
  answeredOn: CalendarDate;
  /** Were all of its pages read? */
  isComplete: boolean;
  /** Null if new listings are not news, as on a first import. */
  newsAt: Instant | null;
}

export interface Tracking {
  tracked: TrackedListing[];
  /** What each listing just read is tracked as. Past ones that were never tracked are absent. */
  found: Map<Listing, TrackedListing>;
  hasDropped: boolean;
}

function revise(before: TrackedListing, read: Listing): TrackedListing {
  const listing = read.isStartUnknown ? { ...read, startsAt: before.listing.startsAt } : read;
  // The comparison is of stored forms, which hold no undefined fields.
  const isSame =
    listing === before.listing ||
    isDeepStrictEqual(storedForm(listing), storedForm(before.listing));
  const { id, detail, newsAt, isDetailCurrent } = before;
  return isSame
    ? { id, listing: before.listing, newsAt, detail, isDetailCurrent }
    : { id, listing, newsAt, detail };
}

const storedForm = (listing: Listing): unknown => JSON.parse(JSON.stringify(listing));

/** A feed that is cut off loses its far end: the latest dates, or the nearest if it runs backward. */
function coverageOf(listings: Listing[]): (listing: Listing) => boolean {
  const starts = listings.map(({ startsAt }) => +startsAt);
  const sorted = starts.toSorted((a, b) => a - b);
  const [first = Infinity, last = -Infinity] = [sorted[0], sorted.at(-1)];
  const runsBackward = first < last && isDeepStrictEqual(starts, sorted.toReversed());
  return ({ startsAt }) => +startsAt < last && (!runsBackward || +startsAt > first);
}

function miss(tracked: TrackedListing, day: CalendarDate): TrackedListing {
  if (!tracked.missedOn) return { ...tracked, missedOn: day };
  return tracked.missedOn < day ? { ...tracked, isGone: true } : tracked;
}

/** Brings a source's tracked listings up to date with what one check read. */
export function track(previous: TrackedListing[], check: Check): Tracking {
  const { today, listings } = check;
  const oldest = addDays(today, -PAST_LISTING_DAYS);
  const kept = previous.filter(({ listing }) => !endsBefore(listing, oldest));
  const recent = listings.filter((listing) => !endsBefore(listing, oldest));
  const pairs = recognize(recent, kept, today);

  const recognized = new Set(pairs.values());
  const isExpected = (one: TrackedListing) => !one.isGone && !endsBefore(one.listing, today);
  // Today's showings leave a feed as they pass, which is no drop.
  const expected = kept.filter((one) => !one.isGone && !endsBefore(one.listing, addDays(today, 1)));
  const missingCount = expected.filter((one) => !recognized.has(one)).length;
  const hasDropped = check.isComplete && isSharpDrop(missingCount, expected.length);
  const newsAt = hasDropped ? undefined : (check.newsAt ?? undefined);

  const ids = new Set(previous.map(({ id }) => id));
  const found = new Map<Listing, TrackedListing>();
  for (const listing of recent) {
    const before = pairs.get(listing);
    if (before) found.set(listing, revise(before, listing));
    else if (!endsBefore(listing, today)) {
      const id = takeId(`${listing.uid} ${listing.title} ${+listing.startsAt}`, ids);
      found.set(listing, { id, listing, newsAt });
    }
  }

  const isCovered = coverageOf(listings);
  const countsMisses = check.isComplete && !hasDropped;
  const absent = kept
    .filter((one) => !recognized.has(one))
    .map((one) =>
      countsMisses && isExpected(one) && isCovered(one.listing) ? miss(one, check.answeredOn) : one,
    );
  return { tracked: [...found.values(), ...absent], found, hasDropped };
}
