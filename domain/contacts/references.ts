import type { RecordTransaction } from "../sync/record-transaction";
import { type Contact, contactCollection } from "./contact";

/** Re-points every record that refers to `sourceId`, in every collection. */
export async function moveContactReferences(
  records: RecordTransaction,
  sourceId: string,
  targetId: string,
): Promise<void> {
  for (const collection of records.listCollections()) {
    for (const { field } of collection.contactReferences ?? []) {
      for (const record of await records.findBy(collection, field, sourceId)) {
        records.put(collection, { ...record, [field]: targetId });
      }
    }
  }
}

/** Permanently removes `contacts` and the records that exist only for them. */
export async function purgeContactRecords(
  records: RecordTransaction,
  contacts: readonly Contact[],
): Promise<void> {
  const contactIds = contacts.map((contact) => contact.id);
  for (const contact of contacts) records.remove(contactCollection, contact);

  for (const collection of records.listCollections()) {
    for (const { field, onPurge } of collection.contactReferences ?? []) {
      for (const record of await records.findBy(collection, field, contactIds)) {
        if (onPurge === "delete") records.remove(collection, record);
        else records.put(collection, { ...record, [field]: null });
      }
    }
  }
}
