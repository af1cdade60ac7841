import BellIcon from "lucide-react-native/icons/bell";
import BellOffIcon from "lucide-react-native/icons/bell-off";
import type { ReactNode } from "react";
import type { PermissionState } from "core/services/notifier";
import { Button } from "shared/components/Button";
import { IconBadge } from "shared/components/IconBadge";
import { ListRow } from "shared/components/ListRow";
import { SectionHeading } from "shared/components/SectionHeading";
import { useNotificationPermission } from "../hooks/use-notification-permission";

const PERMISSION_TEXTS: Record<PermissionState, { status: string; actionLabel?: string }> = {
  granted: { status: "On", actionLabel: "Open settings" },
  undetermined: { status: "Off", actionLabel: "Turn on" },
  denied: { status: "Off", actionLabel: "Open settings" },
  unavailable: { status: "Not available in this browser" },
};

export function NotificationSettings(): ReactNode {
  const { permission, changePermission } = useNotificationPermission();
  if (!permission) return null;
  const { status, actionLabel } = PERMISSION_TEXTS[permission];
  return (
    <>
      <SectionHeading title="Reminders" />
      <ListRow
        leading={
          <IconBadge
            icon={permission === "granted" ? BellIcon : BellOffIcon}
            tone="amber"
            size={36}
          />
        }
        title="Notifications"
        subtitle={status}
        hasDivider={false}
        actions={
          actionLabel && <Button variant="link" label={actionLabel} onPress={changePermission} />
        }
      />
    </>
  );
}
