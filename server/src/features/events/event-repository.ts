import { buildPage, type Page, type PageQuery } from "@kithline/domain/api/pagination";
import { createNotFoundError } from "@kithline/domain/errors";
import { eventCollection, type EventRecord } from "@kithline/domain/events/event";
import { isActiveTicket } from "@kithline/domain/events/ticket";
import { groupBy } from "@kithline/domain/objects";
import { and, eq, gt } from "drizzle-orm";
import type { MemberContext } from "../../context";
import { equalsAny } from "../../db/columns";
import type { Repository } from "../../sync/repository";
import type { Write } from "../../sync/write";
import { buildHeldTicketCondition, findEvents } from "./event-access";
import { type EventRow, eventsTable, ticketsTable } from "./tables";

async function loadEvents(viewer: MemberContext, ids: readonly string[]): Promise<EventRecord[]> {
  const events = await findEvents(viewer, equalsAny(eventsTable.id, ids));
  const heldTickets = await viewer.db
    .select({ eventId: ticketsTable.eventId, status: ticketsTable.status })
    .from(ticketsTable)
    .where(and(buildHeldTicketCondition(viewer.userId), equalsAny(ticketsTable.eventId, ids)));
  const ticketsByEventId = groupBy(heldTickets, (ticket) => ticket.eventId);

  return events.flatMap(({ timeZone: _timeZone, ...event }): EventRecord | [] => {
    if (event.organizerId === viewer.userId) return event;
    const tickets = ticketsByEventId.get(event.id);
    if (!tickets) return [];
    const guestView = { ...event, joinCode: null };
    // A guest whose ticket was voided must not learn where the event has moved to.
    return tickets.some(isActiveTicket) ? guestView : { ...guestView, venue: "", description: "" };
  });
}

export const eventRepository: Repository<EventRecord> = {
  collection: eventCollection,
  load: loadEvents,
  // Handlers insert and delete the rows, so only edits are saved here.
  async save({ db, userId }, changes) {
    for (const { id, before, after } of changes) {
      if (!before || !after) continue;
      await db
        .update(eventsTable)
        .set({ ...after, joinCode: undefined })
        .where(and(eq(eventsTable.id, id), eq(eventsTable.organizerId, userId)));
    }
  },
};

export async function getVisibleEvent(viewer: MemberContext, id: string): Promise<EventRecord> {
  const [event] = await loadEvents(viewer, [id]);
  if (!event) throw createNotFoundError(eventCollection.label);
  return event;
}

export async function listEvents(
  viewer: MemberContext,
  { cursor, limit }: PageQuery,
): Promise<Page<EventRecord>> {
  const { db, userId } = viewer;
  const visible = db
    .select({ id: eventsTable.id })
    .from(eventsTable)
    .where(eq(eventsTable.organizerId, userId))
    .union(
      db
        .select({ id: ticketsTable.eventId })
        .from(ticketsTable)
        .where(buildHeldTicketCondition(userId)),
    )
    .as("visible");
  const rows = await db
    .select()
    .from(visible)
    .where(cursor ? gt(visible.id, cursor) : undefined)
    .orderBy(visible.id)
    .limit(limit + 1);
  const ids = rows.map((row) => row.id);
  return buildPage(await loadEvents(viewer, ids), limit, (event) => event.id);
}

/** Puts the event into the change feeds of its organizer and its ticket holders. */
export async function markEventChanged(write: Write, event: EventRow): Promise<void> {
  const holders = await write.db
    .selectDistinct({ userId: ticketsTable.holderUserId })
    .from(ticketsTable)
    .where(eq(ticketsTable.eventId, event.id));
  const holderIds = holders.flatMap((holder) => holder.userId ?? []);
  write.markChanged([event.organizerId, ...holderIds], eventCollection, [event.id]);
}

/** Past events are left out, so that a profile edit does not reach every former guest. */
export async function markOrganizedEventsChanged(write: Write, organizerId: string): Promise<void> {
  const isUpcoming = gt(eventsTable.endAt, write.now);
  const events = await findEvents(write, and(eq(eventsTable.organizerId, organizerId), isUpcoming));
  for (const event of events) await markEventChanged(write, event);
}
