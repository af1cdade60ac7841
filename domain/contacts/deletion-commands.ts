import { defineCommand } from "../sync/command";
import type { RecordTransaction } from "../sync/record-transaction";
import { findContacts, getContactOrThrow } from "./aliases";
import { type Contact, contactCollection } from "./contact";
import { purgeContactRecords } from "./references";
import { contactRoutes } from "./routes";

// A delete never follows an alias: its author saw only the retired record, not the surviving one.
function markDeleted(records: RecordTransaction, contact: Contact): void {
  records.put(contactCollection, { ...contact, deletedAt: contact.deletedAt ?? records.now });
}

export const deleteContact = defineCommand({
  name: "deleteContact",
  route: contactRoutes.deleteContact,
  async apply(records, { id }) {
    const contact = await getContactOrThrow(records, id);
    if (contact.id === id) markDeleted(records, contact);
  },
  describe: () => ({ title: "Deleting a contact" }),
});

export const deleteContacts = defineCommand({
  name: "deleteContacts",
  route: contactRoutes.deleteContacts,
  async apply(records, { ids }) {
    const contacts = await records.getMany(contactCollection, ids);
    for (const contact of contacts) markDeleted(records, contact);
  },
  describe: () => ({ title: "Deleting contacts" }),
});

export const restoreContacts = defineCommand({
  name: "restoreContacts",
  route: contactRoutes.restoreContacts,
  async apply(records, { ids }) {
    for (const contact of await findContacts(records, ids)) {
      records.put(contactCollection, { ...contact, deletedAt: null });
    }
  },
  describe: () => ({ title: "Restoring contacts" }),
});

export const purgeContacts = defineCommand({
  name: "purgeContacts",
  route: contactRoutes.purgeContacts,
  async apply(records, { ids }) {
    // Another device may have restored some of them since.
    const contacts = await records.getMany(contactCollection, ids);
    const deletedContacts = contacts.filter((contact) => contact.deletedAt);
    await purgeContactRecords(records, deletedContacts);
  },
  describe: () => ({ title: "Deleting contacts for good" }),
});
