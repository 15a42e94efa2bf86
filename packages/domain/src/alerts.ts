import type { Alert } from './api';
import { formatShowing } from './display';
import { eventFilter, type NeighborhoodOf, NO_FILTER } from './filters';
import type { Match, Ranking } from './ranking/ranker';
import type { Choices, EventSummary, NotificationPrefs } from './records';
import { isSpan, remainingOccurrences } from './schedule';
import { clockTimeAt, dateAt, type Moment, msOf, zonedInstant } from './time';

export const ALERT_THRESHOLD = 0.8;

export type AlertSettings = Omit<NotificationPrefs, 'userId'>;

export const DEFAULT_ALERT_SETTINGS: AlertSettings = {
  enabled: true,
  dailyCap: 2,
  quietStart: '22:00',
  quietEnd: '08:00',
};

/** Quiet hours are New York time and may cross midnight. Equal times mean none. */
export function isQuietAt({ quietStart, quietEnd }: AlertSettings, now: Moment): boolean {
  const time = clockTimeAt(now);
  const [hasStarted, hasEnded] = [time >= quietStart, time >= quietEnd];
  return quietStart <= quietEnd ? hasStarted && !hasEnded : hasStarted || !hasEnded;
}

/** The cap counts the alerts since this New York midnight. */
export const capDayStart = (now: Moment): Date => zonedInstant(dateAt(now));

/** The front of the queue, as far as the day's cap still has room. */
export function fitUnderCap<Item>(
  queue: Item[],
  { dailyCap }: AlertSettings,
  used: number,
): Item[] {
  return queue.slice(0, Math.max(0, dailyCap - used));
}

/** The first showing that a person could still get to: one not begun, or a show that stays open. */
function nextShowing(event: EventSummary, now: Moment) {
  const canArriveLate = event.timePrecision !== 'exact' || isSpan(event);
  return remainingOccurrences(event, now).find((start) => canArriveLate || msOf(start) > msOf(now));
}

/** Is it worth an alert to anyone? */
export function isAlertable(event: EventSummary, now: Moment): boolean {
  return event.status === 'active' && nextShowing(event, now) !== undefined;
}

export interface AlertMatch {
  event: EventSummary;
  match: Match;
}

export interface AlertReader {
  ranking: Ranking;
  places: Pick<Choices, 'neighborhoodIds' | 'followedVenueIds'>;
}

/** The events that are news to this person and match strongly, best first. */
export function strongMatches(
  events: readonly EventSummary[],
  { ranking, places }: AlertReader,
  neighborhoodOf: NeighborhoodOf,
): AlertMatch[] {
  const isInPlaces = eventFilter(NO_FILTER, places, neighborhoodOf);
  return events
    .filter((event) => isInPlaces(event) && !ranking.reactionTo(event))
    .filter((event) => ranking.ceiling(event) >= ALERT_THRESHOLD)
    .map((event) => ({ event, match: ranking.match(event) }))
    .filter(({ match }) => match.exclusion === null && match.score >= ALERT_THRESHOLD)
    .sort(
      (a, b) =>
        b.match.score - a.match.score ||
        b.match.affinity - a.match.affinity ||
        msOf(a.event.startsAt) - msOf(b.event.startsAt),
    );
}

/** A new weekly series is one piece of news, however many dates it brings. */
export function firstOfEachSeries(matches: AlertMatch[]): AlertMatch[] {
  const firsts = new Map<string, AlertMatch>();
  for (const match of matches) {
    const key = match.event.seriesKey ?? match.event.id;
    if (!firsts.has(key)) firsts.set(key, match);
  }
  return [...firsts.values()];
}

export function alertText(
  event: EventSummary,
  venueName: string | undefined,
  now: Moment,
): Pick<Alert, 'title' | 'body'> {
  const when = formatShowing(event, nextShowing(event, now) ?? event.startsAt);
  return { title: event.title, body: venueName ? `${when} · ${venueName}` : when };
}
