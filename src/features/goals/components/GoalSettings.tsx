import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import TargetIcon from "lucide-react-native/icons/target";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Icon } from "shared/components/Icon";
import { MenuItem } from "shared/components/MenuItem";

export function GoalSettings(): ReactNode {
  const { openPage } = useAppNavigation();
  return (
    <MenuItem
      icon={TargetIcon}
      label="Goals"
      description="How often you keep in touch"
      trailing={<Icon icon={ChevronRightIcon} color="hint" />}
      onPress={() => openPage("Goals")}
    />
  );
}
