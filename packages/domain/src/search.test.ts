import { describe, expect, it } from 'vitest';
import { createEventSearch, createNameSearch } from './search';
import { makeEvent, makeVenue } from './testing/factories';

const venues = [
  makeVenue(),
  makeVenue({ id: 'maple-hall', name: 'Maple Hall', aliases: ['The Sugar Room'] }),
];
const events = [
  makeEvent({ id: 'trio', title: 'Winter Songs', performers: ['Zoë Araújo'], tags: ['bebop'] }),
  makeEvent({ id: 'band', title: 'The The', venueId: 'maple-hall' }),
  makeEvent({ id: 'again', title: 'Paper Moon', startsAt: '2027-02-01T01:00:00.000Z' }),
  makeEvent({ id: 'first', title: 'Paper Moon' }),
  makeEvent({ id: 'near', title: 'Caper Night' }),
];
const idsOf = (records) => records.map(({ id }) => id);

describe('searching events', () => {
  const { search } = createEventSearch(events, venues);

  it.each([
    ['zoe araujo', ['trio']],
    ['wint', ['trio']],
    ['wnter sonngs', ['trio']],
    ['jazz', ['trio']],
    ['maple', ['band']],
    ['mapel hall', ['band']],
    ['the the', ['band']],
    ['the paper moon at corner club', ['first', 'again']],
    ['paper', ['first', 'again']],
    ['paper songs', []],
    ['', []],
    ['?!', []],
  ])('finds “%s”', (query, ids) => {
    expect(idsOf(search(query).events)).toEqual(ids);
  });

  it('leaves out unwanted events before it cuts the list short', () => {
    const many = Array.from({ length: 80 }, () => makeEvent({ title: 'Open Mic' }));
    const index = createEventSearch(many, venues);
    expect(index.search('open mic').events).toHaveLength(50);
    expect(
      index.search('open mic', (hits) => hits.filter((hit) => hit === many[79])).events,
    ).toEqual([many[79]]);
  });
});

it('finds a venue by another of its names', () => {
  expect(idsOf(createNameSearch(venues)('sugar room'))).toEqual(['maple-hall']);
});
