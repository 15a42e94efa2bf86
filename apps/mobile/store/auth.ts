import type { SessionResponse } from '@arts-events/domain/api';
import { ApiError, request } from '../api/client';
import { authorize } from '../services/authorize';
import { resultWithin } from '../services/timeout';
import { clearToken, saveToken } from '../services/token-storage';
import { withdrawPushToken } from './alerts';
import { callApi } from './call-api';
import { flushQueue, loadAccount } from './queue';
import { signedIn, signedOut } from './session';
import type { AppThunk } from './store';
import { toastShown } from './toast';

/** Resolves to whether the person is now signed in. It explains its own failures. */
export const signIn = (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
  try {
    const grant = await authorize(getState().session.inviteToken);
    if (!grant) return false;
    const session = await dispatch(
      callApi<SessionResponse>({ method: 'POST', path: '/auth/session', body: grant }),
    );
    await saveToken(session.token);
    dispatch(signedIn(session));
  } catch (error) {
    const message = error instanceof ApiError ? error.message : 'Sign-in didn’t finish. Try again.';
    dispatch(toastShown({ message, isError: true }));
    return false;
  }
  await dispatch(loadAccount());
  void dispatch(flushQueue());
  return true;
};

const forgetUser = (): AppThunk<Promise<void>> => async (dispatch) => {
  dispatch(signedOut());
  await clearToken();
};

/** Signing out must not hang on a slow server. */
const PARTING_WAIT_MS = 4000;

/** Resolves to the number of changes that signing out now would lose. */
export const sendLastWrites = (): AppThunk<Promise<number>> => async (dispatch, getState) => {
  await resultWithin(PARTING_WAIT_MS, dispatch(flushQueue()));
  return getState().account.queue.length;
};

/** Discards what is unsent. The phone forgets the session even if the server cannot be told. */
export const signOut = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { token } = getState().session;
  await resultWithin(PARTING_WAIT_MS, dispatch(withdrawPushToken()));
  await dispatch(forgetUser());
  await request({ method: 'DELETE', path: '/auth/session' }, token).catch(() => undefined);
};

/** Needs a connection, and throws `ApiError` with nothing changed if the server did not agree. */
export const deleteAccount = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(callApi({ method: 'DELETE', path: '/me' }));
  await dispatch(forgetUser());
};
