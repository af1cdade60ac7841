import { BackHandler } from "react-native";
import type { Unsubscribe } from "core/services/data-services";

/** Takes Android's back button from the navigator. */
export function subscribeToDismissKey(listener: () => void): Unsubscribe {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
