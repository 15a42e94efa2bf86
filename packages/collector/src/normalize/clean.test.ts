import fc from 'fast-check';
import { expect, it } from 'vitest';
import { cleanListing } from './clean';

const clean = (fields = {}) =>
  cleanListing({ title: 'Marla Quill', startsAt: new Date(0), timePrecision: 'exact', ...fields });

it.each([
  ['SOLD OUT: Marla Quill', false, true],
  ['Marla Quill (Sold Out!)', false, true],
  ['*CANCELED* Marla Quill', true, false],
  ['Marla Quill - postponed', true, false],
  ['CANCELLED Marla Quill', true, false],
  ['Marla Quill - Moved to The Annex', false, false],
  ['NEW DATE | Marla Quill [almost sold out]', false, false],
  ['MARLA QUILL', false, false],
  ['<b>Marla</b>&amp;nbsp;Quill', false, false],
])('reads the name and the state in %j', (title, isCancelled, isSoldOut) => {
  const listing = clean({ title });
  expect([listing.title, Boolean(listing.isCancelled), Boolean(listing.isSoldOut)]).toEqual([
    'Marla Quill',
    isCancelled,
    isSoldOut,
  ]);
});

it.each(['Cancelled Plans', 'Sold Out Souls', 'Moved to Tears', 'GWAR'])(
  'keeps the name %j',
  (title) => {
    expect(clean({ title })).toMatchObject({ title, isCancelled: undefined, isSoldOut: undefined });
  },
);

it.each([
  ['$15.00 advance / $20 door + $3 fees', '$15–$20'],
  ['Tickets from $22.50', 'From $22.50'],
  ['Free, registration required', 'Free'],
  ['Free with museum admission', 'Free with admission'],
  ['Free for members', 'Free for members'],
  ['Doors 8PM', undefined],
])('labels the price %j', (priceText, label) => {
  expect(clean({ priceText }).priceText).toBe(label);
});

it('drops sentences with personal contacts', () => {
  expect(
    clean({ description: 'New songs. Write to pat@example.org to book. Call 202-555-0100.' })
      .description,
  ).toBe('New songs.');
});

it('gives bounded, printable text for any input', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), fc.nat(2000), (piece, times) => {
    const text = piece.repeat(times);
    const { title, description = '' } = clean({ title: text, description: text, priceText: text });
    expect(title.length).toBeLessThanOrEqual(250);
    expect(description.length).toBeLessThanOrEqual(2000);
    expect(title + description).not.toMatch(/(?!\n)\p{Cc}/u);
  });
  fc.assert(property, { seed: 1 });
});
