import type { ReactionKind } from '../records';
import { categoryTerm, type Term, type TermKind, venueTerm } from '../terms';
import { featuresOf, type Rankable } from './features';
import { categoryPlural, eventsPhrase, termLabel, type VenueNameOf } from './labels';
import type { Opinion } from './opinions';
import type { Ranking } from './ranker';
import { BASE_SCORE, pointsOf, SCORE_WEIGHTS, type ScoreTerms } from './score';

export { termLabel, type VenueNameOf } from './labels';

const byLiking = (a: Opinion, b: Opinion) =>
  +b.isStreak - +a.isStreak || +a.feature.isCommon - +b.feature.isCommon || b.weight - a.weight;
const byAversion = (a: Opinion, b: Opinion) => +b.isRejected - +a.isRejected || a.weight - b.weight;

const isLiked = ({ weight, isStreak }: Opinion) => weight > 0 || isStreak;
const liked = (opinions: Opinion[]) => opinions.filter(isLiked).sort(byLiking);
const disliked = (opinions: Opinion[]) =>
  opinions.filter(({ weight, isRejected }) => weight < 0 || isRejected).sort(byAversion);

/** The first of `liked`, without the sort: a feed asks for each of hundreds of Top picks. */
function mostLiked(opinions: Opinion[]): Opinion | undefined {
  let best: Opinion | undefined;
  for (const opinion of opinions) {
    if (isLiked(opinion) && (!best || byLiking(opinion, best) < 0)) best = opinion;
  }
  return best;
}

/** The first of these terms that the event has, as it reads inside a sentence. */
function statedFor(terms: Term[], event: Rankable, venueNameOf: VenueNameOf): string | undefined {
  const term = terms.find((stated) => featuresOf(event).includes(stated));
  if (!term) return undefined;
  return term === categoryTerm(event.category)
    ? categoryPlural(event.category)
    : termLabel(term, venueNameOf, event);
}

function boostReason(ranking: Ranking, event: Rankable, venueNameOf: VenueNameOf): string | null {
  if (ranking.reactionTo(event) === 'like') return 'You liked this';
  const stated = statedFor(ranking.taste.stated.parsedBoosts, event, venueNameOf);
  if (stated) return `You asked for ${stated}`;
  const best = mostLiked(ranking.opinions(event));
  return best
    ? `You liked ${eventsPhrase(best.feature.term, best.likes, venueNameOf, event)}`
    : null;
}

function blockReason(ranking: Ranking, event: Rankable, venueNameOf: VenueNameOf): string | null {
  const stated = statedFor(ranking.taste.stated.parsedBlocks, event, venueNameOf);
  if (stated) return `You said no to ${stated}`;
  if (ranking.reactionTo(event) === 'dislike') return 'You disliked this';
  const [worst] = disliked(ranking.opinions(event));
  return worst
    ? `You disliked ${eventsPhrase(worst.feature.term, worst.dislikes, venueNameOf, event)}`
    : null;
}

function categoryReason(
  ranking: Ranking,
  event: Rankable,
  venueNameOf: VenueNameOf,
): string | null {
  const term = categoryTerm(event.category);
  if (ranking.taste.stated.categories.some((category) => category === event.category)) {
    return `You picked ${termLabel(term, venueNameOf)}`;
  }
  const opinion = ranking.opinions(event).find(({ feature }) => feature.term === term);
  return opinion ? `You liked ${eventsPhrase(term, opinion.likes, venueNameOf, event)}` : null;
}

type Explainer = typeof boostReason;

const venueReason =
  (verb: string): Explainer =>
  (_, { venueId = '' }, venueNameOf) =>
    `You ${verb} ${termLabel(venueTerm(venueId), venueNameOf)}`;

const followReason = venueReason('follow');

const EXPLAINERS: [keyof ScoreTerms, Explainer][] = [
  ['tagBoostMatch', boostReason],
  ['followedVenue', followReason],
  ['categoryLikeRatio', categoryReason],
  ['tagBlockMatch', blockReason],
  ['avoidedVenue', venueReason('avoid')],
];

/** Why an event ranks high, in a few words: "You liked 3 jazz events". */
export function reasonFor(
  ranking: Ranking,
  event: Rankable,
  venueNameOf: VenueNameOf,
): string | null {
  const terms = ranking.scoreTerms(event);
  const boost = SCORE_WEIGHTS.tagBoostMatch * terms.tagBoostMatch;
  const follow = SCORE_WEIGHTS.followedVenue * terms.followedVenue;
  if (boost > follow) return boostReason(ranking, event, venueNameOf);
  if (follow > 0) return followReason(ranking, event, venueNameOf);
  // "You liked 9 concerts" is true of half the feed, so the category speaks only when nothing else does.
  return terms.categoryLikeRatio > 0 ? categoryReason(ranking, event, venueNameOf) : null;
}

export interface MatchLine {
  label: string;
  /** Out of 100. The lines add up to the score. */
  points: number;
}

/** Event Detail's account of a score. */
export function matchBreakdown(
  ranking: Ranking,
  event: Rankable,
  venueNameOf: VenueNameOf,
): MatchLine[] {
  const terms = ranking.scoreTerms(event);
  const lines = [{ label: 'Every event starts here', points: 100 * BASE_SCORE }];
  let [sum, shown] = [BASE_SCORE, 100 * BASE_SCORE];
  for (const [name, explain] of EXPLAINERS) {
    // Rounding the running total, not each line, keeps the lines' sum equal to the score.
    sum += SCORE_WEIGHTS[name] * terms[name];
    const points = pointsOf(sum) - shown;
    const label = points === 0 ? null : explain(ranking, event, venueNameOf);
    if (label) lines.push({ label, points });
    shown += points;
  }
  return lines;
}

/** The toast after a reaction, from the ranking that already holds it: "More jazz moved up". */
export function describeReaction(
  ranking: Ranking,
  event: Rankable,
  kind: ReactionKind,
  venueNameOf: VenueNameOf,
): string {
  if (kind === 'hide') return 'Hidden on every day';
  const opinions = (kind === 'like' ? liked : disliked)(ranking.opinions(event));
  const labelOf = (wanted: TermKind) => {
    const opinion = opinions.find(({ feature }) => feature.kind === wanted);
    return opinion && termLabel(opinion.feature.term, venueNameOf);
  };
  const [tag, venue] = [labelOf('tag'), labelOf('venue')];
  if (kind === 'dislike')
    return tag ? `Events like this moved down: ${tag}` : 'Events like this moved down';
  return `More ${tag ?? (venue ? `at ${venue}` : 'like this')} moved up`;
}

export interface LearnedChip {
  term: Term;
  label: string;
  count: number;
}

const LEARNED_CHIPS = 12;

/** What Taste shows as learned, strongest first. */
export function learnedTaste(
  ranking: Ranking,
  venueNameOf: VenueNameOf,
): { more: LearnedChip[]; less: LearnedChip[] } {
  const chips = (opinions: Opinion[], side: 'likes' | 'dislikes') =>
    opinions
      .filter(({ feature }) => feature.kind !== 'series')
      .sort(
        (a, b) => b[side] - a[side] || +(b.feature.kind === 'tag') - +(a.feature.kind === 'tag'),
      )
      .slice(0, LEARNED_CHIPS)
      .map(({ feature: { term }, [side]: count }) => {
        const source = ranking.taste.reactions.find(({ event }) =>
          featuresOf(event).includes(term),
        );
        return { term, count, label: termLabel(term, venueNameOf, source?.event) };
      });
  const opinions = ranking.opinions();
  return {
    more: chips(
      liked(opinions).filter(({ likes, dislikes, isStreak }) => likes > dislikes || isStreak),
      'likes',
    ),
    less: chips(disliked(opinions), 'dislikes'),
  };
}
