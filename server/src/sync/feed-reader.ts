import { groupBy } from "@kithline/domain/objects";
import type { CollectionChanges, SyncPage } from "@kithline/domain/sync/routes";
import { and, eq, gt, sql } from "drizzle-orm";
import type { MemberContext } from "../context";
import { definePreparedQuery } from "../db/database";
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

const getFeedChangesQuery = definePreparedQuery((db) => {
  const { userId, collection, recordId, version } = feedChangesTable;
  return db
    .select({ collection, recordId, version })
    .from(feedChangesTable)
    .where(and(eq(userId, sql.placeholder("userId")), gt(version, sql.placeholder("afterVersion"))))
    .orderBy(version)
    .limit(SYNC_PAGE_SIZE)
    .prepare("select_feed_changes");
});

/** A cursor is `<epoch>.<version>`. */
export async function readSyncPage(context: MemberContext, cursor?: string): Promise<SyncPage> {
  const { db, userId } = context;
  const [head = EMPTY_FEED_HEAD] = await getFeedHeadQuery(db).execute({ userId });
  const [epoch = head.epoch, version = 0] = cursor ? cursor.split(".").map(Number) : [];
  const lastVersion = epoch === head.epoch ? head.version : (head.finalVersionsByEpoch[epoch] ?? 0);
  const isReset = version > lastVersion;
  const afterVersion = isReset ? 0 : version;

  const rows =
    afterVersion < head.version
      ? await getFeedChangesQuery(db).execute({ userId, afterVersion })
      : [];
  const changes: CollectionChanges[] = [];
  for (const [collectionName, collectionRows] of groupBy(rows, (row) => row.collection)) {
    const ids = collectionRows.map((row) => row.recordId);
    changes.push(await loadChanges(context, collectionName, ids));
  }
  return {
    changes,
    cursor: `${head.epoch}.${rows.at(-1)?.version ?? afterVersion}`,
    hasMore: rows.length === SYNC_PAGE_SIZE,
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
