import { getCommand, runTriggers } from "@kithline/domain/registry";
import type { MediaType } from "@kithline/domain/media/media";
import { RecordTransaction } from "@kithline/domain/sync/record-transaction";
import { createTimeSlicer } from "shared/utils/event-loop";
import {
  commitTransaction,
  createRecordSource,
  type RecordTables,
} from "store/records/record-tables";

/** A file that is uploaded before its command is sent. The URL then goes in `input[field]`. */
export interface OutboxAttachment {
  field: string;
  fileName: string;
  mediaType: MediaType;
  /** Stands in for the URL on this device. It is looked up again at each start. */
  localUri: string;
}

/** What a command touched when it was first applied, which decides the send order. */
export interface TouchedIds {
  readIds: readonly string[];
  writtenIds: readonly string[];
  insertedIds: readonly string[];
}

export interface OutboxEntry extends TouchedIds {
  /** Also the idempotency key. */
  id: string;
  sequence: number;
  commandName: string;
  input: object;
  context?: unknown;
  createdAt: string;
  attachment?: OutboxAttachment;
  refusal?: { code: string; message: string };
}

interface AppliedEntry {
  touchedIds: TouchedIds;
  tables: RecordTables;
  result: unknown;
}

/** Applies the entry's command to `tables`. Throws what the command throws. */
export async function applyEntry(
  tables: RecordTables,
  entry: Omit<OutboxEntry, keyof TouchedIds>,
  userId: string,
): Promise<AppliedEntry> {
  const { attachment } = entry;
  const command = getCommand(entry.commandName);
  const input = attachment
    ? { ...entry.input, [attachment.field]: attachment.localUri }
    : entry.input;
  const records = new RecordTransaction(createRecordSource(tables), userId, entry.createdAt);
  const result = await command.apply(records, input, entry.context);

  // Taken before the triggers run, because a derived field is no reason for another write to wait.
  const insertedIds = records
    .listChangedCollections()
    .flatMap((collection) => records.listChanges(collection))
    .flatMap(({ id, before }) => (before ? [] : id));
  const touchedIds = { ...records.listTouchedIds(), insertedIds };
  await runTriggers(records);
  return { tables: commitTransaction(tables, records), result, touchedIds };
}

/** Returns what the screens show: the server's records with the unconfirmed writes on top. */
export async function replayEntries(
  confirmedTables: RecordTables,
  entries: readonly OutboxEntry[],
  userId: string,
): Promise<RecordTables> {
  let tables = confirmedTables;
  const yieldIfDue = createTimeSlicer();
  for (const entry of entries) {
    if (entry.refusal) continue;
    await yieldIfDue();
    try {
      ({ tables } = await applyEntry(tables, entry, userId));
    } catch {
      // The entry no longer applies here. It stays queued, and the server accepts or refuses it.
    }
  }
  return tables;
}
