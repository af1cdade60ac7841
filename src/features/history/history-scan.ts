import { splitIntoChunks } from "@kithline/domain/objects";
import {
  buildConnectionItem,
  buildEntryItem,
  type TimelineItem,
} from "@kithline/domain/timeline/item";
import { createTimeSlicer } from "shared/utils/event-loop";
import type { HistoryIndex } from "./history-index";

// An import puts thousands of records on one day, so a day alone is too large a unit of work.
const CHUNK_SIZE = 500;

interface ScanOptions {
  /** Inclusive bounds, as day numbers. */
  minDay?: number;
  maxDay?: number;
  signal?: AbortSignal;
  /** Receives a day's items in no particular order. */
  onItem: (item: TimelineItem, dayNumber: number) => void;
  /** Runs after each day's items. Returning `"stop"` ends the scan. */
  onDayEnd?: (dayNumber: number) => "stop" | "continue";
}

/** Visits the items of contacts that are not deleted, newest day first, in time slices. */
export async function scanHistory(
  { contacts, entries, dayNumbers }: HistoryIndex,
  { minDay = -Infinity, maxDay = Infinity, signal, onItem, onDayEnd }: ScanOptions,
): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  for (const dayNumber of dayNumbers) {
    if (dayNumber > maxDay) continue;
    if (dayNumber < minDay || signal?.aborted) return;

    for (const chunk of splitIntoChunks(contacts.recordsByDay.get(dayNumber) ?? [], CHUNK_SIZE)) {
      for (const contact of chunk) {
        const originEntry = contact.originEntryId
          ? entries.table.get(contact.originEntryId)
          : undefined;
        if (!contact.deletedAt) onItem(buildConnectionItem(contact, originEntry), dayNumber);
      }
      await yieldIfDue();
    }
    for (const chunk of splitIntoChunks(entries.recordsByDay.get(dayNumber) ?? [], CHUNK_SIZE)) {
      for (const entry of chunk) {
        const contact = contacts.table.get(entry.contactId);
        if (!contact || contact.deletedAt || contact.originEntryId === entry.id) continue;
        onItem(buildEntryItem(contact, entry), dayNumber);
      }
      await yieldIfDue();
    }
    if (onDayEnd?.(dayNumber) === "stop") return;
  }
}
