import type { Route, RouteInput, RouteResponse } from "@kithline/domain/api/route";
import type { Command } from "@kithline/domain/sync/command";
import type { Unsubscribe } from "core/services/data-services";
import type { AppThunk, StoreDependencies } from "store/types";
import { buildCommandCall, type CommandCall, type CommandOptions } from "./command-call";
import type { SyncEngine } from "./sync-engine";
import { waitUntilSent } from "./wait-until-sent";

function getEngine({ engine }: StoreDependencies): SyncEngine {
  if (!engine) throw new Error("The sync engine is not running, because there is no session");
  return engine;
}

/** The current instant on the server's clock, for times that the app fills in itself. */
export function getServerNow(): AppThunk<string> {
  return (_dispatch, getState, { services }) =>
    new Date(services.getDeviceTime() + getState().device.clockOffsetMs).toISOString();
}

/** Saves several writes at once, all or none. Resolves when they are on the device's disk. */
export function submitCommands(calls: readonly CommandCall[]): AppThunk<Promise<unknown[]>> {
  return async (dispatch, _getState, dependencies) =>
    getEngine(dependencies).submit(calls, dispatch(getServerNow()));
}

/** Saves a write without waiting for the network. Rejects with a `DomainError` if it is invalid. */
export function submitCommand<R extends Route, Context, Result>(
  command: Command<R, Context, Result>,
  input: RouteInput<R>,
  options?: CommandOptions<R, NoInfer<Context>>,
): AppThunk<Promise<Result>> {
  return async (dispatch) => {
    const [result] = await dispatch(submitCommands([buildCommandCall(command, input, options)]));
    return result as Result;
  };
}

/** Calls a route that needs the server's answer. It rejects when offline. */
export function callRoute<R extends Route>(
  route: R,
  input: RouteInput<R>,
  signal?: AbortSignal,
): AppThunk<Promise<RouteResponse<R>>> {
  return (_dispatch, _getState, { api }) => api.call(route, input, { signal });
}

function listStrings(value: unknown): string[] {
  return typeof value === "string" ? [value] : Object.values(value ?? {}).flatMap(listStrings);
}

/**
 * Like `callRoute`, for a write. It goes after the queued writes to the records that `input` or
 * `otherRecordIds` name, and then pulls, so that the store shows the result.
 */
export function callRouteAndPull<R extends Route>(
  route: R,
  input: RouteInput<R>,
  otherRecordIds: readonly (string | null | undefined)[] = [],
): AppThunk<Promise<RouteResponse<R>>> {
  return async (dispatch, _getState, dependencies) => {
    await dispatch(waitUntilSent(new Set(listStrings([input, otherRecordIds]))));
    const response = await dispatch(callRoute(route, input));
    await dependencies.engine?.pull();
    return response;
  };
}

export function syncNow(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { engine }) => engine?.syncNow();
}

export function retryOutboxEntries(entryIds: readonly string[]): AppThunk<Promise<void>> {
  return (_dispatch, _getState, dependencies) => getEngine(dependencies).retryEntries(entryIds);
}

/** Drops refused writes, or cancels waiting ones such as an upload. */
export function discardOutboxEntries(entryIds: readonly string[]): AppThunk<Promise<void>> {
  return (_dispatch, _getState, dependencies) => getEngine(dependencies).discardEntries(entryIds);
}

export function subscribeToSocket(
  event: string,
  listener: (payload: unknown) => void,
): AppThunk<Unsubscribe> {
  return (_dispatch, _getState, dependencies) =>
    getEngine(dependencies).socket.subscribe(event, listener);
}
