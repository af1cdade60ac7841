import { findContact } from "@kithline/domain/contacts/aliases";
import { createContact, mergeContacts, updateContact } from "@kithline/domain/contacts/commands";
import { contactCollection } from "@kithline/domain/contacts/contact";
import {
  deleteContact,
  deleteContacts,
  purgeContacts,
  restoreContacts,
} from "@kithline/domain/contacts/deletion-commands";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { createNotFoundError, createValidationError } from "@kithline/domain/errors";
import { eq, isNull } from "drizzle-orm";
import type { ServerFeature } from "../../feature";
import { handleRoute } from "../../http/route-handler";
import { type CommandRequest, handleCommand, respondWithRecord } from "../../sync/command-handler";
import { openRecords } from "../../sync/member-records";
import { loadCards } from "../profile/cards";
import { unlinkContacts, updateLinkedContactsJob } from "./linked-contacts";
import { purgeDeletedContactsJob } from "./purge-job";
import { contactAliasRepository, contactRepository } from "./repositories";
import { contactsTable } from "./tables";

const respond = respondWithRecord(contactCollection);

async function executeCreateContact(
  request: CommandRequest<typeof createContact.route>,
): Promise<string> {
  const { records, input } = request;
  if (!input.linkedUserId) return createContact.apply(records, input, undefined);
  if (input.linkedUserId === request.userId) throw createValidationError("That's you");

  // Naming a member grants nothing: the card holds only what this viewer could already see.
  const card = (await loadCards(request, [input.linkedUserId], "granted")).get(input.linkedUserId);
  if (!card) throw createNotFoundError("member");
  return createContact.apply(records, input, card);
}

export const contactFeature: ServerFeature = {
  repositories: [contactRepository, contactAliasRepository],
  jobs: [updateLinkedContactsJob, purgeDeletedContactsJob],
  beforeAccountDeletion: unlinkContacts,
  handlers: [
    handleRoute(contactRoutes.listContacts, (request) =>
      contactRepository.listPage(request, request.input, isNull(contactsTable.deletedAt)),
    ),
    handleRoute(contactRoutes.getContact, async (request) => {
      const contact = await findContact(openRecords(request), request.input.id);
      if (!contact || contact.deletedAt) throw createNotFoundError(contactCollection.label);
      return contact;
    }),
    handleCommand(createContact, { execute: executeCreateContact, respond }),
    handleCommand(updateContact, { respond }),
    handleCommand(mergeContacts, { respond }),
    handleCommand(deleteContact),
    handleCommand(deleteContacts),
    handleCommand(restoreContacts),
    handleCommand(purgeContacts),
  ],
  mediaUses: [
    {
      mediaIdColumn: contactsTable.photoMediaId,
      buildViewerCondition: (viewerId) => eq(contactsTable.ownerId, viewerId),
    },
  ],
};
