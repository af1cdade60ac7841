import { getOrInsert } from "@kithline/domain/objects";
import type { Collection, SyncedRecord } from "@kithline/domain/sync/collection";
import { getIndexValue, type RecordChange } from "@kithline/domain/sync/record-transaction";
import { BucketMap } from "./bucket-map";

const NO_RECORDS: readonly never[] = [];

/** An immutable, indexed set of one collection's records. */
export class RecordTable<Item extends SyncedRecord = SyncedRecord, Index extends string = string> {
  private cachedList: readonly Item[] | undefined;

  private constructor(
    private readonly recordsById: BucketMap<Item>,
    private readonly indexes: ReadonlyMap<string, BucketMap<readonly Item[]>>,
    readonly size: number,
  ) {}

  static createEmpty({ bucketCount, indexes }: Collection): RecordTable {
    const emptyIndex = BucketMap.createEmpty<readonly SyncedRecord[]>(bucketCount);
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
    return this.indexes.get(index)?.get(value) ?? NO_RECORDS;
  }

  /** Lists every record, in no particular order. */
  list(): readonly Item[] {
    this.cachedList ??= this.buckets.flatMap((bucket) => Array.from(bucket.values()));
    return this.cachedList;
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
    updates.forEach((record, id) => {
      size += (record ? 1 : 0) - (this.get(id) ? 1 : 0);
    });
    const indexes = new Map(this.indexes);
    this.indexes.forEach((groups, index) => {
      indexes.set(index, groups.applyUpdates(this.buildIndexUpdates(index as Index, updates)));
    });
    return new RecordTable(this.recordsById.applyUpdates(updates), indexes, size);
  }

  private buildIndexUpdates(
    index: Index,
    updates: ReadonlyMap<string, Item | undefined>,
  ): Map<string, Item[]> {
    const groups = new Map<string, Item[]>();
    const getGroup = (record: Item | undefined): Item[] | undefined => {
      const value = record && getIndexValue(record, index);
      if (!value) return undefined;
      return getOrInsert(groups, value, () =>
        this.findBy(index, value).filter(({ id }) => !updates.has(id)),
      );
    };
    updates.forEach((record, id) => {
      // Rebuilding the old record's group is what removes it from there.
      getGroup(this.get(id));
      if (record) getGroup(record)?.push(record);
    });
    return groups;
  }
}
