import { NO_CHOICES } from '@arts-events/domain/filters';
import type { Category, Preferences } from '@arts-events/domain/records';
import { instantOf } from '@arts-events/domain/time';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { PreferencesRow } from '../db/tables/taste';
import { withUserLock } from '../db/user-lock';

interface StoredPreferences extends Preferences {
  removedTerms: string[];
}

/** What a person has before their first save. */
export const defaultPreferences = (userId: string): Preferences => ({
  userId,
  ...NO_CHOICES,
  tasteText: '',
  parsedBoosts: [],
  parsedBlocks: [],
  parseStatus: 'none',
  updatedAt: instantOf(0),
});

const listOf = <Item = string>(json: string) => JSON.parse(json) as Item[];

const fromRow = (row: PreferencesRow): Preferences => ({
  userId: row.user_id,
  categories: listOf<Category>(row.categories),
  neighborhoodIds: listOf(row.neighborhood_ids),
  followedVenueIds: listOf(row.followed_venue_ids),
  avoidedVenueIds: listOf(row.avoided_venue_ids),
  tasteText: row.taste_text,
  parsedBoosts: listOf(row.parsed_boosts),
  parsedBlocks: listOf(row.parsed_blocks),
  parseStatus: row.parse_status,
  updatedAt: row.updated_at,
});

const toRow = (stored: StoredPreferences): PreferencesRow => ({
  user_id: stored.userId,
  categories: JSON.stringify(stored.categories),
  neighborhood_ids: JSON.stringify(stored.neighborhoodIds),
  followed_venue_ids: JSON.stringify(stored.followedVenueIds),
  avoided_venue_ids: JSON.stringify(stored.avoidedVenueIds),
  taste_text: stored.tasteText,
  parsed_boosts: JSON.stringify(stored.parsedBoosts),
  parsed_blocks: JSON.stringify(stored.parsedBlocks),
  removed_terms: JSON.stringify(stored.removedTerms),
  parse_status: stored.parseStatus,
  updated_at: stored.updatedAt,
});

const readRows = (db: Database, userIds: readonly string[]) =>
  db.selectFrom('preferences').selectAll().where('user_id', 'in', userIds).execute();

export async function readPreferencesOf(
  db: Database,
  userIds: readonly string[],
): Promise<Map<string, Preferences>> {
  return new Map((await readRows(db, userIds)).map((row) => [row.user_id, fromRow(row)]));
}

export async function readPreferences(db: Database, userId: string): Promise<Preferences> {
  return (await readPreferencesOf(db, [userId])).get(userId) ?? defaultPreferences(userId);
}

export async function hasPreferences(db: Database, userId: string): Promise<boolean> {
  return (await readRows(db, [userId])).length > 0;
}

/** Reads and writes under the user's lock, so that no change undoes another. Null changes nothing. */
export function changePreferences(
  { db, clock }: Context,
  userId: string,
  change: (stored: StoredPreferences) => Partial<StoredPreferences> | null,
): Promise<Preferences> {
  return withUserLock(db, userId, async (transaction) => {
    const [saved] = await readRows(transaction, [userId]);
    const before = saved ? fromRow(saved) : defaultPreferences(userId);
    const stored = { ...before, removedTerms: saved ? listOf(saved.removed_terms) : [] };
    const changes = change(stored);
    if (!changes) return before;
    const row = toRow({ ...stored, ...changes, updatedAt: instantOf(clock()) });
    await transaction
      .insertInto('preferences')
      .values(row)
      .onConflict((existing) => existing.column('user_id').doUpdateSet(row))
      .execute();
    return fromRow(row);
  });
}

export async function readPendingUserIds(db: Database): Promise<string[]> {
  const rows = await db
    .selectFrom('preferences')
    .select('user_id')
    .where('parse_status', '=', 'pending')
    .execute();
  return rows.map((row) => row.user_id);
}
