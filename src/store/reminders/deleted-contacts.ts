import { contactCollection } from "@kithline/domain/contacts/contact";
import { createSelector } from "@reduxjs/toolkit";
import { selectTable } from "store/records/selectors";
import type { RootState } from "store/types";

/** Their reminders and goals are hidden, and kept for Undo. */
export const selectDeletedContactIds = createSelector(
  (state: RootState) => selectTable(state, contactCollection),
  (table): ReadonlySet<string> => {
    const deletedContacts = table.list().filter((contact) => contact.deletedAt);
    return new Set(deletedContacts.map((contact) => contact.id));
  },
);
