import { type Circle, circleCollection } from "@kithline/domain/circles/circle";
import { and, arrayContains, eq, not, type SQL, sql } from "drizzle-orm";
import { equalsAny } from "../../db/columns";
import { feedChangesTable } from "../../sync/tables";
import type { Write } from "../../sync/write";
import { contactsTable } from "../contacts/tables";
import { listCircleGoalOwnerIds } from "../goals/circle-goals";
import { buildActiveMemberCondition, type MemberWrite } from "./circle-access";
import { type CircleRow, detachedCirclesTable } from "./tables";

/** Gives a private copy of `circle` to each of `userIds` who has filed contacts or a goal on it. */
export async function detachCircle(
  write: Write,
  circle: CircleRow,
  userIds: readonly string[],
): Promise<void> {
  const filers = await write.db
    .selectDistinct({ ownerId: contactsTable.ownerId })
    .from(contactsTable)
    .where(
      and(
        equalsAny(contactsTable.ownerId, userIds),
        arrayContains(contactsTable.circleIds, [circle.id]),
      ),
    );
  const referrerIds = new Set([
    ...filers.map((row) => row.ownerId),
    ...(await listCircleGoalOwnerIds(write, circle.id)),
  ]);
  const ownerIds = userIds.filter((userId) => referrerIds.has(userId));
  await write.db
    .insert(detachedCirclesTable)
    .select(
      sql`SELECT ${circle.id}::uuid, unnest(${sql.param(ownerIds)}::uuid[]),
        ${circle.name}, ${circle.description}, ${circle.createdAt}::timestamptz`,
    )
    .onConflictDoNothing();
}

/** Gives a former member a private copy for contacts that they filed while offline. */
export async function detachLostCircle(
  write: MemberWrite,
  circleId: string,
  name: string,
): Promise<void> {
  const { db, userId, now } = write;
  // Only a circle that the member once had is in their change feed.
  const isLost = and(
    eq(feedChangesTable.userId, userId),
    eq(feedChangesTable.collection, circleCollection.name),
    eq(feedChangesTable.recordId, circleId),
    not(buildActiveMemberCondition(circleId, userId)),
  );
  if ((await db.$count(feedChangesTable, isLost)) === 0) return;
  await db
    .insert(detachedCirclesTable)
    .values({ id: circleId, ownerId: userId, name, description: "", createdAt: now })
    .onConflictDoNothing();
  write.markChanged([userId], circleCollection, [circleId]);
}

function buildCopyCondition(circleId: string, ownerId: string): SQL | undefined {
  return and(eq(detachedCirclesTable.id, circleId), eq(detachedCirclesTable.ownerId, ownerId));
}

export async function updateDetachedCircle(
  { db }: Write,
  { id, ownerId, name, description }: Circle,
): Promise<void> {
  await db
    .update(detachedCirclesTable)
    .set({ name, description })
    .where(buildCopyCondition(id, ownerId));
}

export async function deleteDetachedCircle(
  { db }: Write,
  circleId: string,
  ownerId: string,
): Promise<void> {
  await db.delete(detachedCirclesTable).where(buildCopyCondition(circleId, ownerId));
}
