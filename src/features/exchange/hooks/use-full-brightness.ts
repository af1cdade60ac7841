import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useServices } from "core/services/use-services";
import { useKeepAwake } from "shared/hooks/use-keep-awake";

/** Keeps the screen on and at full brightness while the calling page is focused, for a QR code. */
export function useFullBrightness(): void {
  const { display } = useServices();
  useKeepAwake();
  useFocusEffect(
    useCallback(() => {
      void display.setFullBrightness(true);
      return () => void display.setFullBrightness(false);
    }, [display]),
  );
}
