import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import type { Tone } from "core/theme/theme";
import { IconBadge } from "./IconBadge";
import { ListRow } from "./ListRow";

interface MenuItemProps {
  icon: LucideIcon;
  label: string;
  description?: string;
  tone?: Tone;
  trailing?: ReactNode;
  onPress: () => void;
}

/** An action row. In the drawer, it closes its menu before it acts. */
export function MenuItem({
  icon,
  label,
  description,
  tone,
  trailing,
  onPress,
}: MenuItemProps): ReactNode {
  const { closeDrawer } = useDrawer();
  return (
    <ListRow
      leading={<IconBadge icon={icon} tone={tone} size={36} />}
      title={label}
      subtitle={description}
      trailing={trailing}
      hasDivider={false}
      onPress={() => {
        closeDrawer();
        onPress();
      }}
    />
  );
}
