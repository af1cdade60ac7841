import { getOrInsert } from "@kithline/domain/objects";
import { allCollections } from "@kithline/domain/registry";
import type { Collection, SyncedRecord } from "@kithline/domain/sync/collection";
import { assertWithinLimit } from "@kithline/domain/sync/collection-limit";
import type { RecordSource, RecordTransaction } from "@kithline/domain/sync/record-transaction";
import { RecordTable } from "./record-table";

/** One table per collection name. A missing table is an empty one. */
export type RecordTables = Readonly<Record<string, RecordTable>>;

const emptyTables = new Map<Collection, RecordTable>();

export function getTable<Item extends SyncedRecord, Index extends string>(
  tables: RecordTables,
  collection: Collection<Item, Index>,
): RecordTable<Item, Index> {
  const table =
    tables[collection.name] ??
    getOrInsert(emptyTables, collection, () => RecordTable.createEmpty(collection));
  return table as RecordTable<Item, Index>;
}

export function updateTable(
  tables: RecordTables,
  collection: Collection,
  records: readonly SyncedRecord[],
  removedIds: readonly string[] = [],
): RecordTables {
  const updates = new Map<string, SyncedRecord | undefined>();
  for (const id of removedIds) updates.set(id, undefined);
  for (const record of records) updates.set(record.id, record);
  return { ...tables, [collection.name]: getTable(tables, collection).applyUpdates(updates) };
}

export function createRecordSource(tables: RecordTables): RecordSource {
  return {
    collections: allCollections,
    async getMany(collection, ids) {
      const table = getTable(tables, collection);
      return ids.flatMap((id) => table.get(id) ?? []);
    },
    async findBy(collection, index, values) {
      const table = getTable(tables, collection);
      return values.flatMap((value) => table.findBy(index, value));
    },
  };
}

/** Returns `tables` with the changes of `records`. Throws if a collection outgrows its limit. */
export function commitTransaction(tables: RecordTables, records: RecordTransaction): RecordTables {
  const updatedTables = { ...tables };
  for (const collection of records.listChangedCollections()) {
    const table = getTable(tables, collection);
    const updates = new Map(records.listChanges(collection).map(({ id, after }) => [id, after]));
    const updatedTable = table.applyUpdates(updates);
    if (updatedTable.size > table.size) assertWithinLimit(collection, updatedTable.size);
    updatedTables[collection.name] = updatedTable;
  }
  return updatedTables;
}
