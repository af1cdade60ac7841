import {
  type CheckInConflict,
  conflictCollection,
  findConflict,
} from "@kithline/domain/door/conflict";
import { groupBy } from "@kithline/domain/objects";
import { and, eq, isNull } from "drizzle-orm";
import type { ServerContext } from "../../context";
import { equalsAny } from "../../db/columns";
import type { Repository } from "../../sync/repository";
import type { Write } from "../../sync/write";
import { eventsTable, ticketsTable } from "../events/tables";
import { ticketRepository } from "../events/ticket-repository";
import { ticketScansTable } from "./tables";

export const isAdmission = and(
  eq(ticketScansTable.isAdmitted, true),
  isNull(ticketScansTable.undoneAt),
);

/** Lists when doors let these tickets in, oldest first. Another organizer's are left out. */
export function listAdmissions(
  { db }: ServerContext,
  organizerId: string,
  ticketIds: readonly string[],
): Promise<{ ticketId: string | null; at: string }[]> {
  const { ticketId, at, eventId } = ticketScansTable;
  return db
    .select({ ticketId, at })
    .from(ticketScansTable)
    .innerJoin(eventsTable, eq(eventsTable.id, eventId))
    .where(
      and(equalsAny(ticketId, ticketIds), isAdmission, eq(eventsTable.organizerId, organizerId)),
    )
    .orderBy(at);
}

export const conflictRepository: Repository<CheckInConflict> = {
  collection: conflictCollection,
  async load(viewer, ticketIds) {
    const admissions = await listAdmissions(viewer, viewer.userId, ticketIds);
    const admissionsByTicketId = groupBy(admissions, ({ ticketId }) => ticketId);
    return (await ticketRepository.load(viewer, ticketIds)).flatMap((ticket) => {
      const admissionTimes = admissionsByTicketId.get(ticket.id)?.map(({ at }) => at) ?? [];
      return findConflict(ticket, admissionTimes) ?? [];
    });
  },
};

/** A member's tickets are deleted with their account, and so are those tickets' conflicts. */
export async function markHolderConflictsRemoved(write: Write, userId: string): Promise<void> {
  const tickets = await write.db
    .select({ id: ticketsTable.id, organizerId: eventsTable.organizerId })
    .from(eventsTable)
    .innerJoin(ticketsTable, eq(ticketsTable.eventId, eventsTable.id))
    .where(eq(ticketsTable.holderUserId, userId));
  for (const { id, organizerId } of tickets)
    write.markChanged([organizerId], conflictCollection, [id]);
}
