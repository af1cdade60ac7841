import { type User, userCollection } from "@kithline/domain/profile/user";
import type { DataServices } from "core/services/data-services";
import { createTimeSlicer } from "shared/utils/event-loop";
import { getTable, type RecordTables, updateTable } from "store/records/record-tables";
import type { CommandCall } from "./command-call";
import { Outbox } from "./outbox";
import { applyEntry, type OutboxEntry, replayEntries } from "./outbox-entry";
import { EMPTY_REPLICA, type Replica, ReplicaStorage } from "./replica-storage";

export interface LocalSnapshot {
  /** The server's records with the unconfirmed writes on top. */
  tables: RecordTables;
  /** The writes that the server has not accepted yet, refused ones included. */
  outboxEntries: readonly OutboxEntry[];
  /** By entry id, the last message of a server that could not take a write that is being retried. */
  failureMessages: Readonly<Record<string, string>>;
  loadedCollectionNames: readonly string[];
  /** Every collection and the outbox have been read from disk. */
  isLoaded: boolean;
  /** This device has no copy yet, and its first download has neither finished nor failed. */
  isAwaitingFirstPull: boolean;
}

export const EMPTY_SNAPSHOT: LocalSnapshot = {
  tables: {},
  outboxEntries: [],
  failureMessages: {},
  loadedCollectionNames: [],
  isLoaded: false,
  isAwaitingFirstPull: false,
};

/** One member's replica and outbox on this device. It does no networking. */
export class LocalStore {
  private readonly outbox: Outbox;
  private readonly replicaStorage: ReplicaStorage;
  private replica = EMPTY_REPLICA;
  private snapshot = EMPTY_SNAPSHOT;
  readonly loading: Promise<void>;
  private lastOperation: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(
    services: DataServices,
    private readonly user: User,
    private readonly onChange: (snapshot: LocalSnapshot) => void,
  ) {
    this.outbox = new Outbox(services, user.id);
    this.replicaStorage = new ReplicaStorage(services.storage, user.id);
    this.loading = this.load();
  }

  getReplica(): Promise<Replica> {
    return this.runExclusively(async () => this.replica);
  }

  listUnacknowledgedEntries(): readonly OutboxEntry[] {
    return this.snapshot.outboxEntries;
  }

  listAcknowledgedIds(): string[] {
    return [...this.outbox.acknowledgedIds];
  }

  /** Applies `calls` in order and queues them, all or none. Resolves once they are on disk. */
  addEntries(calls: readonly CommandCall[], createdAt: string): Promise<unknown[]> {
    return this.runExclusively(async () => {
      const { tables, entries, results } = await this.applyCalls(
        this.snapshot.tables,
        calls,
        this.outbox.getNextSequence(),
        createdAt,
      );
      await this.outbox.save(entries);

      const replacedIds = calls.flatMap((call) => call.replacedEntryId ?? []);
      await this.outbox.remove(replacedIds);
      this.publish({ tables: replacedIds.length > 0 ? await this.replayOutbox() : tables });
      return results;
    });
  }

  markAcknowledged(entryId: string): void {
    this.outbox.acknowledgedIds.add(entryId);
    this.publish({});
  }

  setFailureMessage(entryId: string, message: string): void {
    const { failureMessages } = this.snapshot;
    if (failureMessages[entryId] === message) return;
    this.publish({ failureMessages: { ...failureMessages, [entryId]: message } });
  }

  /** A refusal rolls the entries' effects back, and `undefined` applies them again. */
  setRefusal(entryIds: readonly string[], refusal: OutboxEntry["refusal"]): Promise<void> {
    return this.runExclusively(async () => {
      const entries = this.outbox.entries.filter(({ id }) => entryIds.includes(id));
      if (entries.length === 0) return;
      await this.outbox.save(entries.map((entry) => ({ ...entry, refusal })));
      this.publish({ tables: await this.replayOutbox() });
    });
  }

  removeEntries(entryIds: readonly string[]): Promise<void> {
    return this.runExclusively(async () => {
      await this.outbox.remove(entryIds);
      this.publish({ tables: await this.replayOutbox() });
    });
  }

  /** `confirmedEntryIds` are the entries whose effects `replica` already includes. */
  replaceReplica(replica: Replica, confirmedEntryIds: readonly string[]): Promise<void> {
    return this.runExclusively(async () => {
      if (replica.tables === this.replica.tables && confirmedEntryIds.length === 0) return;
      await this.saveReplica(replica, confirmedEntryIds);
    });
  }

  /** Adopts the replica of a server that lost writes, and queues `recoveryCalls` before the rest. */
  resetReplica(replica: Replica, recoveryCalls: readonly CommandCall[]): Promise<void> {
    return this.runExclusively(async () => {
      const sequence = (this.outbox.entries[0]?.sequence ?? 0) - recoveryCalls.length;
      const now = new Date().toISOString();
      const { entries } = await this.applyCalls(replica.tables, recoveryCalls, sequence, now);
      // These may have been refused only because the server lacked a recovered record.
      const retriedEntries = this.outbox.entries
        .filter((entry) => entry.refusal?.code === "not_found")
        .map((entry) => ({ ...entry, refusal: undefined }));
      // Until this succeeds, the old replica is the only copy of the lost records.
      await this.outbox.save([...entries, ...retriedEntries]);
      this.outbox.acknowledgedIds.clear();
      await this.saveReplica(replica, []);
    });
  }

  stopAwaitingFirstPull(): void {
    if (this.snapshot.isAwaitingFirstPull) this.publish({ isAwaitingFirstPull: false });
  }

  /** Waits for the operation in progress, refuses later ones, and deletes the named data. */
  async close(dataToDelete: "none" | "replica" | "all"): Promise<void> {
    this.isClosed = true;
    await Promise.allSettled([this.loading, this.lastOperation]);
    if (dataToDelete !== "none") await this.replicaStorage.clear();
    if (dataToDelete === "all") await this.outbox.remove(this.outbox.entries.map(({ id }) => id));
  }

  private async load(): Promise<void> {
    await this.outbox.load();
    const { tables, cursor } = await this.replicaStorage.load(async (loadedTables, collections) => {
      const names = collections.map((collection) => collection.name);
      this.publish({
        tables: await replayEntries(loadedTables, this.outbox.entries, this.user.id),
        loadedCollectionNames: [...this.snapshot.loadedCollectionNames, ...names],
        isAwaitingFirstPull: getTable(loadedTables, userCollection).size === 0,
      });
    });
    // Until the first pull, the user from sign-in stands in, so Profile setup works at once.
    const missingUsers = getTable(tables, userCollection).size === 0 ? [this.user] : [];
    this.replica = { tables: updateTable(tables, userCollection, missingUsers), cursor };
    this.publish({ tables: await this.replayOutbox(), isLoaded: true });
  }

  private async applyCalls(
    initialTables: RecordTables,
    calls: readonly CommandCall[],
    firstSequence: number,
    createdAt: string,
  ): Promise<{ tables: RecordTables; entries: OutboxEntry[]; results: unknown[] }> {
    let tables = initialTables;
    const entries: OutboxEntry[] = [];
    const results: unknown[] = [];
    const yieldIfDue = createTimeSlicer();
    for (const call of calls) {
      await yieldIfDue();
      const draft = await this.outbox.buildEntry(call, firstSequence + entries.length, createdAt);
      const applied = await applyEntry(tables, draft, this.user.id);
      entries.push({ ...draft, ...applied.touchedIds });
      results.push(applied.result);
      ({ tables } = applied);
    }
    return { tables, entries, results };
  }

  private async saveReplica(replica: Replica, confirmedEntryIds: readonly string[]): Promise<void> {
    this.replica = replica;
    // The server has all of this, so a full disk costs only a download at the next start.
    await this.replicaStorage.save(replica).catch(() => undefined);
    await this.outbox.remove(confirmedEntryIds);
    this.publish({ tables: await this.replayOutbox(), isAwaitingFirstPull: false });
  }

  private replayOutbox(): Promise<RecordTables> {
    return replayEntries(this.replica.tables, this.outbox.entries, this.user.id);
  }

  private publish(changes: Partial<LocalSnapshot>): void {
    const outboxEntries = this.outbox.listUnacknowledged();
    this.snapshot = { ...this.snapshot, ...changes, outboxEntries };
    if (!this.isClosed) this.onChange(this.snapshot);
  }

  private runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(async () => {
      await this.loading;
      if (this.isClosed) throw new Error("The local store is closed");
      return operation();
    });
    this.lastOperation = result.catch(() => undefined);
    return result;
  }
}
