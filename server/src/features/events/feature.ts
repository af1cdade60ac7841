import { eventRoutes } from "@kithline/domain/events/routes";
import type { ServerFeature } from "../../feature";
import { handleRoute } from "../../http/route-handler";
import { limitCodeMisses } from "../../security/code-lookup-limits";
import { exportAttendees, listAttendees } from "./attendees";
import { deleteMemberEvents } from "./event-deletion";
import { eventHandlers } from "./event-handlers";
import { registerEventPages } from "./event-page-routes";
import { eventRepository, markOrganizedEventsChanged } from "./event-repository";
import { emailGuestNoticeJob } from "./guest-notices";
import { joinEvent, leaveEvent, previewEvent } from "./joining";
import { recordSharedEventsJob } from "./shared-events";
import { emailTicketJob } from "./ticket-emails";
import { ticketHandlers } from "./ticket-handlers";
import { ticketRepository } from "./ticket-repository";

export const eventFeature: ServerFeature = {
  repositories: [eventRepository, ticketRepository],
  jobs: [emailTicketJob, emailGuestNoticeJob, recordSharedEventsJob],
  markCardCopiesChanged: markOrganizedEventsChanged,
  beforeAccountDeletion: deleteMemberEvents,
  registerRawRoutes: registerEventPages,
  handlers: [
    ...eventHandlers,
    ...ticketHandlers,
    limitCodeMisses(
      handleRoute(eventRoutes.previewEvent, (request) => previewEvent(request, request.input.code)),
    ),
    limitCodeMisses(
      handleRoute(eventRoutes.joinEvent, (request) => {
        const { joinCode, ticketCode = "", joinCircle } = request.input;
        return joinEvent(request, joinCode ?? ticketCode, joinCircle);
      }),
    ),
    handleRoute(eventRoutes.leaveEvent, (request) => leaveEvent(request, request.input.id)),
    handleRoute(eventRoutes.listAttendees, (request) => listAttendees(request, request.input)),
    handleRoute(eventRoutes.exportAttendees, (request) => exportAttendees(request, request.input)),
  ],
};
