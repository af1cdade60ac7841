import BottomSheet from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import {
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fixedColors, radius, spacing } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { CLIPPING_STYLE, SHEET_CLIPPING_PROPS } from "./clipping";
import { subscribeToDismissKey } from "./dismiss-key";
import { DrawerScrollView } from "./DrawerScrollView";

// Most of the movement comes first, so that the content is readable after a frame or two.
const ANIMATION = { duration: 200, easing: Easing.out(Easing.exp) };

interface DrawerSheetProps {
  isClosing: boolean;
  canSwipeDown: boolean;
  hasClearBackdrop: boolean;
  onDismissRequest: () => void;
  onClosed: () => void;
  children: ReactNode;
}

export function DrawerSheet({
  isClosing,
  canSwipeDown,
  hasClearBackdrop,
  onDismissRequest,
  onClosed,
  children,
}: DrawerSheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  const finishClosing = useEffectEvent(onClosed);
  useEffect(() => {
    if (!isClosing) return;
    Keyboard.dismiss();
    sheetRef.current?.forceClose();
    // The sheet ignores a close before its first layout, and then never reports it.
    const timer = setTimeout(() => finishClosing(), ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [isClosing]);

  const requestDismiss = useEffectEvent(onDismissRequest);
  useEffect(() => subscribeToDismissKey(() => requestDismiss()), []);

  return (
    <View
      role="dialog"
      aria-modal={!isClosing}
      aria-label="Sheet"
      {...buildInertProps(isClosing)}
      style={[styles.overlay, isClosing && styles.untouchable]}
      onAccessibilityEscape={onDismissRequest}
    >
      <Animated.View style={[styles.overlay, !hasClearBackdrop && styles.scrim, backdropStyle]} />
      <Pressable
        role="button"
        aria-label="Close sheet"
        style={styles.overlay}
        onPress={onDismissRequest}
      />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        topInset={insets.top}
        // A gap in `topInset` would put a tall sheet at position 0, which the library can skip.
        maxDynamicContentSize={windowHeight - insets.top - spacing.xxxl}
        enablePanDownToClose={canSwipeDown}
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClosed}
        {...SHEET_CLIPPING_PROPS}
      >
        <DrawerScrollView>{children}</DrawerScrollView>
      </BottomSheet>
    </View>
  );
}

// The library's own background and handle announce themselves as sliders.
function SheetBackground({ style }: Pick<ViewProps, "style">): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

/** Hides a view from screen readers and, through the browser's `inert`, from the keyboard. */
export function buildInertProps(isInert: boolean): ViewProps & { inert: boolean } {
  return { "aria-hidden": isInert, inert: isInert };
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { ...StyleSheet.absoluteFill, ...CLIPPING_STYLE },
  untouchable: { pointerEvents: "none" },
  scrim: { backgroundColor: fixedColors.scrim },
  background: {
    backgroundColor: colors.page,
    borderColor: colors.hairline,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handleArea: { alignItems: "center", paddingVertical: spacing.md },
  handle: { width: 40, height: 4, borderRadius: radius.full, backgroundColor: colors.edge },
}));
