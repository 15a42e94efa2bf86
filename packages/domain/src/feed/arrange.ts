import { boundsOf, eventFilter, type NeighborhoodOf } from '../filters';
import { orderByMatch } from '../ranking/order';
import type { Match, Ranking } from '../ranking/ranker';
import type { CalendarDate, Choices, EventSummary, Filter, Instant } from '../records';
import { isSpan } from '../schedule';
import { dateAt, type Moment, msOf } from '../time';
import type { ScheduledDay, Showing } from './days';

export interface FeedEntry {
  event: EventSummary;
  /** That day's starts that are not over. Empty on the later days of an exhibition or festival. */
  times: Instant[];
  /** Null for a guest. */
  match: Match | null;
}

export interface FeedDay {
  date: CalendarDate;
  /** Band by band, best first; for a guest, in time order. */
  events: FeedEntry[];
  runningNow: FeedEntry[];
}

export interface FeedView {
  now: Moment;
  filter: Filter;
  /** `NO_CHOICES` for a guest, and for the map, which ignores Places' neighborhoods. */
  places: Pick<Choices, 'neighborhoodIds' | 'followedVenueIds'>;
  neighborhoodOf: NeighborhoodOf;
  /** Null for a guest. */
  ranking: Ranking | null;
}

/** The times still to be shown, or null if nothing is left of the showing. */
function remainingTimes(
  { event, times, endsMs }: Showing,
  nowMs: number,
  fromMs: number,
): Instant[] | null {
  const isEarly = fromMs > -Infinity && event.timePrecision === 'exact' && !isSpan(event);
  if (!isEarly && (endsMs[0] ?? 0) > nowMs) return times;
  const left = times.filter(
    (time, at) => (endsMs[at] ?? 0) > nowMs && (!isEarly || msOf(time) >= fromMs),
  );
  return left.length > 0 ? left : null;
}

/** Turns scheduled days into what one person sees. Past days and empty days are left out. */
export function arrangeDays(days: readonly ScheduledDay[], view: FeedView): FeedDay[] {
  const { filter, ranking } = view;
  const [nowMs, today] = [msOf(view.now), dateAt(view.now)];
  const range = filter.dateRange ? boundsOf(filter.dateRange, today) : undefined;
  const isWanted = eventFilter(filter, view.places, view.neighborhoodOf);

  function arrange({ date, showings }: ScheduledDay): FeedDay {
    const [events, runningNow]: [FeedEntry[], FeedEntry[]] = [[], []];
    const fromMs = date === range?.first ? range.fromMs : -Infinity;
    const isWhole = date > today && fromMs === -Infinity;
    for (const showing of showings) {
      const { event } = showing;
      const times =
        isWanted(event) && (isWhole ? showing.times : remainingTimes(showing, nowMs, fromMs));
      if (!times) continue;
      const match = ranking?.match(event) ?? null;
      if (!match?.exclusion)
        (event.isLongRunning ? runningNow : events).push({ event, times, match });
    }
    return ranking
      ? { date, events: orderByMatch(events), runningNow: orderByMatch(runningNow) }
      : { date, events, runningNow };
  }

  return days
    .filter(({ date }) => date >= today && (!range || (date >= range.first && date <= range.last)))
    .map(arrange)
    .filter((day) => day.events.length + day.runningNow.length > 0);
}
