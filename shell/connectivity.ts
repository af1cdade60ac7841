import { addEventListener, configure } from "@react-native-community/netinfo";
import type { Unsubscribe } from "core/services/data-services";

// NetInfo's reachability probe polls a Google host. Our own requests answer the same question.
configure({ reachabilityShouldRun: () => false });

export function subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe {
  return addEventListener(({ isConnected }) => listener(isConnected !== false));
}
