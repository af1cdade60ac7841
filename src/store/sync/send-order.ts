import { getCommand } from "@kithline/domain/registry";
import type { OutboxEntry } from "./outbox-entry";

/**
 * Yields the entries that depend on no earlier one. An entry waits for an earlier entry that wrote
 * what it touches, or read what it writes. A refused entry holds back only the entries that touch
 * a record that it would have created.
 */
export function* iterateSendableEntries(entries: readonly OutboxEntry[]): Generator<OutboxEntry> {
  const refusedIds = new Set<string>();
  const earlierWrittenIds = new Set<string>();
  const earlierReadIds = new Set<string>();

  for (const entry of entries) {
    const touchedIds = [...entry.readIds, ...entry.writtenIds];
    if (entry.refusal || touchedIds.some((id) => refusedIds.has(id))) {
      for (const id of entry.insertedIds) refusedIds.add(id);
      continue;
    }
    const orderingKeys = getCommand(entry.commandName).getOrderingKeys?.(entry.input) ?? [];
    const isBlocked =
      [...touchedIds, ...orderingKeys].some((id) => earlierWrittenIds.has(id)) ||
      entry.writtenIds.some((id) => earlierReadIds.has(id));
    if (!isBlocked) yield entry;

    for (const id of [...entry.writtenIds, ...orderingKeys]) earlierWrittenIds.add(id);
    for (const id of entry.readIds) earlierReadIds.add(id);
  }
}
