import type { EventSummary } from '@arts-events/domain/records';
import type { CatalogSnapshot } from '../catalog/snapshot';
import type { Database } from '../db/database';
import { loadPeople, type Person } from './people';

/** Null for a guest. */
export async function loadViewer(
  db: Database,
  snapshot: CatalogSnapshot,
  user: { id: string } | undefined,
): Promise<Person | null> {
  return (user && (await loadPeople(db, snapshot, [user.id])).get(user.id)) ?? null;
}

/** Hiding reaches everywhere, even the lists that blocks and avoided venues leave alone. */
export function notHiddenBy(viewer: Person | null): (event: EventSummary) => boolean {
  const hides = viewer?.taste.reactions.filter(({ kind }) => kind === 'hide');
  const hiddenIds = new Set(hides?.map(({ event }) => event.id));
  return ({ id }) => !hiddenIds.has(id);
}
