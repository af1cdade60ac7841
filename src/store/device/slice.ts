import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

// Smaller differences are network latency, and each change costs a disk write.
const CLOCK_TOLERANCE_MS = 1_500;

export interface DeviceState {
  /** The server's clock minus the device's, as last measured. */
  clockOffsetMs: number;
}

const initialState: DeviceState = { clockOffsetMs: 0 };

export const deviceSlice = createSlice({
  name: "device",
  initialState,
  reducers: {
    clockOffsetMeasured(state, { payload: offsetMs }: PayloadAction<number>) {
      if (Math.abs(offsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
        state.clockOffsetMs = offsetMs;
      }
    },
  },
});

export const { clockOffsetMeasured } = deviceSlice.actions;
