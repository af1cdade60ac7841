import { Portal, PortalHost } from "@gorhom/portal";
import { type ReactNode, use } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout, spacing } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { DrawerLayerContext } from "./use-drawer";

const HOST_NAME = "drawerFooter";

/**
 * Pins `children` over the end of the sheet's scrolling content. They render outside that
 * content's React context, so they must take `closeDrawer` as a prop, not from `useDrawer`.
 */
export function DrawerFooter({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  if (!use(DrawerLayerContext)?.isVisible) return null;
  return (
    <Portal hostName={HOST_NAME}>
      <View style={[styles.footer, { paddingBottom: bottom + spacing.lg }]}>{children}</View>
    </Portal>
  );
}

/** Draws the visible content's `DrawerFooter`. Its height is 0 when there is none. */
export function DrawerFooterHost({ onResize }: { onResize: (height: number) => void }): ReactNode {
  return (
    <View style={useStyles().host} onLayout={(event) => onResize(event.nativeEvent.layout.height)}>
      <PortalHost name={HOST_NAME} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: { position: "absolute", left: 0, right: 0, bottom: 0 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: layout.gutter,
    backgroundColor: colors.page,
    // Fades the content that scrolls underneath, and is invisible when there is none.
    boxShadow: `0 -6px 6px ${colors.page}`,
  },
}));
