import TargetIcon from "lucide-react-native/icons/target";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { MenuItem } from "shared/components/MenuItem";

export function GoalSettings(): ReactNode {
  const { openPage } = useAppNavigation();
  return (
    <MenuItem
      icon={TargetIcon}
      tone="violet"
      label="Goals"
      description="How often you keep in touch"
      onPress={() => openPage("Goals")}
    />
  );
}
