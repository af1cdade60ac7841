import { randomBytes } from "node:crypto";
import { generateCode } from "@kithline/domain/codes/codes";
import { createNotFoundError } from "@kithline/domain/errors";
import { eventCollection } from "@kithline/domain/events/event";
import { ticketCollection } from "@kithline/domain/events/ticket";
import { and, eq, type SQL } from "drizzle-orm";
import { definePreparedQuery } from "../../db/database";
import { selectJsonRows, serializeJsonRows } from "../../db/json-rows";
import type { Write } from "../../sync/write";
import { type EventRow, type TicketRow, ticketsTable } from "./tables";
import { markTicketsChanged } from "./ticket-repository";

type EventIdentity = Pick<EventRow, "id" | "organizerId">;

const getInsertTicketsQuery = definePreparedQuery((db) =>
  db
    .insert(ticketsTable)
    .select(selectJsonRows(ticketsTable))
    .onConflictDoNothing({ target: ticketsTable.id })
    .prepare("insert_tickets"),
);

export function buildTicketRow(
  fields: Pick<TicketRow, "id" | "eventId" | "holderName"> & Partial<TicketRow>,
): TicketRow {
  return {
    holderUserId: null,
    code: generateCode("ticket", randomBytes),
    status: "issued",
    checkedInAt: null,
    voidedAt: null,
    voidedBy: null,
    dismissedAt: null,
    contactId: null,
    email: null,
    deliveredEmail: null,
    emailStatus: fields.email ? "queued" : null,
    ...fields,
  };
}

/** What a guest sees of an event follows from their tickets, so the event changes with them. */
function markHoldersChanged(write: Write, event: EventIdentity, rows: readonly TicketRow[]): void {
  markTicketsChanged(write, event.organizerId, rows);
  const holderIds = rows.flatMap((row) => row.holderUserId ?? []);
  write.markChanged(holderIds, eventCollection, [event.id]);
}

export async function insertTicketRows(
  write: Write,
  event: EventIdentity,
  rows: readonly TicketRow[],
): Promise<void> {
  const query = getInsertTicketsQuery(write.db);
  const { rowCount } = await query.execute({ rows: serializeJsonRows(ticketsTable, rows) });
  // A row is skipped only when its id belongs to a ticket of another event.
  if (rowCount !== rows.length) throw createNotFoundError(ticketCollection.label);
  markHoldersChanged(write, event, rows);
}

export async function updateTicketRows(
  write: Write,
  event: EventIdentity,
  condition: SQL | undefined,
  fields: Partial<TicketRow>,
): Promise<TicketRow[]> {
  const rows = await write.db
    .update(ticketsTable)
    .set(fields)
    .where(and(eq(ticketsTable.eventId, event.id), condition))
    .returning();
  markHoldersChanged(write, event, rows);
  return rows;
}
