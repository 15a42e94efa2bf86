import { expect, it } from 'vitest';
import { checkListing } from './check-listing';

const NOW = new Date('2027-01-01T00:00:00Z');
const hoursOn = (hours) => new Date(+NOW + hours * 3_600_000);
const every = (hours, count) => ({
  title: 'Tour',
  timePrecision: 'exact',
  startsAt: NOW,
  occurrences: Array.from({ length: count }, (_, index) => hoursOn(index * hours)),
  endsAt: hoursOn((count - 1) * hours + 1),
});

it('keeps 2,000 occurrences at most, and ends with the last one kept', () => {
  const { occurrences, endsAt } = checkListing(every(1, 3000), NOW);
  expect([occurrences.length, endsAt]).toEqual([2000, hoursOn(2000)]);
});

it('gives up past occurrences before coming ones', () => {
  expect(checkListing(every(1, 3000), hoursOn(2500)).occurrences.at(-1)).toEqual(hoursOn(2999));
});

it('keeps a recurrence for a year ahead', () => {
  expect(checkListing(every(7 * 24, 200), NOW).occurrences).toHaveLength(53);
});

it('drops an end that is not after the start', () => {
  expect(checkListing({ ...every(1, 1), endsAt: hoursOn(-1) }, NOW)).not.toHaveProperty('endsAt');
});

it('refuses a listing with no title or no real date', () => {
  expect(() => checkListing({ ...every(1, 1), title: ' ' }, NOW)).toThrow('no title');
  expect(() => checkListing({ ...every(1, 1), startsAt: new Date(NaN) }, NOW)).toThrow('not real');
});
