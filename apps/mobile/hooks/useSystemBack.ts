import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button to `onBack`. With null, it leaves the screen as usual. */
export function useSystemBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack || Platform.OS === 'web') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}
