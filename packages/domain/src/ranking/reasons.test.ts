import { expect, it } from 'vitest';
import { makeEvent } from '../testing/factories';
import { rankSeason, reacting, tagged } from '../testing/season';
import { describeReaction, learnedTaste, matchBreakdown, reasonFor } from './reasons';

const venueNameOf = () => 'Corner Club';
const jazzLikes = reacting('like', tagged('jazz').slice(0, 3));
const jazz = tagged('jazz')[5];

it.each([
  ['You liked 3 jazz events', jazzLikes, {}, jazz],
  ['You liked 3 jazz events', jazzLikes, {}, tagged('bebop')[5]],
  [
    'You liked documentaries 3 times',
    reacting('like', tagged('documentary').slice(0, 3)),
    {},
    tagged('documentary')[5],
  ],
  ['You liked this', jazzLikes, {}, jazzLikes[0].event],
  ['You asked for jazz', [], { parsedBoosts: ['jazz'] }, jazz],
  ['You asked for films', [], { parsedBoosts: ['category:film'] }, tagged('horror')[0]],
  [
    'You follow Corner Club',
    [],
    { followedVenueIds: [jazz.venueId], categories: ['concert'] },
    jazz,
  ],
  [
    'You liked an opera event',
    reacting('like', tagged('opera').slice(0, 1)),
    {},
    tagged('opera')[5],
  ],
  [
    'You liked Zoë O’Day before',
    reacting('like', [makeEvent({ performers: ["Zoe O'Day"], venueId: 'venue-1' })]),
    {},
    makeEvent({ performers: ['Zoë O’Day'] }),
  ],
  [null, [], {}, jazz],
])('says %j', (reason, reactions, stated, event) => {
  expect(reasonFor(rankSeason(reactions, stated), event, venueNameOf)).toBe(reason);
});

it('breaks a match down line by line', () => {
  expect(
    matchBreakdown(rankSeason(jazzLikes, { followedVenueIds: [jazz.venueId] }), jazz, venueNameOf),
  ).toEqual([
    { label: 'Every event starts here', points: 50 },
    { label: 'You liked 3 jazz events', points: 20 },
    { label: 'You follow Corner Club', points: 15 },
    { label: 'You liked 3 concerts', points: 9 },
  ]);
});

it('says what a reaction changed', () => {
  const toast = (kind, event) =>
    describeReaction(rankSeason([{ kind, event }]), event, kind, venueNameOf);
  expect(toast('like', jazz)).toBe('More jazz moved up');
  expect(toast('like', makeEvent())).toBe('More at Corner Club moved up');
  expect(toast('dislike', makeEvent())).toBe('Events like this moved down');
  expect(toast('dislike', jazz)).toBe('Events like this moved down: jazz');
});

it('shows what has been learned, both ways', () => {
  const ranking = rankSeason([...jazzLikes, ...reacting('dislike', tagged('horror').slice(0, 2))]);
  const { more, less } = learnedTaste(ranking, venueNameOf);
  expect([more[0], less[0]]).toEqual([
    { term: 'jazz', label: 'jazz', count: 3 },
    { term: 'horror', label: 'horror', count: 2 },
  ]);
});

it('gives a shared tag as the reason, and not the catch-all category', () => {
  const other = (tags, venueId) => makeEvent({ category: 'other', tags, venueId });
  const likes = reacting('like', [other(['jazz'], 'a'), other([], 'b'), other([], 'c')]);
  expect(reasonFor(rankSeason(likes), other(['jazz'], 'd'), venueNameOf)).toBe(
    'You liked a jazz event',
  );
});
