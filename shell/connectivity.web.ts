import type { Unsubscribe } from "core/services/data-services";

// In Chromium, NetInfo listens only for a change of connection type, and misses these events.
export function subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe {
  const controller = new AbortController();
  for (const event of ["online", "offline"]) {
    window.addEventListener(event, () => listener(navigator.onLine), { signal: controller.signal });
  }
  return () => controller.abort();
}
