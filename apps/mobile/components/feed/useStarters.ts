import type { FeedView } from '@arts-events/domain/feed/arrange';
import { eventFilter, isEmptyFilter } from '@arts-events/domain/filters';
import type { Ranking } from '@arts-events/domain/ranking/ranker';
import { pickStarters } from '@arts-events/domain/ranking/starters';
import type { EventSummary } from '@arts-events/domain/records';
import { nextDateOf } from '@arts-events/domain/schedule';
import { useMemo } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectUpcomingEvents } from '../../store/ranking';

const STARTER_COUNT = 8;
/** With fewer events than this, the feed itself is as quick to react to. */
const FEWEST_EVENTS = 2 * STARTER_COUNT;

/** Events for someone with no reactions. They stay through the first ones, until a reorder. */
export function useStarters(
  { filter, places, neighborhoodOf, now }: FeedView,
  settled: Ranking | null,
): EventSummary[] {
  const upcoming = useAppSelector(selectUpcomingEvents);
  const isWelcome = useAppSelector(
    ({ session, account }) => account.isLoaded && !session.hasDismissedStarters,
  );
  return useMemo(() => {
    if (!isWelcome || settled?.taste.reactions.length !== 0 || !isEmptyFilter(filter)) return [];
    const isWanted = eventFilter(filter, places, neighborhoodOf);
    const open = upcoming.filter(
      (event) => isWanted(event) && !settled.match(event).exclusion && nextDateOf(event, now),
    );
    return open.length < FEWEST_EVENTS ? [] : pickStarters(open, STARTER_COUNT);
  }, [isWelcome, settled, filter, places, neighborhoodOf, upcoming, now]);
}
