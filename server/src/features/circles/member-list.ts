import { buildPage, type Page } from "@kithline/domain/api/pagination";
import type { ParsedInput } from "@kithline/domain/api/route";
import type { CircleMember } from "@kithline/domain/circles/member";
import type { circleRoutes } from "@kithline/domain/circles/routes";
import { assertCircleOwner } from "@kithline/domain/circles/rules";
import type { Card } from "@kithline/domain/profile/card";
import { and, eq, type SQL, sql } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import type { MemberContext } from "../../context";
import { buildNotBlockedCondition, loadCards } from "../profile/cards";
import { usersTable } from "../profile/tables";
import { getJoinedCircle } from "./circle-access";
import { circleMembersTable, type CircleRow } from "./tables";

/** A block hides two members from each other, but the owner must be able to moderate everyone. */
export function buildListedMemberCondition(
  circle: CircleRow,
  viewerId: string,
  userIdColumn: AnyPgColumn,
): SQL | undefined {
  return circle.ownerId === viewerId ? undefined : buildNotBlockedCondition(userIdColumn, viewerId);
}

/** What the owner sees of a member whose card a block withholds. */
export function buildHiddenCard(userId: string): Card {
  return { id: userId, name: "Hidden member" };
}

export async function listMembers(
  viewer: MemberContext,
  { id, status, q, cursor, limit }: ParsedInput<typeof circleRoutes.listMembers>,
): Promise<Page<CircleMember>> {
  const circle = await getJoinedCircle(viewer, id);
  if (status !== "active") assertCircleOwner(circle, viewer.userId);

  const { userId, joinedAt, sharesCard } = circleMembersTable;
  const sortKey = sql`users.id <> ${circle.ownerId}, lower(users.name), users.id`;
  const isAfterCursor = sql`(${sortKey}) > (SELECT ${sortKey} FROM users WHERE id = ${cursor})`;
  const rows = await viewer.db
    .select({ userId, joinedAt, sharesCard })
    .from(circleMembersTable)
    .innerJoin(usersTable, eq(usersTable.id, userId))
    .where(
      and(
        eq(circleMembersTable.circleId, id),
        eq(circleMembersTable.status, status),
        buildListedMemberCondition(circle, viewer.userId, userId),
        q ? sql`strpos(lower(users.name), lower(${q})) > 0` : undefined,
        cursor ? isAfterCursor : undefined,
      ),
    )
    .orderBy(sortKey)
    .limit(limit + 1);

  const listUserIds = (isShared: boolean): string[] =>
    rows.filter((row) => row.sharesCard === isShared).map((row) => row.userId);
  const fullCards = await loadCards(viewer, listUserIds(true), "full");
  const publicCards = await loadCards(viewer, listUserIds(false), "public");
  const members = rows.map((row): CircleMember => ({
    circleId: id,
    ...row,
    role: row.userId === circle.ownerId ? "owner" : "member",
    status,
    card: fullCards.get(row.userId) ?? publicCards.get(row.userId) ?? buildHiddenCard(row.userId),
  }));
  return buildPage(members, limit, (member) => member.userId);
}
