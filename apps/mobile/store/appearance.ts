import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ThemeMode = 'system' | 'light' | 'dark';

const initialState: { themeMode: ThemeMode } = { themeMode: 'system' };

export const appearanceSlice = createSlice({
  name: 'appearance',
  initialState,
  reducers: {
    themeModeChosen: (_, { payload }: PayloadAction<ThemeMode>) => ({ themeMode: payload }),
  },
});

export const { themeModeChosen } = appearanceSlice.actions;
