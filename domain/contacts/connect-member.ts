import type { Card } from "../profile/card";
import type { RecordTransaction } from "../sync/record-transaction";
import { addContactAlias, findContact } from "./aliases";
import { buildContact, type Contact, contactCollection } from "./contact";
import { addCardValues, createDifferentMembersError, followCard, linkToCard } from "./linking";
import { mergeContactRecords } from "./merge";

export interface MemberConnection {
  contact: Contact;
  outcome: "added" | "existing";
}

/**
 * Gives the owner exactly one live contact for the member behind `card`.
 *
 * `proposal.id` is either a new id or an unlinked contact that the owner confirmed as the same
 * person. The rest of `proposal` applies only when a contact is created.
 */
export async function connectMember(
  records: RecordTransaction,
  card: Card,
  proposal: Pick<Contact, "id"> & Partial<Contact>,
): Promise<MemberConnection> {
  const existingContact = await resolveExistingContact(records, card, proposal.id);
  const baseContact = existingContact ?? buildContact(records, { ...proposal, name: card.name });
  const contact = receiveCard(baseContact, card);
  records.put(contactCollection, contact);
  return { contact, outcome: existingContact ? "existing" : "added" };
}

/** Applies a card that was just handed over, which also restores a deleted contact. */
export function receiveCard(contact: Contact, card: Card): Contact {
  // A phone, email or link that the owner typed stays first, and must not hide the card's own.
  return { ...addCardValues(followCard(contact, card), card), deletedAt: null };
}

async function resolveExistingContact(
  records: RecordTransaction,
  card: Card,
  proposedId: string,
): Promise<Contact | undefined> {
  const [linkedContact] = await records.findBy(contactCollection, "linkedUserId", card.id);
  const proposedContact = await findContact(records, proposedId);

  if (!proposedContact) {
    if (linkedContact) addContactAlias(records, proposedId, linkedContact.id);
    return linkedContact;
  }
  if (proposedContact.id === linkedContact?.id) return linkedContact;
  if (proposedContact.linkedUserId) throw createDifferentMembersError();
  return linkedContact
    ? mergeContactRecords(records, proposedContact, linkedContact)
    : linkToCard(proposedContact, card);
}
