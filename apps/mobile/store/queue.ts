import { failureOf } from '../api/client';
import { accountFailed, accountLoaded, writeAccepted, writeQueued, writeRefused } from './account';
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
const sendWrites = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { session, account } = getState();
  for (let write = account.queue[0]; write; write = getState().account.queue[0]) {
    const failure = await dispatch(callApi(requestFor(write))).then(() => null, failureOf);
    if (getState().session.token !== session.token) return;
    if (failure && failure.kind !== 'refused') return;
    dispatch(failure ? writeRefused() : writeAccepted());
    if (failure) dispatch(toastShown({ message: `Not saved. ${failure.message}`, isError: true }));
  }
};

const runsByToken = new Map<string, Promise<void>>();

/** Resolves when all that can be sent now has been. A run that is under way is joined. */
export const flushQueue = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const {
    session: { token },
    account,
  } = getState();
  if (!token || account.queue.length === 0) return;
  const run =
    runsByToken.get(token) ?? dispatch(sendWrites()).finally(() => runsByToken.delete(token));
  runsByToken.set(token, run);
  await run;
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
