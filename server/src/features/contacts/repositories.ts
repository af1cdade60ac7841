import { contactAliasCollection } from "@kithline/domain/contacts/aliases";
import { contactCollection } from "@kithline/domain/contacts/contact";
import { createOwnedRepository } from "../../sync/owned-repository";
import { parseMediaId, signMediaUrl } from "../media/media-urls";
import { contactAliasesTable, contactsTable } from "./tables";

export const contactRepository = createOwnedRepository(contactCollection, contactsTable, {
  toRecord: ({ photoMediaId, ...fields }, context) => ({
    ...fields,
    photoUrl: photoMediaId && signMediaUrl(context, photoMediaId),
  }),
  toRow: ({ photoUrl, ...fields }) => ({ ...fields, photoMediaId: parseMediaId(photoUrl) }),
});

export const contactAliasRepository = createOwnedRepository(
  contactAliasCollection,
  contactAliasesTable,
);
