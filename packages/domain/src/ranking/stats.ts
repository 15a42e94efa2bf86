import type { Term } from '../terms';
import { featuresOf, type Rankable } from './features';

/** What the ranking needs from the whole catalog and from other people. It names no person. */
export interface RankingStats {
  eventCount: number;
  /** How many events have each feature. A feature that is not listed is on one. */
  featureCounts: Record<Term, number>;
  /** How much more than usual people like events with each feature, on a log scale. */
  appeal: Record<Term, number>;
}

export const NO_STATS: RankingStats = { eventCount: 0, featureCounts: {}, appeal: {} };

/** Everyone's reactions to one event, added up. */
export interface CrowdTotals {
  event: Rankable;
  likes: number;
  dislikes: number;
}

/** Smaller totals are noise, and could show what one person did. */
const MIN_CROWD_REACTIONS = 500;
const MIN_FEATURE_REACTIONS = 3;
/** Each feature is judged as if it also had this many ordinary events. */
const PRIOR_EVENTS = 2;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

function groupByFeature<Item>(items: readonly Item[], eventOf: (item: Item) => Rankable) {
  const groups = new Map<Term, Item[]>();
  for (const item of items) {
    for (const term of featuresOf(eventOf(item))) {
      const group = groups.get(term);
      if (group) group.push(item);
      else groups.set(term, [item]);
    }
  }
  return [...groups];
}

/** Only events that someone reacted to are evidence: the rest may be new, or never seen. */
function appealOf(crowd: readonly CrowdTotals[]): RankingStats['appeal'] {
  const reactionsTo = (totals: readonly CrowdTotals[]) =>
    sum(totals.map(({ likes, dislikes }) => likes + dislikes));
  if (reactionsTo(crowd) < MIN_CROWD_REACTIONS) return {};
  const seen = crowd.filter(({ likes, dislikes }) => likes + dislikes > 0);
  const usual = sum(seen.map(({ likes }) => Math.log1p(likes))) / seen.length;
  return Object.fromEntries(
    groupByFeature(seen, ({ event }) => event)
      .filter(([, totals]) => reactionsTo(totals) >= MIN_FEATURE_REACTIONS)
      .map(([term, totals]) => {
        const excess = sum(totals.map(({ likes }) => Math.log1p(likes) - usual));
        return [term, Math.round((100 * excess) / (totals.length + PRIOR_EVENTS)) / 100];
      }),
  );
}

export function buildRankingStats(
  events: readonly Rankable[],
  crowd: readonly CrowdTotals[],
): RankingStats {
  const counts = groupByFeature(events, (event) => event).map(
    ([term, { length }]): [Term, number] => [term, length],
  );
  return {
    eventCount: events.length,
    featureCounts: Object.fromEntries(counts.filter(([, count]) => count > 1)),
    appeal: appealOf(crowd),
  };
}
