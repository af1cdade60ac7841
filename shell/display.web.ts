import type { Display } from "core/services/app-services";

// public/theme.js reads this key before the first paint.
const THEME_KEY = "kithline.theme";

export const display: Display = {
  // A page cannot change the brightness.
  setFullBrightness: () => Promise.resolve(),
  acquireWakeLock() {
    const wakeLock = navigator.wakeLock?.request().catch(() => undefined);
    return () => void wakeLock?.then((sentinel) => sentinel?.release());
  },
  applyTheme(preference) {
    document.documentElement.dataset.theme = preference;
    localStorage.setItem(THEME_KEY, preference);
  },
  hideSplashScreen: () => document.getElementById("splash")?.remove(),
};
