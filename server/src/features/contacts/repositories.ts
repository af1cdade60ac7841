import { contactAliasCollection } from "@kithline/domain/contacts/aliases";
import { contactCollection, contactSchema } from "@kithline/domain/contacts/contact";
import * as z from "zod";
import { createOwnedRepository } from "../../sync/owned-repository";
import { parseMediaId, signMediaUrl } from "../media/media-urls";
import { contactAliasesTable, contactsTable } from "./tables";

const compiledContactSchema = z.compile(contactSchema);

export const contactRepository = createOwnedRepository(contactCollection, contactsTable, {
  toRecord(row, context) {
    const photoUrl = row.photoMediaId && signMediaUrl(context, row.photoMediaId);
    // Parsing drops `photoMediaId`, several times faster than a rest pattern does.
    return compiledContactSchema.parse(Object.assign(row, { photoUrl }));
  },
  toRow: (contact) => ({ photoMediaId: parseMediaId(contact.photoUrl), ...contact }),
});

export const contactAliasRepository = createOwnedRepository(
  contactAliasCollection,
  contactAliasesTable,
);
