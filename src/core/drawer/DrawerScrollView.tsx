import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { type ReactNode, useRef } from "react";
import { type LayoutChangeEvent, Platform, TextInput, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "core/theme/theme";

/** The sheet's scrolling content. It keeps the focused input in view. */
export function DrawerScrollView({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  // The library shrinks a tall sheet to fit above the keyboard, but does not scroll it.
  function revealFocusedInput(event: LayoutChangeEvent): void {
    // A browser does this itself.
    if (Platform.OS === "web" || !contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + spacing.xxxl - viewportHeight);
      if (offset > 0) scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
    >
      <View ref={contentRef} style={{ paddingBottom: bottom + spacing.lg }}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
