import type { FeedResponse } from '../api';
import type { EventSummary } from '../records';

/** Each event of a feed page once. */
export function eventsInFeed({ days, runs }: Pick<FeedResponse, 'days' | 'runs'>): EventSummary[] {
  const events = [...days.flatMap((day) => day.events.map(({ event }) => event)), ...runs];
  return [...new Map(events.map((event) => [event.id, event])).values()];
}
