/** There is no push vendor: the server keeps an outbox for each device token, and we fetch it. */
import type { Alert } from '@arts-events/domain/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { request } from '../../api/client';
import { readToken } from '../token-storage';

const KEY = 'push-token';
const UNANSWERED_KEY = 'push-request';

export const readDeviceToken = (): Promise<string | null> => AsyncStorage.getItem(KEY);

export const forgetDeviceToken = (): Promise<void> => AsyncStorage.removeItem(KEY);

/** The stored token, or else the system's, or else a random one. */
export async function keepDeviceToken(askSystem?: () => Promise<string | null>): Promise<string> {
  const token = (await readDeviceToken()) ?? (await askSystem?.()) ?? randomUUID();
  await AsyncStorage.setItem(KEY, token);
  return token;
}

async function askForAlerts(): Promise<Alert[]> {
  const [session, token] = await Promise.all([readToken(), readDeviceToken()]);
  if (!session || !token) return [];
  // The server answers a repeated id with the same alerts, so a lost answer loses none.
  const requestId = (await AsyncStorage.getItem(UNANSWERED_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(UNANSWERED_KEY, requestId);
  const body = { token, requestId };
  const alerts = await request<Alert[]>({ method: 'POST', path: '/alerts/collect', body }, session);
  await AsyncStorage.removeItem(UNANSWERED_KEY);
  return alerts;
}

let lastTurn: Promise<unknown> = Promise.resolve();

/**
 * Empties the outbox. It reads no app state, since it also runs with the app closed. Callers take
 * turns, or two would share a request's id and show its alerts twice.
 */
export function takeAlerts(): Promise<Alert[]> {
  const turn = lastTurn.then(askForAlerts, askForAlerts);
  lastTurn = turn;
  return turn;
}
