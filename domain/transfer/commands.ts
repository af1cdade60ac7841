import { contactAliasCollection } from "../contacts/aliases";
import { buildContact, contactCollection } from "../contacts/contact";
import { getEarlierInstant } from "../instants";
import { defineCommand } from "../sync/command";
import { transferRoutes } from "./routes";

const DESCRIBED_NAME_COUNT = 3;

export const importContacts = defineCommand({
  name: "importContacts",
  route: transferRoutes.importContacts,
  async apply(records, { contacts }) {
    const ids = contacts.map((contact) => contact.id);
    const existingRecords = await Promise.all([
      records.getMany(contactCollection, ids),
      records.getMany(contactAliasCollection, ids),
    ]);
    const existingIds = new Set(existingRecords.flat().map((record) => record.id));
    for (const fields of contacts) {
      if (existingIds.has(fields.id)) continue;
      const connectedAt = getEarlierInstant(fields.connectedAt ?? records.now, records.now);
      records.put(
        contactCollection,
        buildContact(records, { ...fields, connectedAt, source: "import" }),
      );
    }
  },
  describe({ contacts }) {
    const names = contacts.slice(0, DESCRIBED_NAME_COUNT).map((contact) => contact.name);
    const otherCount = contacts.length - names.length;
    return {
      title: "Imported contacts",
      typedValues: [names.join(", ") + (otherCount > 0 ? ` and ${otherCount} more` : "")],
    };
  },
});
