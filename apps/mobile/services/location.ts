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

/** Asks for permission if need be. Null when it is denied or no fix comes. Never send this on. */
export async function findPosition(): Promise<Point | null> {
  const permission = await Location.requestForegroundPermissionsAsync().catch(() => null);
  const fix = permission?.granted ? await resultWithin(FIX_TIMEOUT_MS, readFix()) : null;
  return fix && { lat: fix.coords.latitude, lon: fix.coords.longitude };
}
