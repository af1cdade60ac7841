import Constants from "expo-constants";
import { getLocales } from "expo-localization";
import { DateTime } from "luxon";
import type { AppServices } from "core/services/app-services";
import { createAxiosTransport } from "shared/api/axios-transport";
import { connectSocket } from "shared/api/socket-connection";
import { addressBook } from "./address-book";
import { subscribeToForeground } from "./app-state";
import { requestAppleCredential } from "./apple-sign-in";
import { attachments } from "./attachments";
import { prepareCodeDecoder } from "./code-decoder";
import { subscribeToConnectivity } from "./connectivity";
import { display } from "./display";
import { documentPicker } from "./document-picker";
import { externalApps } from "./external-apps";
import { clearFileCaches } from "./file-caches";
import { playHaptic } from "./haptics";
import { subscribeToLinks } from "./incoming-links";
import { mediaPicker } from "./media-picker";
import { notifier } from "./notifier";
import { scanSavedPicture } from "./picture-scanner";
import { sharing } from "./sharing";
import { storage } from "./storage";
import { tokenVault } from "./token-vault";

export function createDeviceServices(serverUrl: string): AppServices {
  return {
    serverUrl,
    appVersion: Constants.expoConfig?.version ?? "",
    transport: createAxiosTransport(serverUrl),
    connectSocket: (token) => connectSocket(serverUrl, token),
    getDeviceTime: () => Date.now(),
    getDeviceLocale: () => ({
      region: getLocales()[0].regionCode,
      timeZone: DateTime.local().zoneName,
    }),
    addressBook,
    attachments,
    clearFileCaches,
    display,
    documentPicker,
    externalApps,
    mediaPicker,
    notifier,
    playHaptic,
    prepareCodeDecoder,
    requestAppleCredential,
    scanSavedPicture,
    sharing,
    storage,
    subscribeToConnectivity,
    subscribeToForeground,
    subscribeToLinks,
    tokenVault,
  };
}
