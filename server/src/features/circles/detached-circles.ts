import { and, arrayContains, eq, sql } from "drizzle-orm";
import { equalsAny } from "../../db/columns";
import type { Write } from "../../sync/write";
import { contactsTable } from "../contacts/tables";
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
  const ownerIds = filers.map((row) => row.ownerId);
  await write.db
    .insert(detachedCirclesTable)
    .select(
      sql`SELECT ${circle.id}::uuid, unnest(${sql.param(ownerIds)}::uuid[]),
        ${circle.name}, ${circle.description}, ${circle.createdAt}::timestamptz`,
    )
    .onConflictDoNothing();
}

export async function deleteDetachedCircle(
  { db }: Write,
  circleId: string,
  ownerId: string,
): Promise<void> {
  await db
    .delete(detachedCirclesTable)
    .where(and(eq(detachedCirclesTable.id, circleId), eq(detachedCirclesTable.ownerId, ownerId)));
}
