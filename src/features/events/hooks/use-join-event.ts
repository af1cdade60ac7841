import { parseCode } from "@kithline/domain/codes/codes";
import { eventRoutes } from "@kithline/domain/events/routes";
import { useUser } from "store/session/use-user";
import { callRouteAndPull } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

/** Returns a function that joins with a join code or a ticket code. */
export function useJoinEvent(code: string): (options: { joinCircle: boolean }) => Promise<unknown> {
  const dispatch = useAppDispatch();
  const user = useUser();
  const codeInput = parseCode(code)?.kind === "ticket" ? { ticketCode: code } : { joinCode: code };

  // Profile edits must arrive first, so that the card shared is the card that the sheet showed.
  return ({ joinCircle }) =>
    dispatch(callRouteAndPull(eventRoutes.joinEvent, { ...codeInput, joinCircle }, [user.id]));
}
