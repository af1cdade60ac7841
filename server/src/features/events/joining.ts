import {
  createCodeExpiredError,
  createConflictError,
  createValidationError,
  DomainError,
} from "@kithline/domain/errors";
import { type EventRecord, eventSummarySchema } from "@kithline/domain/events/event";
import type { EventPreview } from "@kithline/domain/events/routes";
import { assertNotCancelled } from "@kithline/domain/events/rules";
import { isActiveTicket } from "@kithline/domain/events/ticket";
import { createId } from "@kithline/domain/ids";
import { userCollection } from "@kithline/domain/profile/user";
import { and, eq } from "drizzle-orm";
import type { MemberContext } from "../../context";
import { consumeRateLimit, type RateLimit } from "../../security/rate-limits";
import { runWrite, type Write } from "../../sync/write";
import { addEventCircleMember, removeEventCircleMember } from "../circles/event-circles";
import { assertCapacityFor, lockEvent } from "./event-access";
import { type CodeTarget, createVoidTicketError, resolveCode } from "./event-codes";
import { getVisibleEvent } from "./event-repository";
import { enqueueSharedEvents } from "./shared-events";
import { eventsTable, type TicketRow, ticketsTable } from "./tables";
import { buildTicketRow, insertTicketRows, updateTicketRows } from "./ticket-rows";

// Each return leaves a void ticket on the organizer's list.
const LEAVE_LIMIT: RateLimit = {
  name: "event-leave",
  maxCount: 30,
  windowSeconds: 3_600,
  message: "You have left too many events.",
};

/**
 * Throws unless the code admits the guest: 410 when it must not show the event either, else 409.
 * Returns the ticket that is theirs to hold, or `undefined` when they need a new one.
 */
async function checkAdmission(
  guest: MemberContext,
  { event, ticket }: CodeTarget,
): Promise<TicketRow | undefined> {
  const ownTickets = await guest.db
    .select()
    .from(ticketsTable)
    .where(and(eq(ticketsTable.eventId, event.id), eq(ticketsTable.holderUserId, guest.userId)));
  const ownTicket = ownTickets.find(isActiveTicket);

  if (ticket && !isActiveTicket(ticket)) throw createVoidTicketError();
  if (!ticket && !ownTicket) {
    if (!event.isJoinOpen) throw createCodeExpiredError();
    // Otherwise an open join code would undo the organizer's decision.
    if (ownTickets.some(({ voidedBy }) => voidedBy === "organizer")) throw createVoidTicketError();
  }
  assertNotCancelled(event);

  if (!ticket) {
    if (!ownTicket) await assertCapacityFor(guest, event, 1);
    return ownTicket;
  }
  if (ticket.id === ownTicket?.id) return ticket;
  if (ticket.holderUserId) {
    throw createConflictError("ticket_claimed", "This ticket belongs to someone else.");
  }
  if (ownTicket)
    throw createConflictError("has_ticket", "You already have a ticket to this event.");
  return ticket;
}

async function takeTicket(write: Write, userId: string, target: CodeTarget): Promise<void> {
  const { event } = target;
  const ticket = await checkAdmission({ ...write, userId }, target);
  if (ticket?.holderUserId && !ticket.dismissedAt) return;

  const { name } = await (await write.lockRecords(userId)).getOrThrow(userCollection, userId);
  if (!name) throw createValidationError("Add your name to your profile first.");
  const holder = { holderUserId: userId, holderName: name };
  if (ticket) {
    const fields = {
      ...holder,
      dismissedAt: null,
      email: null,
      emailStatus: null,
      deliveredEmail: null,
    };
    await updateTicketRows(write, event, eq(ticketsTable.id, ticket.id), fields);
  } else {
    const row = buildTicketRow({ id: createId(), eventId: event.id, ...holder });
    await insertTicketRows(write, event, [row]);
  }
}

export async function previewEvent(viewer: MemberContext, code: string): Promise<EventPreview> {
  const target = await resolveCode(viewer, code, viewer.userId);
  const event = eventSummarySchema.parse(target.event);
  try {
    if (target.event.organizerId !== viewer.userId) await checkAdmission(viewer, target);
    return { event, refusal: null };
  } catch (error) {
    if (!(error instanceof DomainError) || error.status !== 409) throw error;
    return { event, refusal: error.message };
  }
}

/** The organizer needs no ticket, so for them this only joins the circle. */
export function joinEvent(
  guest: MemberContext,
  code: string,
  joinCircle: boolean,
): Promise<EventRecord> {
  const { userId } = guest;
  return runWrite(guest, [userId], async (write) => {
    const { id: eventId } = (await resolveCode(write, code, userId)).event;
    await lockEvent(write, eq(eventsTable.id, eventId));
    // The code may have been reset or claimed while this write waited for the lock.
    const target = await resolveCode(write, code, userId);

    if (target.event.organizerId !== userId) await takeTicket(write, userId, target);
    if (joinCircle) await addEventCircleMember(write, target.event.circleId, userId);
    await enqueueSharedEvents(write, target.event, userId);
    return getVisibleEvent({ ...write, userId }, eventId);
  });
}

export async function leaveEvent(guest: MemberContext, eventId: string): Promise<void> {
  const { userId } = guest;
  const event = await getVisibleEvent(guest, eventId);
  await consumeRateLimit(guest, LEAVE_LIMIT, userId);
  await runWrite(guest, [userId], async (write) => {
    await lockEvent(write, eq(eventsTable.id, eventId));
    const isOwnTicket = eq(ticketsTable.holderUserId, userId);
    // A used ticket stays active, so that leaving and rejoining cannot admit a second person.
    await updateTicketRows(write, event, and(isOwnTicket, eq(ticketsTable.status, "issued")), {
      status: "void",
      voidedAt: write.now,
      voidedBy: "holder",
    });
    await updateTicketRows(write, event, isOwnTicket, { dismissedAt: write.now });
    await removeEventCircleMember(write, event.circleId, userId);
  });
}
