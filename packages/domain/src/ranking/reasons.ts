import type { ReactionKind } from '../records';
import type { Term } from '../terms';
import type { Rankable } from './features';
import type { Ranking } from './ranker';

export type VenueNameOf = (venueId: string) => string | undefined;

/** A term as a chip reads: "jazz", "Film", "Beth Orton", "Black Cat". */
export function termLabel(term: Term, venueNameOf: VenueNameOf): string {
  return venueNameOf(term) ?? term;
}

/** Why an event ranks high, in a few words: "You liked 3 jazz events". */
export function reasonFor(
  ranking: Ranking,
  event: Rankable,
  venueNameOf: VenueNameOf,
): string | null {
  void [ranking, event, venueNameOf];
  return null;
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
  void [ranking, event, venueNameOf];
  return [{ label: 'Every event starts here', points: 50 }];
}

/** The toast after a reaction, from the ranking that already holds it: "More jazz moved up". */
export function describeReaction(
  ranking: Ranking,
  event: Rankable,
  kind: ReactionKind,
  venueNameOf: VenueNameOf,
): string {
  void [ranking, event, venueNameOf];
  return kind;
}

export interface LearnedChip {
  term: Term;
  label: string;
  count: number;
}

/** What Taste shows as learned, strongest first. */
export function learnedTaste(
  ranking: Ranking,
  venueNameOf: VenueNameOf,
): { more: LearnedChip[]; less: LearnedChip[] } {
  void [ranking, venueNameOf];
  return { more: [], less: [] };
}
