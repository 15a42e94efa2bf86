import type { CalendarDate, EventSummary, Instant } from '../records';
import { endOfOccurrence, isSpan, lastDateOf } from '../schedule';
import { dateAt, datesFrom, msOf } from '../time';

/** One event on one day. A matinee and an evening show are one showing with two times. */
export interface Showing<Event extends EventSummary = EventSummary> {
  event: Event;
  /** That day's starts. Empty on the later days of an exhibition or festival. */
  times: Instant[];
  /** When each of `times` is over, or for a span the one moment that it closes. */
  endsMs: number[];
}

export interface ScheduledDay<Event extends EventSummary = EventSummary> {
  date: CalendarDate;
  /** In time order, with those that have no time last. */
  showings: Showing<Event>[];
}

function startMs({ event, times: [first] }: Showing): number {
  return event.timePrecision === 'exact' && first ? msOf(first) : Number.MAX_SAFE_INTEGER;
}

/** Lays active events out over New York days. The result is the same for everyone, so keep it. */
export function scheduleDays<Event extends EventSummary>(
  events: Iterable<Event>,
  from: CalendarDate,
  dayCount: number,
): ScheduledDay<Event>[] {
  const days = new Map(
    datesFrom(from, dayCount).map((date): [string, Showing<Event>[]] => [date, []]),
  );
  for (const event of events) {
    if (event.status !== 'active') continue;
    if (isSpan(event)) {
      const [first, last] = [dateAt(event.startsAt), lastDateOf(event)];
      const endsMs = [endOfOccurrence(event, event.startsAt)];
      for (const [date, showings] of days) {
        if (date < first || date > last) continue;
        showings.push({ event, times: date === first ? [event.startsAt] : [], endsMs });
      }
      continue;
    }
    for (const occurrence of event.occurrences) {
      const showings = days.get(dateAt(occurrence));
      if (!showings) continue;
      let showing = showings.at(-1);
      if (showing?.event !== event) showings.push((showing = { event, times: [], endsMs: [] }));
      showing.times.push(occurrence);
      showing.endsMs.push(endOfOccurrence(event, occurrence));
    }
  }
  return [...days].map(([date, showings]) => ({
    date,
    showings: showings
      .map((showing) => ({ showing, ms: startMs(showing) }))
      .sort((a, b) => a.ms - b.ms || (a.showing.event.id < b.showing.event.id ? -1 : 1))
      .map(({ showing }) => showing),
  }));
}

/** Each event of these days once. */
export function eventsOn<Event extends EventSummary>(days: ScheduledDay<Event>[]): Event[] {
  return [...new Set(days.flatMap(({ showings }) => showings.map(({ event }) => event)))];
}
