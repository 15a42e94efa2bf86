import { arrangeDays } from '@arts-events/domain/feed/arrange';
import { scheduleDays } from '@arts-events/domain/feed/days';
import { NO_CHOICES, NO_FILTER } from '@arts-events/domain/filters';
import { createRanker } from '@arts-events/domain/ranking/ranker';
import { buildRankingStats } from '@arts-events/domain/ranking/stats';
import { NOTHING_STATED } from '@arts-events/domain/ranking/taste';
import { makeEvent } from '@arts-events/domain/testing/factories';
import { applyHold, holdDays, NO_HOLD, releaseAllBut } from './hold';

const TODAY = '2027-01-06';
const twice = (hour) => [`${TODAY}T${hour}:00:00.000Z`, `2027-01-07T${hour}:00:00.000Z`];
const talk = makeEvent({ id: 'talk', category: 'talk', occurrences: twice(20) });
const jazz = makeEvent({
  id: 'jazz',
  tags: ['jazz'],
  venueId: 'maple-hall',
  occurrences: twice(22),
});
const events = [talk, jazz];
const scheduled = scheduleDays(events, TODAY, 2);
const ranker = createRanker(buildRankingStats(events, []), events);
const rankingAfter = (...reactions) => ranker({ stated: NOTHING_STATED, reactions });

function show(ranking, hold) {
  const view = {
    now: `${TODAY}T17:00:00.000Z`,
    filter: NO_FILTER,
    places: NO_CHOICES,
    neighborhoodOf: () => 'shaw',
    ranking,
  };
  return applyHold(arrangeDays(scheduled, view), scheduled, view, hold).map((day) => [
    day.events.map(({ event }) => event.id).join(),
    day.isBehind,
  ]);
}

const held = holdDays(NO_HOLD, [TODAY], rankingAfter());
const liked = rankingAfter({ kind: 'like', event: jazz });

test('the day on screen holds still while the others re-rank', () => {
  expect(show(liked, held)).toEqual([
    ['talk,jazz', true],
    ['jazz,talk', false],
  ]);
});

test('a second reaction does not let the first one through', () => {
  expect(show(liked, holdDays(held, [TODAY], liked))[0]).toEqual(['talk,jazz', true]);
});

test('a day catches up once it leaves the screen', () => {
  expect(show(liked, releaseAllBut(held, ['2027-01-07']))[0]).toEqual(['jazz,talk', false]);
});

test('a hidden event leaves a held day at once, and returns when the hide is undone', () => {
  const hidden = rankingAfter({ kind: 'hide', event: talk });
  expect(show(hidden, held)[0]).toEqual(['jazz', false]);
  expect(show(rankingAfter(), holdDays(NO_HOLD, [TODAY], hidden))[0]).toEqual(['talk,jazz', false]);
});
