import type { Collection, SyncedRecord } from "@kithline/domain/sync/collection";
import type { RecordChange } from "@kithline/domain/sync/record-transaction";
import type { MemberContext, ServerContext } from "../context";
import type { StatementBatch } from "../db/statement-batch";

export interface SaveContext extends MemberContext {
  /** Runs after the last collection's `save`. */
  batch: StatementBatch;
}

/** Stores one collection. Every method sees only what `context.userId` may see. */
export interface Repository<Item extends SyncedRecord = SyncedRecord> {
  collection: Collection<Item>;
  /** An id that is left out of the result reaches the member's devices as a removal. */
  load(context: MemberContext, ids: readonly string[]): Promise<Item[]>;
  findBy?(context: MemberContext, index: string, values: readonly string[]): Promise<Item[]>;
  /** Omitted for a view of shared data, whose handlers write SQL and call `markChanged`. */
  save?(context: SaveContext, changes: readonly RecordChange<Item>[]): Promise<void>;
}

export function getRepository(context: ServerContext, collectionName: string): Repository {
  for (const { repositories = [] } of context.features) {
    const repository = repositories.find(({ collection }) => collection.name === collectionName);
    if (repository) return repository;
  }
  throw new Error(`No server feature has a repository for the collection "${collectionName}"`);
}
