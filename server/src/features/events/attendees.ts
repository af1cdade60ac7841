import { buildPage, type PageQuery } from "@kithline/domain/api/pagination";
import type { ParsedInput, RouteResponse } from "@kithline/domain/api/route";
import { createNotFoundError, DomainError } from "@kithline/domain/errors";
import { eventCollection, type EventRecord } from "@kithline/domain/events/event";
import { saveAttendees } from "@kithline/domain/events/save-attendees";
import type { eventRoutes } from "@kithline/domain/events/routes";
import { LIMITS } from "@kithline/domain/limits";
import { and, eq, gt, ne, type SQL } from "drizzle-orm";
import type { MemberContext } from "../../context";
import { equalsAny } from "../../db/columns";
import { runWrite } from "../../sync/write";
import { findMembership } from "../circles/memberships";
import { circleMembersTable } from "../circles/tables";
import { buildNotBlockedCondition, grantCardAccess, loadCards } from "../profile/cards";
import { buildHeldTicketCondition, isActiveTicketRow } from "./event-access";
import { getVisibleEvent } from "./event-repository";
import { enqueueSharedEvents } from "./shared-events";
import { ticketsTable } from "./tables";

const { userId: memberId } = circleMembersTable;

/** Throws a 404 unless the viewer is in the event's circle or holds an active ticket. */
async function getAttendance(
  viewer: MemberContext,
  eventId: string,
): Promise<{ event: EventRecord; isCircleMember: boolean }> {
  const { db, userId } = viewer;
  const event = await getVisibleEvent(viewer, eventId);
  const membership = await findMembership(viewer, event.circleId, userId);
  if (membership?.status === "active") return { event, isCircleMember: true };

  const ticketCount = await db.$count(
    ticketsTable,
    and(eq(ticketsTable.eventId, eventId), buildHeldTicketCondition(userId), isActiveTicketRow),
  );
  if (ticketCount === 0) throw createNotFoundError(eventCollection.label);
  return { event, isCircleMember: false };
}

function buildAttendeeCondition(circleId: string, viewerId: string): SQL | undefined {
  return and(
    eq(circleMembersTable.circleId, circleId),
    eq(circleMembersTable.status, "active"),
    eq(circleMembersTable.sharesCard, true),
    buildNotBlockedCondition(memberId, viewerId),
  );
}

async function listAttendeeIds(
  { db, userId }: MemberContext,
  circleId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<string[]> {
  const rows = await db
    .select({ memberId })
    .from(circleMembersTable)
    .where(and(buildAttendeeCondition(circleId, userId), condition))
    .orderBy(memberId)
    .limit(limit);
  return rows.map((row) => row.memberId);
}

export async function listAttendees(
  viewer: MemberContext,
  { id, cursor, limit }: PageQuery & { id: string },
): Promise<RouteResponse<typeof eventRoutes.listAttendees>> {
  const { event, isCircleMember } = await getAttendance(viewer, id);
  const isAfterCursor = cursor ? gt(memberId, cursor) : undefined;
  const attendeeIds = await listAttendeeIds(viewer, event.circleId, isAfterCursor, limit + 1);
  const cards = await loadCards(viewer, attendeeIds, isCircleMember ? "full" : "public");
  const isAttendee = buildAttendeeCondition(event.circleId, viewer.userId);
  const totalCount = await viewer.db.$count(circleMembersTable, isAttendee);
  return { ...buildPage([...cards.values()], limit, (card) => card.id), totalCount };
}

export function exportAttendees(
  context: MemberContext,
  { id, userIds }: ParsedInput<typeof eventRoutes.exportAttendees>,
): Promise<RouteResponse<typeof eventRoutes.exportAttendees>> {
  const { userId } = context;
  return runWrite(context, [userId], async (write) => {
    const viewer = { ...write, userId };
    const { event, isCircleMember } = await getAttendance(viewer, id);
    if (!isCircleMember) {
      throw new DomainError(403, "not_in_circle", "Join the event circle to get attendees' cards.");
    }
    const isRequested = and(ne(memberId, userId), userIds && equalsAny(memberId, userIds));
    const ids = await listAttendeeIds(viewer, event.circleId, isRequested, LIMITS.membersPerCircle);
    const cards = await loadCards(viewer, ids, "full");

    await grantCardAccess(write, userId, [...cards.keys()]);
    await enqueueSharedEvents(write, event, userId);
    // Exporting everyone again is for late joiners, and must not undo the owner's deletions.
    const options = { restoresDeleted: userIds !== undefined };
    return saveAttendees(await write.lockRecords(userId), event, [...cards.values()], options);
  });
}
