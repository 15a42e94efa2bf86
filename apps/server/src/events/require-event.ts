import type { EventSummary } from '@arts-events/domain/records';
import type { LiveCatalog } from '../catalog/live-catalog';
import type { CatalogSnapshot } from '../catalog/snapshot';
import { HttpError } from '../errors';

export const noSuchEvent = () => new HttpError(404, 'We can’t find that event.');

/** Looks again before it refuses, since another process may have served a newer event. */
export async function requireEvent(
  catalog: LiveCatalog,
  id: string,
): Promise<{ event: EventSummary; snapshot: CatalogSnapshot }> {
  let snapshot = await catalog.current();
  if (!snapshot.event(id)) snapshot = await catalog.refresh();
  const event = snapshot.event(id);
  if (!event) throw noSuchEvent();
  return { event, snapshot };
}
