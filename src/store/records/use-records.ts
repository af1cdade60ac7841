import type { Contact } from "@kithline/domain/contacts/contact";
import type { Collection, SyncedRecord } from "@kithline/domain/sync/collection";
import { useAppSelector } from "store/use-store";
import type { RecordTable } from "./record-table";
import { selectContact, selectIsLoading, selectTable } from "./selectors";

/** Re-renders on any change to the collection. Prefer the narrower hooks for a large one. */
export function useTable<Item extends SyncedRecord, Index extends string>(
  collection: Collection<Item, Index>,
): RecordTable<Item, Index> {
  return useAppSelector((state) => selectTable(state, collection));
}

export function useRecord<Item extends SyncedRecord>(
  collection: Collection<Item>,
  id: string | null | undefined,
): Item | undefined {
  return useAppSelector((state) => (id ? selectTable(state, collection).get(id) : undefined));
}

export function useRecordsBy<Item extends SyncedRecord, Index extends string>(
  collection: Collection<Item, Index>,
  index: NoInfer<Index>,
  value: string,
): readonly Item[] {
  return useAppSelector((state) => selectTable(state, collection).findBy(index, value));
}

export function useIsLoading(collection: Collection): boolean {
  return useAppSelector((state) => selectIsLoading(state, collection));
}

export function useContact(id: string | null | undefined): Contact | undefined {
  return useAppSelector((state) => (id ? selectContact(state, id) : undefined));
}
