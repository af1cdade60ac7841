import { circleCollection } from "@kithline/domain/circles/circle";
import { ownPostCollection } from "@kithline/domain/circles/post";
import { createNotFoundError } from "@kithline/domain/errors";
import { eq, type SQL } from "drizzle-orm";
import type { Write } from "../../sync/write";
import { listMemberIds } from "./circle-access";
import { markCircleChanged, markInvitationsChanged } from "./circle-changes";
import { detachCircle } from "./detached-circles";
import {
  circleMembersTable,
  circlePostsTable,
  type CircleRow,
  circlesTable,
  detachedCirclesTable,
} from "./tables";

/** Throws a 404 when the id belongs to another circle, or to the detached copies of one. */
export async function insertCircleRow(
  write: Write,
  circle: Omit<typeof circlesTable.$inferInsert, "createdAt">,
): Promise<void> {
  const { db, now } = write;
  const { id, ownerId } = circle;
  const { rowCount } = await db
    .insert(circlesTable)
    .values({ ...circle, createdAt: now })
    .onConflictDoNothing();
  const copyCount = await db.$count(detachedCirclesTable, eq(detachedCirclesTable.id, id));
  if (rowCount === 0 || copyCount > 0) throw createNotFoundError(circleCollection.label);

  await db
    .insert(circleMembersTable)
    .values({ circleId: id, userId: ownerId, status: "active", joinedAt: now });
  write.markChanged([ownerId], circleCollection, [id]);
}

export async function updateCircleRow(
  write: Write,
  circleId: string,
  fields: Partial<CircleRow>,
): Promise<void> {
  await write.db.update(circlesTable).set(fields).where(eq(circlesTable.id, circleId));
  await markCircleChanged(write, circleId);
  await markInvitationsChanged(write, circleId);
}

export async function deletePostRows(write: Write, condition: SQL): Promise<void> {
  const { id, authorId } = circlePostsTable;
  const posts = await write.db
    .delete(circlePostsTable)
    .where(condition)
    .returning({ id, authorId });
  for (const post of posts) write.markChanged([post.authorId], ownPostCollection, [post.id]);
}

export async function deleteCircleRow(write: Write, circle: CircleRow): Promise<void> {
  const memberIds = await listMemberIds(write, circle.id, ["active"]);
  write.markChanged(memberIds, circleCollection, [circle.id]);
  await markInvitationsChanged(write, circle.id);
  await detachCircle(write, circle, memberIds);
  await deletePostRows(write, eq(circlePostsTable.circleId, circle.id));
  await write.db.delete(circlesTable).where(eq(circlesTable.id, circle.id));
}
