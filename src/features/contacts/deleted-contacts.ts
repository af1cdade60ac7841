import { type Contact, contactCollection } from "@kithline/domain/contacts/contact";
import { compareNewestFirst } from "@kithline/domain/instants";
import { createSelector } from "@reduxjs/toolkit";
import { selectTable } from "store/records/selectors";
import type { RootState } from "store/types";

type DeletedContact = Contact & { deletedAt: string };

/** Most recently deleted first. */
export const selectDeletedContacts = createSelector(
  (state: RootState) => selectTable(state, contactCollection),
  (table): readonly DeletedContact[] =>
    table
      .list()
      .filter((contact): contact is DeletedContact => contact.deletedAt !== null)
      .sort((first, second) => compareNewestFirst(first.deletedAt, second.deletedAt)),
);
