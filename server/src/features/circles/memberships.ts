import { circleCollection } from "@kithline/domain/circles/circle";
import type { MemberStatus } from "@kithline/domain/circles/member";
import { createConflictError, DomainError } from "@kithline/domain/errors";
import { formatLimit, LIMITS } from "@kithline/domain/limits";
import { and, eq, type SQL, sql } from "drizzle-orm";
import type { ServerContext } from "../../context";
import type { Write } from "../../sync/write";
import { listActiveMemberIds } from "./circle-access";
import { deleteDetachedCircle, detachCircle } from "./detached-circles";
import { circleMembersTable, type CircleRow, circlesTable } from "./tables";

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

export function assertNotRemoved(status: MemberStatus | undefined): void {
  if (status === "removed") {
    throw new DomainError(403, "removed_from_circle", "The owner removed you from this circle.");
  }
}

async function addToMemberCount(write: Write, circle: CircleRow, delta: number): Promise<void> {
  await write.db
    .update(circlesTable)
    .set({
      memberCount: sql`${circlesTable.memberCount} + ${delta}`,
      membersVersion: sql`${circlesTable.membersVersion} + 1`,
    })
    .where(eq(circlesTable.id, circle.id));
  write.markChanged(await listActiveMemberIds(write, circle.id), circleCollection, [circle.id]);
}

export async function activateMember(
  write: Write,
  circle: CircleRow,
  userId: string,
): Promise<void> {
  const isNew = (await findMembership(write, circle.id, userId))?.status !== "active";
  if (isNew && circle.memberCount >= LIMITS.membersPerCircle) {
    const message = `A circle holds at most ${formatLimit(LIMITS.membersPerCircle)} members.`;
    throw createConflictError("limit_reached", message);
  }
  const fields = {
    status: "active",
    sharesCard: circle.eventId !== null,
    inviterId: null,
    wasRemoved: false,
    ...(isNew && { joinedAt: write.now }),
  } as const;
  await write.db
    .insert(circleMembersTable)
    .values({ circleId: circle.id, userId, joinedAt: write.now, ...fields })
    .onConflictDoUpdate({
      target: [circleMembersTable.userId, circleMembersTable.circleId],
      set: fields,
    });
  await deleteDetachedCircle(write, circle.id, userId);
  await addToMemberCount(write, circle, isNew ? 1 : 0);
}

export async function endMembership(
  write: Write,
  circle: CircleRow,
  userId: string,
): Promise<void> {
  const [membership] = await write.db
    .delete(circleMembersTable)
    .where(buildMembershipCondition(circle.id, userId))
    .returning();
  if (membership?.status !== "active") return;
  await detachCircle(write, circle, [userId]);
  await addToMemberCount(write, circle, -1);
  write.markChanged([userId], circleCollection, [circle.id]);
}
