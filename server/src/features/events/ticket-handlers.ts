import { findContact } from "@kithline/domain/contacts/aliases";
import { createConflictError, createNotFoundError } from "@kithline/domain/errors";
import { eventRoutes } from "@kithline/domain/events/routes";
import { assertNotCancelled } from "@kithline/domain/events/rules";
import { isActiveTicket, ticketCollection } from "@kithline/domain/events/ticket";
import { and, eq, isNull } from "drizzle-orm";
import type { MemberContext } from "../../context";
import { handleRoute } from "../../http/route-handler";
import type { Write } from "../../sync/write";
import { removeEventCircleMember } from "../circles/event-circles";
import { type EventWithOrganizer, isActiveTicketRow, runOrganizerWrite } from "./event-access";
import { enqueueNotices } from "./guest-notices";
import { issueTickets } from "./issue-tickets";
import { buildVoidMessage } from "./mail-messages";
import { type TicketRow, ticketsTable } from "./tables";
import { enqueueTicketEmails } from "./ticket-emails";
import { convertTicketRow, listTickets } from "./ticket-repository";
import { updateTicketRows } from "./ticket-rows";

/** `ticket` is read before the event's lock, so `work` must put its preconditions in its SQL. */
async function runTicketWrite<Result>(
  context: MemberContext,
  ticketId: string,
  work: (write: Write, event: EventWithOrganizer, ticket: TicketRow) => Promise<Result>,
): Promise<Result> {
  const { db } = context;
  const [ticket] = await db.select().from(ticketsTable).where(eq(ticketsTable.id, ticketId));
  if (!ticket) throw createNotFoundError(ticketCollection.label);
  return runOrganizerWrite(context, ticket.eventId, (write, event) => work(write, event, ticket));
}

async function voidTicket(
  write: Write,
  event: EventWithOrganizer,
  ticket: TicketRow,
): Promise<TicketRow> {
  const isTarget = and(eq(ticketsTable.id, ticket.id), isActiveTicketRow);
  await enqueueNotices(write, event, buildVoidMessage, isTarget);
  const fields = { status: "void", voidedAt: write.now, voidedBy: "organizer" } as const;
  const [voidedTicket] = await updateTicketRows(write, event, isTarget, fields);
  if (voidedTicket?.holderUserId) {
    await removeEventCircleMember(write, event.circleId, voidedTicket.holderUserId);
  }
  return voidedTicket ?? ticket;
}

async function emailTicket(
  write: Write,
  event: EventWithOrganizer,
  ticket: TicketRow,
): Promise<void> {
  assertNotCancelled(event);
  const records = await write.lockRecords(event.organizerId);
  // The contact is read again, because the organizer may have corrected its address.
  const contact = ticket.contactId ? await findContact(records, ticket.contactId) : undefined;
  if (!contact?.email || contact.linkedUserId || !isActiveTicket(ticket)) {
    throw createConflictError("no_email", "This ticket can't be emailed. Share its link instead.");
  }
  const isUnclaimed = and(eq(ticketsTable.id, ticket.id), isNull(ticketsTable.holderUserId));
  const fields = { email: contact.email, emailStatus: "queued" } as const;
  await enqueueTicketEmails(write, await updateTicketRows(write, event, isUnclaimed, fields));
}

export const ticketHandlers = [
  handleRoute(eventRoutes.listTickets, (request) => listTickets(request, request.input)),
  handleRoute(eventRoutes.issueTickets, (request) =>
    runOrganizerWrite(request, request.input.id, async (write, event) => ({
      items: await issueTickets(write, event, request.input),
      next: null,
    })),
  ),
  handleRoute(eventRoutes.voidTicket, async (request) =>
    convertTicketRow(await runTicketWrite(request, request.input.id, voidTicket)),
  ),
  handleRoute(eventRoutes.emailTicket, (request) =>
    runTicketWrite(request, request.input.id, emailTicket),
  ),
];
