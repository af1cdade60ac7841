import type { Session } from "@kithline/domain/accounts/routes";
import { SYNC_NUDGE_EVENT } from "@kithline/domain/sync/routes";
import type { DataServices, SocketConnection, Unsubscribe } from "core/services/data-services";
import type { ApiClient } from "shared/api/api-client";
import type { CommandCall } from "./command-call";
import { EntryTransmitter } from "./entry-transmitter";
import { FeedPuller } from "./feed-puller";
import { type LocalSnapshot, LocalStore } from "./local-store";
import { OutboxSender } from "./outbox-sender";

interface SyncListeners {
  onChange(snapshot: LocalSnapshot): void;
  onUploadProgress(entryId: string, fraction: number): void;
  onConnectionLost(): void;
}

/** Connects one session's local store to the server: it sends the outbox and pulls the feed. */
export class SyncEngine {
  readonly socket: SocketConnection;
  private readonly localStore: LocalStore;
  private readonly puller: FeedPuller;
  private readonly sender: OutboxSender;
  private readonly subscriptions: Unsubscribe[];

  constructor(services: DataServices, api: ApiClient, session: Session, listeners: SyncListeners) {
    this.socket = services.connectSocket(session.token);
    this.localStore = new LocalStore(services, session.user, listeners.onChange);

    const transmitter = new EntryTransmitter({
      api,
      socket: this.socket,
      attachments: services.attachments,
      onUploadProgress: listeners.onUploadProgress,
    });
    this.sender = new OutboxSender({
      listEntries: () => this.localStore.listUnacknowledgedEntries(),
      transmit: (entry, signal) => transmitter.transmit(entry, signal),
      onAcknowledged: ({ id }) => {
        this.localStore.markAcknowledged(id);
        this.puller.schedulePull();
      },
      onRefused: ({ id }, { code, message }) => this.localStore.setRefusal([id], { code, message }),
      onServerFailure: ({ id }, message) => this.localStore.setFailureMessage(id, message),
    });
    this.puller = new FeedPuller(api, this.localStore, this.sender);

    this.subscriptions = [
      this.socket.subscribe(SYNC_NUDGE_EVENT, () => this.puller.schedulePull()),
      this.socket.subscribe("connect", () => void this.retryAndPull()),
      // The pull finds out whether the cause was the network or a revoked session.
      this.socket.subscribe("disconnect", () => void this.pull()),
      services.subscribeToForeground(() => void this.syncNow()),
      services.subscribeToConnectivity((isConnected) => {
        if (isConnected) void this.syncNow();
        else listeners.onConnectionLost();
      }),
    ];
    void this.localStore.loading.then(() => this.retryAndPull());
  }

  async submit(calls: readonly CommandCall[], createdAt: string): Promise<unknown[]> {
    const results = await this.localStore.addEntries(calls, createdAt);
    this.sender.sendReadyEntries();
    return results;
  }

  async retryEntries(entryIds: readonly string[]): Promise<void> {
    await this.localStore.setRefusal(entryIds, undefined);
    this.sender.retryNow();
  }

  async discardEntries(entryIds: readonly string[]): Promise<void> {
    await this.localStore.removeEntries(entryIds);
    for (const entryId of entryIds) this.sender.cancel(entryId);
    this.sender.sendReadyEntries();
  }

  pull(): Promise<void> {
    return this.puller.pull();
  }

  /** Skips every backoff: the socket's, the outbox's and the feed's. */
  syncNow(): Promise<void> {
    this.socket.reconnect();
    return this.retryAndPull();
  }

  stop(dataToDelete: Parameters<LocalStore["close"]>[0]): Promise<void> {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.socket.close();
    this.sender.stop();
    this.puller.stop();
    return this.localStore.close(dataToDelete);
  }

  private retryAndPull(): Promise<void> {
    this.sender.retryNow();
    return this.pull();
  }
}
