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
const ENOUGH_REACTIONS = 3;
/** With fewer events than this, the feed itself is as quick to react to. */
const FEWEST_EVENTS = 2 * STARTER_COUNT;

/** Events for someone who has hardly reacted yet. The row holds still until the feed is reordered. */
export function useStarters(
  { filter, places, neighborhoodOf, now }: FeedView,
  settled: Ranking | null,
): EventSummary[] {
  const upcoming = useAppSelector(selectUpcomingEvents);
  const isWelcome = useAppSelector(
    ({ session, account }) => account.isLoaded && !session.hasDismissedStarters,
  );
  return useMemo(() => {
    if (!isWelcome || !settled || !isEmptyFilter(filter)) return [];
    if (settled.taste.reactions.length >= ENOUGH_REACTIONS) return [];
    const isWanted = eventFilter(filter, places, neighborhoodOf);
    const open = upcoming.filter(
      (event) =>
        isWanted(event) &&
        !settled.reactionTo(event) &&
        !settled.match(event).exclusion &&
        nextDateOf(event, now),
    );
    return open.length < FEWEST_EVENTS ? [] : pickStarters(open, STARTER_COUNT);
  }, [isWelcome, settled, filter, places, neighborhoodOf, upcoming, now]);
}
