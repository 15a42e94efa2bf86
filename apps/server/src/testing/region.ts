import { makeVenue } from '@arts-events/domain/testing/factories';

const NEIGHBORHOODS = [
  { id: 'shaw', name: 'Shaw', region: 'DC' },
  { id: 'vienna', name: 'Vienna', region: 'NOVA' },
  { id: 'bethesda', name: 'Bethesda', region: 'MD' },
];

const VENUES = [
  { id: 'corner-club', name: 'Corner Club' },
  { id: 'maple-hall', name: 'Maple Hall', neighborhoodId: 'vienna', lat: 38.9012, lon: -77.2653 },
  {
    id: 'north-gallery',
    name: 'North Gallery',
    kind: 'gallery',
    neighborhoodId: 'bethesda',
    lat: 38.9847,
    lon: -77.0947,
  },
];

/** A catalog with no files behind it. Venues are `makeVenue`'s, with the fields given. */
export function makeRegion({ venues = VENUES, neighborhoods = NEIGHBORHOODS, ...rest } = {}) {
  return {
    directory: import.meta.dirname,
    neighborhoods: neighborhoods.map((one) => ({ aliases: [], ...one })),
    venues: venues.map((venue) => ({
      aliases: [],
      externalIds: [],
      tags: [],
      ...makeVenue(venue),
    })),
    sources: [],
    corrections: [],
    ...rest,
  };
}
