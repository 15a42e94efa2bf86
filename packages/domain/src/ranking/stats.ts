import type { Term } from '../terms';
import { featuresOf, type Rankable } from './features';

/** What the ranking needs from the whole catalog and from other people. It names no person. */
export interface RankingStats {
  eventCount: number;
  /** How many events have each feature. A feature that is not listed is on one. */
  featureCounts: Record<Term, number>;
  /** How much more than usual people like events with each feature. */
  appeal: Record<Term, number>;
}

export const NO_STATS: RankingStats = { eventCount: 0, featureCounts: {}, appeal: {} };

/** Everyone's reactions to one event, added up. */
export interface CrowdTotals {
  event: Rankable;
  likes: number;
  dislikes: number;
}

export function buildRankingStats(
  events: readonly Rankable[],
  crowd: readonly CrowdTotals[],
): RankingStats {
  void crowd;
  const counts = new Map<Term, number>();
  for (const event of events) {
    for (const term of featuresOf(event)) counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  return {
    eventCount: events.length,
    featureCounts: Object.fromEntries([...counts].filter(([, count]) => count > 1)),
    appeal: {},
  };
}
