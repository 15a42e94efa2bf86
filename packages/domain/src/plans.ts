/** What a person means to go to: calendar entries and likes. */
import type { CalendarDate, CalendarLink, EventSummary, Instant } from './records';
import { endOfOccurrence, isSpan, lastDateOf, nextDateOf, remainingOccurrences } from './schedule';
import {
  addDays,
  dateAt,
  datesFrom,
  daysBetween,
  instantOf,
  type Moment,
  msOf,
  zonedInstant,
} from './time';

/** A permanent exhibition would otherwise offer years of days. */
const MAX_VISIT_DAYS = 90;

/** What can go in a calendar: the coming showings, or an exhibition's days as local midnights. */
export function calendarChoices(event: EventSummary, now: Moment): Instant[] {
  if (event.status !== 'active') return [];
  if (!isSpan(event)) return remainingOccurrences(event, now);
  const first = nextDateOf(event, now);
  if (first === null) return [];
  const dayCount = Math.min(daysBetween(first, lastDateOf(event)) + 1, MAX_VISIT_DAYS);
  return datesFrom(first, dayCount).map((date) => instantOf(zonedInstant(date)));
}

export type EntryTime =
  | { isAllDay: false; startsAt: Instant; endsAt: Instant }
  /** `endDate` is exclusive. */
  | { isAllDay: true; startDate: CalendarDate; endDate: CalendarDate };

/** A visit, or a showing with no listed time, takes the whole day rather than an invented hour. */
export function entryTimeOf(event: EventSummary, occurrenceAt: Instant): EntryTime {
  if (event.timePrecision === 'exact' && !isSpan(event)) {
    const endsAt = instantOf(endOfOccurrence(event, occurrenceAt));
    return { isAllDay: false, startsAt: occurrenceAt, endsAt };
  }
  const startDate = dateAt(occurrenceAt);
  return { isAllDay: true, startDate, endDate: addDays(startDate, 1) };
}

export type CalendarChange = 'cancelled' | 'removed' | 'moved';

/** How the event no longer agrees with a coming calendar entry, or null if it still does. */
export function calendarChangeOf(
  event: EventSummary,
  occurrenceAt: Instant,
  now: Moment,
): CalendarChange | null {
  const date = dateAt(occurrenceAt);
  if (date < dateAt(now)) return null;
  if (event.status !== 'active') return event.status;
  const isStillOn = isSpan(event)
    ? date >= dateAt(event.startsAt) && date <= lastDateOf(event)
    : event.occurrences.includes(occurrenceAt);
  return isStillOn ? null : 'moved';
}

export interface Plan {
  event: EventSummary;
  date: CalendarDate;
  times: Instant[];
  isInCalendar: boolean;
}

type LinkedEvent = Pick<CalendarLink, 'occurrenceAt'> & { event: EventSummary };

const startsOn = (event: EventSummary, date: CalendarDate) =>
  event.occurrences.filter((occurrence) => dateAt(occurrence) === date);

/** Coming plans in time order: each calendar entry on its day, and other likes on their next. */
export function arrangePlans(liked: EventSummary[], links: LinkedEvent[], now: Moment): Plan[] {
  const plans = new Map<string, Plan>();
  for (const { event, occurrenceAt } of links) {
    const date = dateAt(occurrenceAt);
    if (date < dateAt(now)) continue;
    const key = `${event.id} ${date}`;
    const times = isSpan(event) ? [] : [...(plans.get(key)?.times ?? []), occurrenceAt].sort();
    plans.set(key, { event, date, times, isInCalendar: true });
  }
  const linkedIds = new Set([...plans.values()].map(({ event }) => event.id));
  for (const event of liked) {
    const date = linkedIds.has(event.id) ? null : nextDateOf(event, now);
    if (date)
      plans.set(event.id, { event, date, times: startsOn(event, date), isInCalendar: false });
  }
  const startMs = ({ date, times }: Plan) => msOf(times[0] ?? zonedInstant(date));
  return [...plans.values()].sort((a, b) => startMs(a) - startMs(b));
}
