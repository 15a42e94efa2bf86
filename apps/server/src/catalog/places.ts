import type { Catalog } from '@arts-events/collector/catalog/catalog';
import type { NeighborhoodOf } from '@arts-events/domain/filters';
import type { VenueNameOf } from '@arts-events/domain/ranking/reasons';
import type { Neighborhood, Venue } from '@arts-events/domain/records';

/** The region's venues and neighborhoods as the API gives them, without the collector's fields. */
export interface Places {
  venues: Venue[];
  neighborhoods: Neighborhood[];
  venue: (id: string) => Venue | undefined;
  neighborhood: (id: string) => Neighborhood | undefined;
  neighborhoodOf: NeighborhoodOf;
  venueNameOf: VenueNameOf;
}

export function placesOf(region: Catalog): Places {
  const venues = region.venues.map(
    ({ id, name, kind, neighborhoodId, lat, lon, addressText, sourceUrl }): Venue => ({
      id,
      name,
      kind,
      neighborhoodId,
      lat,
      lon,
      addressText,
      sourceUrl,
    }),
  );
  const neighborhoods = region.neighborhoods.map(({ id, name, region }) => ({ id, name, region }));
  const venuesById = new Map(venues.map((venue) => [venue.id, venue]));
  const neighborhoodsById = new Map(neighborhoods.map((one) => [one.id, one]));
  return {
    venues,
    neighborhoods,
    venue: (id) => venuesById.get(id),
    neighborhood: (id) => neighborhoodsById.get(id),
    neighborhoodOf: (venueId) => venuesById.get(venueId)?.neighborhoodId,
    venueNameOf: (venueId) => venuesById.get(venueId)?.name,
  };
}
