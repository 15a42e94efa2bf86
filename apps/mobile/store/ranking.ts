import { FEED_PAGE_DAYS } from '@arts-events/domain/api';
import { eventsOn, type ScheduledDay, scheduleDays } from '@arts-events/domain/feed/days';
import { createRanker, type Ranker, type Ranking } from '@arts-events/domain/ranking/ranker';
import type { Taste } from '@arts-events/domain/ranking/taste';
import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectPreferences, selectReactions } from './account';
import { selectToday } from './clock';
import type { FeedPage } from './feed';
import { selectIsSignedIn } from './session';
import type { RootState } from './store';

const schedulePage = weakMapMemoize((page: FeedPage) =>
  scheduleDays(page.events, page.from, FEED_PAGE_DAYS),
);

/** Every loaded day, before ranking and filtering. */
export const selectScheduledDays = createSelector(
  [(state: RootState) => state.feed.pages],
  (pages): ScheduledDay[] => pages.flatMap((page) => schedulePage(page)),
);

/** False also when the app has been closed for so long that every cached day is past. */
export const selectHasFeed = createSelector([selectScheduledDays, selectToday], (days, today) =>
  days.some(({ date }) => date >= today),
);

/** Each cached event of the coming 14 days, once. */
export const selectUpcomingEvents = createSelector(
  [(state: RootState) => state.feed.pages[0], selectToday],
  (page, today) => (page ? eventsOn(schedulePage(page).filter(({ date }) => date >= today)) : []),
);

export const selectRanker = createSelector(
  [(state: RootState) => state.catalog.stats, selectUpcomingEvents],
  (stats, upcoming) => createRanker(stats, upcoming),
);

// A write's acceptance, or a reload, rebuilds these with the same content. Keeping the first copy
// spares a re-rank.
const keepIfSame = <Value>(isSame: (a: Value, b: Value) => boolean) =>
  lruMemoize((value: Value) => value, isSame);
const steadyReactions = keepIfSame<Taste['reactions']>(shallowEqual);
const steadyPreferences = keepIfSame<ReturnType<typeof selectPreferences>>(
  (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b),
);

const selectSteadyPreferences = (state: RootState) => steadyPreferences(selectPreferences(state));

export const selectTaste = createSelector(
  [
    selectIsSignedIn,
    selectSteadyPreferences,
    (state: RootState) => steadyReactions(selectReactions(state)),
  ],
  (isSignedIn, stated, reactions) => (isSignedIn ? { stated, reactions } : null),
);

/** Null for a guest. */
export const rankingOf = weakMapMemoize(
  (ranker: Ranker, taste: Taste | null): Ranking | null => taste && ranker(taste),
);

export const selectRanking = (state: RootState): Ranking | null =>
  rankingOf(selectRanker(state), selectTaste(state));
