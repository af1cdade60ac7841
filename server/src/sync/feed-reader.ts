import type { CollectionChanges, SyncPage } from "@kithline/domain/sync/routes";
import { eq, sql } from "drizzle-orm";
import type { MemberContext } from "../context";
import { definePreparedQuery } from "../db/database";
import { defineStatement, runStatement } from "../db/statements";
import { getRepository } from "./repository";
import { feedChangesTable, feedVersionsTable } from "./tables";

const SYNC_PAGE_SIZE = 2_000;

type FeedHead = Omit<typeof feedVersionsTable.$inferSelect, "userId">;

const EMPTY_FEED_HEAD: FeedHead = { epoch: 0, version: 0, finalVersionsByEpoch: {} };

const getFeedHeadQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(feedVersionsTable)
    .where(eq(feedVersionsTable.userId, sql.placeholder("userId")))
    .prepare("select_feed_head"),
);

interface FeedPageRow {
  idsByCollection: Record<string, string[]> | null;
  lastVersion: string | null;
  changeCount: number;
  /** The last version of the next page, if that page is full. */
  prefetchVersion: string | null;
}

const laterChanges = sql`FROM ${feedChangesTable}
  WHERE user_id = ${sql.placeholder("userId")} AND version > ${sql.placeholder("afterVersion")}
  ORDER BY version`;

// One aggregated row is several times cheaper to parse than a row for each change.
const selectFeedPage = defineStatement(
  "select_feed_page",
  sql`SELECT json_object_agg(collection, ids) AS "idsByCollection",
      max(last_version) AS "lastVersion",
      coalesce(sum(change_count), 0)::int AS "changeCount",
      (SELECT version ${laterChanges} OFFSET ${sql.raw(`${2 * SYNC_PAGE_SIZE - 1}`)} LIMIT 1)
        AS "prefetchVersion"
    FROM (
      SELECT collection, json_agg(record_id) AS ids, max(version) AS last_version,
        count(*) AS change_count
      FROM (SELECT * ${laterChanges} LIMIT ${sql.raw(`${SYNC_PAGE_SIZE}`)}) AS page
      GROUP BY collection
    ) AS collections`,
);

/** A cursor is `<epoch>.<version>`. */
export async function readSyncPage(context: MemberContext, cursor?: string): Promise<SyncPage> {
  const { db, userId } = context;
  const [head = EMPTY_FEED_HEAD] = await getFeedHeadQuery(db).execute({ userId });
  const [epoch = head.epoch, version = 0] = cursor ? cursor.split(".").map(Number) : [];
  const lastVersion = epoch === head.epoch ? head.version : (head.finalVersionsByEpoch[epoch] ?? 0);
  const isReset = version > lastVersion;
  const afterVersion = isReset ? 0 : version;

  const [page] =
    afterVersion < head.version
      ? await runStatement<FeedPageRow>(db, selectFeedPage, { userId, afterVersion })
      : [];
  const changes: CollectionChanges[] = [];
  for (const [collectionName, ids] of Object.entries(page?.idsByCollection ?? {})) {
    changes.push(await loadChanges(context, collectionName, ids));
  }
  return {
    changes,
    cursor: `${head.epoch}.${page?.lastVersion ?? afterVersion}`,
    hasMore: page?.changeCount === SYNC_PAGE_SIZE,
    prefetchCursor: page?.prefetchVersion ? `${head.epoch}.${page.prefetchVersion}` : undefined,
    isReset,
  };
}

async function loadChanges(
  context: MemberContext,
  collection: string,
  ids: readonly string[],
): Promise<CollectionChanges> {
  const records = await getRepository(context, collection).load(context, ids);
  const visibleIds = new Set(records.map((record) => record.id));
  return { collection, records, removedIds: ids.filter((id) => !visibleIds.has(id)) };
}
