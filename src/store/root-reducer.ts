import { combineSlices } from "@reduxjs/toolkit";
import { deviceSlice } from "./device/slice";
import { networkSlice } from "./network/slice";
import { preferencesSlice } from "./preferences/slice";
import { notificationsSlice } from "./reminders/slice";
import { savedListsReducer } from "./saved-lists/slice";
import { sessionReducer } from "./session/slice";
import { syncReducer } from "./sync/slice";

export const rootReducer = combineSlices(
  deviceSlice,
  networkSlice,
  notificationsSlice,
  preferencesSlice,
  {
    savedLists: savedListsReducer,
    session: sessionReducer,
    sync: syncReducer,
  },
);

/** The small slices that redux-persist stores. The large ones store themselves. */
export const PERSISTED_SLICES = ["device", "preferences", "session"];
