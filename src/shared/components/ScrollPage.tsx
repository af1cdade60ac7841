import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "core/theme/theme";
import { PageFooter, type PageLayoutProps } from "./Page";
import { Column } from "./Stack";
import { TopBar } from "./TopBar";

/** A stack page that scrolls, and keeps the focused field and the footer above the keyboard. */
export function ScrollPage({ footer, children, ...topBarProps }: PageLayoutProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Column fill style={{ paddingBottom: bottom }}>
      <TopBar {...topBarProps} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        // The iOS phone pad and multiline inputs have no key that closes the keyboard.
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <PageFooter>{footer}</PageFooter>
        </KeyboardStickyView>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: spacing.xxl } });
