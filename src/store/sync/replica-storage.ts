import { groupBy, splitIntoChunks } from "@kithline/domain/objects";
import { allCollections } from "@kithline/domain/registry";
import type { Collection, SyncedRecord } from "@kithline/domain/sync/collection";
import type { KeyValueStorage } from "core/services/data-services";
import { shallowEqual } from "react-redux";
import { createTimeSlicer } from "shared/utils/event-loop";
import { getTable, type RecordTables, updateTable } from "store/records/record-tables";
import { buildKeyPrefix, listKeysWithPrefix, parseJsonOrNull } from "./storage-format";

const BUCKETS_PER_BATCH = 16;

// Small collections load first, so that no screen waits for the timeline unless it shows it.
const LOAD_STAGES = groupBy(
  [...allCollections].sort((first, second) => first.bucketCount - second.bucketCount),
  (collection) => collection.bucketCount,
);

/** The member's records exactly as the server had them at `cursor`. */
export interface Replica {
  tables: RecordTables;
  cursor: string | undefined;
}

interface ReplicaManifest {
  cursor: string | undefined;
  /** The size of each table. It also reveals a collection that an app update has added. */
  recordCounts: Record<string, number>;
}

export const EMPTY_REPLICA: Replica = { tables: {}, cursor: undefined };

function countRecords(tables: RecordTables): ReplicaManifest["recordCounts"] {
  return Object.fromEntries(
    allCollections.map((collection) => [collection.name, getTable(tables, collection).size]),
  );
}

/** Keeps a replica on disk with one key per bucket, and rewrites only the buckets that changed. */
export class ReplicaStorage {
  private readonly prefix: string;
  private readonly manifestKey: string;
  /** `undefined` after a failed save, which leaves the state of every bucket unknown. */
  private savedTables: RecordTables | undefined = {};

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = buildKeyPrefix(userId, "replica");
    this.manifestKey = `${this.prefix}manifest`;
  }

  /** What can be read is returned. If anything is damaged the cursor is not, forcing a download. */
  async load(
    onProgress: (tables: RecordTables, collections: Collection[]) => Promise<void>,
  ): Promise<Replica> {
    const keys = await listKeysWithPrefix(this.storage, this.prefix);
    const yieldIfDue = createTimeSlicer();
    let tables: RecordTables = {};

    for (const collections of LOAD_STAGES.values()) {
      for (const collection of collections) {
        const bucketPrefix = this.buildBucketKey(collection, "");
        const bucketKeys = keys.filter((key) => key.startsWith(bucketPrefix));
        for (const batch of splitIntoChunks(bucketKeys, BUCKETS_PER_BATCH)) {
          const buckets = await this.readValues(batch);
          tables = updateTable(tables, collection, buckets.flat().filter(isRecord));
          await yieldIfDue();
        }
      }
      await onProgress(tables, collections);
    }

    const [manifest] = (await this.readValues([this.manifestKey])) as (ReplicaManifest | null)[];
    const isIntact = manifest && shallowEqual(manifest.recordCounts, countRecords(tables));
    this.savedTables = isIntact ? tables : undefined;
    return { tables, cursor: isIntact ? manifest.cursor : undefined };
  }

  async save({ tables, cursor }: Replica): Promise<void> {
    const previousTables = this.savedTables;
    this.savedTables = undefined;
    if (!previousTables) await this.clear();

    const changedBuckets = allCollections.flatMap((collection) => {
      const previousBuckets = getTable(previousTables ?? {}, collection).buckets;
      return getTable(tables, collection).buckets.flatMap((bucket, index) =>
        bucket === previousBuckets[index]
          ? []
          : { key: this.buildBucketKey(collection, index), bucket },
      );
    });
    for (const batch of splitIntoChunks(changedBuckets, BUCKETS_PER_BATCH)) {
      await this.storage.setMany(
        batch.map(({ key, bucket }) => [key, JSON.stringify(Array.from(bucket.values()))]),
      );
    }
    // The manifest goes last, so a crash leaves a cursor that is behind the records, never ahead.
    const manifest: ReplicaManifest = { cursor, recordCounts: countRecords(tables) };
    await this.storage.setMany([[this.manifestKey, JSON.stringify(manifest)]]);
    this.savedTables = tables;
  }

  async clear(): Promise<void> {
    await this.storage.removeMany(await listKeysWithPrefix(this.storage, this.prefix));
  }

  private buildBucketKey(collection: Collection, bucketIndex: number | ""): string {
    return `${this.prefix}${collection.name}/${collection.bucketCount}/${bucketIndex}`;
  }

  /** An unreadable value comes back as `null`, and the manifest's count then reveals the loss. */
  private async readValues(keys: readonly string[]): Promise<unknown[]> {
    const values = await this.storage.getMany(keys).catch(() => []);
    return values.map(parseJsonOrNull);
  }
}

function isRecord(value: unknown): value is SyncedRecord {
  return typeof (value as Partial<SyncedRecord> | null)?.id === "string";
}
