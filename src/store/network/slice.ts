import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface NetworkState {
  /** Whether the last request got an answer. A weak signal therefore counts as none. */
  isOnline: boolean;
  /** The uploaded fraction, by outbox entry id. */
  uploadProgress: Record<string, number>;
}

const initialState: NetworkState = { isOnline: true, uploadProgress: {} };

export const networkSlice = createSlice({
  name: "network",
  initialState,
  reducers: {
    reachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    uploadProgressed(state, action: PayloadAction<{ entryId: string; fraction: number }>) {
      state.uploadProgress[action.payload.entryId] = action.payload.fraction;
    },
  },
  selectors: { selectIsOnline: (state) => state.isOnline },
});

export const { reachabilityChanged, uploadProgressed } = networkSlice.actions;
export const { selectIsOnline } = networkSlice.selectors;
