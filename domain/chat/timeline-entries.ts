import { DateTime } from "luxon";
import { contactAliasCollection } from "../contacts/aliases";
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

/** An entry keeps its id through a merge, so look it up under the contact's aliases too. */
export function getChatEntryId(contactId: string, date: string): string {
  return deriveId(contactId, `chat/${date}`);
}

/** Builds the one entry that stands for a day's messages with `contact`. It holds no message text. */
export function buildChatEntry(
  contact: Pick<Contact, "id" | "ownerId">,
  { kind, at, date }: ChatDay,
): TimelineEntry {
  return {
    id: getChatEntryId(contact.id, date),
    ownerId: contact.ownerId,
    contactId: contact.id,
    kind,
    at,
    summary: "In Kithline chat.",
    place: null,
  };
}

async function findChatEntries(
  records: RecordTransaction,
  contactIds: readonly string[],
  date: string,
): Promise<TimelineEntry[]> {
  const entryIds = contactIds.map((contactId) => getChatEntryId(contactId, date));
  const entries = await records.getMany(timelineCollection, entryIds);
  if (entries.length === contactIds.length) return entries;

  const aliases = await records.findBy(contactAliasCollection, "contactId", contactIds);
  const aliasEntryIds = aliases.map((alias) => getChatEntryId(alias.id, date));
  return records.getMany(timelineCollection, [...aliasEntryIds, ...entryIds]);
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
  const contactIds = contacts.map((contact) => contact.id);
  const savedEntries = await findChatEntries(records, contactIds, date);
  const entriesByContactId = new Map(savedEntries.map((entry) => [entry.contactId, entry]));

  for (const contact of contacts) {
    const entry =
      entriesByContactId.get(contact.id) ?? buildChatEntry(contact, { kind: "message", at, date });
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
