import { failureOf } from '../api/client';
import {
  accountFailed,
  accountLoaded,
  sendingChanged,
  writeAccepted,
  writeQueued,
  writeRefused,
} from './account';
import { callApi } from './call-api';
import type { AppThunk } from './store';
import { toastShown } from './toast';
import { type AccountData, requestFor, type Write } from './writes';

/** Shows a change at once and sends it when it can. */
export const enqueue =
  (write: Write): AppThunk =>
  (dispatch, getState) => {
    if (!getState().session.user) return;
    dispatch(writeQueued(write));
    void dispatch(flushQueue());
  };

/** Sends the queue in order, and stops at the first write that is worth trying again later. */
export const flushQueue = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { session, account } = getState();
  if (!session.token || account.isSending || account.queue.length === 0) return;
  const isSameSession = () => getState().session.token === session.token;
  dispatch(sendingChanged(true));
  for (let write = account.queue[0]; write; write = getState().account.queue[0]) {
    const failure = await dispatch(callApi(requestFor(write))).then(() => null, failureOf);
    if (!isSameSession()) return;
    if (failure && failure.kind !== 'refused') break;
    dispatch(failure ? writeRefused() : writeAccepted());
    if (failure) dispatch(toastShown({ message: `Not saved. ${failure.message}`, isError: true }));
  }
  dispatch(sendingChanged(false));
};

const fetchAccount = (): AppThunk<Promise<AccountData>> => async (dispatch) => {
  const get = <Part extends keyof AccountData>(path: string) =>
    dispatch(callApi<AccountData[Part]>({ path }));
  const [reactions, preferences, filters, calendarLinks, notificationPrefs] = await Promise.all([
    get<'reactions'>('/reactions'),
    get<'preferences'>('/preferences'),
    get<'filters'>('/filters'),
    get<'calendarLinks'>('/calendar-links'),
    get<'notificationPrefs'>('/notification-prefs'),
  ]);
  return { reactions, preferences, filters, calendarLinks, notificationPrefs };
};

export const loadAccount = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { session, account } = getState();
  if (!session.token) return;
  const isSameSession = () => getState().session.token === session.token;
  try {
    const data = await dispatch(fetchAccount());
    if (!isSameSession()) return;
    // A write was accepted meanwhile, and the answer may be from before it.
    if (getState().account.saved !== account.saved) return await dispatch(loadAccount());
    dispatch(accountLoaded(data));
  } catch (error) {
    if (isSameSession()) dispatch(accountFailed(failureOf(error)));
  }
};
