import type { CalendarDate, EventSummary, Instant } from './records';
import {
  addDays,
  DAY_MS,
  dateAt,
  daysBetween,
  HOUR_MS,
  type Moment,
  msOf,
  zonedInstant,
} from './time';

export type Scheduled = Pick<EventSummary, 'startsAt' | 'endsAt' | 'occurrences' | 'timePrecision'>;

const ASSUMED_LENGTH_MS = 2 * HOUR_MS;
/** Ticket sellers give one night's show an end as late as the following night. */
const LONGEST_SHOWING_MS = 36 * HOUR_MS;
const CLOSING_SOON_DAYS = 7;

/** Wall-clock length, so that a week which gains an hour in November is still seven days. */
function lengthInDays(startsAt: Instant, endsAt: Instant): number {
  const sinceMidnight = (at: Instant) => (msOf(at) - +zonedInstant(dateAt(at))) / DAY_MS;
  return (
    daysBetween(dateAt(startsAt), dateAt(endsAt)) + sinceMidnight(endsAt) - sinceMidnight(startsAt)
  );
}

export function isLongRunning({ startsAt, endsAt, occurrences }: Scheduled): boolean {
  return occurrences.length > 7 || (endsAt !== null && lengthInDays(startsAt, endsAt) > 7);
}

/** Is it open on every day from its start to its end, as an exhibition or a festival is? */
export function isSpan({ startsAt, endsAt, occurrences, timePrecision }: Scheduled): boolean {
  if (endsAt === null || occurrences.length > 1) return false;
  if (timePrecision === 'exact') return msOf(endsAt) - msOf(startsAt) > LONGEST_SHOWING_MS;
  return dateAt(msOf(endsAt) - 1) > dateAt(startsAt);
}

const lastStart = (event: Scheduled): Instant => event.occurrences.at(-1) ?? event.startsAt;

/** The last day on which the event is listed. */
export function lastDateOf(event: Scheduled): CalendarDate {
  return dateAt(event.endsAt !== null && isSpan(event) ? msOf(event.endsAt) - 1 : lastStart(event));
}

/** When the showing that starts at `occurrence` is over. */
export function endOfOccurrence(event: Scheduled, occurrence: Instant): number {
  const statedMs = event.endsAt === null ? 0 : msOf(event.endsAt) - msOf(lastStart(event));
  if (statedMs > 0 && isSpan(event)) return msOf(occurrence) + statedMs;
  if (event.timePrecision !== 'exact') return +zonedInstant(addDays(dateAt(occurrence), 1));
  const isUsable = statedMs > 0 && statedMs <= LONGEST_SHOWING_MS;
  return msOf(occurrence) + (isUsable ? statedMs : ASSUMED_LENGTH_MS);
}

/** The showings that have not ended. */
export function remainingOccurrences(event: Scheduled, now: Moment): Instant[] {
  return event.occurrences.filter((occurrence) => endOfOccurrence(event, occurrence) > msOf(now));
}

/** The first day, today or later, on which the event is listed; null once it is over. */
export function nextDateOf(event: Scheduled, now: Moment): CalendarDate | null {
  const today = dateAt(now);
  const dates = remainingOccurrences(event, now).map((occurrence) => dateAt(occurrence));
  return dates.find((date) => date >= today) ?? (dates.length > 0 && isSpan(event) ? today : null);
}

export function isClosingSoon(event: Scheduled, date: CalendarDate): boolean {
  return daysBetween(date, lastDateOf(event)) < CLOSING_SOON_DAYS;
}
