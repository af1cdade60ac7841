import BellOffIcon from "lucide-react-native/icons/bell-off";
import type { ReactNode } from "react";
import { Notice } from "shared/components/Notice";
import { selectAlerts } from "store/reminders/selectors";
import { useAppSelector } from "store/use-store";
import { useNotificationPermission } from "../hooks/use-notification-permission";

export function NotificationBanner(): ReactNode {
  const { permission, changePermission } = useNotificationPermission();
  const hasAlerts = useAppSelector((state) => selectAlerts(state).length > 0);
  if (!hasAlerts || (permission !== "denied" && permission !== "undetermined")) return null;
  return (
    <Notice
      tone="amber"
      icon={BellOffIcon}
      message="Notifications are off, so reminders only show here."
      action={{ label: "Turn on", onPress: changePermission }}
    />
  );
}
