import { configureStore, createListenerMiddleware, type Store } from "@reduxjs/toolkit";
import type { DataServices, KeyValueStorage } from "core/services/data-services";
import {
  KEY_PREFIX,
  type Persistor,
  persistReducer,
  persistStore,
  type Storage,
} from "redux-persist";
import { ApiClient } from "shared/api/api-client";
import { clockOffsetMeasured } from "./device/slice";
import { startReachabilityListener } from "./network/listener";
import { reachabilityChanged } from "./network/slice";
import { startNotificationListeners } from "./reminders/listeners";
import { refreshNotifications } from "./reminders/thunks";
import { PERSISTED_SLICES, rootReducer } from "./root-reducer";
import { startSavedListListeners } from "./saved-lists/listeners";
import { startLocaleListener } from "./session/locale-listener";
import { expireSession, restoreSession } from "./session/thunks";
import type { AppDispatch, RootState, StoreDependencies } from "./types";

export interface OpenedStore {
  store: Store<RootState> & { dispatch: AppDispatch };
  /** Stops all background work and leaves the device's data as it is. */
  close(): Promise<void>;
}

function createPersistStorage(storage: KeyValueStorage): Storage {
  return {
    getItem: async (key: string) => (await storage.getMany([key]))[0],
    setItem: (key: string, value: string) => storage.setMany([[key, value]]),
    removeItem: (key: string) => storage.removeMany([key]),
  };
}

/** Resolves as soon as the first screen can draw. The collections keep loading afterwards. */
export async function openStore(services: DataServices): Promise<OpenedStore> {
  const api: ApiClient = new ApiClient(services, {
    onUnauthorized: () => void store.dispatch(expireSession()),
    onReachabilityChange: (isReachable) => void store.dispatch(reachabilityChanged(isReachable)),
    onClockOffset: (offsetMs) => void store.dispatch(clockOffsetMeasured(offsetMs)),
  });
  const dependencies: StoreDependencies = { services, api, engine: null };

  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({
    extra: dependencies,
  });
  startLocaleListener(listeners.startListening);
  startNotificationListeners(listeners.startListening);
  startReachabilityListener(listeners.startListening);
  startSavedListListeners(listeners.startListening);

  const persistConfig = {
    key: "kithline",
    version: 1,
    storage: createPersistStorage(services.storage),
    whitelist: PERSISTED_SLICES,
    // After a timeout redux-persist would overwrite the stored state with the initial one.
    timeout: 0,
  };
  // redux-persist takes a failed read for an empty store, which would sign the member out.
  await persistConfig.storage.getItem(KEY_PREFIX + persistConfig.key);
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    // The development checks would walk every record on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
    devTools: false,
  });

  const persistor = await new Promise<Persistor>((resolve) => {
    const startedPersistor = persistStore(store, null, () => resolve(startedPersistor));
  });
  await store.dispatch(restoreSession());

  const refreshSchedule = (): void => void store.dispatch(refreshNotifications());
  const unsubscribeFromForeground = services.subscribeToForeground(refreshSchedule);
  refreshSchedule();

  async function close(): Promise<void> {
    unsubscribeFromForeground();
    listeners.clearListeners();
    await Promise.all([dependencies.engine?.stop("none"), persistor.flush()]);
  }
  return { store, close };
}
