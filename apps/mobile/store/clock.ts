import type { CalendarDate } from '@arts-events/domain/records';
import { dateAt } from '@arts-events/domain/time';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { feedLoaded } from './feed';
import type { RootState } from './store';

export const clockSlice = createSlice({
  name: 'clock',
  /** `offsetMs` is zero unless the server was started at another time than the real one. */
  initialState: () => ({ offsetMs: 0, deviceMs: Date.now() }),
  reducers: {
    clockTicked(state, { payload: deviceMs }: PayloadAction<number>) {
      state.deviceMs = deviceMs;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(feedLoaded, (_, { payload: { config, deviceMs } }) => ({
      deviceMs,
      offsetMs: config.isClockShifted ? Date.parse(config.now) - deviceMs : 0,
    })),
});

export const { clockTicked } = clockSlice.actions;

/**
 * The time that screens are drawn for. It moves on at a refresh, on return to the app and at New
 * York midnight, and not in between, so that no card vanishes while it is being read.
 */
export const selectNow = ({ clock }: RootState): number => clock.deviceMs + clock.offsetMs;

export const selectToday = (state: RootState): CalendarDate => dateAt(selectNow(state));

/** The time at this very moment, for stamping what a person does. */
export const readClock = ({ clock }: RootState): Date => new Date(Date.now() + clock.offsetMs);
