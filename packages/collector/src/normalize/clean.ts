import type { Listing } from '../listing';
import { cleanDescription } from './description';
import { priceLabel } from './price';
import { cleanTitle } from './title';

/** Makes a listing fit to show. Notices in its title, such as "SOLD OUT", become its state. */
export function cleanListing(listing: Listing): Listing {
  const { title, isCancelled, isSoldOut } = cleanTitle(listing.title);
  const description = cleanDescription(listing.description ?? '');
  const priceText = listing.priceText ?? '';
  return {
    ...listing,
    title,
    description: description && description !== listing.title ? description : undefined,
    priceText: priceLabel(priceText),
    isCancelled: isCancelled || listing.isCancelled,
    isSoldOut:
      isSoldOut || /^\W*sold[ -]?out\W*$/i.test(priceText.slice(0, 20)) || listing.isSoldOut,
  };
}
