import { getOrInsert } from "@kithline/domain/objects";
import type { SyncedRecord } from "@kithline/domain/sync/collection";
import { getIndexValue, type RecordChange } from "@kithline/domain/sync/record-transaction";
import type { BucketMap } from "./bucket-map";

/** The records that share one value of an indexed field. */
interface IndexGroup<Item> {
  records: readonly Item[];
  /** `records` has the right ids but old versions of some records. A read refreshes it in place. */
  isStale: boolean;
}

export type RecordIndex<Item> = BucketMap<IndexGroup<Item>>;

interface GroupEdit<Item> {
  addedRecords: Item[];
  removedIds?: Set<string>;
  hasReplacedRecord?: boolean;
}

function applyGroupEdit<Item extends SyncedRecord>(
  group: IndexGroup<Item> | undefined,
  { addedRecords, removedIds, hasReplacedRecord = false }: GroupEdit<Item>,
): IndexGroup<Item> | undefined {
  if (!group) return { records: addedRecords, isStale: false };
  let { records } = group;
  if (removedIds) records = records.filter(({ id }) => !removedIds.has(id));
  if (addedRecords.length > 0) records = records.concat(addedRecords);
  return records.length > 0 ? { records, isStale: group.isStale || hasReplacedRecord } : undefined;
}

/** A change that keeps a record's `field` costs the same in a group of any size. */
export function updateIndex<Item extends SyncedRecord>(
  index: RecordIndex<Item>,
  field: string,
  changes: readonly RecordChange<Item>[],
): RecordIndex<Item> {
  const editsByValue = new Map<string, GroupEdit<Item>>();
  const createEdit = (): GroupEdit<Item> => ({ addedRecords: [] });
  const getEdit = (value: string): GroupEdit<Item> => getOrInsert(editsByValue, value, createEdit);

  for (const { id, before, after } of changes) {
    const oldValue = before && getIndexValue(before, field);
    const newValue = after && getIndexValue(after, field);
    if (oldValue && oldValue === newValue) {
      getEdit(oldValue).hasReplacedRecord = true;
      continue;
    }
    if (oldValue) (getEdit(oldValue).removedIds ??= new Set()).add(id);
    if (newValue) getEdit(newValue).addedRecords.push(after);
  }

  const groups = new Map<string, IndexGroup<Item> | undefined>();
  editsByValue.forEach((edit, value) => groups.set(value, applyGroupEdit(index.get(value), edit)));
  return index.applyUpdates(groups);
}
