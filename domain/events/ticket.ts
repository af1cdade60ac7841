import * as z from "zod";
import type { Collection } from "../sync/collection";

export const TICKET_STATUSES = ["issued", "checked_in", "void"] as const;
export const TICKET_EMAIL_STATUSES = ["queued", "sent", "failed"] as const;

export const ticketSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  /** `null` until a member claims the ticket. */
  holderUserId: z.string().nullable(),
  holderName: z.string(),
  code: z.string(),
  status: z.enum(TICKET_STATUSES),
  checkedInAt: z.string().nullable(),
  voidedAt: z.string().nullable(),
  /** This and `emailStatus` are only on unclaimed tickets, which only the organizer sees. */
  contactId: z.string().nullish(),
  emailStatus: z.enum(TICKET_EMAIL_STATUSES).nullish(),
});

export type Ticket = z.output<typeof ticketSchema>;

/** Every ticket of the events that I organize, and the tickets that I hold. */
export const ticketCollection: Collection<Ticket, "eventId" | "code"> = {
  name: "tickets",
  label: "ticket",
  indexes: ["eventId", "code"],
  bucketCount: 128,
};

export function isActiveTicket({ status }: Pick<Ticket, "status">): boolean {
  return status !== "void";
}
