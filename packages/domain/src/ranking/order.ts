import type { Rankable } from './features';
import type { Match } from './ranker';

/** Band by band, then by affinity. Ties keep the order that they came in. */
export function orderByMatch<Entry extends { event: Rankable; match: Match | null }>(
  entries: readonly Entry[],
): Entry[] {
  return [...entries].sort((a, b) => (b.match?.score ?? 0) - (a.match?.score ?? 0));
}
