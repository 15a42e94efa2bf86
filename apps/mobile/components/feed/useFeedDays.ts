import { arrangeDays } from '@arts-events/domain/feed/arrange';
import { NO_CHOICES } from '@arts-events/domain/filters';
import type { CalendarDate } from '@arts-events/domain/records';
import { usePathname } from 'expo-router';
import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useTasteAFrameLate } from '../../hooks/useRanking';
import { selectNeighborhoodOf } from '../../store/catalog';
import { selectNow } from '../../store/clock';
import { selectActiveFilter } from '../../store/filters';
import { useAppSelector } from '../../store/hooks';
import { rankingOf, selectRanker, selectScheduledDays } from '../../store/ranking';
import { applyHold, holdDays, NO_HOLD, releaseAllBut } from './hold';

/** The loaded days as this person sees them. A reaction re-ranks all but those on screen. */
export function useFeedDays(visibleDates: CalendarDate[]) {
  const scheduled = useAppSelector(selectScheduledDays);
  const now = useAppSelector(selectNow);
  const filter = useAppSelector(selectActiveFilter);
  const neighborhoodOf = useAppSelector(selectNeighborhoodOf);
  const ranker = useAppSelector(selectRanker);
  const taste = useTasteAFrameLate();
  const ranking = rankingOf(ranker, taste);
  const places = taste?.stated ?? NO_CHOICES;

  // Someone coming back from an event expects to find their place. From Taste, they expect news.
  const path = usePathname();
  const keepsPlace = path === '/' || path.startsWith('/events/');

  /** A change to any of these reorders everything. */
  const basis = { ranker, places, filter };
  const fresh = { basis, ranking, settled: ranking, hold: NO_HOLD };
  const [state, setState] = useState(fresh);
  let current = state;
  const isUnsettled = !keepsPlace && state.settled !== ranking;
  if (isUnsettled || !shallowEqual(state.basis, basis)) current = fresh;
  else if (state.ranking && state.ranking !== ranking) {
    current = { ...state, ranking, hold: holdDays(state.hold, visibleDates, state.ranking) };
  } else {
    const hold = releaseAllBut(state.hold, visibleDates);
    if (hold !== state.hold) current = { ...state, hold };
  }
  if (current !== state) setState(current);

  const view = useMemo(
    () => ({ now, filter, places, neighborhoodOf, ranking }),
    [now, filter, places, neighborhoodOf, ranking],
  );
  const latest = useMemo(() => arrangeDays(scheduled, view), [scheduled, view]);
  const days = useMemo(
    () => applyHold(latest, scheduled, view, current.hold),
    [latest, scheduled, view, current.hold],
  );
  return {
    days,
    view,
    /** The ranking when everything was last in order. */
    settled: current.settled,
    reorder: () => setState(fresh),
  };
}
