import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Rises on each return to the app. An effect that depends on it sees what Settings changed. */
export function useForegroundCount(): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    const listener = AppState.addEventListener('change', (status) => {
      if (status === 'active') setCount((before) => before + 1);
    });
    return () => listener.remove();
  }, []);
  return count;
}
