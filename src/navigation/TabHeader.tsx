import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { Slot } from "core/features/Slot";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { layout } from "core/theme/theme";
import { Avatar } from "shared/components/Avatar";
import { IconButton } from "shared/components/IconButton";
import { Sheet } from "shared/components/Sheet";
import { TopBar } from "shared/components/TopBar";
import { Touchable } from "shared/components/Touchable";
import { useUser } from "store/session/use-user";

const NEW_MENU = (
  <Sheet isList title="New">
    <Slot name="newMenu" />
  </Sheet>
);

export function TabHeader({ title }: { title: string }): ReactNode {
  const user = useUser();
  const { openDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  return (
    <TopBar
      title={title}
      left={<IconButton icon={PlusIcon} label="New" onPress={() => openDrawer(NEW_MENU)} />}
      right={
        <Touchable aria-label="Profile and settings" onPress={() => openPage("Settings")}>
          <Avatar person={user} size={layout.touchTarget} />
        </Touchable>
      }
    />
  );
}
