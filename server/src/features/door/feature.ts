import { doorRoutes } from "@kithline/domain/door/routes";
import type { ServerFeature } from "../../feature";
import { handleRoute } from "../../http/route-handler";
import { runOrganizerWrite } from "../events/event-access";
import { conflictRepository, markHolderConflictsRemoved } from "./admissions";
import { recordScans } from "./record-scans";
import { lookUpTicket } from "./ticket-lookup";
import { undoCheckIn } from "./undo-check-in";

export const doorFeature: ServerFeature = {
  repositories: [conflictRepository],
  beforeAccountDeletion: markHolderConflictsRemoved,
  // The scan log makes both writes idempotent, so neither needs an idempotency key.
  handlers: [
    handleRoute(doorRoutes.checkInTickets, (request) =>
      runOrganizerWrite(request, request.input.eventId, async (write, event) => ({
        items: await recordScans(write, event, request.input.scans),
        next: null,
      })),
    ),
    handleRoute(doorRoutes.undoCheckIn, (request) =>
      undoCheckIn(request, request.input.id, request.input.at),
    ),
    handleRoute(doorRoutes.lookUpTicket, (request) =>
      lookUpTicket(request, request.input.eventId, request.input.code),
    ),
  ],
};
