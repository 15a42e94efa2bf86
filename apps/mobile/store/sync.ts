import { addDays, dateAt, MINUTE_MS, msOf, zonedInstant } from '@arts-events/domain/time';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { urlOf } from '../api/client';
import { callApi } from './call-api';
import { clockTicked, readClock } from './clock';
import { connectionChanged } from './connection';
import { refreshFeed } from './load-feed';
import { flushQueue, loadAccount } from './queue';
import { remoteApi } from './remote';
import type { AppStore, AppThunk, RootState } from './store';

const FRESH_FOR_MS = 15 * MINUTE_MS;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 20_000;

/** Sends what is queued, and reloads the feed and the account. */
export const refreshAll = (): AppThunk<Promise<unknown>> => (dispatch) =>
  Promise.all([
    dispatch(refreshFeed()),
    dispatch(flushQueue()).then(() => dispatch(loadAccount())),
  ]);

const hasUnsentWrites = ({ session, account }: RootState) =>
  session.user !== null && account.queue.length > 0;

const isAccountBehind = ({ session, account }: RootState) =>
  session.user !== null &&
  (!account.isLoaded ||
    account.failure !== null ||
    account.saved.preferences.parseStatus === 'pending');

/** A feed that timed out or was refused has a Retry button, and waits for it. */
const isFeedBehind = ({ feed, catalog }: RootState) =>
  feed.failure
    ? feed.failure.kind === 'offline' && feed.failure.page === 'first'
    : feed.pages.length === 0 || Boolean(catalog.config?.emptyReason);

const isBehind = (state: RootState) =>
  !state.connection.isOnline ||
  hasUnsentWrites(state) ||
  isAccountBehind(state) ||
  isFeedBehind(state);

function isStale(state: RootState): boolean {
  const [{ loadedAt }, now] = [state.feed, readClock(state)];
  return !loadedAt || +now - msOf(loadedAt) > FRESH_FOR_MS || dateAt(now) !== dateAt(loadedAt);
}

const catchUp = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (!getState().connection.isOnline) {
    await dispatch(callApi({ path: '/health' })).catch(() => undefined);
    if (!getState().connection.isOnline) return;
  }
  await dispatch(flushQueue());
  await Promise.all([
    isAccountBehind(getState()) && dispatch(loadAccount()),
    isFeedBehind(getState()) && dispatch(refreshFeed()),
  ]);
};

/** Tries again, less and less often, for as long as the phone and the server are out of step. */
function retryWhileBehind({ dispatch, getState, subscribe }: AppStore): () => void {
  let timer: ReturnType<typeof setTimeout> | null = null;
  let delayMs = FIRST_RETRY_MS;
  let isStopped = false;

  async function retry() {
    await dispatch(catchUp());
    delayMs = Math.min(2 * delayMs, LONGEST_RETRY_MS);
    timer = null;
    schedule();
  }

  function schedule() {
    if (timer !== null || isStopped) return;
    if (isBehind(getState())) timer = setTimeout(() => void retry(), delayMs);
    else delayMs = FIRST_RETRY_MS;
  }

  const unsubscribe = subscribe(schedule);
  return () => {
    isStopped = true;
    unsubscribe();
    if (timer !== null) clearTimeout(timer);
  };
}

function followNetwork({ dispatch, getState, subscribe }: AppStore): () => void {
  // Left to itself, netinfo would ask a third party whether the internet is there.
  NetInfo.configure({
    reachabilityUrl: urlOf('/health'),
    reachabilityTest: async ({ status }) => status === 200,
  });
  const stopListening = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) dispatch(connectionChanged(false));
    else if (!getState().connection.isOnline) void dispatch(catchUp());
  });
  const unsubscribe = subscribe(() => {
    const { connection, remote } = getState();
    const { onOnline, onOffline } = remoteApi.internalActions;
    if (connection.isOnline !== remote.config.online)
      dispatch(connection.isOnline ? onOnline() : onOffline());
  });
  return () => {
    stopListening();
    unsubscribe();
  };
}

/** What the server answered one person must not be shown to the next, however the session ended. */
function forgetAnswersAfterSession({ dispatch, getState, subscribe }: AppStore): () => void {
  let { token } = getState().session;
  return subscribe(() => {
    const hadToken = token !== null;
    ({ token } = getState().session);
    if (hadToken && token === null) dispatch(remoteApi.util.resetApiState());
  });
}

/** Moves the app's clock on at New York midnight and on return to the app. */
function followTime({ dispatch, getState, subscribe }: AppStore): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let clock: RootState['clock'] | undefined;

  function wake() {
    dispatch(clockTicked(Date.now()));
    void dispatch(isStale(getState()) ? refreshAll() : catchUp());
  }

  function awaitMidnight() {
    if (clock === getState().clock) return;
    clock = getState().clock;
    const now = readClock(getState());
    clearTimeout(timer);
    timer = setTimeout(wake, +zonedInstant(addDays(dateAt(now), 1)) - +now);
  }

  awaitMidnight();
  const unsubscribe = subscribe(awaitMidnight);
  const listener = AppState.addEventListener('change', (status) => status === 'active' && wake());
  return () => {
    unsubscribe();
    listener.remove();
    clearTimeout(timer);
  };
}

/** Keeps the store in step with the server and the time. Returns the function that stops it. */
export function keepInSync(store: AppStore): () => void {
  const stops = [retryWhileBehind, followNetwork, followTime, forgetAnswersAfterSession].map(
    (start) => start(store),
  );
  void store.dispatch(refreshAll());
  return () => stops.forEach((stop) => stop());
}
