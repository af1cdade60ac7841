import type { Contact } from "@kithline/domain/contacts/contact";
import { getOrInsert } from "@kithline/domain/objects";
import type { SyncedRecord } from "@kithline/domain/sync/collection";
import type { TimelineEntry } from "@kithline/domain/timeline/entry";
import { getDayNumber } from "shared/utils/day-numbers";
import { createTimeSlicer } from "shared/utils/event-loop";
import type { RecordTable } from "store/records/record-table";

// An incremental update is one task, so a larger change is rebuilt in time slices instead.
const MAX_INCREMENTAL_BUCKET_COUNT = 64;

interface DayIndex<Item extends SyncedRecord> {
  table: RecordTable<Item>;
  recordsByDay: ReadonlyMap<number, readonly Item[]>;
}

export interface HistorySource {
  contacts: RecordTable<Contact>;
  entries: RecordTable<TimelineEntry>;
  /** The device's zone, which decides the day of each record. */
  zoneName: string | null;
}

/** Contacts and entries by day number. It is immutable, so a query can span several tasks. */
export interface HistoryIndex {
  contacts: DayIndex<Contact>;
  entries: DayIndex<TimelineEntry>;
  /** Newest first. */
  dayNumbers: readonly number[];
  zoneName: string | null;
}

async function buildDayIndex<Item extends SyncedRecord>(
  table: RecordTable<Item>,
  getInstant: (record: Item) => string,
  previous: DayIndex<Item> | undefined,
): Promise<DayIndex<Item>> {
  const changedBuckets = table.buckets.filter(
    (bucket, index) => bucket !== previous?.table.buckets[index],
  );
  if (previous && changedBuckets.length <= MAX_INCREMENTAL_BUCKET_COUNT) {
    return updateDayIndex(table, getInstant, previous);
  }
  const yieldIfDue = createTimeSlicer();
  const recordsByDay = new Map<number, Item[]>();
  for (const bucket of table.buckets) {
    bucket.forEach((record) =>
      getOrInsert(recordsByDay, getDayNumber(getInstant(record)), () => []).push(record),
    );
    await yieldIfDue();
  }
  return { table, recordsByDay };
}

function updateDayIndex<Item extends SyncedRecord>(
  table: RecordTable<Item>,
  getInstant: (record: Item) => string,
  previous: DayIndex<Item>,
): DayIndex<Item> {
  const changes = table.listChangesSince(previous.table);
  const changedIds = new Set(changes.map((change) => change.id));
  const changedDays = new Map<number, Item[]>();

  function copyUnchangedRecords(record: Item): Item[] {
    const dayNumber = getDayNumber(getInstant(record));
    return getOrInsert(changedDays, dayNumber, () =>
      (previous.recordsByDay.get(dayNumber) ?? []).filter(({ id }) => !changedIds.has(id)),
    );
  }

  for (const { before, after } of changes) {
    if (before) copyUnchangedRecords(before);
    if (after) copyUnchangedRecords(after).push(after);
  }
  const recordsByDay = new Map(previous.recordsByDay);
  changedDays.forEach((records, dayNumber) => recordsByDay.set(dayNumber, records));
  return { table, recordsByDay };
}

/** Reuses whatever is unchanged in `previous`. */
export async function buildHistoryIndex(
  source: HistorySource,
  previous?: HistoryIndex,
): Promise<HistoryIndex> {
  const base = previous?.zoneName === source.zoneName ? previous : undefined;
  const contacts = await buildDayIndex(
    source.contacts,
    (contact) => contact.connectedAt,
    base?.contacts,
  );
  const entries = await buildDayIndex(source.entries, (entry) => entry.at, base?.entries);
  const dayNumbers = [
    ...new Set([...contacts.recordsByDay.keys(), ...entries.recordsByDay.keys()]),
  ];
  dayNumbers.sort((first, second) => second - first);
  return { contacts, entries, dayNumbers, zoneName: source.zoneName };
}
