import { updateProfile } from "@kithline/domain/profile/commands";
import { submitCommand } from "store/sync/thunks";
import type { StartAppListening } from "store/types";
import { selectUser } from "./slice";

/** Tells the server this device's time zone once per start, and its region if none is known. */
export function startLocaleListener(startListening: StartAppListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      state.sync.isLoaded && !previousState.sync.isLoaded,
    async effect(_action, { dispatch, getState, extra }) {
      const user = selectUser(getState());
      if (!user) return;
      const { timeZone, region: deviceRegion } = extra.services.getDeviceLocale();
      const region = user.region ?? deviceRegion;
      if (timeZone === user.timeZone && region === user.region) return;
      // A zone or region that fails validation leaves the saved one in place.
      await dispatch(submitCommand(updateProfile, { timeZone, region })).catch(() => undefined);
    },
  });
}
