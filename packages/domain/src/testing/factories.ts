import { isLongRunning } from '../schedule';

let count = 0;

/** A concert on Friday 8 January 2027 at 8 PM in New York, unless told otherwise. */
export function makeEvent(overrides = {}) {
  count += 1;
  const given = {
    startsAt: overrides.occurrences?.[0] ?? '2027-01-09T01:00:00.000Z',
    ...overrides,
  };
  const event = {
    id: `event-${count}`,
    venueId: 'corner-club',
    title: `Event ${count}`,
    description: '',
    category: 'concert',
    endsAt: null,
    occurrences: [given.startsAt],
    timePrecision: 'exact',
    priceText: null,
    isFree: false,
    isSoldOut: false,
    imageUrl: null,
    sourceUrl: 'https://venue.example/events',
    tags: [],
    performers: [],
    seriesKey: null,
    status: 'active',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...given,
  };
  return { isLongRunning: isLongRunning(event), ...event };
}

export function makeVenue(overrides = {}) {
  return {
    id: 'corner-club',
    name: 'Corner Club',
    kind: 'music',
    neighborhoodId: 'shaw',
    lat: 38.9121,
    lon: -77.0219,
    addressText: '1 Example St NW, Washington, DC',
    sourceUrl: 'https://venue.example/',
    ...overrides,
  };
}
