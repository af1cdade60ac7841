import { defineCommand } from "../sync/command";
import type { RecordTransaction } from "../sync/record-transaction";
import { findContacts, getContactOrThrow } from "./aliases";
import { type Contact, contactCollection } from "./contact";
import { purgeContactRecords } from "./references";
import { contactRoutes } from "./routes";

function markDeleted(records: RecordTransaction, contact: Contact): void {
  records.put(contactCollection, { ...contact, deletedAt: contact.deletedAt ?? records.now });
}

export const deleteContact = defineCommand({
  name: "deleteContact",
  route: contactRoutes.deleteContact,
  async apply(records, { id }) {
    markDeleted(records, await getContactOrThrow(records, id));
  },
  describe: () => ({ title: "Deleting a contact" }),
});

export const deleteContacts = defineCommand({
  name: "deleteContacts",
  route: contactRoutes.deleteContacts,
  async apply(records, { ids }) {
    for (const contact of await findContacts(records, ids)) markDeleted(records, contact);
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
