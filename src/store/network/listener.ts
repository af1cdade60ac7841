import { onlineManager } from "@tanstack/react-query";
import type { StartAppListening } from "store/types";
import { reachabilityChanged } from "./slice";

/** Refetches queries when the server answers again. A weak signal returns with no system event. */
export function startReachabilityListener(startListening: StartAppListening): void {
  startListening({
    actionCreator: reachabilityChanged,
    effect: ({ payload: isReachable }) => onlineManager.setOnline(isReachable),
  });
}
