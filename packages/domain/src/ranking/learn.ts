import type { ReactionKind } from '../records';
import { categoryTerm, type Term, venueTerm } from '../terms';
import { isKindOf } from '../vocabulary/tags';
import type { FeatureIndex } from './feature-index';
import { type Opinion, Opinions, STATED } from './opinions';
import type { StatedTaste, Taste } from './taste';

export interface Learning {
  opinions: Opinions;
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

function statementsOf(stated: StatedTaste): [terms: Term[], bit: number][] {
  return [
    [stated.parsedBoosts, STATED.boost],
    [stated.parsedBlocks, STATED.block],
    [stated.followedVenueIds.map(venueTerm), STATED.followed],
    [stated.avoidedVenueIds.map(venueTerm), STATED.avoided],
    [stated.categories.map(categoryTerm), STATED.picked],
  ];
}

function tally(opinion: Opinion, isLike: boolean, force: number, isRecent: boolean): void {
  if (isLike) {
    opinion.likes += 1;
    opinion.forceFor += force;
  } else {
    opinion.dislikes += 1;
    opinion.forceAgainst += force;
  }
  if (isRecent) opinion.recentNet += isLike ? 1 : -1;
}

function settle(opinion: Opinion): void {
  const { feature, likes, dislikes, forceFor, forceAgainst } = opinion;
  const balance =
    (forceFor - DISLIKE_WEIGHT * forceAgainst) / (forceFor + forceAgainst + PRIOR_REACTIONS);
  opinion.weight = balance * feature.rarity;
  opinion.isStreak = feature.isDistinctive && opinion.recentNet >= SETTLING_REACTIONS;
  opinion.isRejected =
    feature.isDistinctive && !opinion.isStreak && dislikes - likes >= SETTLING_REACTIONS;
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

/** A pure function of the taste, so undoing a reaction restores exactly what came before. */
export function learn({ stated, reactions }: Taste, index: FeatureIndex): Learning {
  const lessons = reactions
    .filter(({ kind }) => kind !== 'hide')
    .map(({ kind, event }) => ({ isLike: kind === 'like', event: index.event(event) }));
  const opinions = new Opinions();
  for (const [terms, bit] of statementsOf(stated)) {
    for (const term of terms) opinions.of(index.feature(term)).stated |= bit;
  }
  lessons.forEach(({ isLike, event }, position) => {
    const age = lessons.length - 1 - position;
    const force = (1 + 0.5 ** (age / HALF_LIFE_REACTIONS)) / 2;
    for (const feature of event.features)
      tally(opinions.of(feature), isLike, force, age < RECENT_REACTIONS);
  });
  opinions.all.forEach(settle);
  spareBroaderTags(opinions.all);

  const likes = lessons.filter(({ isLike }) => isLike);
  const likedAppeal = likes.reduce((total, { event }) => total + event.appeal, 0);
  return {
    opinions,
    reactionTo: new Map(reactions.map(({ kind, event }) => [event.id, kind])),
    likeCount: likes.length,
    crowdWeight: CROWD_WEIGHT * Math.max(0, likedAppeal / (likes.length + PRIOR_REACTIONS)),
  };
}
