import type { AppThunk } from "store/types";
import { permissionChecked } from "./slice";

/** Reads the permission again, which also tops up the device's schedule. */
export function refreshNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(permissionChecked(await services.notifier.permissionState()));
  };
}

export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(permissionChecked(await services.notifier.requestPermission()));
  };
}
