import type { PermissionState } from "core/services/notifier";
import { useServices } from "core/services/use-services";
import { showErrorToast, showToast } from "shared/components/Toast";
import { requestNotificationPermission } from "store/reminders/thunks";
import { useAppDispatch, useAppSelector } from "store/use-store";

interface NotificationPermission {
  permission: PermissionState | null;
  /** Asks while the system still allows it, and otherwise opens the system's settings. */
  changePermission: () => void;
}

export function useNotificationPermission(): NotificationPermission {
  const dispatch = useAppDispatch();
  const { externalApps } = useServices();
  const permission = useAppSelector((state) => state.notifications.permission);

  async function changePermission(): Promise<void> {
    if (permission === "undetermined") await dispatch(requestNotificationPermission());
    else if (!(await externalApps.openSystemSettings())) {
      showToast("Change Notifications in your browser's settings for this site.");
    }
  }

  return { permission, changePermission: () => void changePermission().catch(showErrorToast) };
}
