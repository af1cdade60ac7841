import { circleCollection } from "@kithline/domain/circles/circle";
import type { MemberStatus } from "@kithline/domain/circles/member";
import { assertCircleOwner } from "@kithline/domain/circles/rules";
import { createNotFoundError } from "@kithline/domain/errors";
import { and, eq, type SQL, sql } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import type { MemberContext, ServerContext } from "../../context";
import { equalsAny } from "../../db/columns";
import type { Write } from "../../sync/write";
import { circleMembersTable, type CircleRow, circlesTable } from "./tables";

export type MemberWrite = Write & MemberContext;

export function buildActiveMemberCondition(
  circleId: string | AnyPgColumn,
  userId: string | AnyPgColumn,
): SQL {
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

/** Checks membership in a second statement, so that it sees a removal that held the lock. */
export async function lockJoinedCircle(write: MemberWrite, circleId: string): Promise<CircleRow> {
  await lockCircle(write, circleId);
  return getJoinedCircle(write, circleId);
}

export async function lockOwnedCircle(write: MemberWrite, circleId: string): Promise<CircleRow> {
  const circle = await lockJoinedCircle(write, circleId);
  assertCircleOwner(circle, write.userId);
  return circle;
}

export async function listMemberIds(
  { db }: ServerContext,
  circleId: string,
  statuses: readonly MemberStatus[],
): Promise<string[]> {
  const members = circleMembersTable;
  const rows = await db
    .select({ userId: members.userId })
    .from(members)
    .where(and(eq(members.circleId, circleId), equalsAny(members.status, statuses)));
  return rows.map((row) => row.userId);
}
