import { expect, it } from 'vitest';
import { createPlacer } from './place';

const venue = (id, name, addressText, lat, more) => ({
  id,
  name,
  addressText,
  lat,
  lon: -77.03,
  aliases: [],
  sourceUrl: `https://${id}.example/`,
  externalIds: [],
  ...more,
});
const place = createPlacer({
  venues: [
    venue('lantern', 'The Lantern Theatre', '1215 U St NW, Washington, DC 20009', 38.917, {
      externalIds: ['Kov1'],
    }),
    venue('prints', 'Museum of Prints & Maps', '1250 New York Ave NW, Washington, DC 20005', 38.9, {
      aliases: ['Print Museum'],
    }),
    venue('barn', 'Fern Barn', '227 Maple Ave E, Vienna, VA 22180', 38.8),
    venue('elm', 'Elm Hill Library', '4 Elm Rd, Vienna, VA 22180', 38.7),
    venue('oak', 'Oak Hill Library', '6 Oak Rd, Vienna, VA 22180', 38.6),
  ],
});
const ownSite = { homeVenueId: 'prints', venueIds: ['prints'] };
const calendar = { homeVenueId: null, venueIds: ['barn'], url: 'https://www.elm.example/feed' };

it.each([
  [{}, 'prints'],
  [{ name: 'East Gallery, Second Floor' }, 'prints'],
  [{ name: 'Prints and Maps Reading Nook' }, 'prints'],
  [{ address: '1250 New York Avenue Northwest, Washington, DC, 20005' }, 'prints'],
  [{ lat: 40.72, lon: -74 }, 'prints'],
  [{ name: 'Lantern Theater' }, 'lantern'],
  [{ name: 'Town Hall', address: '9 Elm Street, Washington, DC' }, null],
  [{ name: 'Rock Creek Park' }, null],
  [{ name: 'Off-site gallery' }, null],
  [{ name: 'Print Museum, New York' }, null],
  [{ name: 'Museum of Prints NY' }, null],
  [{ name: 'Online via Zoom' }, null],
  [{ name: 'Print Museum (Online)' }, null],
  [{ name: 'Main Campus' }, 'prints'],
  [{ name: 'Fern Barn in Vienna, VA' }, 'barn'],
])('on a venue’s own site, %j is at %s', (listed, expected) => {
  expect(place({ place: listed }, ownSite)?.id ?? null).toBe(expected);
});

it.each([
  [{}, null],
  [{ place: { externalId: 'Kov1', name: 'Renamed' } }, 'lantern'],
  [{ place: { name: 'Auditorium, Museum of Prints and Maps (lower level)' } }, 'prints'],
  [{ place: { address: '227 Maple Avenue East' } }, 'barn'],
  [{ place: { lat: 38.8001, lon: -77.03 } }, 'barn'],
  [{ genres: ['Music', 'Fern Barn'] }, 'barn'],
  [{ genres: ['Elm Hill Library'] }, 'elm'],
  [{ genres: ['Oak Hill Library'] }, null],
  [{ place: { name: 'Lantern Theatre', lat: 36.83, lon: -81.52 } }, null],
  [{ place: { name: 'Lantern Theatre', address: '117 Main St, Marion, VA 24354' } }, null],
  [{ place: { name: 'Fern Barn' }, isOnline: true }, null],
])('on a shared calendar, %j is at %s', (listing, expected) => {
  expect(place(listing, calendar)?.id ?? null).toBe(expected);
});

it.each([
  ['Elm Hill', 'venue', 'elm'],
  ['Oak Branch - Meeting Room B', 'venue', 'oak'],
  ['Oak Hill Neighborhood Library', 'venue', 'oak'],
  ['Hill', 'venue', null],
  ['Library', 'venue', null],
  ['Ash Hill Library', 'venue', null],
  ['Elm Hill', 'calendar', null],
])('the branch "%s", on a source whose role is %s, is %s', (name, role, expected) => {
  const source = { homeVenueId: null, venueIds: ['elm', 'oak'], role };
  expect(place({ place: { name } }, source)?.id ?? null).toBe(expected);
});
