import type { TimePrecision } from '@arts-events/domain/records';

/** Where a source says that a listing happens. */
export interface ListedPlace {
  name?: string;
  address?: string;
  lat?: number;
  lon?: number;
  /** The platform's own id for the place, such as a Ticketmaster venue id. */
  externalId?: string;
}

/** One entry as its source gives it, in plain text, before it is cleaned, placed or classified. */
export interface Listing {
  /** As published: it may still say "SOLD OUT" or "CANCELLED". */
  title: string;
  /** Local midnight unless the precision is `exact`. The show's time, where doors are also given. */
  startsAt: Date;
  /** Exclusive, and of the last occurrence: an all-day listing ends at the next local midnight. */
  endsAt?: Date;
  /** Every start, in order, where there are several. */
  occurrences?: Date[];
  timePrecision: TimePrecision;
  /** For "Through May 17": `startsAt` is then only the day on which the page was read. */
  isStartUnknown?: boolean;
  /** The source's own id. It is unique only within that source, and a series may share one. */
  uid?: string;
  /** Absolute, http(s). */
  url?: string;
  imageUrl?: string;
  description?: string;
  priceText?: string;
  /** Set only where the source has a field that says so. */
  isFree?: boolean;
  /** The source's own genres and categories, in its own words. */
  genres?: string[];
  /** Named by a field of the source, such as a line-up or support acts. */
  performers?: string[];
  place?: ListedPlace;
  isOnline?: boolean;
  isCancelled?: boolean;
  isSoldOut?: boolean;
}
