import { eventCollection } from "../events/event";
import { type Ticket, ticketCollection } from "../events/ticket";
import { defineCommand } from "../sync/command";
import { applyScan } from "./apply-scan";
import { conflictCollection, findConflict } from "./conflict";
import { doorRoutes } from "./routes";
import { setCheckInTime } from "./verdict";

/** `context` is the scanned ticket, which stands in while the cache has not received it yet. */
export const checkInTickets = defineCommand({
  name: "checkInTickets",
  route: doorRoutes.checkInTickets,
  async apply(records, { eventId, scans }, scannedTicket: Ticket | undefined) {
    const event = await records.getOrThrow(eventCollection, eventId);
    for (const scan of scans) {
      const [ticket = scannedTicket] = await records.findBy(ticketCollection, "code", scan.code);
      const { changedTicket } = applyScan(event, ticket, scan);
      if (changedTicket) records.put(ticketCollection, changedTicket);
    }
  },
  describe: (_input, ticket) => ({
    title: ticket ? `Scan of ${ticket.holderName}'s ticket` : "Scan of an unknown ticket",
  }),
});

/** It names the check-in by its time, so it leaves alone one that another door made meanwhile. */
export const undoCheckIn = defineCommand({
  name: "undoCheckIn",
  route: doorRoutes.undoCheckIn,
  async apply(records, { id, at }, _holderName: string) {
    const ticket = await records.getOrThrow(ticketCollection, id);
    const conflict = await records.get(conflictCollection, id);
    const otherTimes = conflict?.admissionTimes.filter((time) => time !== at) ?? [];
    if (ticket.checkedInAt === at) {
      records.put(ticketCollection, setCheckInTime(ticket, otherTimes[0] ?? null));
    }
    const remainingConflict = findConflict(ticket, otherTimes);
    if (remainingConflict) records.put(conflictCollection, remainingConflict);
    else if (conflict) records.remove(conflictCollection, conflict);
  },
  describe: (_input, holderName) => ({ title: `Undoing ${holderName}'s check-in` }),
});
