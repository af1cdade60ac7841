import { conflictCollection } from "@kithline/domain/door/conflict";
import { setCheckInTime } from "@kithline/domain/door/verdict";
import { createNotFoundError } from "@kithline/domain/errors";
import { type Ticket, ticketCollection } from "@kithline/domain/events/ticket";
import { and, eq, or } from "drizzle-orm";
import type { MemberContext } from "../../context";
import { runOrganizerWrite } from "../events/event-access";
import { ticketRepository } from "../events/ticket-repository";
import { isAdmission, listAdmissions } from "./admissions";
import { saveCheckInTimes } from "./check-in-times";
import { ticketScansTable } from "./tables";

async function getTicket(viewer: MemberContext, id: string): Promise<Ticket> {
  const [ticket] = await ticketRepository.load(viewer, [id]);
  if (!ticket) throw createNotFoundError(ticketCollection.label);
  return ticket;
}

/** The scan is marked rather than deleted, so that a replay of it is still known to be one. */
export async function undoCheckIn(
  member: MemberContext,
  ticketId: string,
  at: string,
): Promise<void> {
  const { userId } = member;
  const { eventId } = await getTicket(member, ticketId);
  await runOrganizerWrite(member, eventId, async (write) => {
    const isAtTime = or(eq(ticketScansTable.at, at), eq(ticketScansTable.reportedAt, at));
    await write.db
      .update(ticketScansTable)
      .set({ undoneAt: write.now })
      .where(and(eq(ticketScansTable.ticketId, ticketId), isAdmission, isAtTime));

    // Read again under the event's lock, because the ticket may have been voided meanwhile.
    const ticket = await getTicket({ ...write, userId }, ticketId);
    const [earliestAdmission] = await listAdmissions(write, userId, [ticketId]);
    await saveCheckInTimes(write, userId, [setCheckInTime(ticket, earliestAdmission?.at ?? null)]);
    write.markChanged([userId], conflictCollection, [ticketId]);
  });
}
