import { conflictCollection } from "@kithline/domain/door/conflict";
import { eq } from "drizzle-orm";
import type { Write } from "../../sync/write";
import { deleteEventCircle } from "../circles/event-circles";
import { type EventWithOrganizer, findEvents, lockEvent } from "./event-access";
import { markEventChanged } from "./event-repository";
import { enqueueNotices } from "./guest-notices";
import { buildCancellationMessage } from "./mail-messages";
import { eventsTable, ticketsTable } from "./tables";
import { markTicketsChanged } from "./ticket-repository";

const ticketIdentity = { id: ticketsTable.id, holderUserId: ticketsTable.holderUserId };

export async function deleteEvent(write: Write, event: EventWithOrganizer): Promise<void> {
  await enqueueNotices(write, event, buildCancellationMessage);
  await markEventChanged(write, event);
  const tickets = await write.db
    .select(ticketIdentity)
    .from(ticketsTable)
    .where(eq(ticketsTable.eventId, event.id));
  markTicketsChanged(write, event.organizerId, tickets);
  const ticketIds = tickets.map((ticket) => ticket.id);
  write.markChanged([event.organizerId], conflictCollection, ticketIds);
  await deleteEventCircle(write, event.circleId);
  await write.db.delete(eventsTable).where(eq(eventsTable.id, event.id));
}

/** Deletes the member's events, and tells other organizers of the tickets that go with them. */
export async function deleteMemberEvents(write: Write, userId: string): Promise<void> {
  const isOrganized = eq(eventsTable.organizerId, userId);
  await lockEvent(write, isOrganized);
  for (const event of await findEvents(write, isOrganized)) await deleteEvent(write, event);

  const heldTickets = await write.db
    .select({ ...ticketIdentity, organizerId: eventsTable.organizerId })
    .from(ticketsTable)
    .innerJoin(eventsTable, eq(eventsTable.id, ticketsTable.eventId))
    .where(eq(ticketsTable.holderUserId, userId));
  for (const ticket of heldTickets) markTicketsChanged(write, ticket.organizerId, [ticket]);
}
