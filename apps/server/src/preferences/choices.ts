import type { Choices } from '@arts-events/domain/records';
import type { Places } from '../catalog/places';
import { HttpError } from '../errors';
import { assertKnown } from '../places/assert-known';

const unique = <Item>(items: Item[]) => [...new Set(items)];

/**
 * Refuses what cannot be saved. A place that has left the catalog since it was chosen is dropped
 * instead: the person can no longer see it to take it off their list.
 */
export function checkChoices(asked: Choices, saved: Choices, places: Places): Choices {
  const savedVenueIds = [...saved.followedVenueIds, ...saved.avoidedVenueIds];
  const known = (kind: 'venue' | 'neighborhood', ids: string[], savedIds: string[]) => {
    assertKnown(
      places,
      kind,
      ids.filter((id) => !savedIds.includes(id)),
    );
    return unique(ids).filter((id) => places[kind](id));
  };
  const followedVenueIds = known('venue', asked.followedVenueIds, savedVenueIds);
  const avoidedVenueIds = known('venue', asked.avoidedVenueIds, savedVenueIds);
  const both = followedVenueIds.find((id) => avoidedVenueIds.includes(id));
  if (both)
    throw new HttpError(400, `You can follow ${places.venueNameOf(both)} or avoid it, not both.`);
  return {
    categories: unique(asked.categories),
    neighborhoodIds: known('neighborhood', asked.neighborhoodIds, saved.neighborhoodIds),
    followedVenueIds,
    avoidedVenueIds,
  };
}
