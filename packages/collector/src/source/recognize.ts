import type { CalendarDate } from '@arts-events/domain/records';
import { foldText } from '@arts-events/domain/text';
import { dateAt } from '@arts-events/domain/time';
import { groupBy } from '../group-by';
import type { Listing } from '../listing';
import { productionKey, titleSimilarity } from '../merge/same-event';
import { endsBefore, type TrackedListing } from './tracked';

const RELATED_TITLES = 0.5;
/** Larger groups are not searched pair by pair, which keeps the cost linear. */
const MAX_RIVALS = 30;

interface Clue {
  /** Listings that share a key may be the same. One that lacks a part has no key. */
  key(listing: Listing): (string | number | undefined)[];
  /** Is this enough to believe that a listing moved to another day? */
  allowsNewDate?: boolean;
  needsRelatedTitle?: boolean;
}

const title = (listing: Listing) => foldText(listing.title);
const place = (listing: Listing) => listing.place?.name ?? '';
const start = (listing: Listing) => (listing.isStartUnknown ? 'open' : +listing.startsAt);
const day = (listing: Listing) => (listing.isStartUnknown ? 'open' : dateAt(listing.startsAt));

/** Strongest first. Sources reuse, change and omit their ids, so none is trusted alone. */
const CLUES: Clue[] = [
  { key: (one) => [one.uid, title(one), start(one)] },
  { key: (one) => [title(one), start(one), place(one)] },
  { key: (one) => [one.uid, start(one)] },
  { key: (one) => [one.uid, day(one)], needsRelatedTitle: true },
  { key: (one) => [title(one), day(one), place(one)] },
  { key: (one) => [one.url, day(one)], needsRelatedTitle: true },
  { key: (one) => [start(one), place(one)], needsRelatedTitle: true },
  { key: (one) => [productionKey(one.title), day(one), place(one)] },
  { key: (one) => [day(one), place(one)], needsRelatedTitle: true },
  { key: (one) => [one.uid], allowsNewDate: true, needsRelatedTitle: true },
  { key: (one) => [one.url], allowsNewDate: true, needsRelatedTitle: true },
  { key: (one) => [title(one), place(one)], allowsNewDate: true },
];

function keyOf(clue: Clue, listing: Listing): string | null {
  const parts = clue.key(listing);
  return parts.includes(undefined) ? null : parts.join('\n');
}

function areRelated(a: Listing, b: Listing): boolean {
  const [one, other] = [`${title(a)} `, `${title(b)} `];
  return (
    one.startsWith(other) ||
    other.startsWith(one) ||
    titleSimilarity(a.title, b.title) >= RELATED_TITLES
  );
}

/** Finds, for each listing just read, the earlier listing that it is a new version of. */
export function recognize(
  listings: Listing[],
  previous: TrackedListing[],
  today: CalendarDate,
): Map<Listing, TrackedListing> {
  const pairs = new Map<Listing, TrackedListing>();
  const unpaired = new Set(previous);
  for (const clue of CLUES) {
    const waiting = listings.filter((listing) => !pairs.has(listing));
    if (waiting.length === 0 || unpaired.size === 0) break;
    // A date that has passed did not move: the same entry with a later date is the next of a series.
    const known = groupBy(
      [...unpaired].filter(({ listing }) => !clue.allowsNewDate || !endsBefore(listing, today)),
      ({ listing }) => keyOf(clue, listing),
    );
    // With several of one name, a lost date and a new one need not be the same showing.
    const all = clue.allowsNewDate ? groupBy(listings, (listing) => keyOf(clue, listing)) : null;
    for (const listing of waiting) {
      const key = keyOf(clue, listing);
      const rivals = key === null ? [] : (known.get(key) ?? []);
      if (all && (rivals.length > 1 || all.get(key)?.length !== 1)) continue;
      const match = rivals
        .slice(0, MAX_RIVALS)
        .find((rival) => !clue.needsRelatedTitle || areRelated(rival.listing, listing));
      if (!match) continue;
      pairs.set(listing, match);
      unpaired.delete(match);
      rivals.splice(rivals.indexOf(match), 1);
    }
  }
  return pairs;
}
