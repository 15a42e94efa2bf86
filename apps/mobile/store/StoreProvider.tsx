import { type PropsWithChildren, useEffect, useLayoutEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { persist, restoreState } from './persistence';
import { type AppStore, createStore } from './store';
import { keepInSync } from './sync';

/** Draws nothing until the stored state is read, so that the first frame is the cached feed. */
export function StoreProvider({ children }: PropsWithChildren) {
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => void restoreState().then((state) => setStore(createStore(state))), []);

  // A layout effect, so that saving has begun before any screen's effect changes the store.
  useLayoutEffect(() => {
    const stops = store ? [persist(store), keepInSync(store)] : [];
    return () => stops.forEach((stop) => stop());
  }, [store]);

  return store && <Provider store={store}>{children}</Provider>;
}
