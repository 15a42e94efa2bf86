/** What to make of the listings that an answer no longer holds. */
import { isDeepStrictEqual } from 'node:util';
import type { CalendarDate } from '@arts-events/domain/records';
import { addDays, dateAt, daysBetween } from '@arts-events/domain/time';
import { isSharpDrop, PATTERN_SIZE } from '../health/health';
import type { Listing } from '../listing';
import { endsBefore, type TrackedListing } from './tracked';

/** Truncations and botched updates are put right sooner than this. */
const PATIENCE_DAYS = 7;
/** However short a calendar's window is, it reaches this far ahead. */
const NEAR_DAYS = 14;

export interface Answer {
  listings: Listing[];
  today: CalendarDate;
  /** The day on which the source answered. In a replay it is the capture's. */
  answeredOn: CalendarDate;
  /** Were all of its pages read? */
  isComplete: boolean;
  /** Is it from the address and reader of the last answer that was believed? If not, it may be a redesign. */
  isSameFeed: boolean;
}

/** How many of the listings in this answer, and in the one before, are tracked. */
interface Sizes {
  count: number;
  earlierCount: number;
}

/**
 * A feed that is cut off loses its far end: the latest dates, or the nearest if it runs backward.
 * Pages that were not read may hold any date, unless the list runs in date order.
 */
function coverageOf({ listings, isComplete }: Answer): (listing: Listing) => boolean {
  const starts = listings.map(({ startsAt }) => +startsAt);
  const sorted = starts.toSorted((a, b) => a - b);
  const isInOrder = starts.length >= PATTERN_SIZE && isDeepStrictEqual(starts, sorted);
  if (!isComplete && !isInOrder) return () => false;
  const [first = Infinity, last = -Infinity] = [sorted[0], sorted.at(-1)];
  const runsBackward = first < last && isDeepStrictEqual(starts, sorted.toReversed());
  return ({ startsAt }) => +startsAt < last && (!runsBackward || +startsAt > first);
}

const isLongAbsent = ({ absence }: TrackedListing, { isSameFeed, answeredOn }: Answer) =>
  isSameFeed && absence !== undefined && daysBetween(absence.since, answeredOn) >= PATIENCE_DAYS;

/**
 * Nothing later shows that a calendar's last listing was withdrawn rather than cut off. It was if
 * its day draws near and it stays away, though the answer has shrunk and so has room for it.
 */
function isOverdue(one: TrackedListing, answer: Answer, { count }: Sizes): boolean {
  const earlierCount = one.absence?.earlierCount ?? 0;
  return (
    isLongAbsent(one, answer) &&
    daysBetween(answer.today, dateAt(one.listing.startsAt)) <= NEAR_DAYS &&
    count < earlierCount &&
    (count > 0 || earlierCount < PATTERN_SIZE)
  );
}

/** A drop that lasts, while the same feed goes on listing other events, is the calendar's new size. */
export function hasDropped(present: TrackedListing[], absent: TrackedListing[], answer: Answer) {
  // Today's showings leave a feed as they pass, which is no drop.
  const isExpected = (one: TrackedListing) =>
    !one.isGone && !endsBefore(one.listing, addDays(answer.today, 1));
  const isAlive = answer.listings.some((listing) => !endsBefore(listing, answer.today));
  const isCovered = coverageOf(answer);
  const missing = absent
    .filter((one) => answer.isComplete || isCovered(one.listing))
    .filter((one) => isExpected(one) && !(isAlive && isLongAbsent(one, answer)));
  const expectedCount = missing.length + present.filter(isExpected).length;
  return isSharpDrop(missing.length, expectedCount);
}

function miss(tracked: TrackedListing, day: CalendarDate): TrackedListing {
  if (!tracked.missedOn) return { ...tracked, missedOn: day };
  return tracked.missedOn < day ? { ...tracked, isGone: true } : tracked;
}

/** Notes each coming listing's absence, and counts a miss where the answer should have held it. */
export function markAbsent(
  absent: TrackedListing[],
  answer: Answer,
  { isDrop, ...sizes }: Sizes & { isDrop: boolean },
): TrackedListing[] {
  const isCovered = coverageOf(answer);
  const absence = { since: answer.answeredOn, earlierCount: sizes.earlierCount };
  return absent.map((before) => {
    if (before.isGone || endsBefore(before.listing, answer.today)) return before;
    if (!answer.isComplete && !isCovered(before.listing)) return before;
    const one = before.absence ? before : { ...before, absence };
    const isMissed = !isDrop && (isCovered(one.listing) || isOverdue(one, answer, sizes));
    return isMissed ? miss(one, answer.answeredOn) : one;
  });
}
