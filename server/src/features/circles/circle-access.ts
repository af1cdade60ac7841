import { circleCollection } from "@kithline/domain/circles/circle";
import { createNotFoundError, DomainError } from "@kithline/domain/errors";
import { and, eq, type SQL, sql } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import type { MemberContext, ServerContext } from "../../context";
import type { Write } from "../../sync/write";
import { circleMembersTable, type CircleRow, circlesTable } from "./tables";

export function buildActiveMemberCondition(circleId: string | AnyPgColumn, userId: string): SQL {
  const members = circleMembersTable;
  return sql`EXISTS (SELECT 1 FROM ${members} WHERE ${members.circleId} = ${circleId}
    AND ${members.userId} = ${userId} AND ${members.status} = 'active')`;
}

/** Throws a 404 unless the caller is an active member. */
export async function getJoinedCircle(
  { db, userId }: MemberContext,
  circleId: string,
): Promise<CircleRow> {
  const [circle] = await db
    .select()
    .from(circlesTable)
    .where(and(eq(circlesTable.id, circleId), buildActiveMemberCondition(circleId, userId)));
  if (!circle) throw createNotFoundError(circleCollection.label);
  return circle;
}

/** Serializes the writes to one circle's members and feed until commit. */
export async function lockCircle({ db }: Write, circleId: string): Promise<CircleRow | undefined> {
  const [circle] = await db
    .select()
    .from(circlesTable)
    .where(eq(circlesTable.id, circleId))
    .for("update");
  return circle;
}

export function assertOwner(circle: CircleRow, userId: string): void {
  if (circle.ownerId !== userId) {
    throw new DomainError(403, "not_owner", "Only the circle's owner can do that.");
  }
}

export async function listActiveMemberIds(
  { db }: ServerContext,
  circleId: string,
): Promise<string[]> {
  const rows = await db
    .select({ userId: circleMembersTable.userId })
    .from(circleMembersTable)
    .where(and(eq(circleMembersTable.circleId, circleId), eq(circleMembersTable.status, "active")));
  return rows.map((row) => row.userId);
}
