import { toast, Toasts } from "@backpackapp-io/react-native-toast";
import type { ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout, radius, spacing } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { getErrorMessage } from "shared/api/api-errors";
import { useToastPosition } from "shared/hooks/use-toast-position";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const DURATION_MS = 3_000;
const ACTION_DURATION_MS = 7_000;
// With the library's own margin, this clears the tab bar and the offline bar above it.
const BOTTOM_INSET = 72;

interface ToastAction {
  label: string;
  onPress: () => unknown;
}

interface ToastContentProps {
  id: string;
  width: number | undefined;
  message: string;
  action: ToastAction | undefined;
}

function ToastContent({ id, width, message, action }: ToastContentProps): ReactNode {
  const styles = useStyles();

  function runAction(): void {
    toast.dismiss(id);
    Promise.resolve(action?.onPress()).catch(showErrorToast);
  }

  return (
    <Row style={[styles.toast, { width }]}>
      <Text variant="small" weight="medium" color="page" role="status" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable style={styles.action} onPress={runAction}>
          <Text variant="small" weight="semibold" color="page" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

/** Shows `message` in place of any earlier toast, with an optional action such as Undo. */
export function showToast(message: string, action?: ToastAction): void {
  toast.remove();
  AccessibilityInfo.announceForAccessibility(message);
  toast(message, {
    duration: action ? ACTION_DURATION_MS : DURATION_MS,
    disableShadow: true,
    customToast: ({ id, width }) => <ToastContent {...{ id, width, message, action }} />,
  });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error));
}

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  // The library places a bottom toast lower by the top inset, and counts the bottom inset twice.
  const bottom = BOTTOM_INSET + insets.top - insets.bottom;
  return (
    <Toasts
      preventScreenReaderFromHiding
      globalAnimationType="fade"
      defaultPosition={useToastPosition()}
      extraInsets={{ bottom }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    minHeight: layout.controlHeight,
    borderRadius: radius.card,
    backgroundColor: colors.main,
    // Outlines the toast on the scanner, which is as dark as the toast.
    borderWidth: 1,
    borderColor: colors.secondary,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { alignSelf: "stretch", justifyContent: "center", paddingHorizontal: spacing.lg },
  actionLabel: { textDecorationLine: "underline" },
}));
