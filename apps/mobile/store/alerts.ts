import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { pushChannel } from '../services/push/device-channel';
import { selectNotificationPrefs, selectPreferences, selectReactions } from './account';
import { callApi } from './call-api';
import { selectIsSignedIn } from './session';
import type { AppThunk, RootState } from './store';

const ASKED_KEY = 'asked-for-alerts';

/** Alerts are worth asking about once there is a taste for them to match. */
export const selectWantsAlerts = (state: RootState): boolean =>
  selectNotificationPrefs(state)?.enabled === true &&
  !state.session.needsOnboarding &&
  (selectPreferences(state).followedVenueIds.length > 0 ||
    selectReactions(state).some(({ kind }) => kind === 'like'));

/** The token is kept until the server has dropped it, so that a failure is tried again. */
export const withdrawPushToken = (): AppThunk<Promise<void>> => async (dispatch) => {
  const token = await pushChannel.token();
  if (token === null) return;
  await dispatch(callApi({ method: 'DELETE', path: `/push-token/${encodeURIComponent(token)}` }));
  await pushChannel.unregister();
};

const matchPermission = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (!selectIsSignedIn(getState())) {
    if ((await pushChannel.token()) !== null) await pushChannel.unregister();
    return;
  }
  if ((await pushChannel.permission()) !== 'granted') return dispatch(withdrawPushToken());
  const body = { token: await pushChannel.register(), platform: Platform.OS };
  await dispatch(callApi({ method: 'PUT', path: '/push-token', body }));
  await pushChannel.collect();
};

let lastSync = Promise.resolve();

/**
 * Registers this device and collects its alerts, or withdraws it. Runs take turns, since two at
 * once would each make a token. A failed one is silent: the next opening or reconnection repeats it.
 */
export const syncAlerts = (): AppThunk<Promise<void>> => (dispatch) =>
  (lastSync = lastSync.then(() => dispatch(matchPermission())).catch(() => undefined));

export const askForAlerts = (): AppThunk<Promise<void>> => async (dispatch) => {
  await AsyncStorage.setItem(ASKED_KEY, 'true');
  await pushChannel.requestPermission();
  await dispatch(syncAlerts());
};

/** Android would let us ask a second time, but one refusal is an answer. */
export const askForAlertsOnce = (): AppThunk<Promise<void>> => async (dispatch) => {
  const isOpen = (await pushChannel.permission()) === 'undetermined';
  if (isOpen && !(await AsyncStorage.getItem(ASKED_KEY))) await dispatch(askForAlerts());
};
