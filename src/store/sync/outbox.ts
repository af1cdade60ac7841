import { parseRouteInput } from "@kithline/domain/api/route";
import { DomainError } from "@kithline/domain/errors";
import { createId } from "@kithline/domain/ids";
import type { DataServices, PickedMedia } from "core/services/data-services";
import type { CommandCall } from "./command-call";
import type { OutboxAttachment, OutboxEntry, TouchedIds } from "./outbox-entry";
import { buildKeyPrefix, listKeysWithPrefix, parseJsonOrNull } from "./storage-format";

// iOS players choose a decoder by file extension.
const FILE_EXTENSIONS = { image: "jpg", video: "mp4" } as const;

function throwStorageError(): never {
  throw new DomainError(
    507,
    "device_storage",
    "This couldn't be saved on your device. Free up some storage and try again.",
  );
}

/** The durable queue of one member's writes, with one storage key per entry. */
export class Outbox {
  /** In sequence order. An acknowledged entry stays until a pull has brought its effect. */
  entries: readonly OutboxEntry[] = [];
  readonly acknowledgedIds = new Set<string>();
  private readonly prefix: string;

  constructor(
    private readonly services: Pick<DataServices, "storage" | "attachments">,
    userId: string,
  ) {
    this.prefix = buildKeyPrefix(userId, "outbox");
  }

  async load(): Promise<void> {
    const { storage, attachments } = this.services;
    const values = await storage.getMany(await listKeysWithPrefix(storage, this.prefix));
    const entries = values.flatMap((value) => (parseJsonOrNull(value) as OutboxEntry | null) ?? []);
    for (const { attachment } of entries) {
      if (attachment) attachment.localUri = await attachments.getLocalUri(attachment.fileName);
    }
    this.setEntries(entries);
  }

  listUnacknowledged(): OutboxEntry[] {
    return this.entries.filter((entry) => !this.acknowledgedIds.has(entry.id));
  }

  getNextSequence(): number {
    return (this.entries.at(-1)?.sequence ?? 0) + 1;
  }

  async buildEntry(
    { command, input, isInputParsed, context, attachment, replacedEntryId }: CommandCall,
    sequence: number,
    createdAt: string,
  ): Promise<Omit<OutboxEntry, keyof TouchedIds>> {
    const id = createId();
    const replacedEntry = replacedEntryId
      ? this.entries.find((entry) => entry.id === replacedEntryId)
      : undefined;
    return {
      id,
      sequence: replacedEntry?.sequence ?? sequence,
      commandName: command.name,
      input: isInputParsed ? input : parseRouteInput(command.route, input),
      context,
      createdAt,
      attachment: attachment && (await this.saveAttachment(id, attachment.field, attachment.media)),
    };
  }

  private async saveAttachment(
    entryId: string,
    field: string,
    { uri, mediaType }: PickedMedia,
  ): Promise<OutboxAttachment> {
    const { attachments } = this.services;
    const fileName = `${entryId}.${FILE_EXTENSIONS[mediaType]}`;
    await attachments.saveAttachment(fileName, uri).catch(throwStorageError);
    return { field, fileName, mediaType, localUri: await attachments.getLocalUri(fileName) };
  }

  /** Inserts or replaces entries. They are on disk before they are visible in `entries`. */
  async save(entries: readonly OutboxEntry[]): Promise<void> {
    await this.services.storage
      .setMany(entries.map((entry) => [this.prefix + entry.id, JSON.stringify(entry)]))
      .catch(throwStorageError);
    const savedIds = new Set(entries.map((entry) => entry.id));
    this.setEntries([...this.entries.filter((entry) => !savedIds.has(entry.id)), ...entries]);
  }

  async remove(entryIds: readonly string[]): Promise<void> {
    if (entryIds.length === 0) return;
    const removedIds = new Set(entryIds);
    const removedEntries = this.entries.filter((entry) => removedIds.has(entry.id));
    await this.services.storage.removeMany(entryIds.map((id) => this.prefix + id));

    this.entries = this.entries.filter((entry) => !removedIds.has(entry.id));
    for (const id of entryIds) this.acknowledgedIds.delete(id);
    for (const { attachment } of removedEntries) {
      if (attachment) await this.services.attachments.removeAttachment(attachment.fileName);
    }
  }

  private setEntries(entries: OutboxEntry[]): void {
    this.entries = entries.sort((first, second) => first.sequence - second.sequence);
  }
}
