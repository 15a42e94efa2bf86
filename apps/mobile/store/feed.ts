import type { ConfigResponse, FeedDetailsResponse } from '@arts-events/domain/api';
import type { RankingStats } from '@arts-events/domain/ranking/stats';
import type {
  CalendarDate,
  EventSummary,
  Filter,
  Instant,
  Neighborhood,
  Venue,
} from '@arts-events/domain/records';
import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../api/client';
import { signedIn, signedOut } from './session';

/** Fourteen days of events, unranked and unfiltered. */
export interface FeedPage {
  from: CalendarDate;
  events: EventSummary[];
  nextFrom: CalendarDate | null;
  catalogEnds: CalendarDate | null;
}

export interface ActiveFilter {
  filter: Filter;
  /** The saved filter that it came from, if it has not been changed since. */
  savedId: string | null;
}

interface FeedState {
  pages: FeedPage[];
  /** For the first page's events. */
  details: FeedDetailsResponse;
  loadedAt: Instant | null;
  loading: 'first' | 'next' | null;
  failure: (Failure & { page: 'first' | 'next' }) | null;
  /** Null until the person picks one, which leaves their default filter in force. */
  chosenFilter: ActiveFilter | null;
}

interface FeedLoad {
  page: FeedPage;
  config: ConfigResponse;
  venues: Venue[];
  neighborhoods: Neighborhood[];
  stats: RankingStats;
  deviceMs: number;
}

const initialState: FeedState = {
  pages: [],
  details: {},
  loadedAt: null,
  loading: null,
  failure: null,
  chosenFilter: null,
};

// Immer stops at a frozen object, so a shallow freeze saves it from walking every event.
export const feedSlice = createSlice({
  name: 'feed',
  initialState,
  reducers: {
    loadStarted(state, { payload }: PayloadAction<'first' | 'next'>) {
      state.loading = payload;
      state.failure = null;
    },
    loadFailed(state, { payload }: PayloadAction<NonNullable<FeedState['failure']>>) {
      state.loading = null;
      state.failure = payload;
    },
    feedLoaded(state, { payload }: PayloadAction<FeedLoad>) {
      state.pages = [freeze(payload.page)];
      state.loadedAt = payload.config.now;
      state.loading = null;
    },
    pageLoaded(state, { payload }: PayloadAction<FeedPage>) {
      if (state.pages.at(-1)?.nextFrom === payload.from) state.pages.push(freeze(payload));
      if (state.loading === 'next') state.loading = null;
    },
    detailsLoaded(state, { payload }: PayloadAction<FeedDetailsResponse>) {
      state.details = freeze(payload);
    },
    filterChosen(state, { payload }: PayloadAction<ActiveFilter>) {
      state.chosenFilter = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(signedIn, (state) => {
        if (state.chosenFilter?.savedId) state.chosenFilter = null;
      }),
});

export const { loadStarted, loadFailed, feedLoaded, pageLoaded, detailsLoaded, filterChosen } =
  feedSlice.actions;
