import type { PageQuery } from "@kithline/domain/api/pagination";
import { buildCircle, type Circle, circleCollection } from "@kithline/domain/circles/circle";
import {
  type MutualCircles,
  mutualCirclesCollection,
} from "@kithline/domain/circles/mutual-circles";
import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { MemberContext } from "../../context";
import { equalsAny } from "../../db/columns";
import { definePreparedQuery } from "../../db/database";
import type { Repository } from "../../sync/repository";
import { circleMembersTable, circlesTable, detachedCirclesTable } from "./tables";

const viewer = alias(circleMembersTable, "viewer");
const isActiveViewer = and(
  eq(viewer.userId, sql.placeholder("userId")),
  eq(viewer.status, "active"),
);

const getJoinedCirclesQuery = definePreparedQuery((db) => {
  const { searchText: _searchText, ...columns } = getTableColumns(circlesTable);
  return db
    .select({
      ...columns,
      sharesCard: viewer.sharesCard,
      isDetached: sql<boolean>`false`,
      contactUserIds: sql<string[]>`ARRAY(
        SELECT member.user_id::text FROM circle_members member
        JOIN contacts ON contacts.linked_user_id = member.user_id
        WHERE member.circle_id = circles.id AND member.status = 'active'
          AND contacts.owner_id = ${sql.placeholder("userId")}
        ORDER BY 1)`,
      requestCount: sql<number>`(
        SELECT count(*)::integer FROM circle_members member
        WHERE member.circle_id = circles.id AND member.status = 'requested'
          AND circles.owner_id = viewer.user_id)`,
    })
    .from(circlesTable)
    .innerJoin(viewer, and(eq(viewer.circleId, circlesTable.id), isActiveViewer))
    .where(equalsAny(circlesTable.id, sql.placeholder("ids")))
    .prepare("select_joined_circles");
});

async function loadCircles(
  { db, userId }: MemberContext,
  ids: readonly string[],
): Promise<Circle[]> {
  const joinedCircles = await getJoinedCirclesQuery(db).execute({ userId, ids });
  if (joinedCircles.length === ids.length) return joinedCircles;
  const detachedRows = await db
    .select()
    .from(detachedCirclesTable)
    .where(and(eq(detachedCirclesTable.ownerId, userId), equalsAny(detachedCirclesTable.id, ids)));
  return [
    ...joinedCircles,
    ...detachedRows.map((row) => buildCircle({ ...row, isDetached: true })),
  ];
}

export const circleRepository: Repository<Circle> = {
  collection: circleCollection,
  load: loadCircles,
  // Handlers write circles with SQL. A trigger changes only `contactUserIds`, which `load` derives,
  // so its change needs the change feed and no storage.
  save: () => Promise.resolve(),
};

/** Selects `limit + 1` ids of the member's joined and detached circles, as `buildPage` expects. */
export async function listCircleIds(
  { db, userId }: MemberContext,
  { cursor, limit }: PageQuery,
): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`
    SELECT id FROM (
      SELECT circle_id AS id FROM circle_members WHERE user_id = ${userId} AND status = 'active'
      UNION SELECT id FROM detached_circles WHERE owner_id = ${userId}
    ) AS own_circles
    WHERE ${cursor ? sql`id > ${cursor}` : sql`true`} ORDER BY id LIMIT ${limit + 1}`);
  return rows.map((row) => row.id);
}

const getMutualCirclesQuery = definePreparedQuery((db) => {
  const { userId, circleId, status } = circleMembersTable;
  return db
    .select({ id: userId, circleIds: sql<string[]>`array_agg(${circleId}::text)` })
    .from(circleMembersTable)
    .innerJoin(viewer, and(eq(viewer.circleId, circleId), isActiveViewer))
    .where(and(equalsAny(userId, sql.placeholder("ids")), eq(status, "active")))
    .groupBy(userId)
    .prepare("select_mutual_circles");
});

export const mutualCirclesRepository: Repository<MutualCircles> = {
  collection: mutualCirclesCollection,
  load: ({ db, userId }, ids) => getMutualCirclesQuery(db).execute({ userId, ids }),
};
