import * as Brightness from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as SplashScreen from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance, AppState, type NativeEventSubscription, Platform } from "react-native";
import type { Display } from "core/services/app-services";

// The splash stays up until the saved theme is known, so the first frame has the right colours.
void SplashScreen.preventAutoHideAsync();

let originalBrightness: number | null = null;
let lastBrightnessChange = Promise.resolve();
let appStateSubscription: NativeEventSubscription | undefined;
let nextWakeLockId = 0;

async function raiseBrightness(): Promise<void> {
  originalBrightness ??= await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
}

async function restoreBrightness(): Promise<void> {
  if (originalBrightness === null) return;
  if (Platform.OS === "android") await Brightness.restoreSystemBrightnessAsync();
  else await Brightness.setBrightnessAsync(originalBrightness);
  originalBrightness = null;
}

/** Changes run in order, so that a quick open and close cannot leave the screen bright. */
function queueBrightnessChange(isRaised: boolean): Promise<void> {
  const change = isRaised ? raiseBrightness : restoreBrightness;
  lastBrightnessChange = lastBrightnessChange.then(change, change);
  return lastBrightnessChange;
}

export const display: Display = {
  setFullBrightness(isEnabled) {
    appStateSubscription?.remove();
    // On iOS the setting is system-wide, and would follow the user out of the app.
    appStateSubscription = isEnabled
      ? AppState.addEventListener(
          "change",
          (state) => void queueBrightnessChange(state === "active"),
        )
      : undefined;
    return queueBrightnessChange(isEnabled);
  },
  acquireWakeLock() {
    const tag = `kithline-${nextWakeLockId++}`;
    // Android rejects both calls once the activity is gone, and the lock goes with its window.
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void deactivateKeepAwake(tag).catch(() => undefined);
  },
  applyTheme(preference, backgroundColor) {
    Appearance.setColorScheme(preference === "system" ? "unspecified" : preference);
    void setBackgroundColorAsync(backgroundColor);
  },
  hideSplashScreen: () => SplashScreen.hide(),
};
