import { buildRankingStats, type RankingStats } from '@arts-events/domain/ranking/stats';
import type { CalendarDate } from '@arts-events/domain/records';
import type { Contents } from '../catalog/contents';
import type { Job } from '../jobs/scheduler';
import type { CrowdCounts } from './crowd';

/** Rarity is judged among what is still to come, and appeal by every event that was reacted to. */
export function statsOf(
  { events, aliases }: Contents,
  crowd: CrowdCounts,
  today: CalendarDate,
): RankingStats {
  const coming = [...events.values()]
    .filter(({ event, lastDate }) => event.status === 'active' && lastDate >= today)
    .map(({ event }) => event);
  const totals = [...crowd].flatMap(([id, counts]) => {
    const event = events.get(aliases.get(id) ?? id)?.event;
    return event ? [{ event, ...counts }] : [];
  });
  return buildRankingStats(coming, totals);
}

/** Each process that ranks keeps its own totals. */
export const crowdJob: Job = {
  name: 'crowd',
  schedule: '0 */15 * * * *',
  run: ({ catalog }) => catalog.recountCrowd(),
};
