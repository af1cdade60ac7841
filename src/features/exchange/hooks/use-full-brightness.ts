import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useServices } from "core/services/use-services";

/** Keeps the screen at full brightness while the calling page is focused, for showing a QR code. */
export function useFullBrightness(): void {
  const { display } = useServices();
  useFocusEffect(
    useCallback(() => {
      void display.setFullBrightness(true);
      return () => void display.setFullBrightness(false);
    }, [display]),
  );
}
