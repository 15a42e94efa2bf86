import { FEED_PAGE_DAYS } from '@arts-events/domain/api';
import { arrangeDays } from '@arts-events/domain/feed/arrange';
import { scheduleDays } from '@arts-events/domain/feed/days';
import { eventsInFeed } from '@arts-events/domain/feed/response';
import { NO_FILTER } from '@arts-events/domain/filters';
import { createRanker } from '@arts-events/domain/ranking/ranker';
import { CATEGORIES, REACTION_KINDS } from '@arts-events/domain/records';
import { makeEvent } from '@arts-events/domain/testing/factories';
import { DAY_MS, HOUR_MS, instantOf, msOf } from '@arts-events/domain/time';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { serverForEachTest } from '../testing/harness';
import { TEST_NOW } from '../testing/test-server';
import { insertReaction } from '../reactions/queries';

const VENUE_IDS = ['corner-club', 'maple-hall', 'north-gallery'];
const TAGS = [
  'jazz',
  'bebop',
  'opera',
  'rock',
  'punk',
  'ballet',
  'documentary',
  'photography',
  'blues',
];

const anEvent = fc.record({
  venueId: fc.constantFrom(...VENUE_IDS),
  category: fc.constantFrom(...CATEGORIES),
  tags: fc.subarray(TAGS, { maxLength: 2 }),
  performers: fc.subarray(['Odile Marsh', 'The Lanterns', 'Kit Abara'], { maxLength: 1 }),
  seriesKey: fc.constantFrom(null, null, null, 'mondays'),
  status: fc.constantFrom('active', 'active', 'active', 'active', 'cancelled', 'removed'),
  hour: fc.integer({ min: -72, max: 20 * 24 }),
  showCount: fc.constantFrom(1, 1, 1, 3, 12),
});
const events = fc
  .sample(anEvent, { seed: 1, numRuns: 150 })
  .map(({ hour, showCount, ...fields }) => {
    const firstMs = msOf(TEST_NOW) + hour * HOUR_MS;
    const occurrences = Array.from({ length: showCount }, (_, day) =>
      instantOf(firstMs + day * DAY_MS),
    );
    return makeEvent({ ...fields, occurrences });
  });

const aPerson = fc.record({
  hoursLater: fc.integer({ min: 0, max: 96 }),
  reactions: fc.array(
    fc.tuple(fc.constantFrom(...events), fc.constantFrom('like', ...REACTION_KINDS)),
    { maxLength: 25, size: 'max' },
  ),
  categories: fc.subarray([...CATEGORIES], { maxLength: 2 }),
  neighborhoodIds: fc.subarray(['shaw', 'vienna', 'bethesda']),
  venueIds: fc.shuffledSubarray(VENUE_IDS),
  text: fc.constantFrom('', 'jazz but no opera', 'no rock', 'I love Kit Abara'),
});

const server = serverForEachTest({ events });

/** Enough reactions from other people for the crowd's totals to count. */
async function addCrowd() {
  for (let person = 1; person <= 8; person += 1) {
    const { user } = await server.signIn();
    for (const { id, tags } of events.slice(person, person + 80)) {
      const kind = tags.includes('jazz') ? 'like' : 'dislike';
      await insertReaction(server.db, {
        id,
        userId: user.id,
        eventId: id,
        kind,
        createdAt: TEST_NOW,
      });
    }
  }
  await server.context.catalog.recountCrowd();
}

/** What the phone does with the answers that it has cached. */
async function rankOnPhone(get, now) {
  const urls = ['/feed?ranked=false', '/ranking-stats', '/reactions', '/preferences', '/venues'];
  const [page, stats, reactions, stated, venues] = await Promise.all(urls.map(get));
  const cached = eventsInFeed(page);
  return arrangeDays(scheduleDays(cached, page.today, FEED_PAGE_DAYS), {
    now,
    filter: NO_FILTER,
    places: stated,
    neighborhoodOf: (venueId) => venues.find(({ id }) => id === venueId).neighborhoodId,
    ranking: createRanker(stats, cached)({ stated, reactions }),
  });
}

const outline = (days) =>
  days.map(({ date, events: oneOffs, runningNow }) => [
    date,
    ...[oneOffs, runningNow].map((entries) =>
      entries.map((entry) => [
        entry.eventId ?? entry.event.id,
        entry.score ?? entry.match.score,
        entry.times ?? [entry.event.startsAt],
      ]),
    ),
  ]);

it('ranks on the phone, from cached answers, exactly as on the server', async () => {
  await addCrowd();
  expect((await server.request('GET', '/ranking-stats')).body.appeal.jazz).toBeGreaterThan(0);

  const agree = async ({ hoursLater, reactions, venueIds, text, ...choices }) => {
    const now = msOf(TEST_NOW) + hoursLater * HOUR_MS;
    server.setNow(now);
    const { token } = await server.signIn();
    await server.choose(token, {
      ...choices,
      followedVenueIds: venueIds.slice(0, 1),
      avoidedVenueIds: venueIds.slice(2),
    });
    await server.describeTaste(token, text);
    for (const [{ id }, kind] of reactions) await server.react(token, id, kind);

    const get = async (url) => (await server.request('GET', url, { token })).body;
    expect(outline((await get('/feed')).days)).toEqual(outline(await rankOnPhone(get, now)));
  };
  await fc.assert(fc.asyncProperty(aPerson, agree), { seed: 1, numRuns: 25 });
});

it('holds the crowd’s totals still until they are counted again', async () => {
  const stats = async () => (await server.request('GET', '/ranking-stats')).body;
  await addCrowd();
  const before = await stats();
  const { token } = await server.signIn();
  for (const { id } of events.filter(({ tags }) => tags.includes('opera')))
    await server.react(token, id, 'like');
  await server.context.catalog.refresh();
  expect(await stats()).toEqual(before);
  await server.context.catalog.recountCrowd();
  expect((await stats()).appeal.opera).toBeGreaterThan(before.appeal.opera);
});
