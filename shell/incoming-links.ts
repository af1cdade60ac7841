import { addEventListener, getInitialURL } from "expo-linking";
import type { Unsubscribe } from "core/services/data-services";

export function subscribeToLinks(listener: (url: string) => void): Unsubscribe {
  void getInitialURL().then((url) => url && listener(url));
  const subscription = addEventListener("url", ({ url }) => listener(url));
  return () => subscription.remove();
}
