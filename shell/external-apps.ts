import * as Linking from "expo-linking";
import { Platform } from "react-native";
import type { ExternalApps } from "core/services/app-services";

// Android 12 added the switch, and from Android 14 it starts off.
const hasAlarmSettings = Platform.OS === "android" && Platform.Version >= 31;

async function isFulfilled(operation: Promise<unknown>): Promise<boolean> {
  const [result] = await Promise.allSettled([operation]);
  return result.status === "fulfilled";
}

export const externalApps: ExternalApps = {
  // `openURL` rejects when nothing handles the link. `canOpenURL` would need each scheme declared.
  openUrl: (url) => isFulfilled(Linking.openURL(url)),
  openSystemSettings: () => isFulfilled(Linking.openSettings()),
  openAlarmSettings: hasAlarmSettings
    ? () => isFulfilled(Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM"))
    : undefined,
};
