import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { accountSlice } from './account';
import { appearanceSlice } from './appearance';
import { catalogSlice } from './catalog';
import { clockSlice } from './clock';
import { connectionSlice } from './connection';
import { feedSlice } from './feed';
import { remoteApi } from './remote';
import { sessionSlice } from './session';
import { toastSlice } from './toast';

const reducer = combineSlices(
  accountSlice,
  appearanceSlice,
  catalogSlice,
  clockSlice,
  connectionSlice,
  feedSlice,
  remoteApi,
  sessionSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof reducer>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;

export const initialState = (): RootState => reducer(undefined, { type: 'init' });

export function createStore(preloadedState?: Partial<RootState>) {
  return configureStore({
    reducer,
    preloadedState,
    // Both checks walk thousands of events on every action.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).concat(remoteApi.middleware),
    devTools: __DEV__,
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
