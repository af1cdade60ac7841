import type {
  AttachmentStorage,
  DataServices,
  KeyValueStorage,
  TokenVault,
} from "core/services/data-services";
import { createRecordingNotifier } from "./recording-notifier";

export function createListenerSet<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(value: Value) {
      for (const listener of [...listeners]) listener(value);
    },
  };
}

function createMemoryStorage(values: Map<string, string>): KeyValueStorage {
  return {
    getMany: async (keys) => keys.map((key) => values.get(key) ?? null),
    setMany: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    listKeys: async () => [...values.keys()],
  };
}

function createMemoryTokenVault(): TokenVault {
  let savedToken: string | null = null;
  return {
    readToken: async () => savedToken,
    saveToken: async (token) => void (savedToken = token),
    clearToken: async () => void (savedToken = null),
  };
}

/** Attachments are `data:` URIs. */
function createMemoryAttachments(): AttachmentStorage {
  const uris = new Map<string, string>();
  return {
    saveAttachment: async (fileName, sourceUri) => void uris.set(fileName, sourceUri),
    getLocalUri: async (fileName) => uris.get(fileName) ?? "",
    getUploadBody: async (fileName) =>
      new Blob([Buffer.from(uris.get(fileName)?.split(",")[1] ?? "", "base64")]),
    removeAttachment: async (fileName) => void uris.delete(fileName),
  };
}

/** The device half of `DataServices`, in memory. It outlives a store, as a disk outlives the app. */
export function createMemoryDevice() {
  const storedValues = new Map<string, string>();
  const connectivity = createListenerSet<boolean>();
  const foreground = createListenerSet();
  const clock = { skewMs: 0 };
  const getDeviceTime = () => Date.now() + clock.skewMs;
  const services: Omit<DataServices, "serverUrl" | "transport" | "connectSocket"> = {
    storage: createMemoryStorage(storedValues),
    tokenVault: createMemoryTokenVault(),
    attachments: createMemoryAttachments(),
    notifier: createRecordingNotifier(getDeviceTime),
    clearFileCaches: async () => undefined,
    subscribeToConnectivity: connectivity.subscribe,
    subscribeToForeground: foreground.subscribe,
    getDeviceTime,
    getDeviceLocale: () => ({ region: null, timeZone: "UTC" }),
  };
  return { services, storedValues, connectivity, foreground, clock };
}
