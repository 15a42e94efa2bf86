import type { EventSummary } from '@arts-events/domain/records';
import type { CatalogSnapshot } from '../catalog/snapshot';

/**
 * Joins reactions, oldest first, to their events. Where two events that a person reacted to have
 * since been merged, the later reaction stands.
 */
export function withEvents<Saved extends { eventId: string }>(
  reactions: readonly Saved[],
  snapshot: CatalogSnapshot,
): (Saved & { event: EventSummary })[] {
  const byEvent = new Map<string, Saved & { event: EventSummary }>();
  for (const reaction of reactions) {
    const event = snapshot.event(reaction.eventId);
    if (!event) continue;
    byEvent.delete(event.id);
    byEvent.set(event.id, { ...reaction, eventId: event.id, event });
  }
  return [...byEvent.values()];
}
