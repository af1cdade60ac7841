import { useCameraPermissions } from "expo-camera";
import { useEffect } from "react";
import { useServices } from "core/services/use-services";
import { useAsyncAction } from "shared/hooks/use-async-action";

/** Asks for the camera, and checks again on return from the system's settings. */
export function useCameraAccess(): "pending" | "granted" | "denied" {
  const services = useServices();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const { run: runRequest, hasStarted, isPending } = useAsyncAction(requestPermission);

  // A browser's request opens the camera an extra time, so it is skipped once access is granted.
  const isRequestDue = permission?.granted === false && !hasStarted;
  useEffect(() => {
    if (isRequestDue) runRequest();
  }, [isRequestDue, runRequest]);
  useEffect(
    () => services.subscribeToForeground(() => void refreshPermission()),
    [refreshPermission, services],
  );

  if (permission?.granted) return "granted";
  return hasStarted && !isPending ? "denied" : "pending";
}
