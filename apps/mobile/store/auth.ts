import type { SessionResponse } from '@arts-events/domain/api';
import { ApiError, request } from '../api/client';
import { authorize } from '../services/authorize';
import { clearToken, saveToken } from '../services/token-storage';
import { callApi } from './call-api';
import { flushQueue, loadAccount } from './queue';
import { remoteApi } from './remote';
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
  dispatch(remoteApi.util.resetApiState());
  await clearToken();
};

/** Works offline too: the phone forgets the session even if the server cannot be told. */
export const signOut = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  await dispatch(flushQueue());
  const { token } = getState().session;
  await dispatch(forgetUser());
  await request({ method: 'DELETE', path: '/auth/session' }, token).catch(() => undefined);
};

/** Needs a connection, and throws `ApiError` with nothing changed if the server did not agree. */
export const deleteAccount = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(callApi({ method: 'DELETE', path: '/me' }));
  await dispatch(forgetUser());
};
