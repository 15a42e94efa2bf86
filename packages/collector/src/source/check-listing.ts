import { DAY_MS } from '@arts-events/domain/time';
import type { Listing } from '../listing';
import { startsOf } from './tracked';

const MAX_OCCURRENCES = 2000;
const RECURRENCE_REACH_MS = 367 * DAY_MS;
const MAX_TITLE_LENGTH = 300;
const MAX_DESCRIPTION_LENGTH = 20_000;

const isReal = (date: Date) => date.getUTCFullYear() > 1800 && date.getUTCFullYear() < 2200;

export const withoutBlanks = <Fields extends object>(fields: Fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as Fields;

/** Where there are too many, the oldest past ones go first, and then the furthest ahead. */
function withinLimits(starts: number[], nowMs: number): number[] {
  const inReach = starts.filter(
    (start, index) => index === 0 || start <= nowMs + RECURRENCE_REACH_MS,
  );
  const pastCount = inReach.filter((start) => start < nowMs).length;
  const from = Math.min(pastCount, Math.max(0, inReach.length - MAX_OCCURRENCES));
  return inReach.slice(from, from + MAX_OCCURRENCES);
}

/** The listing within our limits, whichever reader made it. Throws if it cannot be an event. */
export function checkListing(listing: Listing, now: Date): Listing {
  if (!listing.title.trim()) throw new Error('it has no title');
  if (![listing.startsAt, ...startsOf(listing)].every(isReal))
    throw new Error('its date is not real');

  const starts = [...new Set(startsOf(listing).map(Number))].sort((a, b) => a - b);
  const kept = withinLimits(starts, +now);
  const lengthMs =
    listing.endsAt && isReal(listing.endsAt) ? +listing.endsAt - Math.max(...starts.slice(-1)) : 0;
  return withoutBlanks({
    ...listing,
    title: listing.title.slice(0, MAX_TITLE_LENGTH),
    description: listing.description?.slice(0, MAX_DESCRIPTION_LENGTH) || undefined,
    startsAt: new Date(Math.min(...kept)),
    endsAt: lengthMs > 0 ? new Date(Math.max(...kept) + lengthMs) : undefined,
    occurrences: kept.length > 1 ? kept.map((start) => new Date(start)) : undefined,
  });
}
