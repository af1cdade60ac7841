import type { Route } from "../api/route";
import type { Collection } from "./collection";
import type { Command } from "./command";
import type { RecordTransaction } from "./record-transaction";

/** Keeps derived fields current. Runs after every write and reads `records.listChanges`. */
export type Trigger = (records: RecordTransaction) => Promise<void>;

/** Everything that one feature declares to the API and to the sync engine. */
export interface DomainModule {
  routes?: Record<string, Route>;
  collections?: readonly Collection[];
  commands?: readonly Command[];
  triggers?: readonly Trigger[];
}
