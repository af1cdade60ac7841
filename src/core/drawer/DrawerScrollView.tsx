import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { PortalProvider } from "@gorhom/portal";
import { type ReactNode, useRef, useState } from "react";
import { type LayoutChangeEvent, Platform, StyleSheet, TextInput, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "core/theme/theme";
import { DrawerFooterHost } from "./DrawerFooter";

/** The sheet's scrolling content and its footer. It keeps the focused input in view. */
export function DrawerScrollView({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  // The sheet takes its height from this content, so the padding also makes room for the footer.
  const paddingBottom = footerHeight > 0 ? footerHeight + spacing.md : bottom + spacing.lg;

  // The library shrinks a tall sheet to fit above the keyboard, but does not scroll it.
  function revealFocusedInput(event: LayoutChangeEvent): void {
    // A browser does this itself.
    if (Platform.OS === "web" || !contentRef.current) return;
    const visibleHeight = event.nativeEvent.layout.height - footerHeight;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + spacing.xxxl - visibleHeight);
      if (offset > 0) scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return (
    <PortalProvider shouldAddRootHost={false}>
      <View style={styles.container}>
        <BottomSheetScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          onLayout={revealFocusedInput}
        >
          <View ref={contentRef} style={{ paddingBottom }}>
            {children}
          </View>
        </BottomSheetScrollView>
        <DrawerFooterHost onResize={setFooterHeight} />
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
