import * as z from "zod";
import type { EventRecord } from "../events/event";
import type { Ticket } from "../events/ticket";

const rejectionReasonSchema = z.enum([
  "void",
  "other_event",
  "unknown",
  "cancelled",
  "turned_away",
]);

export const verdictSchema = z.object({
  outcome: z.enum(["checked_in", "already_checked_in", "rejected"]),
  /** Set only for a rejection. */
  reason: rejectionReasonSchema.nullable(),
  /** The ticket's earliest check-in. `null` for a rejection. */
  checkedInAt: z.string().nullable(),
});

export type RejectionReason = z.output<typeof rejectionReasonSchema>;

export type Verdict =
  | { outcome: "checked_in" | "already_checked_in"; reason: null; checkedInAt: string }
  | { outcome: "rejected"; reason: RejectionReason; checkedInAt: null };

export type DoorEvent = Pick<EventRecord, "id" | "cancelledAt">;

export type TicketState = Pick<Ticket, "eventId" | "status" | "checkedInAt">;

export function buildRejection(reason: RejectionReason): Verdict {
  return { outcome: "rejected", reason, checkedInAt: null };
}

/** Decides a scan made at `at`. A scan from before the ticket's known check-in takes its place. */
export function decideVerdict(
  event: DoorEvent,
  ticket: TicketState | undefined,
  at: string,
): Verdict {
  if (!ticket) return buildRejection("unknown");
  if (ticket.eventId !== event.id) return buildRejection("other_event");
  if (event.cancelledAt) return buildRejection("cancelled");
  if (ticket.status === "void") return buildRejection("void");
  if (ticket.checkedInAt && ticket.checkedInAt <= at) {
    return { outcome: "already_checked_in", reason: null, checkedInAt: ticket.checkedInAt };
  }
  return { outcome: "checked_in", reason: null, checkedInAt: at };
}

/** Returns `ticket` checked in at `checkedInAt`, or not at all for `null`. A void one stays void. */
export function setCheckInTime<Item extends TicketState>(
  ticket: Item,
  checkedInAt: string | null,
): Item {
  if (ticket.status === "void") return ticket;
  return { ...ticket, status: checkedInAt ? "checked_in" : "issued", checkedInAt };
}
