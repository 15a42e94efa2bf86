import type { ReactionKind } from '../records';
import { isKindOf } from '../vocabulary/tags';
import type { Feature, FeatureIndex } from './feature-index';
import type { Taste } from './taste';

/** What one person's reactions say of one feature. */
export interface Opinion {
  feature: Feature;
  likes: number;
  dislikes: number;
  /** Above 0 for a liking, below for an aversion. */
  weight: number;
  /** Three net likes among the last ten reactions. */
  isStreak: boolean;
  /** Three net dislikes, however long ago. */
  isRejected: boolean;
}

export interface Learning {
  opinions: Map<Feature, Opinion>;
  reactionTo: Map<string, ReactionKind>;
  likeCount: number;
  /** How much the crowd counts: as much as this person's likes agree with it. */
  crowdWeight: number;
}

/** Doubt: one like of a feature is worth a third of certainty, and two a half. */
export const PRIOR_REACTIONS = 2;
/** A dislike is often about one thing in an event, so it blames each feature only a little. */
const DISLIKE_WEIGHT = 0.25;
/** A reaction's force falls towards half, by half the remainder every so many later reactions. */
const HALF_LIFE_REACTIONS = 20;
const RECENT_REACTIONS = 10;
const SETTLING_REACTIONS = 3;
const CROWD_WEIGHT = 2;

interface Tally extends Opinion {
  forceFor: number;
  forceAgainst: number;
  recentNet: number;
}

function newTally(feature: Feature): Tally {
  return {
    feature,
    likes: 0,
    dislikes: 0,
    weight: 0,
    isStreak: false,
    isRejected: false,
    forceFor: 0,
    forceAgainst: 0,
    recentNet: 0,
  };
}

function settle(tally: Tally): void {
  const { feature, forceFor, forceAgainst } = tally;
  tally.weight =
    ((forceFor - DISLIKE_WEIGHT * forceAgainst) / (forceFor + forceAgainst + PRIOR_REACTIONS)) *
    feature.rarity;
  tally.isStreak = feature.isDistinctive && tally.recentNet >= SETTLING_REACTIONS;
  tally.isRejected =
    feature.isDistinctive && !tally.isStreak && tally.dislikes - tally.likes >= SETTLING_REACTIONS;
}

/** Disliking three metal shows rejects metal, not all of rock. */
function spareBroaderTags(opinions: Opinion[]): void {
  const rejected = opinions.filter(
    ({ feature, isRejected }) => isRejected && feature.kind === 'tag',
  );
  for (const broader of rejected) {
    broader.isRejected = !rejected.some(
      ({ feature, dislikes }) =>
        dislikes === broader.dislikes && isKindOf(feature.term, broader.feature.term),
    );
  }
}

/** A pure function of the reactions, so undoing one restores exactly what came before. */
export function learn(reactions: Taste['reactions'], index: FeatureIndex): Learning {
  const tallies = new Map<Feature, Tally>();
  const taught = reactions.filter(({ kind }) => kind !== 'hide');
  let [likeCount, likedAppeal] = [0, 0];
  taught.forEach(({ kind, event }, position) => {
    const age = taught.length - 1 - position;
    const force = (1 + 0.5 ** (age / HALF_LIFE_REACTIONS)) / 2;
    const recent = age < RECENT_REACTIONS ? 1 : 0;
    const { features, appeal } = index.event(event);
    if (kind === 'like') {
      likeCount += 1;
      likedAppeal += appeal;
    }
    for (const feature of features) {
      let tally = tallies.get(feature);
      if (!tally) tallies.set(feature, (tally = newTally(feature)));
      if (kind === 'like') {
        tally.likes += 1;
        tally.forceFor += force;
        tally.recentNet += recent;
      } else {
        tally.dislikes += 1;
        tally.forceAgainst += force;
        tally.recentNet -= recent;
      }
    }
  });
  tallies.forEach(settle);
  spareBroaderTags([...tallies.values()]);
  return {
    opinions: tallies,
    reactionTo: new Map(reactions.map(({ kind, event }) => [event.id, kind])),
    likeCount,
    crowdWeight: CROWD_WEIGHT * Math.max(0, likedAppeal / (likeCount + PRIOR_REACTIONS)),
  };
}
