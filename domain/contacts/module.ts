import type { DomainModule } from "../sync/module";
import { contactAliasCollection } from "./aliases";
import { createContact, mergeContacts, updateContact } from "./commands";
import { contactCollection } from "./contact";
import { deleteContact, deleteContacts, purgeContacts, restoreContacts } from "./deletion-commands";
import { contactRoutes } from "./routes";

export const contactModule: DomainModule = {
  routes: contactRoutes,
  collections: [contactCollection, contactAliasCollection],
  commands: [
    createContact,
    updateContact,
    mergeContacts,
    deleteContact,
    deleteContacts,
    restoreContacts,
    purgeContacts,
  ],
};
