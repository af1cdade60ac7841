import { parseCode } from "@kithline/domain/codes/codes";
import { eventRoutes } from "@kithline/domain/events/routes";
import { updateProfile } from "@kithline/domain/profile/commands";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { useUser } from "store/session/use-user";
import { selectCommandEntries } from "store/sync/selectors";
import { callRoute, callRouteAndPull } from "store/sync/thunks";
import { useAppDispatch, useAppSelector } from "store/use-store";

/** Returns a function that joins with a join code or a ticket code. */
export function useJoinEvent(code: string): (options: { joinCircle: boolean }) => Promise<unknown> {
  const dispatch = useAppDispatch();
  const { sharedFields } = useUser();
  const hasUnsentProfile = useAppSelector(
    (state) => selectCommandEntries(state, updateProfile).length > 0,
  );
  const codeInput = parseCode(code)?.kind === "ticket" ? { ticketCode: code } : { joinCode: code };

  return async ({ joinCircle }) => {
    // A field that was just switched off must be off on the server before the card is shared.
    if (joinCircle && hasUnsentProfile) {
      await dispatch(callRoute(profileRoutes.updateProfile, { sharedFields }));
    }
    return dispatch(callRouteAndPull(eventRoutes.joinEvent, { ...codeInput, joinCircle }));
  };
}
