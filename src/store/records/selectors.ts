import { contactAliasCollection } from "@kithline/domain/contacts/aliases";
import { type Contact, contactCollection } from "@kithline/domain/contacts/contact";
import type { Collection, SyncedRecord } from "@kithline/domain/sync/collection";
import { createSelector } from "@reduxjs/toolkit";
import type { RootState } from "store/types";
import type { RecordTable } from "./record-table";
import { getTable } from "./record-tables";

export function selectTable<Item extends SyncedRecord, Index extends string>(
  state: RootState,
  collection: Collection<Item, Index>,
): RecordTable<Item, Index> {
  return getTable(state.sync.tables, collection);
}

export function haveTablesChanged(
  state: RootState,
  previousState: RootState,
  collections: readonly Collection[],
): boolean {
  return collections.some(
    (collection) => selectTable(state, collection) !== selectTable(previousState, collection),
  );
}

/** True while the collection is being read from disk, or during a new device's first download. */
export function selectIsLoading(state: RootState, collection: Collection): boolean {
  const { loadedCollectionNames, isAwaitingFirstPull } = state.sync;
  return isAwaitingFirstPull || !loadedCollectionNames.includes(collection.name);
}

/** Follows an alias, so that a screen opened on a merged or provisional id keeps working. */
export function selectContact(state: RootState, id: string): Contact | undefined {
  const contactId = selectTable(state, contactAliasCollection).get(id)?.contactId ?? id;
  return selectTable(state, contactCollection).get(contactId);
}

export function selectContactForMember(state: RootState, memberId: string): Contact | undefined {
  const contacts = selectTable(state, contactCollection).findBy("linkedUserId", memberId);
  return contacts.find((contact) => !contact.deletedAt);
}

/** The contacts that are not deleted, in no particular order. */
export const selectActiveContacts = createSelector(
  (state: RootState) => selectTable(state, contactCollection),
  (table): readonly Contact[] => table.list().filter((contact) => !contact.deletedAt),
);

export const selectHasActiveContacts = createSelector(
  (state: RootState) => selectTable(state, contactCollection),
  (table): boolean => table.some((contact) => !contact.deletedAt),
);
