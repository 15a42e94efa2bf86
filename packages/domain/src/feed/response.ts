import type { FeedResponse } from '../api';
import type { EventSummary, Instant } from '../records';

const usualFields = (startsAt: Instant) =>
  ({
    imageUrl: null,
    performers: [],
    priceText: null,
    isFree: false,
    isSoldOut: false,
    status: 'active',
    seriesKey: null,
    isLongRunning: false,
    timePrecision: 'exact',
    endsAt: null,
    occurrences: [startsAt],
  }) satisfies Partial<EventSummary>;

type UsualField = keyof ReturnType<typeof usualFields>;

/** A summary without the fields that have their usual values, which would be a third of a feed. */
export type FeedEvent = Omit<EventSummary, UsualField> & Partial<Pick<EventSummary, UsualField>>;

export function feedEventOf(event: EventSummary): FeedEvent {
  const slim: FeedEvent = { ...event };
  for (const [field, usual] of Object.entries(usualFields(event.startsAt))) {
    const isUsual = JSON.stringify(event[field as UsualField]) === JSON.stringify(usual);
    if (isUsual) Reflect.deleteProperty(slim, field);
  }
  return slim;
}

/** Each event of a feed page once, whole. */
export function eventsInFeed({ days, runs }: Pick<FeedResponse, 'days' | 'runs'>): EventSummary[] {
  const events = [...days.flatMap((day) => day.events.map(({ event }) => event)), ...runs];
  const unique = new Map(events.map((event) => [event.id, event])).values();
  return [...unique].map((event) => ({ ...usualFields(event.startsAt), ...event }));
}
