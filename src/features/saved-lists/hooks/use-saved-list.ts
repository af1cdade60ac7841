import { blockedMemberCollection } from "@kithline/domain/safety/blocked-member";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { isRefusal } from "shared/api/api-errors";
import { useTable } from "store/records/use-records";
import { omitBlockedItems, selectListAccess } from "store/saved-lists/list-access";
import type { ListItems, ListKind } from "store/saved-lists/saved-list";
import { selectSavedList } from "store/saved-lists/slice";
import { saveList } from "store/saved-lists/thunks";
import { useAppDispatch, useAppSelector } from "store/use-store";

export interface SavedListResult<Item = unknown> {
  query: UseInfiniteQueryResult<Item[]>;
  /** The fetched items, else the saved ones. It is `undefined` when there are neither. */
  items: readonly Item[] | undefined;
  hasMore: boolean;
}

/** Saves what `query` fetches, and returns that copy until it next does. A `null` id saves nothing. */
export function useSavedList<Kind extends ListKind>(
  kind: Kind,
  id: string | null,
  query: UseInfiniteQueryResult<ListItems[Kind][]>,
): SavedListResult<ListItems[Kind]> {
  const { data, error, hasNextPage, isFetchedAfterMount, isSuccess } = query;
  const dispatch = useAppDispatch();
  const blocks = useTable(blockedMemberCollection);
  const savedList = useAppSelector((state) => (id ? selectSavedList(state, { kind, id }) : null));
  const access = useAppSelector((state) => (id ? selectListAccess(state, { kind, id }) : null));

  // Data cached by an earlier visit may have been fetched with wider access.
  const fetchedItems = isFetchedAfterMount && isSuccess ? data : undefined;
  useEffect(() => {
    if (id && fetchedItems) dispatch(saveList({ kind, id }, fetchedItems, hasNextPage));
  }, [dispatch, fetchedItems, hasNextPage, id, kind]);

  // A circle's owner still sees blocked members, in order to moderate them.
  const visibleItems = useMemo(
    () => (data && id && access !== "owner" ? omitBlockedItems(kind, data, blocks) : data),
    [access, blocks, data, id, kind],
  );

  if (isRefusal(error)) return { query, items: undefined, hasMore: false };
  if (visibleItems) return { query, items: visibleItems, hasMore: hasNextPage };
  return { query, items: savedList?.items, hasMore: savedList?.hasMore ?? false };
}
