import UserPlusIcon from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { MenuItem } from "shared/components/MenuItem";

export function NewContactMenuItem(): ReactNode {
  const { openPage } = useAppNavigation();
  return (
    <MenuItem
      icon={UserPlusIcon}
      tone="blue"
      label="New contact"
      onPress={() => openPage("NewContact")}
    />
  );
}
