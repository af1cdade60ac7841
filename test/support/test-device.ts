import { setTimeout as sleep } from "node:timers/promises";
import type { Session } from "@kithline/domain/accounts/routes";
import type { Route, RouteInput } from "@kithline/domain/api/route";
import type { Collection, SyncedRecord } from "@kithline/domain/sync/collection";
import type { Command } from "@kithline/domain/sync/command";
import type { ApiResponse, DataServices, SocketConnection } from "core/services/data-services";
import { createAxiosTransport } from "shared/api/axios-transport";
import { connectSocket } from "shared/api/socket-connection";
import { openStore } from "store/open-store";
import { selectTable } from "store/records/selectors";
import { startSession } from "store/session/thunks";
import type { CommandOptions } from "store/sync/command-call";
import { iterateSendableEntries } from "store/sync/send-order";
import { submitCommand, syncNow } from "store/sync/thunks";
import { createMemoryDevice } from "../stand-ins/memory-services";

const SYNC_TIMEOUT_MS = 20_000;

/** With `dropping-responses`, requests reach the server and their responses are lost. */
export type NetworkMode = "online" | "offline" | "dropping-responses";

/**
 * Runs the app's real store in Node against a server, with a network that a test can break. With
 * `storedValues` it starts offline from that storage, as the app does after an update.
 */
export async function startTestDevice(
  serverUrl: string,
  session: Session,
  storedValues?: Record<string, string>,
) {
  const memoryDevice = createMemoryDevice();
  const transport = createAxiosTransport(serverUrl);
  let networkMode: NetworkMode = storedValues ? "offline" : "online";

  async function applyNetworkMode<Result = ApiResponse>(send: () => Promise<Result>) {
    if (networkMode === "offline") throw new Error("The test network is offline");
    const isResponseDropped = networkMode === "dropping-responses";
    const result = await send();
    if (isResponseDropped) throw new Error("The test network dropped the response");
    return result;
  }

  function connectTestSocket(token: string): SocketConnection {
    const socket = connectSocket(serverUrl, token);
    return {
      ...socket,
      subscribe: (event, listener) =>
        socket.subscribe(event, (payload) => networkMode !== "offline" && listener(payload)),
      emitWithAck: (event, payload) => applyNetworkMode(() => socket.emitWithAck(event, payload)),
    };
  }

  const services: DataServices = {
    ...memoryDevice.services,
    serverUrl,
    connectSocket: connectTestSocket,
    transport: {
      sendRequest: (request) => applyNetworkMode(() => transport.sendRequest(request)),
      sendUpload: (request) => applyNetworkMode(() => transport.sendUpload(request)),
    },
  };
  if (storedValues) {
    await services.storage.setMany(Object.entries(storedValues));
    await services.tokenVault.saveToken(session.token);
  }
  let opened = await openStore(services);

  async function waitUntilLoaded() {
    const isLoading = () =>
      opened.store.getState().session.user && !opened.store.getState().sync.isLoaded;
    while (isLoading()) await sleep(1);
  }

  const device = {
    ...memoryDevice,
    services,
    get store() {
      return opened.store;
    },
    setNetworkMode(mode: NetworkMode) {
      networkMode = mode;
      memoryDevice.connectivity.emit(mode !== "offline");
    },
    submit: <R extends Route, Context, Result>(
      command: Command<R, Context, Result>,
      input: RouteInput<R>,
      options?: CommandOptions<R, Context>,
    ) => opened.store.dispatch(submitCommand(command, input, options)),
    listRecords: <Item extends SyncedRecord>(collection: Collection<Item>) =>
      selectTable(opened.store.getState(), collection).list(),
    listOutboxEntries: () => opened.store.getState().sync.outboxEntries,
    /** Resolves when every write that can be sent has been, and the feed is read to its end. */
    async waitUntilSynced() {
      const deadline = Date.now() + SYNC_TIMEOUT_MS;
      do {
        if (Date.now() > deadline)
          throw new Error(`The outbox did not drain in ${SYNC_TIMEOUT_MS} ms`);
        await opened.store.dispatch(syncNow());
        await sleep(10);
      } while (!iterateSendableEntries(device.listOutboxEntries()).next().done);
      await opened.store.dispatch(syncNow());
    },
    async restart() {
      await opened.close();
      opened = await openStore(services);
      await waitUntilLoaded();
    },
    close: () => opened.close(),
  };
  if (storedValues) {
    await waitUntilLoaded();
  } else {
    await opened.store.dispatch(startSession(session));
    await device.waitUntilSynced();
  }
  return device;
}

export type TestDevice = Awaited<ReturnType<typeof startTestDevice>>;
