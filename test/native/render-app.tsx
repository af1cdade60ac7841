import type { Session } from "@kithline/domain/accounts/routes";
import { act, configure, fireEvent, render, screen } from "@testing-library/react-native";
import type { AppServices } from "core/services/app-services";
import { openStore } from "store/open-store";
import { startSession } from "store/session/thunks";
import { syncNow } from "store/sync/thunks";
import { App } from "../../src/App";
import { AppErrorBoundary } from "../../src/AppErrorBoundary";
import { createLocalSocket } from "../stand-ins/local-socket";
import type { MemoryServer } from "../stand-ins/memory-server";
import { createMemoryDevice } from "../stand-ins/memory-services";

// The default of one second is too short for a slow machine.
configure({ asyncUtilTimeout: 10_000 });

/** Renders the whole app on stand-ins, signed in when `session` is given. */
export async function renderApp(
  server: MemoryServer,
  session?: Session,
  overrides: Partial<AppServices> = {},
) {
  const device = createMemoryDevice();
  const socket = createLocalSocket(server.transport);
  const services: AppServices = {
    ...device.services,
    serverUrl: "https://kithline.example",
    appVersion: "1.0.0",
    transport: server.transport,
    connectSocket: socket.connectSocket,
    sharing: {
      copyText: jest.fn(),
      shareText: jest.fn(),
      shareTextFile: jest.fn(),
      sharePng: jest.fn(),
    },
    externalApps: {
      openUrl: jest.fn(async () => true),
      openSystemSettings: jest.fn(async () => true),
    },
    mediaPicker: { pickMedia: jest.fn(async () => null) },
    documentPicker: { pickDocument: jest.fn(async () => null) },
    addressBook: { readPeople: jest.fn(async () => []) },
    display: {
      acquireWakeLock: jest.fn(() => jest.fn()),
      setFullBrightness: jest.fn(),
      applyTheme: jest.fn(),
      hideSplashScreen: jest.fn(),
    },
    playHaptic: jest.fn(),
    prepareCodeDecoder: async () => undefined,
    scanSavedPicture: jest.fn(async () => null),
    subscribeToLinks: () => () => undefined,
    requestAppleCredential: null,
    ...overrides,
  };

  if (session) {
    const earlierRun = await openStore(services);
    await earlierRun.store.dispatch(startSession(session));
    await earlierRun.store.dispatch(syncNow());
    await earlierRun.close();
  }
  render(
    <AppErrorBoundary display={services.display}>
      <App services={services} />
    </AppErrorBoundary>,
  );
  await flushUpdates();
  return { ...device, services, socket };
}

/** Starts the app again on the same device, with no connection until `restoreSignal`. */
export async function restartOffline(server: MemoryServer, services: AppServices) {
  const rejectRequest = () => Promise.reject(new Error("The test network is offline"));
  screen.unmount();
  await flushUpdates();
  const transport = { sendRequest: rejectRequest, sendUpload: rejectRequest };
  const { socket } = await renderApp(server, undefined, {
    storage: services.storage,
    tokenVault: services.tokenVault,
    transport,
  });

  /** As after a weak signal, the socket reconnects and the system reports no change. */
  async function restoreSignal() {
    Object.assign(transport, server.transport);
    act(() => void socket.emitFromServer("connect", undefined));
    await flushUpdates();
  }
  return { restoreSignal };
}

/** Lets the promises and zero-delay timers behind a state change run. */
export async function flushUpdates() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 10)));
}

export async function press(name: string | RegExp, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function typeInto(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function showToCamera(text: string) {
  fireEvent(
    await screen.findByTestId("camera", { includeHiddenElements: true }),
    "barcodeScanned",
    { data: text },
  );
  await flushUpdates();
}
