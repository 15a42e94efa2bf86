import fc from 'fast-check';
import { expect, it } from 'vitest';
import { withAncestors } from '../vocabulary/tags';
import { indexPerformers, parseTaste } from './parse';

it.each([
  ["Big on bluegrass, can't stand EDM", ['bluegrass'], ['edm']],
  ['Opera, ballet and musicals bore me', [], ['opera', 'ballet', 'musical']],
  ['metal? absolutely not', [], ['metal']],
  ['I hate opera. Ballet too.', [], ['opera', 'ballet']],
  ['anything but country', [], ['country']],
  ['I used to hate opera but now I love it', ['opera'], []],
  ["my wife loves opera but I can't stand it", [], ['opera']],
  ['+jazz -opera', ['jazz'], ['opera']],
  ['jazz 👍 opera 👎', ['jazz'], ['opera']],
  ['Dislikes:\n- opera\n- metal', [], ['opera', 'metal']],
  ['love movies but not horror movies', ['category:film'], ['horror']],
  ['no theater except musicals', ['musical'], []],
  ['I like jazz more than blues', ['jazz'], []],
  ["I don't like opera as much as ballet", ['ballet'], []],
  ['I like opera less than ballet', ['ballet'], []],
  ['I hate opera as much as ballet', [], ['opera', 'ballet']],
  ['nothing is more fun than improv', ['improv'], []],
  ['why is there no bluegrass?', ['bluegrass'], []],
  ['I have no car so nearby jazz', ['jazz'], []],
  ['less pop and more punk', ['punk'], ['pop']],
  ['no opera, maybe jazz', ['jazz'], ['opera']],
  ['no more opera, jazz instead', ['jazz'], ['opera']],
  ['keep opera out of my feed', [], ['opera']],
  ['never been a fan of standup', [], ['stand-up']],
  ['jazz, no crowds', ['jazz'], []],
  ['clasical and balet, no comdy', ['classical', 'ballet'], ['category:comedy']],
  ['modern and contemporary art', ['modern-art', 'contemporary-art'], []],
  ['things for my 5 year old', ['family'], []],
])('understands %j', (text, boosts, blocks) => {
  expect(parseTaste(text)).toEqual({ status: 'ready', boosts, blocks });
});

it.each([
  "I don't hate opera",
  'no sad movies',
  'no Mozart',
  "haven't seen a musical in years",
  'I want to improve',
  'a house in the country',
])('draws no conclusion from %j', (text) => {
  expect(parseTaste(text)).toEqual({ status: 'failed', boosts: [], blocks: [] });
});

it('has nothing to say of empty text', () => {
  expect(parseTaste(' \n').status).toBe('none');
});

it('finds performers without taking everyday words for them', () => {
  const performers = indexPerformers(['Marla Quill', 'The Punk Pigeons', 'Crowds', 'No More']);
  expect(parseTaste('love marla quill, no more punk pigeons, no crowds', performers)).toMatchObject(
    {
      boosts: ['performer:marla-quill'],
      blocks: ['performer:the-punk-pigeons'],
    },
  );
});

it('never blocks what the same text boosts, however it is jumbled', () => {
  const word = fc.oneof(
    fc.constantFrom(...'no love hate but except , . and is jazz bebop rock punk 👎'.split(' ')),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const property = fc.property(fc.array(word, { maxLength: 40, size: 'max' }), (words) => {
    const { boosts, blocks } = parseTaste(words.join(' '));
    expect(withAncestors(boosts).filter((term) => blocks.includes(term))).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
