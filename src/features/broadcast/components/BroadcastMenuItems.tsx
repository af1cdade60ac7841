import MegaphoneIcon from "lucide-react-native/icons/megaphone";
import type { ReactNode } from "react";
import type { SlotProps } from "core/features/feature";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { MenuItem } from "shared/components/MenuItem";

export function NewBroadcastMenuItem(): ReactNode {
  const { openPage } = useAppNavigation();
  return (
    <MenuItem
      icon={MegaphoneIcon}
      tone="violet"
      label="New broadcast"
      onPress={() => openPage("Broadcast")}
    />
  );
}

export function MessageAllMenuItem({ contacts }: SlotProps["contactGroupMenu"]): ReactNode {
  const { openPage } = useAppNavigation();
  return (
    <MenuItem
      icon={MegaphoneIcon}
      tone="violet"
      label="Broadcast"
      description="Send each of them the same message"
      onPress={() => openPage("Broadcast", { contactIds: contacts.map(({ id }) => id) })}
    />
  );
}
