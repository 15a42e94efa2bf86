import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Online means that our server answers, which a connected phone does not guarantee. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true },
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
  },
});

export const { connectionChanged } = connectionSlice.actions;
