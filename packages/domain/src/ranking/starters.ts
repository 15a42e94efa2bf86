import { featuresOf, type Rankable } from './features';

/**
 * Upcoming events as unlike each other as can be, for someone with no reactions to start from.
 * Each pick is the one that would teach about most of the other events, less what is covered already.
 */
export function pickStarters<Event extends Rankable>(
  events: readonly Event[],
  count: number,
): Event[] {
  const worth = new Map<string, number>();
  for (const event of events) {
    for (const term of featuresOf(event)) worth.set(term, (worth.get(term) ?? 0) + 1);
  }
  for (const [term, eventCount] of worth) worth.set(term, Math.log(eventCount));

  const worthOf = (event: Event) =>
    featuresOf(event).reduce((total, term) => total + (worth.get(term) ?? 0), 0);
  const picks = new Set<Event>();
  while (picks.size < Math.min(count, events.length)) {
    const { event } = events
      .filter((candidate) => !picks.has(candidate))
      .map((candidate) => ({ event: candidate, value: worthOf(candidate) }))
      .reduce((best, next) => (next.value > best.value ? next : best));
    picks.add(event);
    for (const term of featuresOf(event)) worth.set(term, Math.min(0, worth.get(term) ?? 0) - 1);
  }
  return [...picks];
}
