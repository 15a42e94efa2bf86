import type { Category } from '@arts-events/domain/records';
import type { Catalog, Source } from '../catalog/catalog';
import { classify } from '../classify/classify';
import type { Listing } from '../listing';
import { cleanListing } from '../normalize/clean';
import { createPlacer } from '../place/place';
import { createLocator } from './whereabouts';

/** A listing that is cleaned, placed and classified. */
export interface Prepared {
  listing: Listing;
  venueId: string;
  category: Category;
  tags: string[];
  performers: string[];
  isFree: boolean;
}

/** Answers null for what is skipped, online, at no venue of the catalog, or not an arts event. */
export type Preparer = (listing: Listing, source: Source) => Prepared | null;

export function createPreparer(catalog: Pick<Catalog, 'venues'>): Preparer {
  const locate = createLocator(catalog.venues, createPlacer(catalog));
  return (published, source) => {
    const cleaned = cleanListing(published);
    if ([published, cleaned].some(({ title }) => source.skipTitles?.test(title))) return null;
    const { title, venue } = locate(published, cleaned, source);
    if (!title || !venue) return null;
    const listing = { ...cleaned, title };
    const genres = [...(source.genres ?? []), ...(listing.genres ?? [])];
    const { category, ...found } = classify({ ...listing, genres }, venue, {
      isMixed: source.isMixed,
    });
    return category === 'not-arts' ? null : { listing, venueId: venue.id, category, ...found };
  };
}
