import { getEarlierInstant } from "../instants";
import { applyPatch } from "../objects";
import type { Card } from "../profile/card";
import { defineCommand } from "../sync/command";
import type { RecordTransaction } from "../sync/record-transaction";
import { timelineCollection } from "../timeline/entry";
import { findContact, getContactOrThrow } from "./aliases";
import { connectMember } from "./connect-member";
import { buildContact, type Contact, contactCollection, listEmails, listPhones } from "./contact";
import { addCardValues, markEditedFields } from "./linking";
import { addMissingDetails, mergeContactRecords } from "./merge";
import { type ContactPatch, contactRoutes } from "./routes";

const SAME_MEETING_WINDOW_MS = 12 * 60 * 60 * 1000;

/** `context` is the card of `linkedUserId`, when the contact is added from a list of members. */
export const createContact = defineCommand({
  name: "createContact",
  route: contactRoutes.createContact,
  async apply(records, input, card: Card | undefined) {
    const fields = { ...(await resolvePatch(records, input.id, input)), linkedUserId: null };
    if (card) {
      const { contact } = await connectMember(records, card, { ...fields, id: input.id });
      return contact.id;
    }
    const existingContact = await findContact(records, input.id);
    if (existingContact) return existingContact.id;
    records.put(contactCollection, buildContact(records, { ...input, ...fields }));
    return input.id;
  },
  describe: (input) => ({ title: "New contact", typedValues: listTypedValues(input) }),
  getDefaultIdempotencyKey: ({ id }) => id,
});

export const updateContact = defineCommand({
  name: "updateContact",
  route: contactRoutes.updateContact,
  async apply(records, { id, keepCardValues, ...patch }) {
    const contact = await getContactOrThrow(records, id);
    const fields = await resolvePatch(records, contact.id, patch);
    // The author of a patch under an alias saw only the retired record, not these values.
    if (contact.id !== id) {
      records.put(contactCollection, addMissingDetails(contact, fields));
      return contact.id;
    }
    const patchedContact = applyPatch(contact, fields);
    const updatedContact = markEditedFields(
      contact,
      keepCardValues && contact.linkedUserId
        ? addCardValues(patchedContact, contact)
        : patchedContact,
    );
    records.put(contactCollection, updatedContact);
    if (patch.connectedAt !== undefined || patch.place !== undefined) {
      await updateOriginEntry(records, updatedContact);
    }
    return contact.id;
  },
  describe: (input) => ({ title: "Change to a contact", typedValues: listTypedValues(input) }),
});

export const mergeContacts = defineCommand({
  name: "mergeContacts",
  route: contactRoutes.mergeContacts,
  async apply(records, { id, duplicateId }) {
    const primary = await getContactOrThrow(records, id);
    const duplicate = await getContactOrThrow(records, duplicateId);
    if (primary.id !== duplicate.id) await mergeContactRecords(records, primary, duplicate);
    return primary.id;
  },
  describe: () => ({ title: "Merge of two contacts" }),
});

/** Clamps `connectedAt` to the present and resolves `introducedById` to another live id. */
async function resolvePatch(
  records: RecordTransaction,
  contactId: string,
  patch: ContactPatch,
): Promise<ContactPatch> {
  const resolvedPatch = { ...patch };
  if (patch.connectedAt) {
    resolvedPatch.connectedAt = getEarlierInstant(patch.connectedAt, records.now);
  }
  if (patch.introducedById) {
    const introducer = await findContact(records, patch.introducedById);
    resolvedPatch.introducedById = introducer && introducer.id !== contactId ? introducer.id : null;
  }
  return resolvedPatch;
}

/** An origin that moves to an earlier day leaves the first scan behind, as an entry of its own. */
async function updateOriginEntry(records: RecordTransaction, contact: Contact): Promise<void> {
  if (!contact.originEntryId) return;
  const entry = await records.get(timelineCollection, contact.originEntryId);
  if (!entry) return;
  if (Date.parse(entry.at) - Date.parse(contact.connectedAt) > SAME_MEETING_WINDOW_MS) {
    records.put(contactCollection, { ...contact, originEntryId: null });
  } else {
    records.put(timelineCollection, { ...entry, at: contact.connectedAt, place: contact.place });
  }
}

function listTypedValues(patch: ContactPatch): (string | null | undefined)[] {
  const { name, title, company, place, notes, socialLinks = [] } = patch;
  const urls = socialLinks.map((link) => link.url);
  return [name, title, company, ...listPhones(patch), ...listEmails(patch), ...urls, place, notes];
}
