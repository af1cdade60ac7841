import { useCameraPermissions } from "expo-camera";
import { useEffect } from "react";
import { useServices } from "core/services/use-services";

/** Asks for the camera, and checks again on return from the system's settings. */
export function useCameraAccess(): "pending" | "granted" | "denied" {
  const services = useServices();
  const [permission, , refreshPermission] = useCameraPermissions({ get: false, request: true });
  useEffect(
    () => services.subscribeToForeground(() => void refreshPermission()),
    [refreshPermission, services],
  );

  if (!permission) return "pending";
  return permission.granted ? "granted" : "denied";
}
