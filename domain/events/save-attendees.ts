import { buildContact, contactCollection } from "../contacts/contact";
import { followCard } from "../contacts/linking";
import { createId } from "../ids";
import type { Card } from "../profile/card";
import type { RecordTransaction } from "../sync/record-transaction";
import type { EventRecord } from "./event";

/**
 * Gives the owner a contact for each of `cards`, with one lookup for them all. An existing contact
 * keeps its origin and the owner's edits, and gains the fields that the attendee now shares.
 */
export async function saveAttendees(
  records: RecordTransaction,
  event: Pick<EventRecord, "id" | "title">,
  cards: readonly Card[],
): Promise<{ addedCount: number; skippedCount: number }> {
  const memberIds = cards.map((card) => card.id);
  const savedContacts = await records.findBy(contactCollection, "linkedUserId", memberIds);
  const savedByMemberId = new Map(savedContacts.map((contact) => [contact.linkedUserId, contact]));
  const origin = { source: "event", place: event.title, eventId: event.id } as const;

  for (const card of cards) {
    const contact =
      savedByMemberId.get(card.id) ??
      buildContact(records, { id: createId(), name: card.name, ...origin });
    records.put(contactCollection, { ...followCard(contact, card), deletedAt: null });
  }
  const skippedCount = savedContacts.filter((contact) => !contact.deletedAt).length;
  return { addedCount: cards.length - skippedCount, skippedCount };
}
