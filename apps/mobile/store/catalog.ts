import type { ConfigResponse } from '@arts-events/domain/api';
import { NO_STATS, type RankingStats } from '@arts-events/domain/ranking/stats';
import type { Neighborhood, Venue } from '@arts-events/domain/records';
import { createSelector, createSlice, freeze } from '@reduxjs/toolkit';
import { urlOf } from '../api/client';
import { feedLoaded } from './feed';
import type { RootState } from './store';

interface CatalogState {
  config: ConfigResponse | null;
  venues: Record<string, Venue>;
  neighborhoods: Neighborhood[];
  stats: RankingStats;
}

const initialState: CatalogState = { config: null, venues: {}, neighborhoods: [], stats: NO_STATS };

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(feedLoaded, (_, { payload: { config, venues, neighborhoods, stats } }) =>
      freeze({
        config,
        venues: Object.fromEntries(venues.map((venue) => [venue.id, venue])),
        neighborhoods,
        stats,
      }),
    ),
});

const selectVenuesById = (state: RootState) => state.catalog.venues;

export const selectVenues = createSelector([selectVenuesById], (venues) => Object.values(venues));

export const selectVenueNameOf = createSelector(
  [selectVenuesById],
  (venues) => (venueId: string) => venues[venueId]?.name,
);

export const selectNeighborhoodOf = createSelector(
  [selectVenuesById],
  (venues) => (venueId: string) => venues[venueId]?.neighborhoodId,
);

/** The event's public page on our server. */
export const selectEventUrl = ({ catalog }: RootState, eventId: string): string =>
  `${catalog.config?.publicUrl ?? urlOf('')}/e/${eventId}`;
