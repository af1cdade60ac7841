import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { Column } from "./Stack";
import { TopBar, type TopBarProps } from "./TopBar";

export interface PageLayoutProps extends TopBarProps {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A stack page whose children do their own scrolling, such as a list. */
export function Page({ footer, children, ...topBarProps }: PageLayoutProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Column fill style={{ paddingBottom: bottom }}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <TopBar {...topBarProps} />
        <Column fill>{children}</Column>
        {footer ? <PageFooter>{footer}</PageFooter> : null}
      </KeyboardAvoidingView>
    </Column>
  );
}

export function PageFooter({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().footer}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.page,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
