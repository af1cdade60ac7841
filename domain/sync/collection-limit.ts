import { createConflictError } from "../errors";
import type { Collection } from "./collection";
import type { RecordChange } from "./record-transaction";

/** Returns inserts minus removals. */
export function countNetInserts(changes: readonly RecordChange[]): number {
  return changes.reduce((sum, { before, after }) => sum + (after ? 1 : 0) - (before ? 1 : 0), 0);
}

export function assertWithinLimit({ limit }: Collection, recordCount: number): void {
  if (limit && recordCount > limit.maxCount) {
    throw createConflictError("limit_reached", limit.message);
  }
}
