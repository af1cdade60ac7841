import { allCollections } from "@kithline/domain/registry";
import { type SyncPage, syncRoutes } from "@kithline/domain/sync/routes";
import type { ApiClient } from "shared/api/api-client";
import { updateTable } from "store/records/record-tables";
import { getRetryDelayMs } from "./backoff";
import type { CommandCall } from "./command-call";
import { readFeedPages } from "./feed-pages";
import type { LocalStore } from "./local-store";
import type { OutboxSender } from "./outbox-sender";
import { buildRecoveryCalls } from "./recovery-calls";
import type { Replica } from "./replica-storage";

const PULL_TIMEOUT_MS = 30_000;
const LONG_OUTBOX_RECORD_COUNT = 40;
const LONG_OUTBOX_PULL_DELAY_MS = 3_000;

interface Download {
  replica: Replica;
  /** Set once the server has restarted the feed. It tells a deleted record from a lost one. */
  removedIdsSinceReset?: Set<string>;
}

function applySyncPage(download: Download, page: SyncPage): Download {
  const { replica } = download;
  const removedIdsSinceReset = page.isReset ? new Set<string>() : download.removedIdsSinceReset;
  const isFromStart = page.isReset || !replica.cursor;
  let tables = isFromStart ? {} : replica.tables;
  for (const { collection: name, records, removedIds } of page.changes) {
    // A newer server can have collections that this version of the app does not know.
    const collection = allCollections.find((candidate) => candidate.name === name);
    if (collection) tables = updateTable(tables, collection, records, removedIds);
    for (const id of removedIds) removedIdsSinceReset?.add(id);
  }
  return { replica: { tables, cursor: page.cursor }, removedIdsSinceReset };
}

/** Reads the change feed into the local store, one pull at a time. */
export class FeedPuller {
  /** The pages read so far, so that a long download resumes after a failure. */
  private partialDownload: Download | undefined;
  private lastPull: Promise<void> = Promise.resolve();
  private queuedPull: Promise<void> | undefined;
  private failureCount = 0;
  private pullTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly controller = new AbortController();

  constructor(
    private readonly api: ApiClient,
    private readonly localStore: LocalStore,
    private readonly sender: OutboxSender,
  ) {}

  /** Resolves after a pull that started after this call. A failed pull retries by itself. */
  pull(): Promise<void> {
    this.queuedPull ??= this.lastPull.then(() => {
      this.queuedPull = undefined;
      return this.attemptPull();
    });
    this.lastPull = this.queuedPull;
    return this.queuedPull;
  }

  /** Each pull replays the outbox, so pulling after every write of a long one would be quadratic. */
  schedulePull(): void {
    const replayedRecordCount = this.localStore
      .listUnacknowledgedEntries()
      .reduce((sum, entry) => sum + (entry.refusal ? 0 : entry.writtenIds.length), 0);
    if (replayedRecordCount < LONG_OUTBOX_RECORD_COUNT) void this.pull();
    else this.pullTimer ??= setTimeout(() => void this.pull(), LONG_OUTBOX_PULL_DELAY_MS);
  }

  stop(): void {
    this.clearPullTimer();
    this.controller.abort();
  }

  private clearPullTimer(): void {
    clearTimeout(this.pullTimer);
    this.pullTimer = undefined;
  }

  private async attemptPull(): Promise<void> {
    const { signal } = this.controller;
    if (signal.aborted) return;
    this.clearPullTimer();
    try {
      await this.readAllPages(signal);
      this.failureCount = 0;
    } catch {
      if (signal.aborted) return;
      this.localStore.stopAwaitingFirstPull();
      this.failureCount += 1;
      this.pullTimer ??= setTimeout(() => void this.pull(), getRetryDelayMs(this.failureCount));
    }
  }

  private async readAllPages(signal: AbortSignal): Promise<void> {
    const previous = await this.localStore.getReplica();
    let download = this.partialDownload ?? { replica: previous };
    // The server committed these before this pull began, so the pull includes their effects.
    const confirmedEntryIds = this.localStore.listAcknowledgedIds();
    const options = { timeoutMs: PULL_TIMEOUT_MS, signal };
    await readFeedPages(
      (cursor) => this.api.call(syncRoutes.pullChanges, { cursor }, options),
      download.replica.cursor,
      (page) => {
        download = applySyncPage(download, page);
        this.partialDownload = download;
      },
      // On a weak link, two pages at once can time out where one would not.
      { isPrefetching: this.failureCount === 0 },
    );

    this.partialDownload = undefined;
    await this.saveDownload(previous, download, confirmedEntryIds);
  }

  private saveDownload(
    previous: Replica,
    { replica, removedIdsSinceReset }: Download,
    confirmedEntryIds: readonly string[],
  ): Promise<void> {
    if (removedIdsSinceReset && previous.cursor && previous.cursor !== replica.cursor) {
      const calls = buildRecoveryCalls(previous.tables, replica.tables, removedIdsSinceReset);
      return this.resetReplica(replica, calls);
    }
    // A server can fail right after an acknowledgement, and come back from a backup without it.
    const isUnchangedAfterOutage = this.failureCount > 0 && replica.tables === previous.tables;
    return isUnchangedAfterOutage && confirmedEntryIds.length > 0
      ? this.resetReplica(replica, [])
      : this.localStore.replaceReplica(replica, confirmedEntryIds);
  }

  private resetReplica(replica: Replica, recoveryCalls: readonly CommandCall[]): Promise<void> {
    return this.sender.runWhilePaused(() => this.localStore.resetReplica(replica, recoveryCalls));
  }
}
