import type { ReactionKind } from '../records';
import { FeatureIndex } from './feature-index';
import type { Rankable } from './features';
import { learn, type Learning } from './learn';
import type { Opinion } from './opinions';
import { evenSample, percentilesAmong } from './percentile';
import { clamp, scoreOf, type ScoreTerms } from './score';
import type { RankingStats } from './stats';
import type { Taste } from './taste';
import { type Evidence, type Exclusion, weigh } from './weigh';

export interface Match {
  score: number;
  /** Orders events inside a band. */
  affinity: number;
  /** Why the event is left out of the feed, the map and alerts, if it is. */
  exclusion: Exclusion | null;
}

/** The learned boost rises from nothing to full between these percentiles of affinity. */
const BOOST_FROM = 0.75;
const BOOST_TO = 0.9;
const LIKES_FOR_FULL_BOOST = 3;

/** One person's view of the catalog. */
export class Ranking {
  private readonly learning: Learning;
  private percentileOf: ((affinity: number) => number) | undefined;

  constructor(
    readonly taste: Taste,
    private readonly index: FeatureIndex,
    private readonly yardstick: readonly Rankable[],
  ) {
    this.learning = learn(taste, index);
  }

  match(event: Rankable): Match {
    const evidence = this.settled(event);
    return { score: scoreOf(evidence), affinity: evidence.affinity, exclusion: evidence.exclusion };
  }

  /** The event's score is no higher than this, which is known without ranking any other event. */
  ceiling(event: Rankable): number {
    return scoreOf(this.evidence(event));
  }

  scoreTerms(event: Rankable): ScoreTerms {
    return this.settled(event);
  }

  reactionTo(event: Rankable): ReactionKind | undefined {
    return this.learning.reactionTo.get(event.id);
  }

  /** The person's opinions of this event's features or, without an event, of all. */
  opinions(event?: Rankable): Opinion[] {
    const { opinions } = this.learning;
    if (!event) return opinions.all;
    const found = this.index.event(event).featureIds.map((id) => opinions.find(id));
    return found.filter((opinion) => opinion !== undefined);
  }

  private evidence(event: Rankable): Evidence {
    return weigh(this.index.event(event), this.reactionTo(event), this.learning);
  }

  private settled(event: Rankable): Evidence {
    const evidence = this.evidence(event);
    if (evidence.isBoostOpen) evidence.tagBoostMatch = this.learnedBoost(evidence.affinity);
    return evidence;
  }

  private learnedBoost(affinity: number): number {
    this.percentileOf ??= percentilesAmong(
      this.yardstick.map((event) => this.evidence(event).affinity),
    );
    const confidence = Math.min(1, this.learning.likeCount / LIKES_FOR_FULL_BOOST);
    return clamp((this.percentileOf(affinity) - BOOST_FROM) / (BOOST_TO - BOOST_FROM)) * confidence;
  }
}

export type Ranker = (taste: Taste) => Ranking;

/**
 * @param upcoming Every event of the coming 14 days, unfiltered: a Top pick is one that beats most
 * of these. Keep the result until they or the statistics change.
 */
export function createRanker(stats: RankingStats, upcoming: readonly Rankable[]): Ranker {
  const index = new FeatureIndex(stats);
  const yardstick = evenSample(upcoming);
  return (taste) => new Ranking(taste, index, yardstick);
}
