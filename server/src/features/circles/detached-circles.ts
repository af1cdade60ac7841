import type { Circle } from "@kithline/domain/circles/circle";
import { and, arrayContains, eq, type SQL, sql } from "drizzle-orm";
import { equalsAny } from "../../db/columns";
import type { Write } from "../../sync/write";
import { contactsTable } from "../contacts/tables";
import { listCircleGoalOwnerIds } from "../goals/circle-goals";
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
