import { type ApiRequest, failureOf, request } from '../api/client';
import { clearToken } from '../services/token-storage';
import { connectionChanged } from './connection';
import { sessionExpired } from './session';
import type { AppThunk } from './store';

/** A request as the signed-in user, which also tracks the connection and ends a revoked session. */
export const callApi =
  <Answer = void>(call: ApiRequest): AppThunk<Promise<Answer>> =>
  async (dispatch, getState) => {
    const { token } = getState().session;
    const noteConnection = (isOnline: boolean) => {
      if (getState().connection.isOnline !== isOnline) dispatch(connectionChanged(isOnline));
    };
    try {
      const answer = await request<Answer>(call, token);
      noteConnection(true);
      return answer;
    } catch (error) {
      const { kind } = failureOf(error);
      if (kind !== 'timeout') noteConnection(kind !== 'offline');
      if (kind === 'unauthorized' && token !== null && token === getState().session.token) {
        dispatch(sessionExpired());
        await clearToken();
      }
      throw error;
    }
  };
