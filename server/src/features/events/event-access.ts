import { createConflictError, createNotFoundError } from "@kithline/domain/errors";
import { eventCollection } from "@kithline/domain/events/event";
import { getIssueError } from "@kithline/domain/events/rules";
import { and, eq, getTableColumns, isNull, type SQL, sql } from "drizzle-orm";
import type { MemberContext, ServerContext } from "../../context";
import { runWrite, type Write } from "../../sync/write";
import { usersTable } from "../profile/tables";
import { type EventRow, eventsTable, ticketsTable } from "./tables";

export interface EventWithOrganizer extends EventRow {
  organizerName: string;
}

export const isActiveTicketRow = sql`${ticketsTable.status} <> 'void'`;

export function buildHeldTicketCondition(userId: string): SQL | undefined {
  return and(eq(ticketsTable.holderUserId, userId), isNull(ticketsTable.dismissedAt));
}

export function findEvents(
  { db }: ServerContext,
  condition: SQL | undefined,
): Promise<EventWithOrganizer[]> {
  return db
    .select({ ...getTableColumns(eventsTable), organizerName: usersTable.name })
    .from(eventsTable)
    .innerJoin(usersTable, eq(usersTable.id, eventsTable.organizerId))
    .where(condition)
    .orderBy(eventsTable.id);
}

/** Serializes the writes that depend on an event's capacity, until commit. */
export async function lockEvent({ db }: Write, condition: SQL | undefined): Promise<void> {
  await db.select({ id: eventsTable.id }).from(eventsTable).where(condition).for("no key update");
}

/** Throws a 404 unless the caller is the event's organizer. */
export async function lockOrganizedEvent(
  write: Write,
  organizerId: string,
  eventId: string,
): Promise<EventWithOrganizer> {
  const condition = and(eq(eventsTable.id, eventId), eq(eventsTable.organizerId, organizerId));
  await lockEvent(write, condition);
  const [event] = await findEvents(write, condition);
  if (!event) throw createNotFoundError(eventCollection.label);
  return event;
}

export function runOrganizerWrite<Result>(
  context: MemberContext,
  eventId: string,
  work: (write: Write, event: EventWithOrganizer) => Promise<Result>,
): Promise<Result> {
  return runWrite(context, [context.userId], async (write) =>
    work(write, await lockOrganizedEvent(write, context.userId, eventId)),
  );
}

export async function assertCapacityFor(
  { db }: ServerContext,
  event: EventRow,
  requestedCount: number,
): Promise<void> {
  const isCounted = and(eq(ticketsTable.eventId, event.id), isActiveTicketRow);
  const message = getIssueError(event, await db.$count(ticketsTable, isCounted), requestedCount);
  if (message) throw createConflictError("event_full", message);
}
