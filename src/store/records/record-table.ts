import type { Collection, SyncedRecord } from "@kithline/domain/sync/collection";
import type { RecordChange } from "@kithline/domain/sync/record-transaction";
import { BucketMap } from "./bucket-map";
import { type RecordIndex, updateIndex } from "./record-index";

const NO_RECORDS: readonly never[] = [];

/** An immutable, indexed set of one collection's records. */
export class RecordTable<Item extends SyncedRecord = SyncedRecord, Index extends string = string> {
  private cachedList: readonly Item[] | undefined;

  private constructor(
    private readonly recordsById: BucketMap<Item>,
    private readonly indexes: ReadonlyMap<string, RecordIndex<Item>>,
    readonly size: number,
  ) {}

  static createEmpty({ bucketCount, indexes }: Collection): RecordTable {
    const emptyIndex: RecordIndex<SyncedRecord> = BucketMap.createEmpty(bucketCount);
    const indexEntries = indexes.map((index) => [index, emptyIndex] as const);
    return new RecordTable(BucketMap.createEmpty(bucketCount), new Map(indexEntries), 0);
  }

  get buckets(): readonly ReadonlyMap<string, Item>[] {
    return this.recordsById.buckets;
  }

  get(id: string): Item | undefined {
    return this.recordsById.get(id);
  }

  /** The result is in no particular order, and keeps its identity until one of them changes. */
  findBy(index: Index, value: string): readonly Item[] {
    const group = this.indexes.get(index)?.get(value);
    if (group?.isStale) {
      group.records = group.records.map((record) => this.recordsById.get(record.id) ?? record);
      group.isStale = false;
    }
    return group?.records ?? NO_RECORDS;
  }

  /** Lists every record, in no particular order. */
  list(): readonly Item[] {
    this.cachedList ??= this.buckets.flatMap((bucket) => Array.from(bucket.values()));
    return this.cachedList;
  }

  /** Stops at the first match, without building the list. */
  some(predicate: (record: Item) => boolean): boolean {
    return this.buckets.some((bucket) => Array.from(bucket.values()).some(predicate));
  }

  /** Lets derived data follow this table at the cost of the changed buckets alone. */
  listChangesSince(previous: RecordTable<Item, Index>): RecordChange<Item>[] {
    const changes: RecordChange<Item>[] = [];
    this.buckets.forEach((bucket, bucketIndex) => {
      const previousBucket = previous.buckets[bucketIndex];
      if (bucket === previousBucket) return;
      bucket.forEach((after, id) => {
        const before = previousBucket?.get(id);
        if (before !== after) changes.push({ id, before, after });
      });
      previousBucket?.forEach((before, id) => {
        if (!bucket.has(id)) changes.push({ id, before, after: undefined });
      });
    });
    return changes;
  }

  /** `updates` maps an id to its new record, or to `undefined` to remove it. */
  applyUpdates(updates: ReadonlyMap<string, Item | undefined>): RecordTable<Item, Index> {
    let { size } = this;
    const changes: RecordChange<Item>[] = [];
    updates.forEach((after, id) => {
      const before = this.get(id);
      size += (after ? 1 : 0) - (before ? 1 : 0);
      changes.push({ id, before, after });
    });
    const indexes = new Map(this.indexes);
    this.indexes.forEach((groups, index) =>
      indexes.set(index, updateIndex(groups, index, changes)),
    );
    return new RecordTable(this.recordsById.applyUpdates(updates), indexes, size);
  }
}
