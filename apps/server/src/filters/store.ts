import { randomUUID } from 'node:crypto';
import type { Category, SavedFilter } from '@arts-events/domain/records';
import { savedFilterRefusal } from '@arts-events/domain/saved-filters';
import type { SavedFilterInput } from '@arts-events/domain/schemas';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { SavedFiltersTable } from '../db/tables/accounts';
import { withUserLock } from '../db/user-lock';
import { HttpError } from '../errors';
import { assertKnown } from '../places/assert-known';

const toFilter = (row: SavedFiltersTable): SavedFilter => ({
  id: row.id,
  userId: row.user_id,
  name: row.name,
  categories: JSON.parse(row.categories) as Category[],
  neighborhoodIds: JSON.parse(row.neighborhood_ids) as string[],
  freeOnly: row.free_only === 1,
  dateRange: row.date_range,
  isDefault: row.is_default === 1,
});

const toColumns = (input: SavedFilterInput) => ({
  name: input.name,
  categories: JSON.stringify([...new Set(input.categories)]),
  neighborhood_ids: JSON.stringify([...new Set(input.neighborhoodIds)]),
  free_only: Number(input.freeOnly),
  date_range: input.dateRange,
  is_default: Number(input.isDefault),
});

const rowsOf = (db: Database, userId: string) =>
  db.selectFrom('saved_filters').selectAll().where('user_id', '=', userId).orderBy('position');

/** Oldest first. */
export async function listSavedFilters(db: Database, userId: string): Promise<SavedFilter[]> {
  return (await rowsOf(db, userId).execute()).map(toFilter);
}

export async function findSavedFilter(
  db: Database,
  userId: string,
  id: string,
): Promise<SavedFilter | undefined> {
  const row = await rowsOf(db, userId).where('id', '=', id).executeTakeFirst();
  return row && toFilter(row);
}

/** A filter that already has this id is replaced, or else kept and answered as it is. */
export function saveFilter(
  { db, catalog }: Context,
  userId: string,
  { id = randomUUID(), ...input }: SavedFilterInput,
  ifExists: 'replace' | 'keep',
): Promise<SavedFilter> {
  return withUserLock(db, userId, async (transaction) => {
    const saved = await rowsOf(transaction, userId).execute();
    const existing = saved.find((row) => row.id === id);
    if (existing && ifExists === 'keep') return toFilter(existing);
    const refusal = savedFilterRefusal({ id, name: input.name }, saved);
    if (refusal) throw new HttpError(409, refusal);
    // A neighborhood that has left the catalog must not stop its filter from being renamed.
    const savedIds = existing ? toFilter(existing).neighborhoodIds : [];
    const addedIds = input.neighborhoodIds.filter((one) => !savedIds.includes(one));
    assertKnown(catalog.places, 'neighborhood', addedIds);

    if (input.isDefault) {
      await transaction
        .updateTable('saved_filters')
        .set({ is_default: 0 })
        .where('user_id', '=', userId)
        .execute();
    }
    const columns = toColumns(input);
    const row = await transaction
      .insertInto('saved_filters')
      .values({ user_id: userId, id, position: (saved.at(-1)?.position ?? 0) + 1, ...columns })
      .onConflict((conflict) => conflict.columns(['user_id', 'id']).doUpdateSet(columns))
      .returningAll()
      .executeTakeFirstOrThrow();
    return toFilter(row);
  });
}

export async function deleteSavedFilter(db: Database, userId: string, id: string): Promise<void> {
  await db.deleteFrom('saved_filters').where('user_id', '=', userId).where('id', '=', id).execute();
}
