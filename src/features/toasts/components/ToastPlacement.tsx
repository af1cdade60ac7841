import { ToastPosition } from "@backpackapp-io/react-native-toast";
import { useEffect } from "react";
import { useIsDrawerOpen } from "core/drawer/use-drawer";
import { setToastPosition } from "shared/hooks/use-toast-position";

/** Moves toasts to the top while the drawer is open, since a sheet ends with its buttons. */
export function ToastPlacement(): null {
  const isDrawerOpen = useIsDrawerOpen();
  useEffect(() => {
    if (!isDrawerOpen) return;
    setToastPosition(ToastPosition.TOP);
    return () => setToastPosition(ToastPosition.BOTTOM);
  }, [isDrawerOpen]);
  return null;
}
