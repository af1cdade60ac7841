import CalendarPlusIcon from "lucide-react-native/icons/calendar-plus";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { MenuItem } from "shared/components/MenuItem";

export function NewEventMenuItem(): ReactNode {
  const { openPage } = useAppNavigation();
  return (
    <MenuItem
      icon={CalendarPlusIcon}
      tone="amber"
      label="New event"
      onPress={() => openPage("NewEvent")}
    />
  );
}
