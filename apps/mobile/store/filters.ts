import { NO_FILTER } from '@arts-events/domain/filters';
import { createSelector } from '@reduxjs/toolkit';
import { selectSavedFilters } from './account';
import type { RootState } from './store';

/** The saved filter that the feed is showing, if it is showing one. */
export const selectActiveSavedFilter = createSelector(
  [selectSavedFilters, (state: RootState) => state.feed.chosenFilter],
  (saved, chosen) =>
    saved.find(({ id, isDefault }) => (chosen ? id === chosen.savedId : isDefault)),
);

export const selectActiveFilter = (state: RootState) =>
  state.feed.chosenFilter?.filter ?? selectActiveSavedFilter(state) ?? NO_FILTER;
