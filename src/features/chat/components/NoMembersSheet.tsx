import CompassIcon from "lucide-react-native/icons/compass";
import ScanLineIcon from "lucide-react-native/icons/scan-line";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { MenuItem } from "shared/components/MenuItem";
import { Sheet } from "shared/components/Sheet";

/** Replaces the recipient picker while no contact has an account. */
export function NoMembersSheet(): ReactNode {
  const { openPage } = useAppNavigation();
  return (
    <Sheet
      isList
      title="Nobody to message yet"
      description="Chats are with contacts who use Kithline."
    >
      <MenuItem
        icon={ScanLineIcon}
        tone="accent"
        label="Scan QR"
        description="Add someone who is with you"
        onPress={() => openPage("Scanner")}
      />
      <MenuItem
        icon={CompassIcon}
        tone="violet"
        label="Discover"
        description="Find a member by name or company"
        onPress={() => openPage("DiscoverMembers")}
      />
    </Sheet>
  );
}
