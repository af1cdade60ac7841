import { ToastPosition } from "@backpackapp-io/react-native-toast";
import { useSyncExternalStore } from "react";

// Module state, because the toast host is mounted outside the drawer's and the navigator's contexts.
let position = ToastPosition.BOTTOM;
const listeners = new Set<() => void>();

function subscribeToPosition(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function setToastPosition(newPosition: ToastPosition): void {
  position = newPosition;
  for (const listener of listeners) listener();
}

export function useToastPosition(): ToastPosition {
  return useSyncExternalStore(subscribeToPosition, () => position);
}
