import type { ReactionKind } from '../records';
import { FeatureIndex } from './feature-index';
import type { Rankable } from './features';
import { learn, type Learning, type Opinion, PRIOR_REACTIONS } from './learn';
import { evenSample, percentilesAmong } from './percentile';
import { clamp, scoreOf, type ScoreTerms } from './score';
import type { RankingStats } from './stats';
import type { Taste } from './taste';

export interface Match {
  score: number;
  /** Orders events inside a band. */
  affinity: number;
  /** Why the event is left out of the feed, the map and alerts, if it is. */
  exclusion: 'hidden' | 'blocked' | 'avoided' | null;
}

/** A picked category counts as this many likes. */
const PICKED_CATEGORY_LIKES = 4;
/** Low enough that dislikes sink an event but never drop it. */
const FULL_AVERSION = 0.75;
/** Set so that two dislikes of close kin sink an event to Others, and one only lowers it. */
const AVERSION_GAIN = 1.5;
/** The learned boost rises from nothing to full between these percentiles of affinity. */
const BOOST_FROM = 0.75;
const BOOST_TO = 0.9;
const LIKES_FOR_FULL_BOOST = 3;
const STATED_AFFINITY = { boost: 1, followedVenue: 0.6, category: 0.3 };

/** Everything known of one event for one person, short of how it compares with the others. */
interface Evidence extends Omit<ScoreTerms, 'tagBoostMatch'> {
  affinity: number;
  /** Null where the boost depends on the event's percentile. */
  settledBoost: number | null;
  exclusion: Match['exclusion'];
}

/** One person's view of the catalog. */
export class Ranking {
  private readonly learning: Learning;
  private readonly stated: Record<keyof Taste['stated'], ReadonlySet<string | undefined>>;
  private readonly hasStatedTerms: boolean;
  private readonly evidenceByEvent = new Map<Rankable, Evidence>();
  private percentileOf: ((affinity: number) => number) | undefined;

  constructor(
    readonly taste: Taste,
    private readonly index: FeatureIndex,
    private readonly yardstick: readonly Rankable[],
  ) {
    const { categories, followedVenueIds, avoidedVenueIds, parsedBoosts, parsedBlocks } =
      taste.stated;
    this.learning = learn(taste.reactions, index);
    this.hasStatedTerms = parsedBoosts.length + parsedBlocks.length > 0;
    this.stated = {
      categories: new Set(categories),
      followedVenueIds: new Set(followedVenueIds),
      avoidedVenueIds: new Set(avoidedVenueIds),
      parsedBoosts: new Set(parsedBoosts),
      parsedBlocks: new Set(parsedBlocks),
    };
  }

  match(event: Rankable): Match {
    const evidence = this.evidence(event);
    const { affinity, exclusion } = evidence;
    return { score: scoreOf(termsOf(evidence, this.boost(evidence))), affinity, exclusion };
  }

  /** The event's score is no higher than this, which is known without ranking any other event. */
  ceiling(event: Rankable): number {
    const evidence = this.evidence(event);
    return scoreOf(termsOf(evidence, evidence.settledBoost ?? 1));
  }

  scoreTerms(event: Rankable): ScoreTerms {
    const evidence = this.evidence(event);
    return termsOf(evidence, this.boost(evidence));
  }

  reactionTo(event: Rankable): ReactionKind | undefined {
    return this.learning.reactionTo.get(event.id);
  }

  /** What the person's reactions say of this event's features or, without an event, of all. */
  opinions(event?: Rankable): Opinion[] {
    const { opinions } = this.learning;
    if (!event) return [...opinions.values()];
    return this.index.event(event).features.flatMap((feature) => opinions.get(feature) ?? []);
  }

  private boost({ settledBoost, affinity }: Evidence): number {
    if (settledBoost !== null) return settledBoost;
    this.percentileOf ??= percentilesAmong(
      this.yardstick.map((event) => this.evidence(event).affinity),
    );
    const percentile = this.percentileOf(affinity);
    const confidence = Math.min(1, this.learning.likeCount / LIKES_FOR_FULL_BOOST);
    return clamp((percentile - BOOST_FROM) / (BOOST_TO - BOOST_FROM)) * confidence;
  }

  private evidence(event: Rankable): Evidence {
    let evidence = this.evidenceByEvent.get(event);
    if (!evidence) this.evidenceByEvent.set(event, (evidence = this.weigh(event)));
    return evidence;
  }

  private weigh(event: Rankable): Evidence {
    const { stated, learning } = this;
    const { features, category, scale, appeal } = this.index.event(event);
    let liking = 0;
    let isStreak = false;
    let isRejected = false;
    let hasGrounds = false;
    for (const feature of features) {
      const opinion = learning.opinions.get(feature);
      if (!opinion) continue;
      liking += opinion.weight * scale;
      isStreak ||= opinion.isStreak;
      isRejected ||= opinion.isRejected;
      hasGrounds ||= opinion.weight > 0 && !feature.isCommon;
    }
    const isBoosted =
      this.hasStatedTerms && features.some(({ term }) => stated.parsedBoosts.has(term));
    const isBlocked =
      this.hasStatedTerms && features.some(({ term }) => stated.parsedBlocks.has(term));
    const isPicked = stated.categories.has(event.category);
    const isAvoided = stated.avoidedVenueIds.has(event.venueId);

    // A reaction to the event itself overrules whatever was inferred, and a dislike even a follow.
    const reaction = learning.reactionTo.get(event.id);
    const isDisliked = reaction === 'dislike';
    const isFollowed = !isDisliked && stated.followedVenueIds.has(event.venueId);
    const isWanted = !isDisliked && (reaction === 'like' || isBoosted || isStreak);
    const isUnwanted = isDisliked || (isRejected && reaction !== 'like');
    const aversion = isUnwanted ? 1 : isWanted ? 0 : clamp(-liking * AVERSION_GAIN);

    const inCategory = learning.opinions.get(category);
    const likes = (inCategory?.likes ?? 0) + (isPicked ? PICKED_CATEGORY_LIKES : 0);
    return {
      categoryLikeRatio: likes / (likes + (inCategory?.dislikes ?? 0) + PRIOR_REACTIONS),
      settledBoost: isWanted ? 1 : isUnwanted || liking <= 0 || !hasGrounds ? 0 : null,
      tagBlockMatch: isBlocked ? 1 : FULL_AVERSION * aversion,
      followedVenue: isFollowed ? 1 : 0,
      avoidedVenue: isAvoided ? 1 : 0,
      exclusion:
        reaction === 'hide' ? 'hidden' : isAvoided ? 'avoided' : isBlocked ? 'blocked' : null,
      // Squared, so that the crowd settles weak matches and hardly moves strong ones.
      affinity:
        liking * Math.abs(liking) +
        learning.crowdWeight * appeal +
        (isBoosted ? STATED_AFFINITY.boost : 0) +
        (isFollowed ? STATED_AFFINITY.followedVenue : 0) +
        (isPicked ? STATED_AFFINITY.category : 0),
    };
  }
}

function termsOf(
  { categoryLikeRatio, tagBlockMatch, followedVenue, avoidedVenue }: Evidence,
  tagBoostMatch: number,
): ScoreTerms {
  return { categoryLikeRatio, tagBoostMatch, tagBlockMatch, followedVenue, avoidedVenue };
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
