import type { TicketLookup } from "@kithline/domain/door/routes";
import { createNotFoundError } from "@kithline/domain/errors";
import { eventCollection } from "@kithline/domain/events/event";
import { eq } from "drizzle-orm";
import type { MemberContext } from "../../context";
import { findEvents } from "../events/event-access";
import { eventsTable, ticketsTable } from "../events/tables";
import { convertTicketRow } from "../events/ticket-repository";

/** Of another event's ticket it tells only that it exists. */
export async function lookUpTicket(
  member: MemberContext,
  eventId: string,
  code: string,
): Promise<TicketLookup> {
  const [event] = await findEvents(member, eq(eventsTable.id, eventId));
  if (event?.organizerId !== member.userId) throw createNotFoundError(eventCollection.label);
  const [row] = await member.db.select().from(ticketsTable).where(eq(ticketsTable.code, code));
  return row?.eventId === eventId
    ? { ticket: convertTicketRow(row), isForOtherEvent: false }
    : { ticket: null, isForOtherEvent: row !== undefined };
}
