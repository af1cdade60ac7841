import type { Display } from "core/services/app-services";

// public/theme.js reads this key before the first paint.
const THEME_KEY = "kithline.theme";

let wakeLock: Promise<WakeLockSentinel | undefined> | undefined;

export const display: Display = {
  // A page cannot raise the brightness, but it can keep the screen from dimming.
  async setFullBrightness(isEnabled) {
    const previousWakeLock = wakeLock;
    wakeLock = isEnabled ? navigator.wakeLock?.request().catch(() => undefined) : undefined;
    await (await previousWakeLock)?.release();
  },
  applyTheme(preference) {
    document.documentElement.dataset.theme = preference;
    localStorage.setItem(THEME_KEY, preference);
  },
  hideSplashScreen: () => document.getElementById("splash")?.remove(),
};
