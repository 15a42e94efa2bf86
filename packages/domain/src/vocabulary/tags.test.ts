import { expect, it } from 'vitest';
import { phrasesOf } from './lexicon';
import { tokenize } from './phrases';
import { FIELDS, isKindOf, parentsOf, tagLabel, TAGS, withAncestors } from './tags';

it('adds broader tags once and passes unknown ones through', () => {
  expect(withAncestors(['bebop', 'swing', 'made-up'])).toEqual([
    'bebop',
    'swing',
    'made-up',
    'jazz',
  ]);
});

it('labels a tag as it reads in a sentence', () => {
  expect(['r-and-b', 'big-band', 'made-up'].map(tagLabel)).toEqual(['R&B', 'big band', 'made up']);
});

it('defines each tag once, under known parents and never under itself', () => {
  const ids = FIELDS.flatMap((field) => Object.keys(field.tags));
  expect(ids).toHaveLength(TAGS.size);
  expect(ids.flatMap(parentsOf).filter((parent) => !TAGS.has(parent))).toEqual([]);
  expect(ids.filter((id) => isKindOf(id, id))).toEqual([]);
});

it('gives no phrase to two tags', () => {
  const phrases = [...TAGS.values()].flatMap((tag) => [
    ...new Set(phrasesOf(tag).map(([phrase]) => tokenize(phrase).join(' '))),
  ]);
  expect(phrases.filter((phrase, at) => phrases.indexOf(phrase) !== at)).toEqual([]);
});
