import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';

// Alerts are collected in the background, which is mostly while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS);

export const saveToken = (token: string): Promise<void> =>
  SecureStore.setItemAsync(KEY, token, OPTIONS);

export const clearToken = (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS);
