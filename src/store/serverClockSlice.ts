import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const serverClockSlice = createSlice({
  name: 'serverClock',
  /** `offsetMs` is the server's time minus the device's time. */
  initialState: { offsetMs: 0, isMeasured: false },
  reducers: {
    clockOffsetMeasured(state, action: PayloadAction<number>) {
      state.offsetMs = action.payload;
      state.isMeasured = true;
    },
  },
});

export const { clockOffsetMeasured } = serverClockSlice.actions;
