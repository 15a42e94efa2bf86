import type { ReactionKind } from '../records';
import type { IndexedEvent } from './feature-index';
import { type Learning, PRIOR_REACTIONS } from './learn';
import { STATED } from './opinions';
import { clamp, type ScoreTerms } from './score';

/** A picked category counts as this many likes. */
const PICKED_CATEGORY_LIKES = 4;
/** Low enough that dislikes sink an event but never drop it. */
const FULL_AVERSION = 0.75;
/** Set so that two dislikes of close kin sink an event to Others, and one only lowers it. */
const AVERSION_GAIN = 1.5;
const STATED_AFFINITY = { boost: 1, followed: 0.6, picked: 0.3 };

export type Exclusion = 'hidden' | 'blocked' | 'avoided';

/** Everything known of one event for one person, short of how it compares with the others. */
export interface Evidence extends ScoreTerms {
  affinity: number;
  /** If so, `tagBoostMatch` is only its upper bound until the event's percentile is known. */
  isBoostOpen: boolean;
  exclusion: Exclusion | null;
}

function exclusionOf(stated: number, reaction: ReactionKind | undefined): Exclusion | null {
  if (reaction === 'hide') return 'hidden';
  return stated & STATED.avoided ? 'avoided' : stated & STATED.block ? 'blocked' : null;
}

export function weigh(
  { featureIds, categoryId, scale, appeal }: IndexedEvent,
  reaction: ReactionKind | undefined,
  { opinions, crowdWeight }: Learning,
): Evidence {
  let liking = 0;
  let stated = 0;
  let isStreak = false;
  let isRejected = false;
  let hasGrounds = false;
  for (const featureId of featureIds) {
    const opinion = opinions.find(featureId);
    if (!opinion) continue;
    liking += opinion.weight * scale;
    stated |= opinion.stated;
    isStreak ||= opinion.isStreak;
    isRejected ||= opinion.isRejected;
    hasGrounds ||= opinion.weight > 0 && !opinion.feature.isCommon;
  }

  // A reaction to the event itself overrules whatever was inferred, and a dislike even a follow.
  const isDisliked = reaction === 'dislike';
  const isBoosted = (stated & STATED.boost) > 0;
  const isPicked = (stated & STATED.picked) > 0;
  const isFollowed = !isDisliked && (stated & STATED.followed) > 0;
  const isWanted = !isDisliked && (reaction === 'like' || isBoosted || isStreak);
  const isUnwanted = isDisliked || (isRejected && reaction !== 'like');
  const isBoostOpen = !isWanted && !isUnwanted && hasGrounds && liking > 0;
  const aversion = isUnwanted ? 1 : isWanted ? 0 : clamp(-liking * AVERSION_GAIN);

  const category = opinions.find(categoryId);
  const likes = (category?.likes ?? 0) + (isPicked ? PICKED_CATEGORY_LIKES : 0);
  return {
    categoryLikeRatio: likes / (likes + (category?.dislikes ?? 0) + PRIOR_REACTIONS),
    tagBoostMatch: isWanted || isBoostOpen ? 1 : 0,
    tagBlockMatch: stated & STATED.block ? 1 : FULL_AVERSION * aversion,
    followedVenue: isFollowed ? 1 : 0,
    avoidedVenue: stated & STATED.avoided ? 1 : 0,
    isBoostOpen,
    exclusion: exclusionOf(stated, reaction),
    // Squared, so that the crowd settles weak matches and hardly moves strong ones.
    affinity:
      liking * Math.abs(liking) +
      crowdWeight * appeal +
      (isBoosted ? STATED_AFFINITY.boost : 0) +
      (isFollowed ? STATED_AFFINITY.followed : 0) +
      (isPicked ? STATED_AFFINITY.picked : 0),
  };
}
