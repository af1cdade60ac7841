import { DomainError } from "@kithline/domain/errors";
import { getCommand } from "@kithline/domain/registry";
import type { SocketAck } from "@kithline/domain/sync/socket";
import type { AttachmentStorage, SocketConnection } from "core/services/data-services";
import type { ApiClient } from "shared/api/api-client";
import { createOfflineError, createResponseError, isRefusal } from "shared/api/api-errors";
import type { OutboxEntry } from "./outbox-entry";

interface TransmitterOptions {
  api: ApiClient;
  socket: SocketConnection;
  attachments: AttachmentStorage;
  onUploadProgress(entryId: string, fraction: number): void;
}

/** Makes one attempt to deliver an entry: its upload, then its request or socket event. */
export class EntryTransmitter {
  private readonly uploadedUrlsByEntryId = new Map<string, string>();

  constructor(private readonly options: TransmitterOptions) {}

  async transmit(entry: OutboxEntry, signal: AbortSignal): Promise<void> {
    const { route, socketEvent } = getCommand(entry.commandName);
    try {
      const input = await this.buildInput(entry, signal);
      if (signal.aborted) return;
      if (socketEvent) await this.emitEvent(socketEvent, input);
      else await this.options.api.call(route, input, { idempotencyKey: entry.id, signal });
    } catch (error) {
      // The server deletes unused uploads, so a later Retry must upload again.
      if (isRefusal(error)) this.uploadedUrlsByEntryId.delete(entry.id);
      const isNotFound = error instanceof DomainError && error.code === "not_found";
      // Another device deleted the record first, which is the outcome that the user asked for.
      if (!(isNotFound && route.method === "DELETE")) throw error;
    }
    this.uploadedUrlsByEntryId.delete(entry.id);
  }

  private async buildInput(entry: OutboxEntry, signal: AbortSignal): Promise<object> {
    if (!entry.attachment) return entry.input;
    const { api, attachments, onUploadProgress } = this.options;
    let url = this.uploadedUrlsByEntryId.get(entry.id);
    if (!url) {
      ({ url } = await api.uploadMedia({
        body: await attachments.getUploadBody(entry.attachment.fileName),
        signal,
        onProgress: (fraction) => onUploadProgress(entry.id, fraction),
      }));
      this.uploadedUrlsByEntryId.set(entry.id, url);
    }
    return { ...entry.input, [entry.attachment.field]: url };
  }

  private async emitEvent(event: string, input: object): Promise<void> {
    const ack = (await this.options.socket.emitWithAck(event, input).catch(() => {
      throw createOfflineError();
    })) as SocketAck;
    if ("error" in ack) throw createResponseError(ack.error.status, ack.error);
  }
}
