import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { PermissionState } from "core/services/notifier";

export interface NotificationsState {
  /** `null` until the device has answered. */
  permission: PermissionState | null;
}

const initialState: NotificationsState = { permission: null };

export const notificationsSlice = createSlice({
  name: "notifications",
  initialState,
  reducers: {
    permissionChecked(state, action: PayloadAction<PermissionState>) {
      state.permission = action.payload;
    },
  },
});

export const { permissionChecked } = notificationsSlice.actions;
