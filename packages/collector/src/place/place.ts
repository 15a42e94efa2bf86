import { distanceMeters } from '@arts-events/domain/geo';
import { foldText } from '@arts-events/domain/text';
import type { Catalog, CatalogVenue, Source } from '../catalog/catalog';
import { siteOf } from '../fetch/network';
import type { ListedPlace, Listing } from '../listing';
import { nameKey, nameKeys, stateOf, streetKey } from './keys';

/** Further than this from a venue, a place with its name or street is a namesake in another town. */
const NAMESAKE_METERS = 3000;
const SAME_BUILDING_METERS = 40;

const ONLINE =
  /^(?:live )?(?:online|virtual|zoom|livestream|webinar|youtube|https?)\b(?!.*\bin person\b)/;
const MARKED_ONLINE = /\((?:online|virtual)(?: only)?\)/i;
const OFF_SITE = /\boff ?site\b/;
/** A room, or words that say nothing of where: neither makes an event off-site. */
const INSIDE =
  /\b(?:room|hall|galler(?:y|ies)|stage|mainstage|auditorium|theat(?:er|re)|cinema|screen|lobby|studio|floor|level|upstairs|downstairs|atrium|courtyard|gardens?|terrace|plaza|lawn|grounds|patio|rooftop|lounge|bar|cafe|shop|store|sanctuary|nave|classroom|ballroom|showroom|black ?box|pavilion|building|entrance|in person|on ?site|hybrid|tb[ad])\b|^(?:the )?(?:museum|library|main(?: campus)?)$|^washington\b/;

class VenueIndex {
  private readonly byKey = new Map<string, CatalogVenue[]>();

  constructor(venues: CatalogVenue[], keysOf: (venue: CatalogVenue) => (string | null)[]) {
    for (const venue of venues) {
      for (const key of new Set(keysOf(venue))) {
        if (key) this.byKey.set(key, [...(this.byKey.get(key) ?? []), venue]);
      }
    }
  }

  find(keys: (string | null | undefined)[]): CatalogVenue[] {
    return keys.flatMap((key) => this.byKey.get(key ?? '') ?? []);
  }
}

function metersFrom({ lat, lon }: ListedPlace, venue: CatalogVenue): number | null {
  return lat && lon ? distanceMeters({ lat, lon }, venue) : null;
}

/** Does an unrecognized place read as part of the source's own venue? */
function isInside({ name = '', address = '' }: ListedPlace, home: CatalogVenue): boolean {
  const words = foldText(name);
  if (OFF_SITE.test(words)) return false;
  const ownWords = foldText(home.name)
    .split(' ')
    .filter((word) => word.length > 3 && !INSIDE.test(word));
  const shared = words.split(' ').filter((word) => ownWords.includes(word));
  if (shared.length > 0 && shared.length >= ownWords.length / 2) return true;
  return streetKey(`${name} ${address}`) === null && (words === '' || INSIDE.test(words));
}

/** On its own calendar, a chain or a library system calls a branch by part of its name: "Shirlington". */
function branchNamed(name: string, branches: CatalogVenue[]): CatalogVenue | undefined {
  const words = foldText(name.split(/,| - /)[0] ?? '').replace(
    /^the |(?: (?:branch|neighborhood|library))+$/g,
    '',
  );
  if (!words || INSIDE.test(words)) return undefined;
  const [branch, rival] = branches.filter((venue) =>
    ` ${foldText(venue.name)} `.includes(` ${words} `),
  );
  return rival ? undefined : branch;
}

export type Placer = (listing: Listing, source: Source) => CatalogVenue | null;

/** A listing has no venue if it is online, or at a place that the catalog does not hold. */
export function createPlacer({ venues }: Pick<Catalog, 'venues'>): Placer {
  const byId = new Map(venues.map((venue) => [venue.id, venue]));
  const byExternalId = new VenueIndex(venues, (venue) => venue.externalIds);
  const byName = new VenueIndex(venues, (venue) => [nameKey(venue.name)]);
  const byAlias = new VenueIndex(venues, (venue) => venue.aliases.map(nameKey));
  const byStreet = new VenueIndex(venues, (venue) => [streetKey(venue.addressText)]);
  const states = new Set(venues.map((venue) => stateOf(venue.addressText)));
  const named = (keys: string[]) =>
    keys.flatMap((key) => [...byName.find([key]), ...byAlias.find([key])]);

  return ({ place = {}, isOnline, genres = [] }, source) => {
    const { name = '', address = '' } = place;
    if (isOnline || MARKED_ONLINE.test(name) || ONLINE.test(foldText(name || address))) return null;
    const state = stateOf(address) ?? stateOf(name);
    if (state !== null && !states.has(state)) return null;

    const home = byId.get(source.homeVenueId ?? '');
    const isServed = (venue: CatalogVenue) => source.venueIds.includes(venue.id);
    // A site builder's default pin can be anywhere, so coordinates never rule out the site's own venue.
    const isPlausible = (venue: CatalogVenue) =>
      venue === home ||
      ((metersFrom(place, venue) ?? 0) < NAMESAKE_METERS &&
        (!state || state === (stateOf(venue.addressText) ?? state)));
    const best = (candidates: CatalogVenue[]) => {
      const plausible = candidates.filter(isPlausible);
      return plausible.find(isServed) ?? plausible[0];
    };
    const atStreet = byStreet.find([streetKey(address), streetKey(name)]);
    const branches =
      source.role === 'venue' ? source.venueIds.flatMap((id) => byId.get(id) ?? []) : [];
    // Some calendars name the building only in a tag, which could as well be a band or a topic.
    const tagged = () =>
      named(genres.map(nameKey)).find(
        (venue) => isServed(venue) || siteOf(venue.sourceUrl) === siteOf(source.url),
      );
    const nearby = () =>
      venues.filter((venue) => (metersFrom(place, venue) ?? Infinity) < SAME_BUILDING_METERS);

    return (
      byExternalId.find([place.externalId])[0] ??
      best(named(nameKeys(name || address))) ??
      branchNamed(name, branches.filter(isPlausible)) ??
      (home && atStreet.includes(home) ? home : best(atStreet)) ??
      (name ? undefined : (tagged() ?? best(nearby()))) ??
      (home && isInside(place, home) ? home : null)
    );
  };
}
