import { dequal } from "dequal/lite";
import { createNotFoundError } from "../errors";
import { getOrInsert } from "../objects";
import type { Collection, SyncedRecord } from "./collection";

/** Read access to one member's records: PostgreSQL on the server, the local store on a device. */
export interface RecordSource {
  collections: readonly Collection[];
  getMany<Item extends SyncedRecord>(
    collection: Collection<Item>,
    ids: readonly string[],
  ): Promise<readonly Item[]>;
  findBy<Item extends SyncedRecord>(
    collection: Collection<Item>,
    index: string,
    values: readonly string[],
  ): Promise<readonly Item[]>;
}

export interface RecordChange<Item extends SyncedRecord = SyncedRecord> {
  id: string;
  /** `undefined` for an insert. */
  before: Item | undefined;
  /** `undefined` for a removal. */
  after: Item | undefined;
}

export function getIndexValue(record: SyncedRecord, index: string): string | null {
  return (record as unknown as Record<string, string | null>)[index] ?? null;
}

/**
 * Buffers the changes that a write makes to one member's records. Rules are written against this
 * class once, and both the device and the server persist what it collected.
 */
export class RecordTransaction {
  private readonly entriesByCollection = new Map<Collection, Map<string, RecordChange>>();
  private readonly emptyValuesByLookup = new Map<string, Set<string>>();

  constructor(
    private readonly source: RecordSource,
    readonly ownerId: string,
    /** When the write happened, on the server's clock. */
    readonly now: string,
  ) {}

  async getMany<Item extends SyncedRecord>(
    collection: Collection<Item>,
    ids: readonly string[],
  ): Promise<Item[]> {
    const entries = this.getEntries(collection);
    const uniqueIds = [...new Set(ids)];
    const unreadIds = uniqueIds.filter((id) => !entries.has(id));
    const sourceIds = this.omitEmptyLookups(collection, "id", unreadIds);
    if (sourceIds.length > 0) {
      this.cacheRecords(collection, await this.source.getMany(collection, sourceIds));
    }
    for (const id of unreadIds) this.getEntry(collection, id);
    return uniqueIds.flatMap((id) => entries.get(id)?.after ?? []);
  }

  async get<Item extends SyncedRecord>(
    collection: Collection<Item>,
    id: string,
  ): Promise<Item | undefined> {
    const [record] = await this.getMany(collection, [id]);
    return record;
  }

  async getOrThrow<Item extends SyncedRecord>(
    collection: Collection<Item>,
    id: string,
  ): Promise<Item> {
    const record = await this.get(collection, id);
    if (!record) throw createNotFoundError(collection.label);
    return record;
  }

  /** Finds the records whose `index` field equals `value`, or any of several values. */
  async findBy<Item extends SyncedRecord, Index extends string>(
    collection: Collection<Item, Index>,
    index: NoInfer<Index>,
    value: string | readonly string[],
  ): Promise<Item[]> {
    const values = new Set(typeof value === "string" ? [value] : value);
    if (values.size === 0) return [];
    const sourceValues = this.omitEmptyLookups(collection, index, [...values]);
    if (sourceValues.length > 0) {
      this.cacheRecords(collection, await this.source.findBy(collection, index, sourceValues));
    }

    const matches: Item[] = [];
    for (const { after } of this.getEntries(collection).values()) {
      const indexValue = after && getIndexValue(after, index);
      if (indexValue && values.has(indexValue)) matches.push(after);
    }
    return matches;
  }

  /** Notes that the source has no record whose `field` equals `value`, so it need not be asked. */
  markEmptyLookup(collection: Collection, field: string, value: string): void {
    getOrInsert(this.emptyValuesByLookup, buildLookupKey(collection, field), () => new Set()).add(
      value,
    );
  }

  /** Inserts or replaces `record`. Read it first unless its id is new: triggers need `before`. */
  put<Item extends SyncedRecord>(collection: Collection<Item>, record: NoInfer<Item>): void {
    const entry = this.getEntry(collection, record.id);
    entry.after = dequal(record, entry.before) ? entry.before : record;
  }

  remove<Item extends SyncedRecord>(collection: Collection<Item>, record: NoInfer<Item>): void {
    this.cacheRecords(collection, [record]);
    this.getEntry(collection, record.id).after = undefined;
  }

  listChanges<Item extends SyncedRecord>(collection: Collection<Item>): RecordChange<Item>[] {
    return [...this.getEntries(collection).values()].filter(isChanged);
  }

  listCollections(): readonly Collection[] {
    return this.source.collections;
  }

  listChangedCollections(): Collection[] {
    return [...this.entriesByCollection.keys()].filter(
      (collection) => this.listChanges(collection).length > 0,
    );
  }

  /** Splits the ids touched so far into those only read and those changed. */
  listTouchedIds(): { readIds: string[]; writtenIds: string[] } {
    const touchedIds = { readIds: [] as string[], writtenIds: [] as string[] };
    for (const entries of this.entriesByCollection.values()) {
      for (const entry of entries.values()) {
        (isChanged(entry) ? touchedIds.writtenIds : touchedIds.readIds).push(entry.id);
      }
    }
    return touchedIds;
  }

  private omitEmptyLookups(collection: Collection, field: string, values: string[]): string[] {
    const emptyValues = this.emptyValuesByLookup.get(buildLookupKey(collection, field));
    return emptyValues ? values.filter((value) => !emptyValues.has(value)) : values;
  }

  private cacheRecords<Item extends SyncedRecord>(
    collection: Collection<Item>,
    records: readonly Item[],
  ): void {
    const entries = this.getEntries(collection);
    for (const record of records) {
      getOrInsert(entries, record.id, () => ({ id: record.id, before: record, after: record }));
    }
  }

  private getEntry<Item extends SyncedRecord>(
    collection: Collection<Item>,
    id: string,
  ): RecordChange<Item> {
    const entries = this.getEntries(collection);
    return getOrInsert(entries, id, () => ({ id, before: undefined, after: undefined }));
  }

  private getEntries<Item extends SyncedRecord>(
    collection: Collection<Item>,
  ): Map<string, RecordChange<Item>> {
    const entries = getOrInsert(this.entriesByCollection, collection, () => new Map());
    return entries as Map<string, RecordChange<Item>>;
  }
}

function buildLookupKey(collection: Collection, field: string): string {
  return `${collection.name}.${field}`;
}

function isChanged(entry: RecordChange): boolean {
  return entry.before !== entry.after;
}
