import { createNotFoundError } from "../errors";
import type { Collection } from "../sync/collection";
import type { RecordTransaction } from "../sync/record-transaction";
import { type Contact, contactCollection } from "./contact";

/** Redirects a retired contact id, so that writes queued under it still land. */
export interface ContactAlias {
  id: string;
  ownerId: string;
  contactId: string;
}

export const contactAliasCollection: Collection<ContactAlias, "contactId"> = {
  name: "contactAliases",
  label: "contact",
  indexes: ["contactId"],
  bucketCount: 16,
  contactReferences: [{ field: "contactId", onPurge: "delete" }],
};

export function addContactAlias(records: RecordTransaction, id: string, contactId: string): void {
  records.put(contactAliasCollection, { id, ownerId: records.ownerId, contactId });
}

/** Finds a contact by its id or an alias. Soft-deleted contacts are included. */
export async function findContact(
  records: RecordTransaction,
  id: string,
): Promise<Contact | undefined> {
  const [contact] = await findContacts(records, [id]);
  return contact;
}

export async function findContacts(
  records: RecordTransaction,
  ids: readonly string[],
): Promise<Contact[]> {
  const contacts = await records.getMany(contactCollection, ids);
  const foundIds = new Set(contacts.map((contact) => contact.id));
  const missingIds = ids.filter((id) => !foundIds.has(id));
  const aliases = await records.getMany(contactAliasCollection, missingIds);
  const aliasedIds = aliases.map((alias) => alias.contactId);
  return records.getMany(contactCollection, [...foundIds, ...aliasedIds]);
}

/** Every command that takes a contact id resolves it here, and stores the returned `id`. */
export async function getContactOrThrow(records: RecordTransaction, id: string): Promise<Contact> {
  const contact = await findContact(records, id);
  if (!contact) throw createNotFoundError(contactCollection.label);
  return contact;
}
