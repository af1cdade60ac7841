import { contactAliasCollection } from "@kithline/domain/contacts/aliases";
import type { Contact } from "@kithline/domain/contacts/contact";
import { deleteContacts, purgeContacts } from "@kithline/domain/contacts/deletion-commands";
import type { ContactDraft } from "@kithline/domain/formats/contact-draft";
import { createId } from "@kithline/domain/ids";
import { LIMITS } from "@kithline/domain/limits";
import { splitIntoChunks } from "@kithline/domain/objects";
import { importContacts } from "@kithline/domain/transfer/commands";
import { buildImportChunks, isFromImport } from "@kithline/domain/transfer/import-chunks";
import { createSelector } from "@reduxjs/toolkit";
import { createTimeSlicer } from "shared/utils/event-loop";
import { type Preference, preferenceChanged } from "store/preferences/slice";
import { selectActiveContacts, selectTable } from "store/records/selectors";
import {
  buildCommandCall,
  buildParsedCommandCall,
  type CommandCall,
} from "store/sync/command-call";
import { getServerNow, submitCommands } from "store/sync/thunks";
import type { AppThunk, RootState } from "store/types";

export interface SavedImport {
  id: string;
  sourceName: string;
  contactCount: number;
  importedAt: string;
}

export const LAST_IMPORT: Preference<SavedImport | null> = {
  key: "lastImport",
  defaultValue: null,
};

/** Leaves out a contact that has since been linked to a member, or merged with one from elsewhere. */
export const selectImportedContacts = createSelector(
  selectActiveContacts,
  (state: RootState) => selectTable(state, contactAliasCollection),
  (_state: RootState, importId: string) => importId,
  (contacts, aliases, importId): Contact[] => {
    const isImported = ({ id }: { id: string }): boolean => isFromImport(id, importId);
    return contacts.filter(
      (contact) =>
        isImported(contact) &&
        !contact.linkedUserId &&
        aliases.findBy("contactId", contact.id).every(isImported),
    );
  },
);

/** Saves all of `drafts` or none. Resolves when they are on the device's disk. */
export function saveImport(
  drafts: readonly ContactDraft[],
  sourceName: string,
): AppThunk<Promise<SavedImport>> {
  return async (dispatch) => {
    const id = createId();
    const yieldIfDue = createTimeSlicer();
    const calls: CommandCall[] = [];
    for (const contacts of buildImportChunks(id, drafts)) {
      calls.push(buildParsedCommandCall(importContacts, { contacts }));
      await yieldIfDue();
    }
    await dispatch(submitCommands(calls));

    const importedAt = dispatch(getServerNow());
    const savedImport = { id, sourceName, contactCount: drafts.length, importedAt };
    dispatch(preferenceChanged({ key: LAST_IMPORT.key, value: savedImport }));
    return savedImport;
  };
}

/** Without `isPermanent` the contacts go to Recently deleted, with whatever was added to them. */
export function undoImport(
  importId: string,
  { isPermanent }: { isPermanent: boolean },
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const contactIds = selectImportedContacts(getState(), importId).map(({ id }) => id);
    const calls = splitIntoChunks(contactIds, LIMITS.recordsPerBulkWrite).flatMap((ids) => [
      buildCommandCall(deleteContacts, { ids }),
      ...(isPermanent ? [buildCommandCall(purgeContacts, { ids })] : []),
    ]);
    await dispatch(submitCommands(calls));
  };
}
