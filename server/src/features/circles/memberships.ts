import { circleInvitationCollection } from "@kithline/domain/circles/invitation";
import { createConflictError, DomainError } from "@kithline/domain/errors";
import { formatLimit, LIMITS } from "@kithline/domain/limits";
import { and, eq, type SQL } from "drizzle-orm";
import type { ServerContext } from "../../context";
import { equalsAny } from "../../db/columns";
import type { Write } from "../../sync/write";
import { advanceMembersVersion, recordMemberChange } from "./circle-changes";
import { deleteDetachedCircle, detachCircle } from "./detached-circles";
import { circleMembersTable, type CircleRow } from "./tables";

// Every function here that writes needs the lock of `lockCircle`.

type MembershipRow = typeof circleMembersTable.$inferSelect;

function buildMembershipCondition(circleId: string, userId: string): SQL | undefined {
  return and(eq(circleMembersTable.circleId, circleId), eq(circleMembersTable.userId, userId));
}

export async function findMembership(
  { db }: ServerContext,
  circleId: string,
  userId: string,
): Promise<MembershipRow | undefined> {
  const condition = buildMembershipCondition(circleId, userId);
  const [membership] = await db.select().from(circleMembersTable).where(condition);
  return membership;
}

export function assertNotRemoved(membership: MembershipRow | undefined): void {
  if (membership?.status === "removed") {
    throw new DomainError(403, "removed_from_circle", "The owner removed you from this circle.");
  }
}

/** Inserts or updates the rows of `userIds`, which must not be empty. */
export async function saveMemberships(
  write: Write,
  circleId: string,
  userIds: readonly string[],
  fields: Pick<MembershipRow, "status"> & Partial<MembershipRow>,
): Promise<void> {
  const values = { joinedAt: write.now, ...fields };
  await write.db
    .insert(circleMembersTable)
    .values(userIds.map((userId) => ({ ...values, circleId, userId })))
    .onConflictDoUpdate({
      target: [circleMembersTable.userId, circleMembersTable.circleId],
      set: values,
    });
  write.markChanged(userIds, circleInvitationCollection, [circleId]);
}

export async function activateMember(
  write: Write,
  circle: CircleRow,
  userId: string,
): Promise<void> {
  const membership = await findMembership(write, circle.id, userId);
  const wasActive = membership?.status === "active";
  if (!wasActive && circle.memberCount >= LIMITS.membersPerCircle) {
    const message = `A circle holds at most ${formatLimit(LIMITS.membersPerCircle)} members.`;
    throw createConflictError("limit_reached", message);
  }
  await saveMemberships(write, circle.id, [userId], {
    status: "active",
    sharesCard: circle.eventId !== null,
    inviterId: null,
    wasRemoved: false,
    joinedAt: wasActive ? membership.joinedAt : write.now,
  });
  await deleteDetachedCircle(write, circle.id, userId);
  await recordMemberChange(write, circle, userId, wasActive ? 0 : 1);
}

/** Ends a membership, an invitation or a request. An earlier removal stays in force. */
export async function endMembership(
  write: Write,
  circle: CircleRow,
  userId: string,
): Promise<void> {
  const [membership] = await write.db
    .delete(circleMembersTable)
    .where(buildMembershipCondition(circle.id, userId))
    .returning();
  if (!membership) return;
  if (membership.wasRemoved) await saveRemoval(write, circle.id, userId);

  if (membership.status === "active") {
    await detachCircle(write, circle, [userId]);
    await recordMemberChange(write, circle, userId, -1);
  } else {
    write.markChanged([userId], circleInvitationCollection, [circle.id]);
    await advanceMembersVersion(write, circle);
  }
}

/** Keeps a non-member out until the owner invites them. */
export function saveRemoval(write: Write, circleId: string, userId: string): Promise<void> {
  return saveMemberships(write, circleId, [userId], { status: "removed", wasRemoved: true });
}

export async function deleteRemovals(
  { db }: Write,
  circleId: string,
  userIds: readonly string[],
): Promise<void> {
  const members = circleMembersTable;
  const isRemoved = and(eq(members.circleId, circleId), eq(members.status, "removed"));
  await db.delete(members).where(and(isRemoved, equalsAny(members.userId, userIds)));
}
