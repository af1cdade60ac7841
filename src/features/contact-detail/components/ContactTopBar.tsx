import type { Contact } from "@kithline/domain/contacts/contact";
import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useDrawer } from "core/drawer/use-drawer";
import { createThemedStyles } from "core/theme/use-theme";
import { IconButton } from "shared/components/IconButton";
import { TopBar } from "shared/components/TopBar";
import { ContactMenu } from "./ContactMenu";

/** Overlays the banner, and gains a background and the name when `isOpaque`. */
export function ContactTopBar({
  contact,
  isOpaque,
}: {
  contact: Contact;
  isOpaque: boolean;
}): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { openDrawer } = useDrawer();
  const openMenu = (): void => openDrawer(<ContactMenu contact={contact} />);

  return (
    <View style={[styles.bar, isOpaque && styles.opaque]}>
      {isFocused && !isOpaque && <StatusBar style="light" />}
      <TopBar
        title={isOpaque ? contact.name : undefined}
        right={<IconButton icon={EllipsisIcon} label="More" onPress={openMenu} />}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1 },
  opaque: {
    backgroundColor: colors.page,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
}));
