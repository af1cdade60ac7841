import { recoverRecords } from "@kithline/domain/recovery/commands";
import { hasLostEdits } from "@kithline/domain/recovery/lost-edits";
import { recoveredRecordSchemas } from "@kithline/domain/recovery/routes";
import type { SyncedRecord } from "@kithline/domain/sync/collection";
import type { RecordTables } from "store/records/record-tables";
import type { CommandCall } from "./command-call";

// Each call is stored in one row, and Android's rows hold 2 MB.
const MAX_CALL_CHARACTERS = 160_000;

/** Yields contacts first, because the other records refer to them. */
function* iterateLostRecords(
  deviceTables: RecordTables,
  serverTables: RecordTables,
  removedIds: ReadonlySet<string>,
): Generator<[collectionName: string, record: SyncedRecord]> {
  for (const [collectionName, schema] of Object.entries(recoveredRecordSchemas)) {
    for (const record of deviceTables[collectionName]?.list() ?? []) {
      if (removedIds.has(record.id)) continue;
      // A record that was damaged on disk must not hold back the others.
      const { data } = schema.safeParse(record);
      if (!data) continue;
      const stored = serverTables[collectionName]?.get(record.id);
      if (!stored || hasLostEdits(collectionName, stored, data)) yield [collectionName, data];
    }
  }
}

/** Builds the writes that give back the member's own records and edits that the server lacks. */
export function buildRecoveryCalls(
  deviceTables: RecordTables,
  serverTables: RecordTables,
  removedIds: ReadonlySet<string>,
): CommandCall[] {
  const calls: CommandCall[] = [];
  let input: Record<string, SyncedRecord[]> = {};
  let characterCount = Infinity;
  for (const [name, record] of iterateLostRecords(deviceTables, serverTables, removedIds)) {
    if (characterCount > MAX_CALL_CHARACTERS) {
      input = {};
      characterCount = 0;
      calls.push({ command: recoverRecords, input });
    }
    (input[name] ??= []).push(record);
    characterCount += JSON.stringify(record).length;
  }
  return calls;
}
