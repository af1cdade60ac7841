import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from "@reduxjs/toolkit";
import type { DataServices } from "core/services/data-services";
import type { ApiClient } from "shared/api/api-client";
import type { rootReducer } from "./root-reducer";
import type { SyncEngine } from "./sync/sync-engine";

export interface StoreDependencies {
  services: DataServices;
  api: ApiClient;
  /** `null` while signed out. */
  engine: SyncEngine | null;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type StartAppListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;
