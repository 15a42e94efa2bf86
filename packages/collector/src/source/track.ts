import { isDeepStrictEqual } from 'node:util';
import type { Instant } from '@arts-events/domain/records';
import { addDays } from '@arts-events/domain/time';
import { takeId } from '../digest';
import type { Listing } from '../listing';
import { type Answer, hasDropped, markAbsent } from './absence';
import { recognize } from './recognize';
import { endsBefore, PAST_LISTING_DAYS, type TrackedListing } from './tracked';

export interface Check extends Answer {
  /** How many listings the source's last answer had. */
  earlierCount: number;
  /** Null if new listings are not news, as on a first import. */
  newsAt: Instant | null;
}

interface Tracking {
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

/** Brings a source's tracked listings up to date with what one check read. */
export function track(previous: TrackedListing[], check: Check): Tracking {
  const { today, listings } = check;
  const oldest = addDays(today, -PAST_LISTING_DAYS);
  const kept = previous.filter(({ listing }) => !endsBefore(listing, oldest));
  const recent = listings.filter((listing) => !endsBefore(listing, oldest));
  const pairs = recognize(recent, kept, today);

  const recognized = new Set(pairs.values());
  const absent = kept.filter((one) => !recognized.has(one));
  const isDrop = hasDropped([...recognized], absent, check);
  const newsAt = isDrop ? undefined : (check.newsAt ?? undefined);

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

  const sizes = { count: found.size, earlierCount: check.earlierCount };
  const tracked = [...found.values(), ...markAbsent(absent, check, { ...sizes, isDrop })];
  return { tracked, found, hasDropped: isDrop };
}
