import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import ListChecksIcon from "lucide-react-native/icons/list-checks";
import MergeIcon from "lucide-react-native/icons/merge";
import TrashIcon from "lucide-react-native/icons/trash";
import UserPlusIcon from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { spacing } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { IconButton } from "shared/components/IconButton";
import { MenuItem } from "shared/components/MenuItem";
import { Sheet } from "shared/components/Sheet";
import { Row } from "shared/components/Stack";
import { AddContactSheet } from "./AddContactSheet";

export function ContactListActions({ onSelect }: { onSelect: () => void }): ReactNode {
  const styles = useStyles();
  const { openDrawer } = useDrawer();
  const { openPage } = useAppNavigation();

  function openMenu(menu: ReactNode): void {
    Keyboard.dismiss();
    openDrawer(menu);
  }

  const manageMenu = (
    <Sheet isList title="Manage contacts">
      <MenuItem icon={ListChecksIcon} label="Select contacts" onPress={onSelect} />
      <MenuItem
        icon={MergeIcon}
        label="Find duplicates"
        onPress={() => openPage("DuplicateContacts")}
      />
      <MenuItem
        icon={TrashIcon}
        label="Recently deleted"
        onPress={() => openPage("DeletedContacts")}
      />
    </Sheet>
  );

  return (
    <Row style={styles.actions}>
      <View style={styles.edge} />
      <IconButton
        variant="plain"
        icon={UserPlusIcon}
        label="Add contact"
        onPress={() => openMenu(<AddContactSheet />)}
      />
      <IconButton
        variant="plain"
        icon={EllipsisIcon}
        label="Manage contacts"
        onPress={() => openMenu(manageMenu)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  actions: { paddingRight: spacing.xs },
  // The filter chips scroll away behind this line.
  edge: { width: 1, height: 36, backgroundColor: colors.edge },
}));
