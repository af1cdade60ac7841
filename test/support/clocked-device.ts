import { createContact } from "@kithline/domain/contacts/commands";
import { createId } from "@kithline/domain/ids";
import { createEntry } from "@kithline/domain/timeline/commands";
import { onTestFinished, vi } from "vitest";
import { openStore } from "store/open-store";
import { selectTable } from "store/records/selectors";
import { startSession } from "store/session/thunks";
import { submitCommand, syncNow } from "store/sync/thunks";
import { createLocalSocket } from "../stand-ins/local-socket";
import { createMemoryServer, type MemoryServer } from "../stand-ins/memory-server";
import { createMemoryDevice } from "../stand-ins/memory-services";
import { createRecordingNotifier } from "../stand-ins/recording-notifier";

interface ClockedDeviceOptions {
  timeZone?: string;
  addRecords?: (server: MemoryServer, userId: string) => void;
}

/** Runs the real store offline, on a clock that stands at `startAt` until the test moves it. */
export async function startClockedDevice(startAt: string, options: ClockedDeviceOptions = {}) {
  const { timeZone = "UTC", addRecords } = options;
  vi.stubEnv("TZ", timeZone);
  let time = Date.parse(startAt);
  const server = createMemoryServer();
  const session = server.saveMember({ name: "Ana Reyes", timeZone });
  addRecords?.(server, session.user.id);
  const { services, foreground } = createMemoryDevice();
  const notifier = createRecordingNotifier(() => time);
  const { store, close } = await openStore({
    ...services,
    notifier,
    serverUrl: "https://kithline.example",
    transport: server.transport,
    connectSocket: createLocalSocket(server.transport).connectSocket,
    getDeviceTime: () => time,
    getDeviceLocale: () => ({ region: null, timeZone: process.env.TZ }),
  });
  onTestFinished(async () => {
    await close();
    vi.unstubAllEnvs();
  });
  await store.dispatch(startSession(session));
  await store.dispatch(syncNow());
  server.transport.sendRequest = () => Promise.reject(new Error("The test device is offline"));

  const submit = (command, input, commandOptions?) =>
    store.dispatch(submitCommand(command, input, commandOptions));
  return {
    store,
    notifier,
    submit,
    listRecords: (collection) => selectTable(store.getState(), collection).list(),
    addContact: () => submit(createContact, { id: createId(), name: "Yuki Sato" }),
    logCall: (contactId: string, at?: string) =>
      submit(createEntry, { id: createId(), contactId, kind: "call", at }),
    /** Moves the clock and brings the app to the foreground. */
    resumeAt(instant: string) {
      time = Date.parse(instant);
      foreground.emit();
    },
    listScheduledInstants: async () =>
      (await notifier.listScheduled()).map(({ date }) => date.toISOString()),
  };
}
