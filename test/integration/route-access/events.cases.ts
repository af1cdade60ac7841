import { eventRoutes } from "@kithline/domain/events/routes";
import { createId } from "@kithline/domain/ids";
import { buildPeriod, createTestEvent, issueTicket, joinByCode } from "../../support/event-actions";
import { defineRouteCase, PRIVATE_TEXT, type RouteCaseContext } from "./route-case";

async function createPrivateEvent({ owner }: RouteCaseContext) {
  const event = await createTestEvent(owner, { title: PRIVATE_TEXT });
  await joinByCode(owner, event);
  return { event, ticket: await issueTicket(owner, event) };
}

async function buildEventInput(context: RouteCaseContext) {
  const { event } = await createPrivateEvent(context);
  return { id: event.id, title: "Taken over", ...buildPeriod(1), tickets: [{ id: createId() }] };
}

async function buildTicketInput(context: RouteCaseContext) {
  return { id: (await createPrivateEvent(context)).ticket.id };
}

async function buildClosedCodeInput(context: RouteCaseContext) {
  const { event } = await createPrivateEvent(context);
  await context.owner.api.call(eventRoutes.updateEvent, { id: event.id, isJoinOpen: false });
  return { code: event.joinCode!, joinCode: event.joinCode! };
}

async function buildVoidCodeInput(context: RouteCaseContext) {
  const { code } = await context.owner.api.call(
    eventRoutes.voidTicket,
    await buildTicketInput(context),
  );
  return { code };
}

function buildPageRoute(path: string) {
  return { ...eventRoutes.previewEvent, path, isPublic: true } as const;
}

export const cases = [
  ...[
    eventRoutes.getEvent,
    eventRoutes.createEvent,
    eventRoutes.updateEvent,
    eventRoutes.deleteEvent,
    eventRoutes.cancelEvent,
    eventRoutes.resetJoinCode,
    eventRoutes.leaveEvent,
    eventRoutes.listTickets,
    eventRoutes.issueTickets,
    eventRoutes.listAttendees,
    eventRoutes.exportAttendees,
  ].map((route) => defineRouteCase(route, 404, buildEventInput)),
  defineRouteCase(eventRoutes.listEvents, 200, buildEventInput),
  defineRouteCase(eventRoutes.voidTicket, 404, buildTicketInput),
  defineRouteCase(eventRoutes.emailTicket, 404, buildTicketInput),
  defineRouteCase(eventRoutes.previewEvent, 410, buildClosedCodeInput),
  defineRouteCase(eventRoutes.joinEvent, 410, buildClosedCodeInput),
  defineRouteCase(buildPageRoute("/e/:code"), 410, buildClosedCodeInput),
  defineRouteCase(buildPageRoute("/t/:code"), 410, buildVoidCodeInput),
  defineRouteCase(buildPageRoute("/event-codes/:code/calendar"), 410, buildVoidCodeInput),
];
