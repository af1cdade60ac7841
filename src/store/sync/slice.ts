import { createAction, type Reducer } from "@reduxjs/toolkit";
import { sessionEnded } from "store/session/actions";
import { EMPTY_SNAPSHOT, type LocalSnapshot } from "./local-store";

export const snapshotPublished = createAction<LocalSnapshot>("sync/snapshotPublished");

// A plain reducer, because Immer would walk and freeze every record that passes through a slice.
export const syncReducer: Reducer<LocalSnapshot> = (state = EMPTY_SNAPSHOT, action) => {
  if (snapshotPublished.match(action)) return action.payload;
  return sessionEnded.match(action) ? EMPTY_SNAPSHOT : state;
};
