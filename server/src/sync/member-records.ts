import { allCollections, runTriggers } from "@kithline/domain/registry";
import type { Collection, SyncedRecord } from "@kithline/domain/sync/collection";
import { assertWithinLimit, countNetInserts } from "@kithline/domain/sync/collection-limit";
import { type RecordSource, RecordTransaction } from "@kithline/domain/sync/record-transaction";
import { sql } from "drizzle-orm";
import type { MemberContext } from "../context";
import { defineStatement, queryBuilder } from "../db/statements";
import type { PendingFeedChanges } from "./feed-writer";
import { getRepository, type Repository, type SaveContext } from "./repository";
import { recordCountsTable } from "./tables";

const addToCount = defineStatement(
  "add_to_record_count",
  queryBuilder
    .insert(recordCountsTable)
    .values({
      userId: sql.placeholder("userId"),
      collection: sql.placeholder("collection"),
      count: sql.placeholder("delta"),
    })
    .onConflictDoUpdate({
      target: [recordCountsTable.userId, recordCountsTable.collection],
      set: { count: sql`${recordCountsTable.count} + excluded.count` },
    })
    .returning({ count: recordCountsTable.count }),
);

/** Opens the member's records for reading. Changes are saved only through `runWrite`. */
export function openRecords(
  context: MemberContext,
  now: string = new Date().toISOString(),
): RecordTransaction {
  const getTypedRepository = <Item extends SyncedRecord>(
    collection: Collection<Item>,
  ): Repository<Item> => getRepository(context, collection.name) as Repository<Item>;

  const source: RecordSource = {
    collections: allCollections,
    getMany: (collection, ids) => getTypedRepository(collection).load(context, ids),
    findBy(collection, index, values) {
      const repository = getTypedRepository(collection);
      if (!repository.findBy) throw new Error(`The "${collection.name}" repository lacks findBy`);
      return repository.findBy(context, index, values);
    },
  };
  return new RecordTransaction(source, context.userId, now);
}

export async function saveRecords(
  context: SaveContext,
  records: RecordTransaction,
  feedChanges: PendingFeedChanges,
): Promise<void> {
  await runTriggers(records);

  for (const collection of records.listChangedCollections()) {
    const repository = getRepository(context, collection.name);
    if (!repository.save) throw new Error(`The "${collection.name}" repository is read-only`);
    const changes = records.listChanges(collection);
    if (collection.limit) updateRecordCount(context, collection, countNetInserts(changes));
    await repository.save(context, changes);
    feedChanges.add(
      [context.userId],
      collection,
      changes.map((change) => change.id),
    );
  }
}

function updateRecordCount(
  { batch, userId }: SaveContext,
  collection: Collection,
  delta: number,
): void {
  if (delta === 0) return;
  batch.add<{ count: number }>({
    statement: addToCount,
    values: { userId, collection: collection.name, delta },
    checkRows([row]) {
      if (row && delta > 0) assertWithinLimit(collection, row.count);
    },
  });
}
