import { receiveCard } from "../contacts/connect-member";
import { buildContact, contactCollection } from "../contacts/contact";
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
  { restoresDeleted }: { restoresDeleted: boolean },
): Promise<{ addedCount: number; skippedCount: number }> {
  const memberIds = cards.map((card) => card.id);
  const savedContacts = await records.findBy(contactCollection, "linkedUserId", memberIds);
  const savedByMemberId = new Map(savedContacts.map((contact) => [contact.linkedUserId, contact]));
  const origin = { source: "event", place: event.title, eventId: event.id } as const;

  let addedCount = 0;
  for (const card of cards) {
    const savedContact = savedByMemberId.get(card.id);
    if (savedContact?.deletedAt && !restoresDeleted) continue;
    if (!savedContact || savedContact.deletedAt) addedCount += 1;
    const contact =
      savedContact ?? buildContact(records, { id: createId(), name: card.name, ...origin });
    records.put(contactCollection, receiveCard(contact, card));
  }
  return { addedCount, skippedCount: cards.length - addedCount };
}
