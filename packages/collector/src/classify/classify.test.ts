import { TAGS } from '@arts-events/domain/vocabulary/tags';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { classify } from './classify';
import { KNOWN_ACTS } from './known-performers';

const club = { name: 'The Annex', kind: 'music' } as const;
const museum = { name: 'City Museum', kind: 'museum' } as const;

it.each([
  ['Marla Quill', club, 'concert'],
  ['Stand-Up Night', club, 'comedy'],
  ['Wanda Sykes', club, 'comedy'],
  ['Harbor Lights (1958)', museum, 'film'],
  ['Author Talk: Rivers', museum, 'talk'],
  ['Exhibition Tour: Rivers', museum, 'other'],
  ['Marla Quill - The Garden Tour', club, 'concert'],
  ['Kelo, Vash, Wellness Session', club, 'concert'],
  ['Marla Quill, Wanda Sykes', club, 'concert'],
  ['Wanda Sykes', museum, 'exhibition'],
  ['Chicago', { name: 'Playhouse', kind: 'theater' } as const, 'theater'],
  ['Rooftop Day Party', club, 'other'],
  ['Rivers Edit-a-thon', museum, 'other'],
  ['Curator Chat', museum, 'talk'],
  ['Printing Nights', museum, 'other'],
  ['Private Event', club, 'not-arts'],
  ['Morning Yoga', museum, 'not-arts'],
])('sorts %j', (title, venue, category) => {
  expect(classify({ title }, venue).category).toBe(category);
});

it("tells a museum's program from its exhibition by its length", () => {
  const until = (end = '') =>
    classify(
      {
        title: 'Rivers',
        startsAt: new Date('2027-03-01T15:00Z'),
        endsAt: new Date(end),
        timePrecision: 'exact',
      },
      museum,
    ).category;
  expect([until('2027-05-01T21:00Z'), until('2027-03-01T16:00Z')]).toEqual(['exhibition', 'other']);
});

it.each([
  ['Take part in making prints from the collection.', 'other'],
  ['This exhibition features river maps. Registration is not needed.', 'exhibition'],
])("tells a museum's program from its exhibition by %j", (description, category) => {
  expect(classify({ title: 'Rivers', description }, museum).category).toBe(category);
});

it.each([
  ['Quilts of the valley. Photography by Marla Quill.', ['textiles']],
  ['Quilts inspired by ancient masters.', ['textiles']],
  ['Quilts and pottery, by a maker whose father taught philosophy.', ['textiles', 'ceramics']],
])('takes no tag from a credit or an aside in %j', (description, tags) => {
  expect(classify({ title: 'Rivers', description }, museum).tags).toEqual(tags);
});

it('keeps only what is recognizably arts from a general calendar', () => {
  const categories = ['Lego Lab', 'Poetry Reading'].map(
    (title) => classify({ title }, museum, { isMixed: true }).category,
  );
  expect(categories).toEqual(['not-arts', 'talk']);
});

it.each([
  [{ title: 'Swan Lake Ballet', description: 'In the Opera House.' }, ['ballet']],
  [{ title: 'Molly Tuttle & Marla Quill' }, ['bluegrass']],
  [{ title: 'Heart & Hammer' }, []],
  [{ title: 'Inks: A Tribute to Johnny Cash' }, ['tribute', 'country']],
  [{ title: 'Glass House - Soul Country Tour' }, []],
  [
    { title: 'Marla Quill', description: 'She mixes folk, soul and blues.' },
    ['folk', 'soul', 'blues'],
  ],
  [{ title: 'Marla Quill', genres: ['Jazz', 'Bebop'] }, ['bebop']],
])('tags %j only by the sense that is meant', (listing, tags) => {
  expect(classify(listing, club).tags).toEqual(tags);
});

it("lends a venue's genre only to listings with none", () => {
  const tags = ['Marla Quill', 'Bluegrass Night'].map(
    (title) => classify({ title }, { ...club, tags: ['jazz'] }).tags,
  );
  expect(tags).toEqual([['jazz'], ['bluegrass']]);
});

it.each([
  ['Marla Quill - Long Way Tour, Otter Pond', ['Marla Quill', 'Otter Pond']],
  ['Nightjar Presents: Kelo b2b Vash', ['Kelo', 'Vash']],
  ['Marla Quill Presents: The Long Way Tour', ['Marla Quill']],
  ['Evening with Marla Quill', ['Marla Quill']],
  ['An Evening with Marla Quill & The Inks (solo)', ['Marla Quill & The Inks']],
  ['Open Mic Night', []],
])('finds the performers of %j', (title, performers) => {
  expect(classify({ title }, club).performers).toEqual(performers);
});

it.each([
  [{}, false],
  [{ priceText: 'Free with admission' }, false],
  [{ description: 'Free for members.' }, false],
  [{ description: 'Feel free to bring free spirits.' }, false],
  [{ description: 'Free, registration required.' }, true],
])('judges whether %j is free', (fields, isFree) => {
  expect(classify({ title: 'Free Spirits', ...fields }, club).isFree).toBe(isFree);
});

it('files each known performer once, under a real tag', () => {
  expect(KNOWN_ACTS.filter(({ tag }) => !TAGS.has(tag))).toEqual([]);
  expect(new Set(KNOWN_ACTS.map(({ name }) => name)).size).toBe(KNOWN_ACTS.length);
});

it('gives a few known tags for any input', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(...TAGS.keys(), '(', ' - ', ' with '),
  );
  const property = fc.property(fc.array(piece), (pieces) => {
    const text = pieces.join(' ').repeat(200);
    const { tags } = classify({ title: text, description: text, genres: pieces }, club);
    expect(tags.length).toBeLessThanOrEqual(8);
    expect(tags.filter((tag) => !TAGS.has(tag))).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});
