/** There is no push vendor: the server keeps an outbox for each device token, and we fetch it. */
import type { Alert } from '@arts-events/domain/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { request } from '../../api/client';
import { readToken } from '../token-storage';

const KEY = 'push-token';

export const readDeviceToken = (): Promise<string | null> => AsyncStorage.getItem(KEY);

export const forgetDeviceToken = (): Promise<void> => AsyncStorage.removeItem(KEY);

/** The stored token, or else the system's, or else a random one. */
export async function keepDeviceToken(askSystem?: () => Promise<string | null>): Promise<string> {
  const token = (await readDeviceToken()) ?? (await askSystem?.()) ?? randomUUID();
  await AsyncStorage.setItem(KEY, token);
  return token;
}

/** Empties the outbox. It reads no app state, since it also runs with the app closed. */
export async function takeAlerts(): Promise<Alert[]> {
  const [session, token] = await Promise.all([readToken(), readDeviceToken()]);
  if (!session || !token) return [];
  return request<Alert[]>({ method: 'POST', path: '/alerts/collect', body: { token } }, session);
}
