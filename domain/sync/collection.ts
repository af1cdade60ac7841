export interface SyncedRecord {
  id: string;
}

/** A field that holds a contact id. Merging re-points it, and purging applies `onPurge`. */
interface ContactReference<Field extends string> {
  field: Field;
  onPurge: "delete" | "clear";
}

/** A set of records that the change feed replicates to a member's devices. */
export interface Collection<
  Item extends SyncedRecord = SyncedRecord,
  Index extends string = string,
> {
  /** Stored on devices and in the change feed, so renaming it needs a migration. */
  name: string;
  /** The user's word for one record, used in error messages. */
  label: string;
  /** Fields that `findBy` can look up. */
  indexes: readonly Index[];
  /**
   * How many parts a device splits the collection into, in memory and on disk. A write copies
   * one part, so aim for about 100 records in each part of a large account.
   */
  bucketCount: number;
  contactReferences?: readonly ContactReference<Index>[];
  limit?: { maxCount: number; message: string };
  /** Carries `Item` for type inference. Never set. */
  readonly itemType?: Item;
}
