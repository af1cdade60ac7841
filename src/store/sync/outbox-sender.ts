import { DomainError } from "@kithline/domain/errors";
import { getCommand } from "@kithline/domain/registry";
import { getErrorMessage, isOfflineError, isRefusal } from "shared/api/api-errors";
import { getRetryDelayMs } from "./backoff";
import type { OutboxEntry } from "./outbox-entry";
import { iterateSendableEntries } from "./send-order";

// Separate limits keep a large upload from holding up small writes.
const CONCURRENCY_LIMITS = { upload: 2, request: 4, socket: 32 } as const;

// A full disk is not fixed in seconds, and each retry sends the whole upload again.
const STORAGE_FULL_RETRY_DELAY_MS = 5 * 60_000;

type Channel = keyof typeof CONCURRENCY_LIMITS;

interface SenderOptions {
  listEntries(): readonly OutboxEntry[];
  transmit(entry: OutboxEntry, signal: AbortSignal): Promise<void>;
  onAcknowledged(entry: OutboxEntry): void;
  onRefused(entry: OutboxEntry, error: DomainError): Promise<void>;
  /** The server answered with a failure that is retried. */
  onServerFailure(entry: OutboxEntry, message: string): void;
}

interface Attempt {
  /** The channel whose capacity the attempt occupies, if any. */
  channel: Channel | undefined;
  controller: AbortController;
  retryTimer?: ReturnType<typeof setTimeout>;
}

function getChannel(entry: OutboxEntry): Channel {
  if (entry.attachment) return "upload";
  return getCommand(entry.commandName).socketEvent ? "socket" : "request";
}

/** Decides when each outbox entry is sent, and retries it until it is acknowledged or refused. */
export class OutboxSender {
  private readonly attemptsByEntryId = new Map<string, Attempt>();
  private readonly failureCounts = new Map<string, number>();
  private isStopped = false;
  private isPaused = false;

  constructor(private readonly options: SenderOptions) {}

  sendReadyEntries(): void {
    if (this.isStopped || this.isPaused) return;
    const capacities: Record<Channel, number> = { ...CONCURRENCY_LIMITS };
    for (const { channel } of this.attemptsByEntryId.values()) {
      if (channel) capacities[channel] -= 1;
    }
    const entries = this.options.listEntries();
    const neededChannels = [...new Set(entries.map(getChannel))];
    for (const entry of iterateSendableEntries(entries)) {
      // Checking the dependencies of a whole long outbox at every write would be quadratic.
      if (neededChannels.every((neededChannel) => capacities[neededChannel] === 0)) return;
      const channel = getChannel(entry);
      if (this.attemptsByEntryId.has(entry.id) || capacities[channel] === 0) continue;
      capacities[channel] -= 1;
      void this.sendEntry(entry, channel);
    }
  }

  /** Ends every backoff, for when the connection may be back. */
  retryNow(): void {
    for (const [entryId, attempt] of this.attemptsByEntryId) {
      if (attempt.retryTimer) this.cancel(entryId);
    }
    this.sendReadyEntries();
  }

  cancel(entryId: string): void {
    const attempt = this.attemptsByEntryId.get(entryId);
    clearTimeout(attempt?.retryTimer);
    attempt?.controller.abort();
    this.attemptsByEntryId.delete(entryId);
    this.failureCounts.delete(entryId);
  }

  /** Cancels the attempts in progress, and starts none until `operation` has settled. */
  async runWhilePaused(operation: () => Promise<void>): Promise<void> {
    this.isPaused = true;
    this.cancelAll();
    try {
      await operation();
    } finally {
      this.isPaused = false;
      this.sendReadyEntries();
    }
  }

  stop(): void {
    this.isStopped = true;
    this.cancelAll();
  }

  private cancelAll(): void {
    for (const entryId of this.attemptsByEntryId.keys()) this.cancel(entryId);
  }

  private async sendEntry(entry: OutboxEntry, channel: Channel): Promise<void> {
    const attempt: Attempt = { channel, controller: new AbortController() };
    const { signal } = attempt.controller;
    this.attemptsByEntryId.set(entry.id, attempt);
    try {
      await this.settleEntry(entry, signal);
      this.attemptsByEntryId.delete(entry.id);
      this.failureCounts.delete(entry.id);
    } catch (error) {
      if (!signal.aborted) this.scheduleRetry(entry, attempt, error);
    }
    this.sendReadyEntries();
  }

  /** Resolves when the entry is acknowledged or refused, and rejects when it should be retried. */
  private async settleEntry(entry: OutboxEntry, signal: AbortSignal): Promise<void> {
    try {
      await this.options.transmit(entry, signal);
      if (!signal.aborted) this.options.onAcknowledged(entry);
    } catch (error) {
      if (signal.aborted || !isRefusal(error)) throw error;
      await this.options.onRefused(entry, error);
    }
  }

  private scheduleRetry(entry: OutboxEntry, attempt: Attempt, error: unknown): void {
    // While offline the attempt keeps its capacity, so the rest of the queue does not fail in turn.
    if (!isOfflineError(error)) {
      attempt.channel = undefined;
      this.options.onServerFailure(entry, getErrorMessage(error));
    }
    const failureCount = (this.failureCounts.get(entry.id) ?? 0) + 1;
    this.failureCounts.set(entry.id, failureCount);
    const isStorageFull = error instanceof DomainError && error.code === "storage_full";
    const delayMs = isStorageFull ? STORAGE_FULL_RETRY_DELAY_MS : getRetryDelayMs(failureCount);
    attempt.retryTimer = setTimeout(() => {
      this.attemptsByEntryId.delete(entry.id);
      this.sendReadyEntries();
    }, delayMs);
  }
}
