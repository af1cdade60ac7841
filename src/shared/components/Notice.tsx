import type { LucideIcon } from "lucide-react-native";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { layout, radius, spacing, type Tone } from "core/theme/theme";
import { useTheme } from "core/theme/use-theme";
import { Icon } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface NoticeProps {
  /** Nothing renders without one, so a form can pass its error directly. */
  message: string | undefined;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  /** Spans the page with square corners. */
  isFullWidth?: boolean;
}

export function Notice({
  message,
  tone = "red",
  icon = CircleAlertIcon,
  action,
  isFullWidth = false,
}: NoticeProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].background;
  if (!message) return null;
  return (
    <Row gap="sm" gutter style={[!isFullWidth && styles.inset, { backgroundColor }]}>
      <Icon icon={icon} size={18} color={tone} />
      <Text
        variant="small"
        color={tone}
        role={tone === "red" ? "alert" : "status"}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable style={styles.action} onPress={action.onPress}>
          <Text variant="small" weight="semibold" color={tone} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  inset: { borderRadius: radius.control, paddingHorizontal: spacing.md },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { minHeight: layout.touchTarget, minWidth: layout.touchTarget, justifyContent: "center" },
});
