import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { instantOf } from '@arts-events/domain/time';
import type { InferType } from 'yup';
import type { Catalog, CatalogVenue, Correction, Source } from './catalog';
import { type Entry, readEntries } from './catalog-file';
import { correctionSchema, neighborhoodSchema, sourceSchema, venueSchema } from './schemas';

export { CatalogError } from './catalog-file';

type Ids = ReadonlySet<string>;

const idsOf = (records: { id: string }[]): Ids => new Set(records.map(({ id }) => id));

function toVenue(
  { fields, fail }: Entry<InferType<typeof venueSchema>>,
  neighborhoodIds: Ids,
): CatalogVenue {
  const { neighborhood, address, website, ...rest } = fields;
  if (!neighborhoodIds.has(neighborhood)) fail(`neighborhoods.yaml has no "${neighborhood}"`);
  return { ...rest, neighborhoodId: neighborhood, addressText: address, sourceUrl: website };
}

function toSource(
  { fields, fail }: Entry<InferType<typeof sourceSchema>>,
  venueIds: Ids,
  readerIds: string[] | null,
): Source {
  const { venue, venues, role, mixed, skipTitles, ...rest } = fields;
  const served = [...new Set(venue === null ? venues : [venue, ...venues])];
  for (const id of served) if (!venueIds.has(id)) fail(`venues.yaml has no "${id}"`);
  if (readerIds && rest.reader !== null && !readerIds.includes(rest.reader)) {
    fail(`there is no reader "${rest.reader}"; the readers are ${readerIds.join(', ')}`);
  }
  return {
    ...rest,
    venueIds: served,
    homeVenueId: venue,
    role: role ?? (venue === null ? 'calendar' : 'venue'),
    isMixed: mixed,
    skipTitles: skipTitles === null ? null : new RegExp(skipTitles, 'i'),
  };
}

function toCorrection(
  { fields, fail }: Entry<InferType<typeof correctionSchema>>,
  venueIds: Ids,
): Correction {
  const set = { ...fields.set };
  if (set.venueId && !venueIds.has(set.venueId)) fail(`venues.yaml has no "${set.venueId}"`);
  if (!fields.remove && Object.keys(set).length === 0)
    fail('needs "remove: true" or fields under "set"');
  if (set.startsAt) set.startsAt = instantOf(set.startsAt);
  if (set.endsAt) set.endsAt = instantOf(set.endsAt);
  return { eventId: fields.id, remove: fields.remove, set };
}

/** Checking the sources' readers loads every one of them, which a process that only serves can spare. */
export async function loadCatalog(
  directory: string,
  { checksReaders = true } = {},
): Promise<Catalog> {
  const readerIds = checksReaders ? (await import('../readers/read')).READER_IDS : null;
  const path = (name: string) => join(directory, `${name}.yaml`);
  const neighborhoods = (await readEntries(path('neighborhoods'), neighborhoodSchema)).map(
    ({ fields }) => fields,
  );
  const neighborhoodIds = idsOf(neighborhoods);
  const venues = (await readEntries(path('venues'), venueSchema)).map((entry) =>
    toVenue(entry, neighborhoodIds),
  );
  const venueIds = idsOf(venues);
  const sources = await readEntries(path('sources'), sourceSchema);
  const corrections = existsSync(path('corrections'))
    ? await readEntries(path('corrections'), correctionSchema)
    : [];
  return {
    directory,
    neighborhoods,
    venues,
    sources: sources.map((entry) => toSource(entry, venueIds, readerIds)),
    corrections: corrections.map((entry) => toCorrection(entry, venueIds)),
  };
}
