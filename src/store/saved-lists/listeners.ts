import { haveTablesChanged } from "store/records/selectors";
import { selectUser } from "store/session/slice";
import type { StartAppListening } from "store/types";
import { ACCESS_COLLECTIONS } from "./list-access";
import { readSavedLists, writeListChanges } from "./list-storage";
import { savedListsChanged, savedListsLoaded } from "./slice";
import { retainLists } from "./thunks";

/** Storage errors are ignored, because the server has every list. */
export function startSavedListListeners(startListening: StartAppListening): void {
  // The lists load after the records, which decide what the viewer may still see.
  startListening({
    predicate: (_action, state, previousState) =>
      state.sync.isLoaded && !previousState.sync.isLoaded,
    async effect(_action, { dispatch, getState, extra: { services } }) {
      const userId = selectUser(getState())?.id;
      if (!userId) return;
      const lists = await readSavedLists(services.storage, userId).catch(() => ({}));
      if (selectUser(getState())?.id === userId) dispatch(savedListsLoaded(lists));
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      state.sync.isLoaded &&
      (savedListsLoaded.match(action) ||
        haveTablesChanged(state, previousState, ACCESS_COLLECTIONS)),
    effect: (_action, { dispatch, getState }) => dispatch(retainLists(getState().savedLists)),
  });

  startListening({
    actionCreator: savedListsChanged,
    async effect({ payload: lists }, { getOriginalState, extra: { services } }) {
      const previousState = getOriginalState();
      const userId = selectUser(previousState)?.id;
      if (!userId) return;
      await writeListChanges(services.storage, userId, previousState.savedLists, lists).catch(
        () => undefined,
      );
    },
  });
}
