import { blockedMemberCollection } from "@kithline/domain/safety/blocked-member";
import { shallowEqual } from "react-redux";
import { selectTable } from "store/records/selectors";
import type { AppThunk } from "store/types";
import { omitBlockedItems, selectListAccess } from "./list-access";
import {
  getListKey,
  type ListItems,
  type ListKind,
  type ListSource,
  type SavedList,
  type SavedListsByKey,
} from "./saved-list";
import { savedListsChanged } from "./slice";

// Android cannot read a stored value of over 2 MB, and a character takes up to three bytes.
const MAX_LIST_CHARACTERS = 500_000;
const MAX_TOTAL_CHARACTERS = 2_000_000;
const MAX_AGE_MS = 30 * 24 * 3_600_000;

/** Replaces the saved lists with those of `lists` that the viewer may see and that fit the limits. */
export function retainLists(lists: SavedListsByKey): AppThunk {
  return (dispatch, getState, { services }) => {
    const state = getState();
    const blocks = selectTable(state, blockedMemberCollection);
    const minSavedTime = services.getDeviceTime() - MAX_AGE_MS;
    const validLists = Object.values(lists)
      .filter((list) => list.savedTime >= minSavedTime)
      .filter((list) => list.access === selectListAccess(state, list))
      .sort((first, second) => second.savedTime - first.savedTime);

    const retainedLists: Record<string, SavedList> = {};
    let totalCharacterCount = 0;
    for (const list of validLists) {
      totalCharacterCount += list.characterCount;
      if (totalCharacterCount > MAX_TOTAL_CHARACTERS) break;
      const items = omitBlockedItems(list.kind, list.items, blocks);
      retainedLists[getListKey(list)] = items === list.items ? list : { ...list, items };
    }
    if (!shallowEqual(retainedLists, state.savedLists)) dispatch(savedListsChanged(retainedLists));
  };
}

/** Keeps as many of the first `fetchedItems` as fit. `hasMore` is true if a page follows them. */
export function saveList<Kind extends ListKind>(
  source: ListSource<Kind>,
  fetchedItems: readonly ListItems[Kind][],
  hasMore: boolean,
): AppThunk {
  return (dispatch, getState, { services }) => {
    const access = selectListAccess(getState(), source);
    if (!access) return;

    const items: ListItems[Kind][] = [];
    let characterCount = 0;
    for (const item of fetchedItems) {
      const { length } = JSON.stringify(item);
      if (characterCount + length > MAX_LIST_CHARACTERS) break;
      characterCount += length;
      items.push(item);
    }
    const list: SavedList = {
      ...source,
      access,
      items,
      hasMore: hasMore || items.length < fetchedItems.length,
      characterCount,
      savedTime: services.getDeviceTime(),
    };
    dispatch(retainLists({ ...getState().savedLists, [getListKey(source)]: list }));
  };
}
