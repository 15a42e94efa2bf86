import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { Write } from './writes';

export interface Toast {
  id: string;
  message: string;
  isError?: boolean;
  /** What to queue if the person taps Undo. */
  undo?: Write;
}

const initialState: { current: Toast | null; hosts: string[] } = { current: null, hosts: [] };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: {
      prepare: (toast: Omit<Toast, 'id'>) => ({ payload: { ...toast, id: nanoid() } }),
      reducer: (state, { payload }: PayloadAction<Toast>) => ({ ...state, current: payload }),
    },
    toastDismissed: (state) => ({ ...state, current: null }),
    hostOpened(state, { payload }: PayloadAction<string>) {
      state.hosts.push(payload);
    },
    hostClosed(state, { payload }: PayloadAction<string>) {
      state.hosts = state.hosts.filter((host) => host !== payload);
    },
  },
});

export const { toastShown, toastDismissed, hostOpened, hostClosed } = toastSlice.actions;
