import { NO_CHOICES } from '@arts-events/domain/filters';
import {
  createSelector,
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Failure } from '../api/client';
import { selectIsSignedIn, sessionExpired, signedIn, signedOut } from './session';
import type { RootState } from './store';
import { type AccountData, applyWrite, type Write } from './writes';

const NO_DATA: AccountData = {
  reactions: [],
  preferences: {
    ...NO_CHOICES,
    tasteText: '',
    parsedBoosts: [],
    parsedBlocks: [],
    parseStatus: 'none',
  },
  filters: [],
  calendarLinks: [],
  notificationPrefs: null,
};

interface AccountState {
  /** Outlives an expired session, so that the queue resumes only for the same person. */
  ownerId: string | null;
  /** What the server is known to hold. */
  saved: AccountData;
  /** What it has yet to be told, oldest first. */
  queue: Write[];
  /** False until the server's copy has been read once. */
  isLoaded: boolean;
  failure: Failure | null;
}

const initialState: AccountState = {
  ownerId: null,
  saved: NO_DATA,
  queue: [],
  isLoaded: false,
  failure: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountLoaded(state, { payload }: PayloadAction<AccountData>) {
      state.saved = freeze(payload);
      state.isLoaded = true;
      state.failure = null;
    },
    accountFailed(state, { payload }: PayloadAction<Failure>) {
      state.failure = payload;
    },
    writeQueued(state, { payload }: PayloadAction<Write>) {
      state.queue.push(payload);
    },
    writeAccepted(state) {
      const {
        saved,
        queue: [write],
      } = original(state) ?? state;
      if (write) state.saved = freeze(applyWrite(saved, write));
      state.queue.shift();
    },
    writeRefused(state) {
      state.queue.shift();
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state, { payload: { user } }) =>
        state.ownerId === user.id ? state : { ...initialState, ownerId: user.id },
      )
      .addCase(sessionExpired, ({ ownerId, queue }) => ({ ...initialState, ownerId, queue }))
      .addCase(signedOut, () => initialState),
});

export const { accountLoaded, accountFailed, writeQueued, writeAccepted, writeRefused } =
  accountSlice.actions;

/** The account as the person left it: the server's copy with every unsent write applied. */
export const selectAccount = createSelector(
  [
    selectIsSignedIn,
    (state: RootState) => state.account.saved,
    (state: RootState) => state.account.queue,
  ],
  (isSignedIn, saved, queue) => (isSignedIn ? queue.reduce(applyWrite, saved) : NO_DATA),
);

export const selectReactions = (state: RootState) => selectAccount(state).reactions;
export const selectPreferences = (state: RootState) => selectAccount(state).preferences;
export const selectSavedFilters = (state: RootState) => selectAccount(state).filters;
export const selectCalendarLinks = (state: RootState) => selectAccount(state).calendarLinks;
export const selectNotificationPrefs = (state: RootState) => selectAccount(state).notificationPrefs;

export const selectReactionsByEvent = createSelector(
  [selectReactions],
  (reactions) => new Map(reactions.map((reaction) => [reaction.eventId, reaction])),
);
