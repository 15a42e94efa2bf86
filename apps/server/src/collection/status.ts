import type { Catalog } from '@arts-events/collector/catalog/catalog';
import type { Instant } from '@arts-events/domain/records';
import type { Database } from '../db/database';
import { whyOff } from './due';
import { readSummaries } from './sources';

/** Why there are no events. Ask only when there are none. */
export async function readEmptyReason(
  db: Database,
  { sources }: Catalog,
): Promise<'collecting' | 'unreachable'> {
  const summaries = await readSummaries(db);
  const hasUnchecked = sources.some((source) => !whyOff(source) && !summaries.has(source.id));
  const { input_version, made_from } = await db
    .selectFrom('publication')
    .selectAll()
    .executeTakeFirstOrThrow();
  const hasUnpublished = input_version > 0 && !made_from.startsWith(`${input_version} `);
  return hasUnchecked || hasUnpublished ? 'collecting' : 'unreachable';
}

/** When one of the venue's sources was last read with success. */
export async function readLastChecked(
  db: Database,
  { sources }: Catalog,
  venueId: string,
): Promise<Instant | null> {
  const ids = sources.filter(({ venueIds }) => venueIds.includes(venueId)).map(({ id }) => id);
  const summaries = [...(await readSummaries(db, ids)).values()];
  return (
    summaries
      .flatMap(({ health }) => health.lastSuccessAt ?? [])
      .sort()
      .at(-1) ?? null
  );
}
