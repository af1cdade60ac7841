import CompassIcon from "lucide-react-native/icons/compass";
import PenLineIcon from "lucide-react-native/icons/pen-line";
import ScanLineIcon from "lucide-react-native/icons/scan-line";
import type { ReactNode } from "react";
import { Slot } from "core/features/Slot";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { MenuItem } from "shared/components/MenuItem";
import { Sheet } from "shared/components/Sheet";

export function AddContactSheet(): ReactNode {
  const { openPage } = useAppNavigation();
  return (
    <Sheet isList title="Add a contact">
      <MenuItem
        icon={ScanLineIcon}
        tone="accent"
        label="Scan QR"
        onPress={() => openPage("Scanner")}
      />
      <MenuItem
        icon={PenLineIcon}
        tone="blue"
        label="Manual entry"
        onPress={() => openPage("NewContact")}
      />
      <MenuItem
        icon={CompassIcon}
        tone="violet"
        label="Discover"
        onPress={() => openPage("DiscoverMembers")}
      />
      <Slot name="addContactMenu" />
    </Sheet>
  );
}
