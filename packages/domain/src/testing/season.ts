import { createRanker } from '../ranking/ranker';
import { buildRankingStats } from '../ranking/stats';
import { NOTHING_STATED } from '../ranking/taste';
import { makeEvent } from './factories';

const KINDS = [
  ...['jazz', 'bebop', 'punk', 'indie-rock', 'folk', 'hip-hop', 'country', 'opera'].map((tag) => [
    'concert',
    tag,
  ]),
  ...['documentary', 'horror', 'animation'].map((tag) => ['film', tag]),
  ...['photography', 'sculpture'].map((tag) => ['exhibition', tag]),
  ...['stand-up', 'improv'].map((tag) => ['comedy', tag]),
  ...['poetry', 'history', 'science'].map((tag) => ['talk', tag]),
  ...['musical', 'shakespeare'].map((tag) => ['theater', tag]),
];

/** Twenty events of each of twenty kinds, spread over 23 venues. */
export const season = Array.from({ length: 400 }, (_, index) => {
  const [category, tag] = KINDS[index % KINDS.length];
  return makeEvent({
    category,
    tags: [tag],
    venueId: `venue-${index % 23}`,
    performers: [`Act ${index % 390}`],
  });
});

export const tagged = (tag) => season.filter(({ tags }) => tags.includes(tag));
export const reacting = (kind, events) => events.map((event) => ({ kind, event }));

const ranker = createRanker(buildRankingStats(season, []), season);
export const rankSeason = (reactions = [], stated = {}) =>
  ranker({ reactions, stated: { ...NOTHING_STATED, ...stated } });
