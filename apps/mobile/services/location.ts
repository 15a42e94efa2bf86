import type { Point } from '@arts-events/domain/geo';
import { MINUTE_MS } from '@arts-events/domain/time';
import * as Location from 'expo-location';
import { resultWithin } from './timeout';

const FIX_TIMEOUT_MS = 10_000;
const RECENT_FIX = { maxAge: 2 * MINUTE_MS, requiredAccuracy: 200 };

async function readFix(): Promise<Location.LocationObject> {
  return (
    (await Location.getLastKnownPositionAsync(RECENT_FIX)) ??
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
  );
}

/** Shows the system's prompt, unless the person has already answered it. */
export async function requestLocation(): Promise<void> {
  await Location.requestForegroundPermissionsAsync().catch(() => undefined);
}

export const mayLocate = (): Promise<boolean> =>
  Location.getForegroundPermissionsAsync().then(
    ({ granted }) => granted,
    () => false,
  );

/** Null when no fix comes in time. A position is never stored or sent anywhere. */
export async function findPosition(): Promise<Point | null> {
  const fix = await resultWithin(FIX_TIMEOUT_MS, readFix());
  return fix && { lat: fix.coords.latitude, lon: fix.coords.longitude };
}
