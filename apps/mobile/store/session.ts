import type { SessionResponse } from '@arts-events/domain/api';
import type { User } from '@arts-events/domain/records';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from './store';

interface SessionState {
  /** Kept in the keychain between launches, never with the rest. */
  token: string | null;
  user: User | null;
  isGuest: boolean;
  needsOnboarding: boolean;
  hasDismissedStarters: boolean;
  /** What is typed in Taste, which outlives leaving the screen. */
  tasteDraft: string | null;
  /** From an invite link, kept until sign-up completes. */
  inviteToken: string | null;
  /** Something to say about the latest sign-in, until it is dismissed. */
  notice: 'invite-expired' | 'session-expired' | null;
}

const initialState: SessionState = {
  token: null,
  user: null,
  isGuest: false,
  needsOnboarding: false,
  hasDismissedStarters: false,
  tasteDraft: null,
  inviteToken: null,
  notice: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<SessionResponse>): SessionState => ({
      ...initialState,
      token: payload.token,
      user: payload.user,
      needsOnboarding: !payload.hasPreferences,
      notice: payload.invite === 'expired' ? 'invite-expired' : null,
    }),
    signedOut: () => initialState,
    sessionExpired: (): SessionState => ({ ...initialState, notice: 'session-expired' }),
    browsedAsGuest: (state) => ({ ...state, isGuest: true, notice: null }),
    inviteReceived: (state, { payload }: PayloadAction<string>) => ({
      ...state,
      inviteToken: payload,
    }),
    onboardingFinished: (state) => ({ ...state, needsOnboarding: false }),
    startersDismissed: (state) => ({ ...state, hasDismissedStarters: true }),
    tasteDrafted: (state, { payload }: PayloadAction<string>) => ({
      ...state,
      tasteDraft: payload,
    }),
    noticeDismissed: (state) => ({ ...state, notice: null }),
  },
});

export const {
  signedIn,
  signedOut,
  sessionExpired,
  browsedAsGuest,
  inviteReceived,
  onboardingFinished,
  startersDismissed,
  tasteDrafted,
  noticeDismissed,
} = sessionSlice.actions;

export const selectUser = (state: RootState): User | null => state.session.user;
export const selectIsSignedIn = (state: RootState): boolean => state.session.user !== null;
