import { type User, userCollection } from "@kithline/domain/profile/user";
import type { Reducer } from "@reduxjs/toolkit";
import { getTable } from "store/records/record-tables";
import { snapshotPublished } from "store/sync/slice";
import { sessionEnded, sessionStarted } from "./actions";

export interface SessionState {
  /** A copy of the member's record, so that the theme and My QR need no collection loaded. */
  user: User | null;
}

const SIGNED_OUT_STATE: SessionState = { user: null };

export const sessionReducer: Reducer<SessionState> = (state = SIGNED_OUT_STATE, action) => {
  if (sessionStarted.match(action)) return { user: action.payload };
  if (sessionEnded.match(action)) return SIGNED_OUT_STATE;
  if (snapshotPublished.match(action) && state.user) {
    const user = getTable(action.payload.tables, userCollection).get(state.user.id);
    if (user && user !== state.user) return { user };
  }
  return state;
};

export function selectUser(state: { session: SessionState }): User | null {
  return state.session.user;
}
