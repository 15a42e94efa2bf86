import type { CalendarDate, Instant } from '@arts-events/domain/records';
import { lastDateOf, type Scheduled } from '@arts-events/domain/schedule';
import { instantOf } from '@arts-events/domain/time';
import type { Listing } from '../listing';

/** A past listing is kept this long, so that a run stays one run as its showings go by. */
export const PAST_LISTING_DAYS = 14;

interface Absence {
  since: CalendarDate;
  /** How many listings the answer before that day had. */
  earlierCount: number;
}

/** A listing as it is followed from one check of its source to the next. */
export interface TrackedListing {
  /** Ours, and unique within the source. It outlasts edits and changes of the source's own id. */
  id: string;
  listing: Listing;
  /** What its own page added. */
  detail?: Partial<Listing>;
  /** Has that page been read since the listing last changed? */
  isDetailCurrent?: boolean;
  /** When it appeared, if its source was in good health both before and then. */
  newsAt?: Instant;
  /** Set while whole answers lack it, whether or not they count as misses. */
  absence?: Absence;
  /** The first day on which a healthy check did not find it. */
  missedOn?: CalendarDate;
  /** It was missed again on a later day. */
  isGone?: boolean;
}

export function parseTracked(json: string): TrackedListing {
  const tracked = JSON.parse(json) as TrackedListing;
  for (const part of [tracked.listing, tracked.detail]) {
    if (part?.startsAt) part.startsAt = new Date(part.startsAt);
    if (part?.endsAt) part.endsAt = new Date(part.endsAt);
    if (part?.occurrences) part.occurrences = part.occurrences.map((start) => new Date(start));
  }
  return tracked;
}

/** The listing with its detail. An outdated page may fill gaps, but not overrule anything. */
export function fullListing({ listing, detail, isDetailCurrent }: TrackedListing): Listing {
  if (!detail) return listing;
  if (isDetailCurrent) return { ...listing, ...detail };
  const { description, imageUrl, priceText, genres, performers } = detail;
  return { description, imageUrl, priceText, genres, performers, ...listing };
}

export const startsOf = (listing: Listing): Date[] =>
  listing.occurrences?.length ? listing.occurrences : [listing.startsAt];

export function scheduleOf(listing: Listing): Scheduled {
  return {
    startsAt: instantOf(listing.startsAt),
    endsAt: listing.endsAt ? instantOf(listing.endsAt) : null,
    occurrences: startsOf(listing).map(instantOf),
    timePrecision: listing.timePrecision,
  };
}

export const endsBefore = (listing: Listing, date: CalendarDate): boolean =>
  lastDateOf(scheduleOf(listing)) < date;
