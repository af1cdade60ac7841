import { doorRoutes } from "@kithline/domain/door/routes";
import { eventRoutes } from "@kithline/domain/events/routes";
import { createId } from "@kithline/domain/ids";
import { createRunningEvent, issueNamedTickets, uploadScans } from "../../../dev/door-actions";
import { defineRouteCase, PRIVATE_TEXT, type RouteCaseContext } from "./route-case";

/** The outsider is a guest of the event, which is as close as a member gets to its door. */
async function createTicket({ owner, outsider }: RouteCaseContext) {
  const event = await createRunningEvent(owner);
  await outsider.api.call(eventRoutes.joinEvent, { joinCode: event.joinCode! });
  const [ticket] = await issueNamedTickets(owner, event.id, [PRIVATE_TEXT]);
  return { ...ticket!, at: event.startAt };
}

export const cases = [
  defineRouteCase(doorRoutes.checkInTickets, 404, async (context) => {
    const { eventId, code, at } = await createTicket(context);
    return { eventId, scans: [{ id: createId(), code, at }] };
  }),
  defineRouteCase(doorRoutes.undoCheckIn, 404, async (context) => {
    const { id, eventId, code, at } = await createTicket(context);
    await uploadScans(context.owner, eventId, [{ code, at }]);
    return { id, at };
  }),
  defineRouteCase(doorRoutes.lookUpTicket, 404, async (context) => {
    const { eventId, code } = await createTicket(context);
    return { eventId, code };
  }),
  defineRouteCase(doorRoutes.lookUpTicket, 200, async (context) => {
    const { code } = await createTicket(context);
    return { eventId: (await createRunningEvent(context.outsider)).id, code };
  }),
];
