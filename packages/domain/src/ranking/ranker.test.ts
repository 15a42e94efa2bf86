import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { makeEvent } from '../testing/factories';
import { rankSeason, reacting, season, tagged } from '../testing/season';
import { orderByMatch } from './order';
import { createRanker } from './ranker';
import { matchBreakdown, reasonFor } from './reasons';
import { bandOf, SCORE_WEIGHTS } from './score';
import { pickStarters } from './starters';
import { buildRankingStats } from './stats';
import { NOTHING_STATED } from './taste';

const bands = (ranking, events) => [
  ...new Set(events.map((event) => bandOf(ranking.match(event).score))),
];
const ordered = (ranking, events = season) =>
  orderByMatch(events.map((event) => ({ event, match: ranking.match(event) }))).map(
    ({ event }) => event,
  );
const three = (kind, tag) => reacting(kind, tagged(tag).slice(0, 3));

describe('learning', () => {
  it('has no Top picks and keeps time order for someone new', () => {
    expect(bands(rankSeason(), season)).toEqual(['good']);
    expect(ordered(rankSeason())).toEqual(season);
  });

  it('lifts a genre and its narrower kinds after three likes, and not every concert', () => {
    const ranking = rankSeason(three('like', 'jazz'));
    expect(bands(ranking, [...tagged('jazz'), ...tagged('bebop')])).toEqual(['top']);
    expect(
      tagged('country').filter((event) => ranking.match(event).score >= 0.7).length,
    ).toBeLessThan(5);
  });

  it('does not make a Top pick of an event that is merely another concert', () => {
    const bare = makeEvent({ venueId: 'elsewhere' });
    const concerts = [...season, bare].map((event) => ({ ...event, category: 'concert' }));
    const reactions = reacting('like', concerts.slice(0, 5));
    const ranking = createRanker(buildRankingStats(concerts, []), [bare])({
      reactions,
      stated: NOTHING_STATED,
    });
    expect(ranking.scoreTerms(bare).tagBoostMatch).toBe(0);
    expect(ranking.ceiling(bare)).toBeLessThan(0.7);
  });

  it('sinks a genre after three dislikes, however long ago, without dropping it', () => {
    const ranking = rankSeason([...three('dislike', 'punk'), ...reacting('like', tagged('folk'))]);
    expect(bands(ranking, tagged('punk'))).toEqual(['others']);
    expect(ranking.match(tagged('punk')[9]).exclusion).toBeNull();
  });

  it('does not reject the broader genre for dislikes of one narrower kind', () => {
    expect(bands(rankSeason(three('dislike', 'bebop')), tagged('jazz'))).toContain('good');
  });

  it('counts recent likes most', () => {
    const filler = reacting('like', tagged('history'));
    const ranking = rankSeason([...three('like', 'folk'), ...filler, ...three('like', 'country')]);
    const weightOf = (tag) => ranking.opinions().find(({ feature }) => feature.term === tag).weight;
    expect(weightOf('country')).toBeGreaterThan(weightOf('folk'));
  });

  it('learns from a liked event that is no longer in the catalog', () => {
    const past = [1, 2, 3].map(() => makeEvent({ tags: ['opera'] }));
    expect(bands(rankSeason(reacting('like', past)), tagged('opera'))).toEqual(['top']);
  });

  it('learns nothing from hiding', () => {
    const [hidden, ...others] = season;
    const ranking = rankSeason(reacting('hide', [hidden]));
    expect(ranking.match(hidden).exclusion).toBe('hidden');
    expect(others.map((event) => ranking.match(event))).toEqual(
      others.map((event) => rankSeason().match(event)),
    );
  });

  it('lets the crowd settle the order only for someone whose likes agree with it', () => {
    const crowd = season.map((event) => ({
      event,
      likes: /folk|poetry/.test(event.tags[0]) ? 30 : 1,
      dislikes: 0,
    }));
    const ranker = createRanker(buildRankingStats(season, crowd), season);
    const first = (reactions) =>
      ordered(ranker({ reactions, stated: NOTHING_STATED }), [
        tagged('history')[5],
        tagged('poetry')[5],
      ])[0].tags;
    expect([first([]), first(three('like', 'folk'))]).toEqual([['history'], ['poetry']]);
  });

  it('publishes no appeal while the crowd is small enough to be one person', () => {
    expect(
      buildRankingStats(
        season,
        tagged('folk').map((event) => ({ event, likes: 1, dislikes: 0 })),
      ).appeal,
    ).toEqual({});
  });
});

describe('stated taste', () => {
  it('moves a picked category and a followed venue up inside the middle band', () => {
    const [picked, followed] = [
      rankSeason([], { categories: ['film'] }),
      rankSeason([], { followedVenueIds: ['venue-7'] }),
    ];
    expect([ordered(picked)[0].category, picked.match(ordered(picked)[0]).score]).toEqual([
      'film',
      0.6,
    ]);
    expect([ordered(followed)[0].venueId, followed.match(ordered(followed)[0]).score]).toEqual([
      'venue-7',
      0.65,
    ]);
  });

  it('makes a boost a Top pick, and lets a block beat a boost and a follow', () => {
    const [bebop] = tagged('bebop');
    expect(rankSeason([], { parsedBoosts: ['jazz'] }).match(bebop).score).toBe(0.7);
    const torn = rankSeason([], {
      parsedBoosts: ['bebop'],
      parsedBlocks: ['jazz'],
      followedVenueIds: [bebop.venueId],
    });
    expect(torn.match(bebop).exclusion).toBe('blocked');
    expect(rankSeason([], { avoidedVenueIds: [bebop.venueId] }).match(bebop)).toMatchObject({
      score: 0,
      exclusion: 'avoided',
    });
  });
});

describe('variety', () => {
  it('gives one venue no more than two of a band’s first five places', () => {
    const venues = ordered(rankSeason([], { followedVenueIds: ['venue-7'] })).map(
      ({ venueId }) => venueId === 'venue-7',
    );
    expect(venues.slice(0, 6)).toEqual([true, true, false, false, false, true]);
  });

  it('starts a newcomer on every category', () => {
    expect(new Set(pickStarters(season, 8).map(({ category }) => category)).size).toBe(6);
    expect(pickStarters(season.slice(0, 2), 8)).toHaveLength(2);
  });
});

describe('for any taste', () => {
  const anyEvent = fc.constantFrom(...season.slice(0, 80));
  const anyReactions = fc.uniqueArray(
    fc.record({ event: anyEvent, kind: fc.constantFrom('like', 'dislike', 'hide') }),
    {
      selector: ({ event }) => event.id,
      maxLength: 40,
      size: 'max',
    },
  );
  const anyStated = fc.record({
    categories: fc.subarray(['concert', 'film']),
    followedVenueIds: fc.subarray(season.slice(0, 12).map(({ venueId }) => venueId)),
    avoidedVenueIds: fc.subarray(['venue-20', 'venue-21']),
    parsedBoosts: fc.subarray(['jazz', 'category:film', 'performer:act-4']),
    parsedBlocks: fc.subarray(['opera', 'horror']),
  });
  const always = (check) =>
    fc.assert(fc.property(anyReactions, anyStated, anyEvent, check), { seed: 3, numRuns: 400 });
  const withReaction = (reactions, kind, event) => [
    ...reactions.filter((one) => one.event !== event),
    { kind, event },
  ];

  it('the score is the formula over terms from 0 to 1, and no higher than its ceiling', () => {
    always((reactions, stated, event) => {
      const ranking = rankSeason(reactions, stated);
      const t = ranking.scoreTerms(event);
      const sum =
        0.5 +
        0.15 * t.categoryLikeRatio +
        0.2 * t.tagBoostMatch -
        0.4 * t.tagBlockMatch +
        0.15 * t.followedVenue -
        t.avoidedVenue;
      const { score } = ranking.match(event);
      expect(Object.keys(SCORE_WEIGHTS).every((name) => t[name] >= 0 && t[name] <= 1)).toBe(true);
      expect(Math.abs(score - Math.min(1, Math.max(0, sum)))).toBeLessThan(0.00501);
      expect(score).toBeLessThanOrEqual(ranking.ceiling(event));
    });
  });

  it('a like never lowers that event’s score', () => {
    always((reactions, stated, event) => {
      const after = rankSeason(withReaction(reactions, 'like', event), stated).match(event).score;
      expect(after).toBeGreaterThanOrEqual(rankSeason(reactions, stated).match(event).score);
    });
  });

  it('a disliked event sinks to Others', () => {
    always((reactions, stated, event) => {
      expect(bands(rankSeason(withReaction(reactions, 'dislike', event), stated), [event])).toEqual(
        ['others'],
      );
    });
  });

  it('the breakdown adds up to the score, and a Top pick has a reason', () => {
    always((reactions, stated, event) => {
      const ranking = rankSeason(reactions, stated);
      const { score } = ranking.match(event);
      const total = matchBreakdown(ranking, event, String).reduce(
        (sum, { points }) => sum + points,
        0,
      );
      expect(total).toBe(Math.round(100 * score));
      if (score >= 0.7) expect(reasonFor(ranking, event, String)).toMatch(/^You /);
    });
  });
});
