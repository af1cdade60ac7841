import { type Card, reduceToPublicCard } from "@kithline/domain/profile/card";
import { createAction, createSelector, type Reducer } from "@reduxjs/toolkit";
import { sessionEnded } from "store/session/actions";
import {
  getListKey,
  type ListKind,
  type ListSource,
  type SavedList,
  type SavedListsByKey,
} from "./saved-list";

export const savedListsLoaded = createAction<SavedListsByKey>("savedLists/loaded");
export const savedListsChanged = createAction<SavedListsByKey>("savedLists/changed");

const NO_LISTS: SavedListsByKey = {};

// A plain reducer, because Immer would walk and freeze every item.
export const savedListsReducer: Reducer<SavedListsByKey> = (state = NO_LISTS, action) => {
  // A list that was fetched while the disk was being read is the newer one.
  if (savedListsLoaded.match(action)) return { ...action.payload, ...state };
  if (savedListsChanged.match(action)) return action.payload;
  return sessionEnded.match(action) ? NO_LISTS : state;
};

export function selectSavedList<Kind extends ListKind>(
  state: { savedLists: SavedListsByKey },
  source: ListSource<Kind>,
): SavedList<Kind> | undefined {
  return state.savedLists[getListKey(source)] as SavedList<Kind> | undefined;
}

function listCards(list: SavedList): readonly Card[] {
  if (list.kind === "members") return (list as SavedList<"members">).items.map(({ card }) => card);
  return list.kind === "attendees" ? (list as SavedList<"attendees">).items : [];
}

/** Finds a member in the saved list of any circle or event, and returns their public card. */
export const selectSavedMemberCard = createSelector(
  (state: { savedLists: SavedListsByKey }) => state.savedLists,
  (_state: unknown, memberId: string) => memberId,
  (savedLists, memberId): Card | undefined => {
    const card = Object.values(savedLists)
      .flatMap(listCards)
      .find(({ id }) => id === memberId);
    return card && reduceToPublicCard(card);
  },
);
