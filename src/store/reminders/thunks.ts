import type { AppThunk } from "store/types";
import { deviceChecked } from "./slice";

/** Reads the permission and the zone again, which also tops up the device's schedule. */
export function refreshNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const permission = await services.notifier.permissionState();
    dispatch(deviceChecked({ permission, timeZone: services.getDeviceLocale().timeZone }));
  };
}

export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.notifier.requestPermission();
    await dispatch(refreshNotifications());
  };
}
