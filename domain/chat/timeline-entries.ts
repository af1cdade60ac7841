import { DateTime } from "luxon";
import { type Contact, contactCollection } from "../contacts/contact";
import { deriveId } from "../ids";
import { getOwnerTimeZone } from "../profile/time-zone";
import type { RecordTransaction } from "../sync/record-transaction";
import { timelineCollection, type TimelineEntry } from "../timeline/entry";
import { updateLastInteractions } from "../timeline/last-interaction";
import { pendingMessageCollection } from "./message";

interface ChatDay extends Pick<TimelineEntry, "kind" | "at"> {
  /** The calendar date of `at` in the owner's time zone. */
  date: string;
}

export function getLocalDate(instant: string, timeZone: string): string {
  return DateTime.fromMillis(Date.parse(instant), { zone: timeZone }).toISODate() ?? "";
}

/** Builds the one entry that stands for a day's messages with `contact`. It holds no message text. */
export function buildChatEntry(
  contact: Pick<Contact, "id" | "ownerId">,
  { kind, at, date }: ChatDay,
): TimelineEntry {
  return {
    id: deriveId(contact.id, `chat/${date}`),
    ownerId: contact.ownerId,
    contactId: contact.id,
    kind,
    at,
    summary: "In Kithline chat.",
    place: null,
  };
}

/** Records that the owner wrote to these members, on the timeline of each who is a contact. */
export async function logSentMessages(
  records: RecordTransaction,
  recipientIds: readonly string[],
): Promise<void> {
  const linkedContacts = await records.findBy(contactCollection, "linkedUserId", recipientIds);
  const contacts = linkedContacts.filter((contact) => !contact.deletedAt);
  if (contacts.length === 0) return;

  const timeZone = await getOwnerTimeZone(records);
  const at = records.now;
  const date = getLocalDate(at, timeZone);
  const entries = contacts.map((contact) => buildChatEntry(contact, { kind: "message", at, date }));
  const entryIds = entries.map((entry) => entry.id);
  const savedEntries = await records.getMany(timelineCollection, entryIds);
  const savedEntriesById = new Map(savedEntries.map((entry) => [entry.id, entry]));

  for (const newEntry of entries) {
    const entry = savedEntriesById.get(newEntry.id) ?? newEntry;
    records.put(timelineCollection, {
      ...entry,
      kind: "message",
      at: at > entry.at ? at : entry.at,
    });
  }
}

/** Shows a message on the timeline, and meets its goal, before the server has stored it. */
export async function logPendingMessages(records: RecordTransaction): Promise<void> {
  const recipientIds = records
    .listChanges(pendingMessageCollection)
    .flatMap(({ after }) => after?.recipient.id ?? []);
  if (recipientIds.length === 0) return;
  await logSentMessages(records, recipientIds);
  // The timeline's own trigger has already run.
  await updateLastInteractions(records);
}
