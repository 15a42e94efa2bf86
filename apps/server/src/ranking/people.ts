import type { Taste } from '@arts-events/domain/ranking/taste';
import type { Preferences } from '@arts-events/domain/records';
import type { CatalogSnapshot } from '../catalog/snapshot';
import type { Database } from '../db/database';
import { defaultPreferences, readPreferencesOf } from '../preferences/queries';
import { readReactionKindsOf } from '../reactions/queries';
import { withEvents } from '../reactions/with-events';

export interface Person {
  preferences: Preferences;
  /** What `outlook.rank` takes. */
  taste: Taste;
}

/** Read afresh each time, so a reaction counts at once in every process. Ask for hundreds at most. */
export async function loadPeople(
  db: Database,
  snapshot: CatalogSnapshot,
  userIds: readonly string[],
): Promise<Map<string, Person>> {
  if (userIds.length === 0) return new Map();
  const saved = await readPreferencesOf(db, userIds);
  const reactions = await readReactionKindsOf(db, userIds);
  return new Map(
    userIds.map((userId) => {
      const preferences = saved.get(userId) ?? defaultPreferences(userId);
      const taste = {
        stated: preferences,
        reactions: withEvents(reactions.get(userId) ?? [], snapshot),
      };
      return [userId, { preferences, taste }];
    }),
  );
}
