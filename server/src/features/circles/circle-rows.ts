import { circleCollection } from "@kithline/domain/circles/circle";
import { eq } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import type { Write } from "../../sync/write";
import { listActiveMemberIds } from "./circle-access";
import { detachCircle } from "./detached-circles";
import { circleMembersTable, type CircleRow, circlesTable } from "./tables";

export async function insertCircleRow(
  write: Write,
  circle: Omit<typeof circlesTable.$inferInsert, "createdAt">,
): Promise<void> {
  const { id, ownerId } = circle;
  await write.db.insert(circlesTable).values({ ...circle, createdAt: write.now });
  await write.db
    .insert(circleMembersTable)
    .values({ circleId: id, userId: ownerId, status: "active", joinedAt: write.now });
  write.markChanged([ownerId], circleCollection, [id]);
}

export async function updateCircleRow(
  write: Write,
  circleId: string,
  fields: PgUpdateSetSource<typeof circlesTable>,
): Promise<void> {
  await write.db.update(circlesTable).set(fields).where(eq(circlesTable.id, circleId));
  write.markChanged(await listActiveMemberIds(write, circleId), circleCollection, [circleId]);
}

export async function deleteCircleRow(write: Write, circle: CircleRow): Promise<void> {
  const memberIds = await listActiveMemberIds(write, circle.id);
  await detachCircle(write, circle, memberIds);
  await write.db.delete(circlesTable).where(eq(circlesTable.id, circle.id));
  write.markChanged(memberIds, circleCollection, [circle.id]);
}
