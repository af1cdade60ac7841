import { buildPage, type Page, type PageQuery } from "@kithline/domain/api/pagination";
import { type Ticket, ticketCollection } from "@kithline/domain/events/ticket";
import { and, eq, gt, or, type SQL } from "drizzle-orm";
import type { MemberContext } from "../../context";
import { equalsAny } from "../../db/columns";
import type { Repository } from "../../sync/repository";
import type { Write } from "../../sync/write";
import { buildHeldTicketCondition } from "./event-access";
import { getVisibleEvent } from "./event-repository";
import { eventsTable, type TicketRow, ticketsTable } from "./tables";

export function convertTicketRow(row: TicketRow): Ticket {
  const { id, eventId, holderUserId, holderName, code, status, checkedInAt, voidedAt } = row;
  const ticket = { id, eventId, holderUserId, holderName, code, status, checkedInAt, voidedAt };
  return holderUserId
    ? ticket
    : { ...ticket, contactId: row.contactId, emailStatus: row.emailStatus };
}

async function findVisibleTickets(
  { db, userId }: MemberContext,
  condition: SQL | undefined,
  limit?: number,
): Promise<Ticket[]> {
  const isVisible = or(eq(eventsTable.organizerId, userId), buildHeldTicketCondition(userId));
  const query = db
    .select({ ticket: ticketsTable })
    .from(ticketsTable)
    .innerJoin(eventsTable, eq(eventsTable.id, ticketsTable.eventId))
    .where(and(condition, isVisible));
  const rows = await (limit ? query.orderBy(ticketsTable.id).limit(limit) : query);
  return rows.map((row) => convertTicketRow(row.ticket));
}

export const ticketRepository: Repository<Ticket> = {
  collection: ticketCollection,
  load: (viewer, ids) => findVisibleTickets(viewer, equalsAny(ticketsTable.id, ids)),
  findBy: (viewer, index: (typeof ticketCollection.indexes)[number], values) =>
    findVisibleTickets(viewer, equalsAny(ticketsTable[index], values)),
};

export async function listTickets(
  viewer: MemberContext,
  { id, cursor, limit }: PageQuery & { id: string },
): Promise<Page<Ticket>> {
  await getVisibleEvent(viewer, id);
  const isAfterCursor = cursor ? gt(ticketsTable.id, cursor) : undefined;
  const condition = and(eq(ticketsTable.eventId, id), isAfterCursor);
  const tickets = await findVisibleTickets(viewer, condition, limit + 1);
  return buildPage(tickets, limit, (ticket) => ticket.id);
}

/** Puts tickets of one event into the change feeds of its organizer and of their holders. */
export function markTicketsChanged(
  write: Write,
  organizerId: string,
  tickets: readonly Pick<Ticket, "id" | "holderUserId">[],
): void {
  for (const { id, holderUserId } of tickets) {
    const userIds = holderUserId ? [organizerId, holderUserId] : [organizerId];
    write.markChanged(userIds, ticketCollection, [id]);
  }
}
