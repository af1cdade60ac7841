import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { PermissionState } from "core/services/notifier";

export interface NotificationsState {
  /** `null` until the device has answered. */
  permission: PermissionState | null;
  /** The zone that the device was in when it answered. */
  timeZone: string | null;
}

const initialState: NotificationsState = { permission: null, timeZone: null };

export const notificationsSlice = createSlice({
  name: "notifications",
  initialState,
  reducers: {
    deviceChecked: (_state, action: PayloadAction<NotificationsState>) => action.payload,
  },
});

export const { deviceChecked } = notificationsSlice.actions;
