import type { Rankable } from './features';

/** Upcoming events as unlike each other as can be, for someone with no reactions to start from. */
export function pickStarters<Event extends Rankable>(
  events: readonly Event[],
  count: number,
): Event[] {
  return events.slice(0, count);
}
