import * as Linking from "expo-linking";
import type { ExternalApps } from "core/services/app-services";

async function isFulfilled(operation: Promise<unknown>): Promise<boolean> {
  const [result] = await Promise.allSettled([operation]);
  return result.status === "fulfilled";
}

export const externalApps: ExternalApps = {
  // `openURL` rejects when nothing handles the link. `canOpenURL` would need each scheme declared.
  openUrl: (url) => isFulfilled(Linking.openURL(url)),
  openSystemSettings: () => isFulfilled(Linking.openSettings()),
};
