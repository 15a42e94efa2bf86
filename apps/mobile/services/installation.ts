import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

const KEY = 'installation-id';

async function loadOrCreate(): Promise<string> {
  const stored = await AsyncStorage.getItem(KEY);
  if (stored) return stored;
  const id = randomUUID();
  await AsyncStorage.setItem(KEY, id);
  return id;
}

let loading: Promise<string> | undefined;

/** A random name for this copy of the app, which tells its calendar entries from another phone's. */
export const installationId = (): Promise<string> => (loading ??= loadOrCreate());
