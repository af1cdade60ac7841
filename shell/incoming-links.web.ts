import type { Unsubscribe } from "core/services/data-services";

// Read at load, because the navigator replaces the address when it mounts.
const launchUrl = window.location.href;

/** A browser loads the app afresh for each link, so there is only the first. */
export function subscribeToLinks(listener: (url: string) => void): Unsubscribe {
  listener(launchUrl);
  return () => undefined;
}
