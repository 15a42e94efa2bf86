import type { Point } from '@arts-events/domain/geo';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForegroundCount } from '../../hooks/useForegroundCount';
import { findPosition, mayLocate, requestLocation } from '../../services/location';

/**
 * Where the person is, read again whenever the map comes back into view. Permission is asked for
 * only the first time: Android's prompt itself sends the app to the background and back.
 */
export function usePosition(): Point | null {
  const [position, setPosition] = useState<Point | null>(null);
  const [hasAsked, setHasAsked] = useState(false);
  const isFocused = useIsFocused();
  const foregroundCount = useForegroundCount();

  useEffect(() => void requestLocation().then(() => setHasAsked(true)), []);

  useEffect(() => {
    if (!hasAsked || !isFocused) return;
    let isCurrent = true;
    async function locate() {
      const isAllowed = await mayLocate();
      const found = isAllowed ? await findPosition() : null;
      if (isCurrent && (found || !isAllowed)) setPosition(found);
    }
    void locate();
    return () => {
      isCurrent = false;
    };
  }, [hasAsked, isFocused, foregroundCount]);

  return position;
}
