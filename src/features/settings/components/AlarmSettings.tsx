import AlarmClockIcon from "lucide-react-native/icons/alarm-clock";
import type { ReactNode } from "react";
import { useServices } from "core/services/use-services";
import { MenuItem } from "shared/components/MenuItem";
import { SectionHeading } from "shared/components/SectionHeading";

/** expo-notifications cannot report whether exact alarms are allowed, so the row shows no state. */
export function AlarmSettings(): ReactNode {
  const { openAlarmSettings } = useServices().externalApps;
  if (!openAlarmSettings) return null;
  return (
    <>
      <SectionHeading title="Alarms" />
      <MenuItem
        icon={AlarmClockIcon}
        label="On-time reminders"
        description="Allow alarms, or they may be late"
        onPress={() => void openAlarmSettings()}
      />
    </>
  );
}
