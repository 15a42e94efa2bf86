import { expect, it } from 'vitest';
import { createPreparer } from './prepare';

const hall = {
  id: 'hall',
  name: 'Elm Hall',
  kind: 'arts-center',
  addressText: '4 Elm St NW, Washington, DC 20001',
  aliases: [],
  externalIds: [],
};
const prepare = createPreparer({ venues: [hall] });
const source = { homeVenueId: 'hall', venueIds: ['hall'] };
const listing = {
  title: 'Low Tide',
  startsAt: new Date('2027-03-20T23:00Z'),
  timePrecision: 'exact',
};

it('takes a category and tags from the genres of the source', () => {
  expect(prepare(listing, source).category).not.toBe('film');
  expect(prepare(listing, { ...source, genres: ['Film'] }).category).toBe('film');
  expect(prepare(listing, { ...source, genres: ['Jazz'] })).toMatchObject({
    category: 'concert',
    tags: ['jazz'],
  });
});
