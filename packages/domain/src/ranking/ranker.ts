import type { Term } from '../terms';
import { featuresOf, type Rankable } from './features';
import { scoreOf, type ScoreTerms } from './score';
import type { RankingStats } from './stats';
import type { Taste } from './taste';

export interface Match {
  score: number;
  /** Orders events inside a band. */
  affinity: number;
  /** Why the event is left out of the feed, the map and alerts, if it is. */
  exclusion: 'hidden' | 'blocked' | 'avoided' | null;
}

/** One person's view of the catalog. */
export interface Ranking {
  match(event: Rankable): Match;
  scoreTerms(event: Rankable): ScoreTerms;
  /** What the person's reactions say of each feature. */
  learned(): LearnedTerm[];
  taste: Taste;
}

export interface LearnedTerm {
  term: Term;
  likes: number;
  dislikes: number;
  weight: number;
}

export type Ranker = (taste: Taste) => Ranking;

/**
 * @param upcoming Every event of the coming 14 days, unfiltered: a Top pick is one that beats most
 * of these. Keep the result until they or the statistics change.
 */
export function createRanker(stats: RankingStats, upcoming: readonly Rankable[]): Ranker {
  void stats;
  void upcoming;
  return (taste) => {
    const { stated, reactions } = taste;
    const scoreTerms = (event: Rankable): ScoreTerms => ({
      categoryLikeRatio: 0,
      tagBoostMatch: +featuresOf(event).some((term) => stated.parsedBoosts.includes(term)),
      tagBlockMatch: +featuresOf(event).some((term) => stated.parsedBlocks.includes(term)),
      followedVenue: +stated.followedVenueIds.includes(event.venueId ?? ''),
      avoidedVenue: +stated.avoidedVenueIds.includes(event.venueId ?? ''),
    });
    return {
      taste,
      scoreTerms,
      learned: () => [],
      match(event) {
        const terms = scoreTerms(event);
        const isHidden = reactions.some((one) => one.kind === 'hide' && one.event.id === event.id);
        const exclusion = isHidden
          ? 'hidden'
          : terms.avoidedVenue
            ? 'avoided'
            : terms.tagBlockMatch
              ? 'blocked'
              : null;
        return { score: scoreOf(terms), affinity: 0, exclusion };
      },
    };
  };
}
