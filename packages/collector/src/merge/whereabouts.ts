/** Venues often say in a title, and nowhere else, that a show is not where it is listed. */
import { foldText } from '@arts-events/domain/text';
import type { CatalogVenue, Source } from '../catalog/catalog';
import type { Listing } from '../listing';
import type { Placer } from '../place/place';

const NOT_AT = /[([*]+ ?not (?:at|@) (?:the )?([^()[\]*]{3,60})[)\]*]+[ :–—-]*/i;
const MOVED_TO = /\bmoved to ([^|,()[\]*–—!]{3,60}?)(?= ?(?:[|,()[\]*–—!]|: | - |$))/i;

const isCalled = (venue: CatalogVenue, words: string) =>
  [venue.name, ...venue.aliases].some((name) =>
    ` ${foldText(name)} `.includes(` ${foldText(words)} `),
  );

/**
 * The venue that a listing is really at, and its title without the notice. `published` still has
 * the notices that cleaning took out of `listing`.
 */
export function createLocator(venues: CatalogVenue[], place: Placer) {
  return (published: Listing, listing: Listing, source: Source) => {
    const [notice, denied] = NOT_AT.exec(listing.title) ?? [];
    const ruledOut = denied ? venues.filter((venue) => isCalled(venue, denied)) : [];
    const title =
      notice && ruledOut.length > 0 ? listing.title.replace(notice, '').trim() : listing.title;

    // Words that cleaning left in the title are the show's name, as in "We Moved to Vienna".
    const name = MOVED_TO.test(title) ? undefined : MOVED_TO.exec(published.title)?.[1];
    const moved = name && place({ ...listing, place: { name } }, { ...source, homeVenueId: null });
    const venue = moved || place(listing, source);
    return { title, venue: venue && !ruledOut.includes(venue) ? venue : null };
  };
}
