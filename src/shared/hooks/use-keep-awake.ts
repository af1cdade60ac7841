import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useServices } from "core/services/use-services";

/** Keeps the screen from dimming and locking while the calling page is focused. */
export function useKeepAwake(): void {
  const { display } = useServices();
  useFocusEffect(useCallback(() => display.acquireWakeLock(), [display]));
}
